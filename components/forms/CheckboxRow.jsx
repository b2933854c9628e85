import { palette } from '../../constants/palette.js';
import { tw } from '../../constants/tw.js';
import { AppText } from '../AppText.jsx';
import { Icon } from '../Icon.jsx';
import { Touchable } from '../Touchable.jsx';

export function CheckboxRow({ label, value, onChange }) {
  return (
    <Touchable
      role="checkbox"
      aria-checked={value}
      onPress={() => onChange(!value)}
      style={tw`flex-row items-center gap-2.5 min-h-11`}
    >
      <Icon name={value ? 'checkbox' : 'square-outline'} size={24} color={palette.green[700]} />
      <AppText style={tw`flex-1`}>{label}</AppText>
    </Touchable>
  );
}
