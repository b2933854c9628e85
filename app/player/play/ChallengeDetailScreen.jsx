import { useNavigation } from '@react-navigation/native';
import { Button } from '../../../components/Button.jsx';
import { VersusCard } from '../../../components/challenges/VersusCard.jsx';
import { EmptyState } from '../../../components/EmptyState.jsx';
import { Page } from '../../../components/Page.jsx';
import { QueryView } from '../../../components/QueryView.jsx';
import { useMember } from '../../../context/AccountContext.js';
import {
  getChallengeDeadline,
  getChallengeStatus,
  isChallengeOpen,
} from '../../../functions/domain/challenges.js';
import { findClass } from '../../../functions/domain/standings.js';
import { formatDuration } from '../../../functions/domain/timeLabels.js';
import { useChallenge, useChallengeEligibility } from '../../../hooks/matches/useChallenges.js';
import { useHeadToHead } from '../../../hooks/matches/useMatches.js';
import { useNow } from '../../../hooks/useNow.js';
import {
  CLOSED_CHALLENGE_PILLS,
  describeClosedChallenge,
  describeStakes,
} from '../../../utils/challengeLabels.js';
import { AcceptedChallenge } from './AcceptedChallenge.jsx';
import { EndChallengeButton } from './EndChallengeButton.jsx';
import { ReceivedChallenge, SentChallenge } from './PendingChallenge.jsx';

function ClosedChallenge({ challenge }) {
  const navigation = useNavigation();
  const { userId } = useMember();
  const { data: eligibility } = useChallengeEligibility();
  if (challenge.matchId)
    return (
      <Button
        label="See the result"
        onPress={() => navigation.push('MatchDetail', { matchId: challenge.matchId })}
      />
    );
  const canChallenge = challenge.challengerId === userId && eligibility?.reason === null;
  if (canChallenge)
    return <Button label="New challenge" onPress={() => navigation.replace('ChallengeNew')} />;
  return (
    <Button
      variant="secondary"
      label="See the rankings"
      onPress={() => navigation.popTo('Tabs', { screen: 'Rankings' })}
    />
  );
}

function ChallengeDetail({ challenge }) {
  const navigation = useNavigation();
  const member = useMember();
  const now = useNow();
  const { data: record } = useHeadToHead(challenge.challengerId, challenge.challengedId);
  const status = getChallengeStatus(challenge, now);
  const cardProps = {
    challenge,
    record,
    onPlayerPress: (userId) => navigation.push('PlayerProfile', { userId }),
  };

  if (!isChallengeOpen(challenge, now)) {
    return (
      <>
        <VersusCard
          {...cardProps}
          note={describeClosedChallenge(challenge, now)}
          pill={CLOSED_CHALLENGE_PILLS[status]}
        />
        <ClosedChallenge challenge={challenge} />
      </>
    );
  }

  const isPending = status === 'pending';
  const isChallenged = challenge.challengedId === member.userId;
  const canEndAsPlayer = isPending && challenge.playerIds.includes(member.userId);
  const timeLeft = formatDuration(getChallengeDeadline(challenge) - now);
  return (
    <>
      <VersusCard
        {...cardProps}
        note={describeStakes(challenge, member)}
        pill={{ tone: 'yellow', label: `${timeLeft} to ${isPending ? 'answer' : 'play'}` }}
      />
      {isPending && isChallenged && <ReceivedChallenge challenge={challenge} now={now} />}
      {isPending && !isChallenged && <SentChallenge challenge={challenge} now={now} />}
      {!isPending && <AcceptedChallenge challenge={challenge} />}
      {member.isOrganizer && !canEndAsPlayer && (
        <EndChallengeButton action="cancel" challengeId={challenge.id} />
      )}
    </>
  );
}

export function ChallengeDetailScreen({ navigation, route }) {
  const { standings } = useMember();
  const challengeQuery = useChallenge(route.params.challengeId);
  const challenge = challengeQuery.data;
  return (
    <Page
      eyebrow={findClass(standings, challenge?.classId)?.name}
      title="Challenge"
      queries={[challengeQuery]}
    >
      <QueryView queries={[challengeQuery]}>
        {() =>
          challenge ? (
            <ChallengeDetail challenge={challenge} />
          ) : (
            <EmptyState
              icon="help-circle-outline"
              title="Challenge not found"
              message="It isn’t one of this arena’s challenges."
              actionLabel="Go back"
              onAction={navigation.goBack}
            />
          )
        }
      </QueryView>
    </Page>
  );
}
