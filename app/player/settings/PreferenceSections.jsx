import { CommandSwitch } from '../../../components/accounts/CommandSwitch.jsx';
import { CommandFeedback } from '../../../components/CommandFeedback.jsx';
import { Section } from '../../../components/Section.jsx';
import { useAccount } from '../../../context/AccountContext.js';
import { useServices } from '../../../context/ServicesContext.js';
import { NOTIFICATION_LABELS } from '../../../functions/domain/notifications.js';
import { NOTIFICATION_CHANNELS, NOTIFICATION_TOPICS } from '../../../functions/domain/profile.js';
import { useSetNotificationEnabled, useSetPhoneSharing } from '../../../hooks/accounts/useProfileWrites.js';

function NotificationSwitch({ name }) {
  const { mutedNotifications } = useAccount().profile;
  const command = useSetNotificationEnabled(name);
  const { label, description } = NOTIFICATION_LABELS[name];
  return (
    <CommandSwitch
      command={command}
      label={label}
      hint={description}
      value={!mutedNotifications.includes(name)}
    />
  );
}

export function PreferenceSections() {
  const { notifier } = useServices();
  const { phone, sharePhone } = useAccount().profile;
  const phoneSharing = useSetPhoneSharing();
  const channels = NOTIFICATION_CHANNELS.filter((channel) => channel !== 'push' || notifier);

  return (
    <>
      <Section title="Privacy">
        <CommandFeedback commands={[]} />
        <CommandSwitch
          command={phoneSharing}
          label="Share my phone with opponents"
          hint={phone ? `${phone} shows once a challenge is accepted` : 'Add a number to your profile first'}
          value={sharePhone}
        />
      </Section>
      <Section title="Notify me about">
        {NOTIFICATION_TOPICS.map((topic) => (
          <NotificationSwitch key={topic} name={topic} />
        ))}
      </Section>
      <Section title="Notify me by">
        {channels.map((channel) => (
          <NotificationSwitch key={channel} name={channel} />
        ))}
      </Section>
    </>
  );
}
