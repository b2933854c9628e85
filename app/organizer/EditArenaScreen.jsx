import { zodResolver } from '@hookform/resolvers/zod';
import { useForm, useWatch } from 'react-hook-form';
import { Notice } from '../../components/Notice.jsx';
import { useMember } from '../../context/AccountContext.js';
import { useToast } from '../../context/ToastContext.js';
import { arenaDetailsSchema } from '../../functions/domain/arenas.js';
import { formatTimezone } from '../../utils/timezones.js';
import { ArenaFormPage } from '../newcomer/ArenaFormPage.jsx';

export function EditArenaScreen({ navigation }) {
  const { arena } = useMember();
  const showToast = useToast();
  const form = useForm({ resolver: zodResolver(arenaDetailsSchema), defaultValues: arena });
  // The schema strips the timezone: changing it can cancel bookings, which Courts and hours previews.
  const cityTimezone = useWatch({ control: form.control, name: 'timezone' });

  return (
    <ArenaFormPage
      eyebrow="Organizer"
      title="Arena details"
      form={form}
      arenaId={arena.id}
      commandName="arenas.update"
      submitLabel="Save"
      onSaved={() => {
        navigation.goBack();
        showToast('Arena details saved.');
      }}
    >
      {cityTimezone !== arena.timezone && (
        <Notice
          tone="warning"
          message={`That city uses ${formatTimezone(cityTimezone)} time. The arena keeps ${formatTimezone(arena.timezone)} time until you change it in Courts and hours.`}
        />
      )}
    </ArenaFormPage>
  );
}
