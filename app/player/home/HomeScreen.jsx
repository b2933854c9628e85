import { HomePage } from '../../../components/home/HomePage.jsx';
import { IconButton } from '../../../components/IconButton.jsx';
import { ListRow } from '../../../components/ListRow.jsx';
import { MatchRow } from '../../../components/matches/MatchRow.jsx';
import { QueryView } from '../../../components/QueryView.jsx';
import { Section } from '../../../components/Section.jsx';
import { SettingsButton } from '../../../components/SettingsButton.jsx';
import { PositionTiles } from '../../../components/standings/PositionTiles.jsx';
import { useMember } from '../../../context/AccountContext.js';
import { findEntry } from '../../../functions/domain/standings.js';
import { getFirstName } from '../../../functions/domain/text.js';
import { toDateTime } from '../../../functions/domain/time.js';
import { useOwnBookings } from '../../../hooks/booking/useBookings.js';
import { useAgenda } from '../../../hooks/home/useAgenda.js';
import { useLastMatch } from '../../../hooks/matches/useMatches.js';
import { useNow } from '../../../hooks/useNow.js';
import { ActionSection } from './ActionSection.jsx';
import { UpcomingSection } from './UpcomingSection.jsx';

function getGreeting(hour) {
  if (hour >= 5 && hour < 12) return 'Good morning,';
  return hour >= 12 && hour < 18 ? 'Good afternoon,' : 'Good evening,';
}

export function HomeScreen({ navigation }) {
  const { userId, arena, timezone, standings, isOrganizer, queries: memberQueries } = useMember();
  const now = useNow();
  const agenda = useAgenda();
  const bookingsQuery = useOwnBookings();
  const lastMatchQuery = useLastMatch();
  const queries = [...memberQueries, ...agenda.queries, bookingsQuery, lastMatchQuery];
  const entry = findEntry(standings, userId);
  const lastMatch = lastMatchQuery.data;

  return (
    <HomePage
      eyebrow={`${arena.name} · ${standings.season.name}`}
      title={getGreeting(toDateTime(now, timezone).hour)}
      accent={getFirstName(entry.displayName)}
      headerActions={
        <>
          {isOrganizer && (
            <IconButton
              isOnHeader
              icon="clipboard-outline"
              label="Organizer console"
              onPress={() => navigation.navigate('OrganizerConsole')}
            />
          )}
          <IconButton
            isOnHeader
            icon="person-outline"
            label="My profile"
            onPress={() => navigation.navigate('PlayerProfile', { userId })}
          />
          <SettingsButton />
        </>
      }
      tiles={
        <PositionTiles
          standings={standings}
          entry={entry}
          onPress={(view) => navigation.navigate('Rankings', { view })}
        />
      }
      queries={queries}
    >
      <QueryView queries={queries}>
        {() => (
          <>
            <ActionSection agendaItems={agenda.items} now={now} />
            <UpcomingSection agendaItems={agenda.items} bookings={bookingsQuery.data} now={now} />
            <Section title="Last match">
              {lastMatch ? (
                <MatchRow
                  match={lastMatch}
                  playerId={userId}
                  onPress={() => navigation.navigate('MatchDetail', { matchId: lastMatch.id })}
                />
              ) : (
                <ListRow
                  icon="tennisball"
                  title="No matches yet"
                  subtitle="Your latest result will show here."
                />
              )}
            </Section>
          </>
        )}
      </QueryView>
    </HomePage>
  );
}
