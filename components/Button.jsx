import { View } from 'react-native';
import { ActivityIndicator, TouchableRipple } from 'react-native-paper';
import { palette } from '../constants/palette.js';
import { tw } from '../constants/tw.js';
import { AppText } from './AppText.jsx';
import { Icon } from './Icon.jsx';

const VARIANTS = {
  primary: { classes: 'bg-green-800', color: palette.white },
  secondary: { classes: 'bg-white border border-gray-300', color: palette.green[800] },
  danger: { classes: 'bg-red-700', color: palette.white },
  dangerSecondary: { classes: 'bg-white border border-red-200', color: palette.red[700] },
  monochrome: { classes: 'bg-white border border-gray-900', color: palette.black },
  text: { classes: '', color: palette.green[800] },
};

// Paper's Button truncates its label to one line, which clips long labels and large text.
export function Button({
  label,
  onPress,
  variant = 'primary',
  icon,
  isCompact = false,
  isLoading = false,
  disabled = false,
  style,
  ...touchableProps
}) {
  const { classes, color } = VARIANTS[variant];
  return (
    <TouchableRipple
      role="button"
      borderless
      disabled={disabled || isLoading}
      aria-busy={isLoading}
      onPress={() => onPress()}
      style={[
        tw.style(
          'rounded-xl justify-center py-2',
          classes,
          isCompact ? 'min-h-11 px-3' : 'min-h-12 px-4',
          disabled && 'opacity-50',
        ),
        style,
      ]}
      {...touchableProps}
    >
      <View style={tw`flex-row items-center justify-center gap-2`}>
        {isLoading && <ActivityIndicator aria-hidden size={16} color={color} />}
        {icon && !isLoading && <Icon name={icon} size={18} color={color} />}
        <AppText
          variant={isCompact ? 'body' : 'strong'}
          weight="bold"
          style={[tw`text-center shrink`, { color }]}
        >
          {label}
        </AppText>
      </View>
    </TouchableRipple>
  );
}
