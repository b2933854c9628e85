import { EmptyState } from '../../../components/EmptyState.jsx';
import { ListRow } from '../../../components/ListRow.jsx';
import { Page } from '../../../components/Page.jsx';
import { QueryView } from '../../../components/QueryView.jsx';
import { Bracket } from '../../../components/tournaments/Bracket.jsx';
import { EntrantList } from '../../../components/tournaments/EntrantList.jsx';
import { TournamentOverview } from '../../../components/tournaments/TournamentOverview.jsx';
import { useAccount, useMember } from '../../../context/AccountContext.js';
import {
  findScheduledFixture,
  listScheduledFixtures,
  toFixtureMatch,
} from '../../../functions/domain/bracket.js';
import { canPostResult, getOpponentId } from '../../../functions/domain/matches.js';
import { isTournamentCurrent } from '../../../functions/domain/tournaments.js';
import { useTournament } from '../../../hooks/tournaments/useTournaments.js';
import { useNow } from '../../../hooks/useNow.js';
import { formatRoundName, formatTournamentClass } from '../../../utils/tournamentLabels.js';
import { TournamentEntryActions } from './TournamentEntryActions.jsx';
import { TournamentOrganizerActions } from './TournamentOrganizerActions.jsx';

function DrawnTournament({ tournament, navigation }) {
  const { userId, getPlayerName } = useMember();
  const { membership } = useAccount();
  const nextFixture = findScheduledFixture(tournament, userId);
  const scheduledFixtures = listScheduledFixtures(tournament);

  function getPressHandler(fixture) {
    const { matchId, winnerId } = fixture;
    if (matchId && winnerId) return () => navigation.push('MatchDetail', { matchId });
    const canPost =
      scheduledFixtures.includes(fixture) && canPostResult(toFixtureMatch(tournament, fixture), membership);
    return canPost ? () => navigation.navigate('ResultEntry', { matchId }) : undefined;
  }

  return (
    <>
      {Boolean(tournament.championId) && (
        <ListRow
          tone="green"
          icon="trophy"
          title={getPlayerName(tournament.championId)}
          subtitle="Champion"
        />
      )}
      {nextFixture && (
        <ListRow
          stripe="yellow"
          icon="tennisball"
          title={`You play ${getPlayerName(getOpponentId(toFixtureMatch(tournament, nextFixture), userId))}`}
          subtitle={`${formatRoundName(tournament.drawSize, nextFixture.round)} · Post the result`}
          onPress={getPressHandler(nextFixture)}
        />
      )}
      <Bracket tournament={tournament} getPressHandler={getPressHandler} />
    </>
  );
}

export function TournamentDetailScreen({ route, navigation }) {
  const { tournamentId } = route.params;
  const { standings, isOrganizer } = useMember();
  const now = useNow();
  const tournamentQuery = useTournament(tournamentId);
  const tournament = tournamentQuery.data;

  function renderTournament() {
    if (!tournament) {
      return (
        <EmptyState
          icon="trophy-outline"
          title="Tournament not found"
          message="It isn’t one of your arena’s tournaments."
          actionLabel="Go back"
          onAction={navigation.goBack}
        />
      );
    }
    const isDrawn = tournament.fixtures.length > 0;
    return (
      <>
        <TournamentOverview tournament={tournament} now={now} />
        {isDrawn && <DrawnTournament tournament={tournament} navigation={navigation} />}
        {isOrganizer && isTournamentCurrent(tournament) && (
          <TournamentOrganizerActions
            tournament={tournament}
            now={now}
            onEdit={() => navigation.navigate('TournamentForm', { tournamentId })}
          />
        )}
        {!isDrawn && <EntrantList entries={tournament.entries} />}
      </>
    );
  }

  return (
    <Page
      eyebrow={tournament && `Tournament · ${formatTournamentClass(tournament, standings)}`}
      title={tournament?.name ?? 'Tournament'}
      queries={[tournamentQuery]}
      footer={tournament?.status === 'open' && <TournamentEntryActions tournament={tournament} now={now} />}
    >
      <QueryView queries={[tournamentQuery]}>{renderTournament}</QueryView>
    </Page>
  );
}
