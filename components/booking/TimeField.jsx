import { normalizeTime } from '../../functions/domain/schedule.js';
import { TextField } from '../forms/TextField.jsx';

/** A typed time of day, shown as 'HH:mm' once the field loses focus. */
export function TimeField({ value, onChange, onBlur, ...fieldProps }) {
  function normalizeValue() {
    onChange(normalizeTime(value));
    onBlur();
  }

  return (
    <TextField
      keyboardType="numbers-and-punctuation"
      autoCapitalize="none"
      autoComplete="off"
      autoCorrect={false}
      selectTextOnFocus
      value={value}
      onChange={onChange}
      onBlur={normalizeValue}
      {...fieldProps}
    />
  );
}
