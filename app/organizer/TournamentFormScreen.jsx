import { zodResolver } from '@hookform/resolvers/zod';
import { useRef } from 'react';
import { useForm } from 'react-hook-form';
import { CommandButton } from '../../components/CommandButton.jsx';
import { CommandFeedback } from '../../components/CommandFeedback.jsx';
import { DiscardSheet } from '../../components/DiscardSheet.jsx';
import { Notice } from '../../components/Notice.jsx';
import { Page } from '../../components/Page.jsx';
import { QueryView } from '../../components/QueryView.jsx';
import { TournamentFields } from '../../components/tournaments/TournamentFields.jsx';
import { useMember } from '../../context/AccountContext.js';
import { describeRefusal } from '../../functions/domain/refusals/index.js';
import { addDays, getLocalDate } from '../../functions/domain/time.js';
import { formatTime } from '../../functions/domain/timeLabels.js';
import { tournamentDetailsSchema } from '../../functions/domain/tournaments.js';
import { useTournament } from '../../hooks/tournaments/useTournaments.js';
import { useCommand } from '../../hooks/useCommand.js';
import { useDiscardGuard } from '../../hooks/useDiscardGuard.js';
import { useNewId } from '../../hooks/useNewId.js';
import { useNow } from '../../hooks/useNow.js';

const getDefaultValues = (today) => ({
  name: '',
  classId: null,
  drawSize: 8,
  deadlineDate: addDays(today, 7),
  deadlineTime: '20:00',
  startDate: addDays(today, 8),
  endDate: addDays(today, 21),
});

const toFormValues = ({ name, classId, drawSize, entryDeadline, startDate, endDate }, timezone) => ({
  name,
  classId,
  drawSize,
  deadlineDate: getLocalDate(entryDeadline, timezone),
  deadlineTime: formatTime(entryDeadline, timezone),
  startDate,
  endDate,
});

function TournamentEditor({ tournament, navigation }) {
  const { timezone } = useMember();
  const today = getLocalDate(useNow(), timezone);
  const scrollRef = useRef(null);
  const newId = useNewId();
  const tournamentId = tournament?.id ?? newId;
  const { control, handleSubmit, formState } = useForm({
    resolver: zodResolver(tournamentDetailsSchema),
    defaultValues: tournament ? toFormValues(tournament, timezone) : getDefaultValues(today),
  });
  const guard = useDiscardGuard(formState.isDirty);
  const save = useCommand(tournament ? 'tournaments.update' : 'tournaments.create');

  function leaveForm() {
    guard.disable();
    if (tournament) navigation.goBack();
    else navigation.replace('TournamentDetail', { tournamentId });
  }

  // The form focuses an invalid text field, but a date field cannot take focus.
  function revealDateErrors({ name, startDate, endDate }) {
    if (!name && (startDate || endDate)) scrollRef.current.scrollToEnd();
  }

  function submitForm() {
    const saveDetails = (details) => save.mutate({ ...details, tournamentId }, { onSuccess: leaveForm });
    return handleSubmit(saveDetails, revealDateErrors)();
  }

  const footer = (
    <>
      <CommandFeedback commands={[save]} />
      <CommandButton
        command={save}
        label={tournament ? 'Save changes' : 'Create tournament'}
        onPress={submitForm}
      />
    </>
  );

  return (
    <Page
      eyebrow="Organizer"
      title={tournament ? 'Edit' : 'New'}
      accent="tournament"
      scrollRef={scrollRef}
      footer={footer}
    >
      <TournamentFields control={control} today={today} />
      <DiscardSheet guard={guard} />
    </Page>
  );
}

/** Edits the tournament `route.params.tournamentId`, or creates one. */
export function TournamentFormScreen({ route, navigation }) {
  const tournamentId = route.params?.tournamentId;
  const tournamentQuery = useTournament(tournamentId);
  if (!tournamentId || tournamentQuery.data)
    return <TournamentEditor tournament={tournamentQuery.data} navigation={navigation} />;
  return (
    <Page eyebrow="Organizer" title="Edit" accent="tournament">
      <QueryView queries={[tournamentQuery]}>
        {() => <Notice message={describeRefusal({ reason: 'not-found' })} />}
      </QueryView>
    </Page>
  );
}
