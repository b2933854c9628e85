import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { HoursFields } from '../../components/booking/HoursFields.jsx';
import { EmptyState } from '../../components/EmptyState.jsx';
import { FormField } from '../../components/forms/FormField.jsx';
import { TextField } from '../../components/forms/TextField.jsx';
import { Page } from '../../components/Page.jsx';
import { useAccount } from '../../context/AccountContext.js';
import { useToast } from '../../context/ToastContext.js';
import { newArenaSchema } from '../../functions/domain/arenas.js';
import { getJoinRefusalReason } from '../../functions/domain/memberships.js';
import { describeRefusal } from '../../functions/domain/refusals/index.js';
import { useNewId } from '../../hooks/useNewId.js';
import { ArenaFormPage } from './ArenaFormPage.jsx';

const DEFAULT_VALUES = {
  name: '',
  address: '',
  city: '',
  lat: null,
  lng: null,
  surface: null,
  courtCount: '',
  openTime: '07:00',
  closeTime: '22:00',
  timezone: '',
};

const HEADER = { eyebrow: 'You’ll be its organizer', title: 'Create an', accent: 'arena' };

export function CreateArenaScreen({ navigation }) {
  const { membership } = useAccount();
  const showToast = useToast();
  const arenaId = useNewId();
  const form = useForm({ resolver: zodResolver(newArenaSchema), defaultValues: DEFAULT_VALUES });

  // The new membership can arrive before the command's reply does.
  const reason = membership?.arenaId === arenaId ? null : getJoinRefusalReason(membership);
  if (reason) {
    return (
      <Page {...HEADER}>
        <EmptyState
          icon="people-outline"
          title="One arena at a time"
          message={describeRefusal({ reason })}
          actionLabel="See that arena"
          onAction={() => navigation.navigate('ArenaDetail', { arenaId: membership.arenaId })}
        />
      </Page>
    );
  }

  return (
    <ArenaFormPage
      {...HEADER}
      form={form}
      arenaId={arenaId}
      commandName="arenas.create"
      submitLabel="Create arena"
      onSaved={() => {
        navigation.popTo('Tabs', { screen: 'Home' });
        showToast('Your arena is open. Players can now find it and ask to join.');
      }}
    >
      <FormField
        control={form.control}
        name="courtCount"
        component={TextField}
        label="Number of courts"
        inputMode="numeric"
      />
      <HoursFields control={form.control} />
    </ArenaFormPage>
  );
}
