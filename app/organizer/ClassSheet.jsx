import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { BottomSheet } from '../../components/BottomSheet.jsx';
import { ButtonRow } from '../../components/ButtonRow.jsx';
import { CommandButton } from '../../components/CommandButton.jsx';
import { CommandFeedback } from '../../components/CommandFeedback.jsx';
import { FormField } from '../../components/forms/FormField.jsx';
import { TextField } from '../../components/forms/TextField.jsx';
import { classDetailsSchema } from '../../functions/domain/standingsDraft/classes.js';
import { useCommand } from '../../hooks/useCommand.js';
import { useNewId } from '../../hooks/useNewId.js';

/** Renames or deletes `playerClass`, or adds a class if it is null. */
export function ClassSheet({ playerClass, onClose }) {
  const newClassId = useNewId();
  const classId = playerClass?.id ?? newClassId;
  const saveClass = useCommand('standings.saveClass', { onSuccess: onClose });
  const deleteClass = useCommand('standings.deleteClass', { onSuccess: onClose });
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(classDetailsSchema),
    defaultValues: { name: playerClass?.name ?? '' },
  });
  const submitClass = handleSubmit(({ name }) => saveClass.mutate({ classId, name }));

  return (
    <BottomSheet title={playerClass ? 'Edit class' : 'New class'} onClose={onClose}>
      <FormField
        control={control}
        name="name"
        component={TextField}
        label="Name"
        autoCapitalize="words"
        autoFocus={!playerClass}
        onSubmitEditing={submitClass}
      />
      <CommandFeedback commands={[saveClass, deleteClass]} />
      <ButtonRow>
        {playerClass && (
          <CommandButton
            command={deleteClass}
            variant="dangerSecondary"
            label="Delete"
            onPress={() => deleteClass.mutate({ classId })}
          />
        )}
        <CommandButton command={saveClass} label="Save" onPress={submitClass} />
      </ButtonRow>
    </BottomSheet>
  );
}
