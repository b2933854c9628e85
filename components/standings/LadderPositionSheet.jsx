import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { z } from 'zod';
import { formatOrdinal } from '../../functions/domain/text.js';
import { BottomSheet } from '../BottomSheet.jsx';
import { Button } from '../Button.jsx';
import { FormField } from '../forms/FormField.jsx';
import { TextField } from '../forms/TextField.jsx';

function createPositionSchema(playerCount) {
  const message = `Enter a number from 1 to ${playerCount}.`;
  return z.object({
    position: z.coerce.number(message).int(message).min(1, message).max(playerCount, message),
  });
}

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
