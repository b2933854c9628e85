import { TextInput, View } from 'react-native';
import { FONT_FAMILIES } from '../../constants/fonts.js';
import { palette } from '../../constants/palette.js';
import { tw } from '../../constants/tw.js';
import { Icon } from '../Icon.jsx';
import { IconButton } from '../IconButton.jsx';

const INPUT_STYLE = {
  fontFamily: FONT_FAMILIES.regular,
  fontSize: 15,
  outlineStyle: 'solid',
  outlineWidth: 0,
};

export function SearchField({ label, placeholder = label, value, onChange, ...inputProps }) {
  return (
    <View style={tw`flex-row items-center gap-2.5 pl-3.5 bg-white rounded-xl border border-gray-200`}>
      <Icon name="search" color={palette.green[700]} />
      <TextInput
        role="searchbox"
        aria-label={label}
        placeholder={placeholder}
        placeholderTextColor={palette.gray[500]}
        value={value}
        onChangeText={onChange}
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="search"
        style={[tw`flex-1 min-w-0 min-h-11 text-gray-900`, INPUT_STYLE]}
        {...inputProps}
      />
      {value !== '' && <IconButton icon="close-circle" label="Clear search" onPress={() => onChange('')} />}
    </View>
  );
}
