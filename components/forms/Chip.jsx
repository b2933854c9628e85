import { tw } from '../../constants/tw.js';
import { AppText } from '../AppText.jsx';
import { Touchable } from '../Touchable.jsx';

/** `role` is 'radio' for one of several options, and 'checkbox' for an independent one. */
export function Chip({ label, isSelected, onPress, role = 'radio', disabled = false }) {
  return (
    <Touchable
      role={role}
      aria-checked={isSelected}
      disabled={disabled}
      onPress={() => onPress()}
      style={tw.style(
        'min-h-11 max-w-full justify-center rounded-full border px-4 py-1',
        isSelected ? 'bg-green-800 border-green-800' : 'bg-white border-gray-300',
        disabled && 'opacity-40',
      )}
    >
      <AppText weight="bold" tone={isSelected ? 'white' : 'green'}>
        {label}
      </AppText>
    </Touchable>
  );
}
