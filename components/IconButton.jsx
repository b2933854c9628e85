import { palette } from '../constants/palette.js';
import { tw } from '../constants/tw.js';
import { Icon } from './Icon.jsx';
import { Touchable } from './Touchable.jsx';

/** A round 44-point button. `isOnHeader` styles it for the green header. */
export function IconButton({ icon, label, onPress, isOnHeader = false, disabled = false }) {
  return (
    <Touchable
      aria-label={label}
      disabled={disabled}
      onPress={() => onPress()}
      style={tw.style(
        'w-11 h-11 rounded-full items-center justify-center',
        isOnHeader && 'bg-white/10',
        disabled && 'opacity-30',
      )}
    >
      <Icon name={icon} size={22} color={isOnHeader ? palette.white : palette.gray[600]} />
    </Touchable>
  );
}
