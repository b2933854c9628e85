import { zodResolver } from '@hookform/resolvers/zod';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { Button } from '../../components/Button.jsx';
import { CommandButton } from '../../components/CommandButton.jsx';
import { CommandFeedback } from '../../components/CommandFeedback.jsx';
import { ConfirmSheet } from '../../components/ConfirmSheet.jsx';
import { DiscardSheet } from '../../components/DiscardSheet.jsx';
import { EmptyState } from '../../components/EmptyState.jsx';
import { DateField } from '../../components/forms/DateField.jsx';
import { FormField } from '../../components/forms/FormField.jsx';
import { TextField } from '../../components/forms/TextField.jsx';
import { Page } from '../../components/Page.jsx';
import { QueryView } from '../../components/QueryView.jsx';
import { getNextSeasonDates, seasonDetailsSchema } from '../../functions/domain/seasons.js';
import { useSeasons } from '../../hooks/standings/useSeasons.js';
import { useCommand } from '../../hooks/useCommand.js';
import { useDiscardGuard } from '../../hooks/useDiscardGuard.js';
import { useNewId } from '../../hooks/useNewId.js';
import { useToday } from '../../hooks/useToday.js';

function SeasonForm({ title, season: { id: seasonId, status, ...details } }) {
  const navigation = useNavigation();
  const today = useToday();
  const [isDeleting, setIsDeleting] = useState(false);
  const { control, handleSubmit, formState } = useForm({
    resolver: zodResolver(seasonDetailsSchema),
    defaultValues: details,
  });
  const guard = useDiscardGuard(formState.isDirty);

  function leaveForm() {
    guard.disable();
    setIsDeleting(false);
    navigation.goBack();
  }
  const saveSeason = useCommand('standings.saveSeason', { onSuccess: leaveForm });
  const deleteSeason = useCommand('standings.deleteSeason', { onSuccess: leaveForm });

  return (
    <Page
      eyebrow="Seasons"
      title={title}
      footer={
        <>
          <CommandFeedback commands={[saveSeason]} />
          <CommandButton
            command={saveSeason}
            label="Save season"
            onPress={handleSubmit((values) => saveSeason.mutate({ seasonId, ...values }))}
          />
        </>
      }
    >
      <FormField
        control={control}
        name="name"
        component={TextField}
        label="Name"
        hint="For example, Summer."
        autoCapitalize="words"
      />
      <FormField
        control={control}
        name="startDate"
        component={DateField}
        label="First day"
        hint={status === 'active' ? undefined : 'You’re prompted to start the season on this day.'}
        maxDate={status === 'active' ? today : undefined}
      />
      <FormField
        control={control}
        name="endDate"
        component={DateField}
        label="Last day"
        hint="Challenges and results stop after this day."
      />
      {status === 'upcoming' && (
        <Button variant="dangerSecondary" label="Delete season" onPress={() => setIsDeleting(true)} />
      )}
      {isDeleting && (
        <ConfirmSheet
          title={`Delete ${details.name}?`}
          message="It hasn’t started, so no results are lost."
          command={deleteSeason}
          confirmLabel="Delete"
          isDestructive
          onConfirm={() => deleteSeason.mutate({ seasonId })}
          onClose={() => setIsDeleting(false)}
        />
      )}
      <DiscardSheet guard={guard} />
    </Page>
  );
}

export function SeasonFormScreen({ route }) {
  const seasonId = route.params?.seasonId;
  const seasonsQuery = useSeasons();
  const newSeasonId = useNewId();
  const today = useToday();
  const seasons = seasonsQuery.data;
  const title = seasonId ? 'Edit season' : 'New season';
  const season = seasonId
    ? seasons?.find(({ id }) => id === seasonId)
    : seasons && { id: newSeasonId, name: '', ...getNextSeasonDates(seasons, today) };

  if (season) return <SeasonForm title={title} season={season} />;
  return (
    <Page eyebrow="Seasons" title={title}>
      <QueryView queries={[seasonsQuery]}>
        {() => (
          <EmptyState
            icon="calendar-outline"
            title="Season deleted"
            message="This season no longer exists."
          />
        )}
      </QueryView>
    </Page>
  );
}
