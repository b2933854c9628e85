import { TextInput } from 'react-native-paper';
import { tw } from '../../constants/tw.js';
import { FieldFrame } from './FieldFrame.jsx';

export function TextField({ label, hint, error, value, onChange, style, ...inputProps }) {
  return (
    <FieldFrame label={label} hint={hint} error={error} style={style}>
      <TextInput
        mode="outlined"
        aria-label={label}
        value={value ?? ''}
        onChangeText={onChange}
        error={Boolean(error)}
        style={inputProps.multiline ? tw`min-h-22` : tw`h-12`}
        {...inputProps}
      />
    </FieldFrame>
  );
}
