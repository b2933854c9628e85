import { zodResolver } from '@hookform/resolvers/zod';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { View } from 'react-native';
import { AppText } from '../../components/AppText.jsx';
import { AffectedBookingsSheet } from '../../components/booking/AffectedBookingsSheet.jsx';
import { HoursFields } from '../../components/booking/HoursFields.jsx';
import { Button } from '../../components/Button.jsx';
import { CommandButton } from '../../components/CommandButton.jsx';
import { CommandFeedback } from '../../components/CommandFeedback.jsx';
import { DiscardSheet } from '../../components/DiscardSheet.jsx';
import { ListRow } from '../../components/ListRow.jsx';
import { Page } from '../../components/Page.jsx';
import { PageList } from '../../components/PageList.jsx';
import { Section } from '../../components/Section.jsx';
import { tw } from '../../constants/tw.js';
import { useMember } from '../../context/AccountContext.js';
import { useToast } from '../../context/ToastContext.js';
import { hoursSchema } from '../../functions/domain/schedule.js';
import { usePreviewedCommand } from '../../hooks/booking/usePreviewedCommand.js';
import { useDiscardGuard } from '../../hooks/useDiscardGuard.js';
import { CourtSheet } from './CourtSheet.jsx';

function HoursSection() {
  const { openTime, closeTime, timezone } = useMember().arena;
  const showToast = useToast();
  const { control, handleSubmit, formState, reset } = useForm({
    resolver: zodResolver(hoursSchema),
    values: { openTime, closeTime, timezone },
    resetOptions: { keepDirtyValues: true },
  });
  const guard = useDiscardGuard(formState.isDirty);
  const setHours = usePreviewedCommand('booking.setHours', {
    onSuccess(_result, { confirmedBookingIds, ...hours }) {
      showToast('Opening hours saved.');
      reset(hours, { keepDirtyValues: false });
    },
  });

  return (
    <Section title="Opening hours">
      <AppText tone="muted">Slots last 60 minutes, starting at the opening time.</AppText>
      <HoursFields control={control} />
      <CommandFeedback commands={[setHours]} />
      <CommandButton
        command={setHours}
        label="Save hours"
        disabled={!formState.isDirty}
        onPress={handleSubmit((hours) => setHours.mutate(hours))}
      />
      {setHours.affectedBookings && <AffectedBookingsSheet command={setHours} />}
      <DiscardSheet guard={guard} />
    </Section>
  );
}

export function CourtsAndHoursScreen() {
  const { arena, queries } = useMember();
  // `{ court }` while the sheet is open, where `court` is null for a new one.
  const [selection, setSelection] = useState(null);

  const header = (
    <View style={tw`gap-3 mb-2`}>
      <HoursSection />
      <Section
        title="Courts"
        action={
          <Button
            isCompact
            variant="text"
            icon="add"
            label="Add a court"
            onPress={() => setSelection({ court: null })}
          />
        }
      />
    </View>
  );

  const renderCourt = ({ item: court }) => (
    <ListRow
      icon={court.active ? 'tennisball' : 'lock-closed'}
      tone={court.active ? 'white' : 'gray'}
      title={court.name}
      subtitle={court.active ? 'Open for booking' : 'Closed'}
      onPress={() => setSelection({ court })}
    />
  );

  return (
    <Page eyebrow="Organizer" title="Courts and" accent="hours" queries={queries} isScrollable={false}>
      <PageList queries={queries} data={arena.courts} ListHeaderComponent={header} renderItem={renderCourt} />
      {selection && <CourtSheet court={selection.court} onClose={() => setSelection(null)} />}
    </Page>
  );
}
