import { palette } from '../../constants/palette.js';
import { Icon } from '../Icon.jsx';
import { ListRow } from '../ListRow.jsx';

function getAppearance(isSelected, disabled) {
  if (disabled) return { tone: 'gray', icon: 'lock-closed', color: palette.gray[500] };
  if (isSelected) return { tone: 'selected', icon: 'radio-button-on', color: palette.green[700] };
  return { tone: 'white', icon: 'radio-button-off', color: palette.gray[500] };
}

export function RadioRow({ title, subtitle, isSelected, onPress, disabled = false }) {
  const { tone, icon, color } = getAppearance(isSelected, disabled);
  return (
    <ListRow
      role="radio"
      aria-checked={isSelected}
      disabled={disabled}
      tone={tone}
      leading={<Icon name={icon} size={22} color={color} />}
      title={title}
      subtitle={subtitle}
      trailing={null}
      onPress={onPress}
    />
  );
}
