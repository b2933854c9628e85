import { Switch } from 'react-native-paper';
import { ListRow } from '../ListRow.jsx';

export function SwitchRow({ label, hint, value, onChange, disabled = false }) {
  return (
    <ListRow
      title={label}
      subtitle={hint}
      action={
        <Switch
          accessibilityLabel={label}
          hitSlop={12}
          value={value}
          onValueChange={onChange}
          disabled={disabled}
        />
      }
    />
  );
}
