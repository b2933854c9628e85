import { AppText } from '../../components/AppText.jsx';
import { CommandButton } from '../../components/CommandButton.jsx';
import { CommandFeedback } from '../../components/CommandFeedback.jsx';
import { EmptyState } from '../../components/EmptyState.jsx';
import { ListRow } from '../../components/ListRow.jsx';
import { LoadMoreButton } from '../../components/LoadMoreButton.jsx';
import { DisputeCard } from '../../components/matches/DisputeCard.jsx';
import { Page } from '../../components/Page.jsx';
import { QueryView } from '../../components/QueryView.jsx';
import { Section } from '../../components/Section.jsx';
import { useMember } from '../../context/AccountContext.js';
import { useToast } from '../../context/ToastContext.js';
import { getChallengeDeadline } from '../../functions/domain/challenges.js';
import { findClass } from '../../functions/domain/standings.js';
import { formatOrdinal } from '../../functions/domain/text.js';
import { formatDateTime } from '../../functions/domain/timeLabels.js';
import {
  useArenaOpenChallenges,
  useDisputedMatches,
  useUnresponsivePlayers,
} from '../../hooks/matches/useOrganizerQueue.js';
import { useCommand } from '../../hooks/useCommand.js';

function UnresponsivePlayerRow({ player, onPress }) {
  const { userId, displayName, classId, classPos, missedCount } = player;
  const { standings } = useMember();
  const showToast = useToast();
  const awayCommand = useCommand('standings.goAway', {
    onSuccess: () => showToast(`${displayName} is now away.`),
  });
  return (
    <>
      <ListRow
        stripe="yellow"
        title={displayName}
        subtitle={`${formatOrdinal(classPos)} in ${findClass(standings, classId).name} · ${missedCount} in a row`}
        onPress={onPress}
        action={
          <CommandButton
            command={awayCommand}
            isCompact
            label="Set away"
            aria-label={`Set away: ${displayName}`}
            onPress={() => awayCommand.mutate({ userId })}
          />
        }
      />
      <CommandFeedback commands={[awayCommand]} />
    </>
  );
}

function OpenChallengeRow({ challenge, onPress }) {
  const { getPlayerName, timezone } = useMember();
  const deadlineLabel = formatDateTime(getChallengeDeadline(challenge), timezone);
  return (
    <ListRow
      title={challenge.playerIds.map(getPlayerName).join(' v ')}
      subtitle={`${challenge.status === 'pending' ? 'To answer' : 'To play'} by ${deadlineLabel}`}
      onPress={onPress}
    />
  );
}

function QueueSections({ disputes, players, challengesQuery, navigation }) {
  return (
    <>
      {disputes.length + players.length === 0 && (
        <EmptyState
          icon="checkmark-done-outline"
          title="Nothing to settle"
          message="Disputed results and players who hold up a ladder appear here."
        />
      )}
      {disputes.length > 0 && (
        <Section title="Disputes">
          {disputes.map((match) => (
            <DisputeCard
              key={match.id}
              match={match}
              onPress={() => navigation.push('MatchDetail', { matchId: match.id })}
            />
          ))}
        </Section>
      )}
      {players.length > 0 && (
        <Section title="Holding up the ladder">
          <AppText variant="caption">
            They keep declining or ignoring challenges. While they’re away they keep their points, and the
            player below can challenge past them.
          </AppText>
          {players.map((player) => (
            <UnresponsivePlayerRow
              key={player.userId}
              player={player}
              onPress={() => navigation.push('PlayerProfile', { userId: player.userId })}
            />
          ))}
        </Section>
      )}
      {challengesQuery.data.length > 0 && (
        <Section title="Open challenges">
          <AppText variant="caption">Open one to post its result or cancel it.</AppText>
          {challengesQuery.data.map((challenge) => (
            <OpenChallengeRow
              key={challenge.id}
              challenge={challenge}
              onPress={() => navigation.push('ChallengeDetail', { challengeId: challenge.id })}
            />
          ))}
          <LoadMoreButton pagedQuery={challengesQuery} />
        </Section>
      )}
    </>
  );
}

export function OrganizerQueueScreen({ navigation }) {
  const disputesQuery = useDisputedMatches();
  const playersQuery = useUnresponsivePlayers();
  const challengesQuery = useArenaOpenChallenges();
  const queries = [disputesQuery, playersQuery, challengesQuery];
  return (
    <Page eyebrow="Organizer" title="Queue" queries={queries}>
      <QueryView queries={queries}>
        {() => (
          <QueueSections
            disputes={disputesQuery.data}
            players={playersQuery.data}
            challengesQuery={challengesQuery}
            navigation={navigation}
          />
        )}
      </QueryView>
    </Page>
  );
}
