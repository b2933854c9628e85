import { View } from 'react-native';
import { tw } from '../../constants/tw.js';
import { Chip } from '../forms/Chip.jsx';
import { FieldFrame } from '../forms/FieldFrame.jsx';

/** Selects several of `courts`. `value` is their ids, or null for all courts. */
export function CourtsField({ label, error, courts, value, onChange }) {
  const courtIds = value ?? [];
  const toggleCourt = (courtId) =>
    onChange(courtIds.includes(courtId) ? courtIds.filter((id) => id !== courtId) : [...courtIds, courtId]);

  return (
    <FieldFrame label={label} error={error}>
      <View role="group" aria-label={label} style={tw`flex-row flex-wrap gap-2`}>
        <Chip
          role="checkbox"
          label="All courts"
          isSelected={value === null}
          onPress={() => onChange(value === null ? [] : null)}
        />
        {courts.map(({ id, name }) => (
          <Chip
            key={id}
            role="checkbox"
            label={name}
            isSelected={courtIds.includes(id)}
            onPress={() => toggleCourt(id)}
          />
        ))}
      </View>
    </FieldFrame>
  );
}
