import { View } from 'react-native';
import { tw } from '../../constants/tw.js';
import { Chip } from './Chip.jsx';
import { FieldFrame } from './FieldFrame.jsx';

/** Chips that select one of `options`, which is `[{ value, label }]`. */
export function ChoiceField({ label, hint, error, options, value, onChange }) {
  return (
    <FieldFrame label={label} hint={hint} error={error}>
      <View role="radiogroup" aria-label={label} style={tw`flex-row flex-wrap gap-2`}>
        {options.map((option) => (
          <Chip
            key={String(option.value)}
            label={option.label}
            isSelected={option.value === value}
            onPress={() => onChange(option.value)}
          />
        ))}
      </View>
    </FieldFrame>
  );
}
