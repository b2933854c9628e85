import { zodResolver } from '@hookform/resolvers/zod';
import { useForm, useWatch } from 'react-hook-form';
import { AffectedBookingsSheet } from '../../components/booking/AffectedBookingsSheet.jsx';
import { CourtsField } from '../../components/booking/CourtsField.jsx';
import { TimeRangeFields } from '../../components/booking/TimeRangeFields.jsx';
import { WeeklyRepeatField } from '../../components/booking/WeeklyRepeatField.jsx';
import { CommandButton } from '../../components/CommandButton.jsx';
import { CommandFeedback } from '../../components/CommandFeedback.jsx';
import { DiscardSheet } from '../../components/DiscardSheet.jsx';
import { DateField } from '../../components/forms/DateField.jsx';
import { FormField } from '../../components/forms/FormField.jsx';
import { TextField } from '../../components/forms/TextField.jsx';
import { Notice } from '../../components/Notice.jsx';
import { Page } from '../../components/Page.jsx';
import { useMember } from '../../context/AccountContext.js';
import { useToast } from '../../context/ToastContext.js';
import { blockInputSchema } from '../../functions/domain/blocks.js';
import { getLocalDate } from '../../functions/domain/time.js';
import { usePreviewedCommand } from '../../hooks/booking/usePreviewedCommand.js';
import { useDiscardGuard } from '../../hooks/useDiscardGuard.js';
import { useNewId } from '../../hooks/useNewId.js';
import { useNow } from '../../hooks/useNow.js';
import { getBlockDefaults } from '../../utils/blockDefaults.js';

const START_FIELD = { name: 'startTime', label: 'From', placeholder: 'e.g. 16:00' };
const END_FIELD = { name: 'endTime', label: 'To', placeholder: 'e.g. 18:00' };

export function BlockFormScreen({ navigation, route: { params = {} } }) {
  const { arena, timezone } = useMember();
  const now = useNow();
  const showToast = useToast();
  const blockId = useNewId();
  const { control, handleSubmit, formState } = useForm({
    resolver: zodResolver(blockInputSchema),
    defaultValues: getBlockDefaults(params, arena, now),
  });
  const [date, courtIds] = useWatch({ control, name: ['date', 'courtIds'] });
  // Repeated in the footer, because the field with the error can be off screen.
  const [firstError] = Object.values(formState.errors);
  const guard = useDiscardGuard(formState.isDirty);
  const createBlock = usePreviewedCommand('booking.createBlock', {
    onSuccess() {
      showToast('Block added.');
      guard.disable();
      navigation.goBack();
    },
  });

  return (
    <Page
      eyebrow="Organizer"
      title="New"
      accent="block"
      footer={
        <>
          {firstError ? (
            <Notice tone="error" message={firstError.message} />
          ) : (
            <CommandFeedback commands={[createBlock]} />
          )}
          <CommandButton
            command={createBlock}
            label={courtIds === null ? 'Close all courts' : 'Add block'}
            onPress={handleSubmit((block) => createBlock.mutate({ ...block, blockId }))}
          />
        </>
      }
    >
      <FormField
        control={control}
        name="reason"
        component={TextField}
        label="Reason"
        placeholder="e.g. Coaching"
        hint="Players see this on every slot that the block touches."
      />
      <FormField
        control={control}
        name="date"
        component={DateField}
        label="Date"
        minDate={getLocalDate(now, timezone)}
      />
      <TimeRangeFields control={control} startField={START_FIELD} endField={END_FIELD} />
      <FormField
        control={control}
        name="courtIds"
        component={CourtsField}
        label="Courts"
        courts={arena.courts}
      />
      <FormField control={control} name="untilDate" component={WeeklyRepeatField} firstDate={date} />
      {createBlock.affectedBookings && <AffectedBookingsSheet command={createBlock} />}
      <DiscardSheet guard={guard} />
    </Page>
  );
}
