import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { formatOrdinal } from '../../functions/domain/text.js';
import { createPositionSchema } from '../../utils/ladderEdits.js';
import { BottomSheet } from '../BottomSheet.jsx';
import { Button } from '../Button.jsx';
import { FormField } from '../forms/FormField.jsx';
import { TextField } from '../forms/TextField.jsx';

/** Asks for a new position for `player`. `onMove` receives its index. */
export function LadderPositionSheet({ player, playerCount, onMove, onChangeClass, onClose }) {
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(createPositionSchema(playerCount)),
    defaultValues: { position: '' },
  });
  const submitPosition = handleSubmit(({ position }) => {
    onMove(position - 1);
    onClose();
  });

  return (
    <BottomSheet title={player.displayName} onClose={onClose}>
      <FormField
        control={control}
        name="position"
        component={TextField}
        label="New position"
        hint={`Now ${formatOrdinal(player.index + 1)} of ${playerCount}.`}
        inputMode="numeric"
        onSubmitEditing={submitPosition}
      />
      <Button label="Move to this position" onPress={submitPosition} />
      <Button variant="secondary" label="Move to another class" onPress={onChangeClass} />
    </BottomSheet>
  );
}
