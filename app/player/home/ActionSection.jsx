import { useNavigation } from '@react-navigation/native';
import { Avatar } from '../../../components/Avatar.jsx';
import { Button } from '../../../components/Button.jsx';
import { AgendaRow } from '../../../components/challenges/AgendaRow.jsx';
import { ListRow } from '../../../components/ListRow.jsx';
import { Notice } from '../../../components/Notice.jsx';
import { Section } from '../../../components/Section.jsx';
import { useMember } from '../../../context/AccountContext.js';
import { describeRefusal } from '../../../functions/domain/refusals/index.js';
import { formatOrdinal } from '../../../functions/domain/text.js';
import { useChallengeEligibility } from '../../../hooks/matches/useChallenges.js';
import { useHeadToHead } from '../../../hooks/matches/useMatches.js';
import { describeHeadToHead } from '../../../utils/challengeLabels.js';

function LadderStatus({ eligibility }) {
  const navigation = useNavigation();
  const { userId } = useMember();
  const { target, challenge, reason } = eligibility;
  const { data: record } = useHeadToHead(userId, target?.userId);

  // An open challenge already has its own agenda row.
  if (challenge) return null;
  if (reason === 'challenger-away') {
    return (
      <ListRow
        icon="airplane"
        title="You’re away"
        subtitle="Come back to rejoin the ladder"
        onPress={() => navigation.navigate('Away', { userId })}
      />
    );
  }
  if (reason)
    return (
      <Notice tone={reason === 'top-of-class' ? 'success' : 'info'} message={describeRefusal({ reason })} />
    );
  return (
    <ListRow
      leading={<Avatar name={target.displayName} />}
      title={`${target.displayName} is ${formatOrdinal(target.classPos)}`}
      subtitle={record && describeHeadToHead(record)}
      onPress={() => navigation.navigate('PlayerProfile', { userId: target.userId })}
      action={<Button isCompact label="Challenge" onPress={() => navigation.navigate('ChallengeNew')} />}
    />
  );
}

export function ActionSection({ agendaItems, now }) {
  const navigation = useNavigation();
  const { data: eligibility } = useChallengeEligibility();
  const actionItems = agendaItems.filter(({ kind }) => ['incoming', 'report', 'review'].includes(kind));
  const outgoingItems = agendaItems.filter(({ kind }) => kind === 'outgoing');

  return (
    <Section title={actionItems.length > 0 ? 'Needs you' : 'Your ladder'}>
      {[...actionItems, ...outgoingItems].map((item) => (
        <AgendaRow
          key={item.id}
          item={item}
          now={now}
          onPress={() => navigation.navigate(item.route, item.params)}
        />
      ))}
      {eligibility && <LadderStatus eligibility={eligibility} />}
    </Section>
  );
}
