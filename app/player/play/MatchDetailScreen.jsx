import { View } from 'react-native';
import { AppText } from '../../../components/AppText.jsx';
import { Avatar } from '../../../components/Avatar.jsx';
import { Card } from '../../../components/Card.jsx';
import { ListRow } from '../../../components/ListRow.jsx';
import { EffectsCard } from '../../../components/matches/EffectsCard.jsx';
import { MatchScore } from '../../../components/matches/MatchScore.jsx';
import { MatchTimeline } from '../../../components/matches/MatchTimeline.jsx';
import { MissingMatch } from '../../../components/matches/MissingMatch.jsx';
import { Page } from '../../../components/Page.jsx';
import { Pill } from '../../../components/Pill.jsx';
import { QueryView } from '../../../components/QueryView.jsx';
import { Section } from '../../../components/Section.jsx';
import { tw } from '../../../constants/tw.js';
import { useMember } from '../../../context/AccountContext.js';
import { getMatchStatus, isMatchCounted } from '../../../functions/domain/matches.js';
import { findEntry } from '../../../functions/domain/standings.js';
import { useMatch } from '../../../hooks/matches/useMatches.js';
import { useMatchLabel } from '../../../hooks/matches/useMatchLabel.js';
import { useNow } from '../../../hooks/useNow.js';
import { describeMatchStatus, MATCH_STATUS_PILLS } from '../../../utils/matchLabels.js';
import { MatchOrganizerActions } from './MatchOrganizerActions.jsx';
import { MatchPlayerActions } from './MatchPlayerActions.jsx';

function RelatedLinks({ match, navigation }) {
  const { userId, standings } = useMember();
  const entries = match.playerIds
    .filter((playerId) => playerId !== userId)
    .map((playerId) => findEntry(standings, playerId));
  return (
    <>
      {match.type === 'tournament' && (
        <ListRow
          icon="trophy"
          title="See the bracket"
          onPress={() => navigation.push('TournamentDetail', { tournamentId: match.tournamentId })}
        />
      )}
      {entries.filter(Boolean).map((entry) => (
        <ListRow
          key={entry.userId}
          leading={<Avatar name={entry.displayName} />}
          title={entry.displayName}
          subtitle="Profile and matches"
          onPress={() => navigation.push('PlayerProfile', { userId: entry.userId })}
        />
      ))}
    </>
  );
}

function MatchDetails({ match, navigation }) {
  const { isOrganizer } = useMember();
  const now = useNow();
  return (
    <>
      <Card style={tw`gap-3`}>
        <MatchScore match={match} />
        <View style={tw`flex-row items-center gap-3 border-t border-gray-200 pt-3`}>
          <AppText variant="caption" style={tw`flex-1`}>
            {describeMatchStatus(match, now)}
          </AppText>
          <Pill {...MATCH_STATUS_PILLS[getMatchStatus(match, now)]} />
        </View>
      </Card>
      <MatchPlayerActions match={match} now={now} />
      {isMatchCounted(match) && (
        <Section title="What it did">
          <EffectsCard match={match} effects={match.effects} />
        </Section>
      )}
      {match.postedAt !== null && (
        <Section title="Activity">
          <MatchTimeline match={match} />
        </Section>
      )}
      {isOrganizer && <MatchOrganizerActions match={match} />}
      <RelatedLinks match={match} navigation={navigation} />
    </>
  );
}

export function MatchDetailScreen({ navigation, route }) {
  const matchQuery = useMatch(route.params.matchId);
  const match = matchQuery.data;
  const matchLabel = useMatchLabel(match);
  return (
    <Page eyebrow={matchLabel} title="Match" queries={[matchQuery]}>
      <QueryView queries={[matchQuery]}>
        {() =>
          match ? (
            <MatchDetails match={match} navigation={navigation} />
          ) : (
            <MissingMatch onOpenPlay={() => navigation.popTo('Tabs', { screen: 'Play' })} />
          )
        }
      </QueryView>
    </Page>
  );
}
