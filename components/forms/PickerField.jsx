import { useState } from 'react';
import { palette } from '../../constants/palette.js';
import { tw } from '../../constants/tw.js';
import { AppText } from '../AppText.jsx';
import { BottomSheet } from '../BottomSheet.jsx';
import { Icon } from '../Icon.jsx';
import { Touchable } from '../Touchable.jsx';
import { FieldFrame } from './FieldFrame.jsx';

/** A field that shows `valueLabel` and opens a sheet with `children(closeSheet)`. */
export function PickerField({
  label,
  hint,
  error,
  valueLabel,
  placeholder = 'Choose',
  icon = 'chevron-down',
  style,
  children,
}) {
  const [isOpen, setIsOpen] = useState(false);
  const closeSheet = () => setIsOpen(false);
  return (
    <FieldFrame label={label} hint={hint} error={error} style={style}>
      <Touchable
        aria-label={`${label}: ${valueLabel || placeholder}`}
        onPress={() => setIsOpen(true)}
        style={tw.style(
          'flex-row items-center gap-2 min-h-12 px-4 py-2 bg-white rounded-xl border',
          error ? 'border-red-700' : 'border-gray-300',
        )}
      >
        <AppText variant="reading" tone={valueLabel ? 'default' : 'muted'} style={tw`flex-1`}>
          {valueLabel || placeholder}
        </AppText>
        <Icon name={icon} size={18} color={palette.gray[500]} />
      </Touchable>
      {isOpen && (
        <BottomSheet title={label} onClose={closeSheet}>
          {children(closeSheet)}
        </BottomSheet>
      )}
    </FieldFrame>
  );
}
