import { CommandFeedback } from '../../components/CommandFeedback.jsx';
import { Avatar } from '../../components/Avatar.jsx';
import { ListRow } from '../../components/ListRow.jsx';
import { Notice } from '../../components/Notice.jsx';
import { Section } from '../../components/Section.jsx';
import { sendCommand } from '../../firebase/commands.js';
import { useWrite } from '../../hooks/useCommand.js';
import { useServerQuery } from '../../hooks/useServerQuery.js';
import { DEMO_ACCOUNTS } from '../demo/accounts.js';
import { signInAsUser } from './demoSignIn.js';

function DemoAccounts() {
  const signIn = useWrite(signInAsUser);
  return (
    <Section title="Demo accounts">
      <CommandFeedback commands={[signIn]} />
      {DEMO_ACCOUNTS.map(({ userId, displayName, description }) => (
        <ListRow
          key={userId}
          leading={<Avatar name={displayName} />}
          title={displayName}
          subtitle={description}
          onPress={() => signIn.mutate(userId)}
        />
      ))}
    </Section>
  );
}

function MailedCode({ email }) {
  const { data: code, error } = useServerQuery(
    ['mailedCode', email],
    (firebase) => sendCommand(firebase, 'readLatestCode', { email }),
    { gcTime: 0 },
  );
  if (error)
    return <Notice tone="error" message="The development mailbox can’t be read. See .build/mail/." />;
  return <Notice icon="mail-open" message={`Development mailbox: ${code ?? 'no code yet'}`} />;
}

/** Shows the code that was mailed to `email`, or one-tap demo accounts while there is no `email`. */
export function SignInPanel({ email }) {
  return email ? <MailedCode email={email} /> : <DemoAccounts />;
}
