import { useNavigation } from '@react-navigation/native';
import { ListRow } from '../../components/ListRow.jsx';
import { Page } from '../../components/Page.jsx';
import { Pill } from '../../components/Pill.jsx';
import { Section } from '../../components/Section.jsx';
import { useMember } from '../../context/AccountContext.js';
import { listActiveCourts } from '../../functions/domain/schedule.js';
import { formatCount } from '../../functions/domain/text.js';
import { useJoinRequests } from '../../hooks/arenas/useMembers.js';
import { useDisputedMatches, useUnresponsivePlayers } from '../../hooks/matches/useOrganizerQueue.js';
import { useSeasonPrompt } from '../../hooks/standings/useSeasons.js';
import { useToday } from '../../hooks/useToday.js';
import { formatOpeningHours } from '../../utils/arenaLabels.js';
import { formatSeasonProgress } from '../../utils/standingsLabels.js';
import { MatchTiebreakSwitch } from './MatchTiebreakSwitch.jsx';

function ConsoleLink({ routeName, waitingCount = 0, ...rowProps }) {
  const navigation = useNavigation();
  return (
    <ListRow
      stripe={waitingCount > 0 ? 'yellow' : undefined}
      trailing={waitingCount > 0 ? <Pill tone="yellow" label={`${waitingCount} waiting`} /> : undefined}
      onPress={() => navigation.navigate(routeName)}
      {...rowProps}
    />
  );
}

export function OrganizerConsoleScreen() {
  const { arena, standings, queries } = useMember();
  const today = useToday();
  const seasonPrompt = useSeasonPrompt();
  const requestsQuery = useJoinRequests();
  const queueQueries = [useDisputedMatches(), useUnresponsivePlayers()];
  const { season, classes, entries } = standings;
  const unplacedCount = entries.filter(({ classId }) => !classId).length;

  return (
    <Page
      eyebrow={arena.name}
      title="Organizer"
      accent="console"
      queries={[...queries, requestsQuery, ...queueQueries]}
    >
      {seasonPrompt && (
        <ConsoleLink
          routeName="Seasons"
          icon="alarm"
          stripe="yellow"
          title={seasonPrompt.title}
          subtitle={seasonPrompt.message}
        />
      )}
      <Section title="People">
        <ConsoleLink
          routeName="OrganizerQueue"
          icon="flag"
          title="Queue"
          subtitle="Disputes and hold-ups"
          waitingCount={queueQueries.flatMap(({ data }) => data ?? []).length}
        />
        <ConsoleLink
          routeName="Members"
          icon="people"
          title="Members"
          subtitle={formatCount(entries.length, 'member')}
          waitingCount={requestsQuery.data?.length}
        />
      </Section>
      <Section title="Competition">
        <ConsoleLink
          routeName="Seasons"
          icon="sunny"
          title="Seasons"
          subtitle={`${season.name} · ${formatSeasonProgress(season, today)}`}
        />
        <ConsoleLink
          routeName="Classes"
          icon="layers"
          title="Classes"
          subtitle={formatCount(classes.length, 'class', 'classes')}
        />
        <ConsoleLink
          routeName="LadderEditor"
          icon="podium"
          title="Ladders"
          subtitle={
            unplacedCount > 0
              ? `${formatCount(unplacedCount, 'player')} without a class`
              : 'The order within each class'
          }
        />
        <ConsoleLink
          routeName="ManageTournaments"
          icon="trophy"
          title="Tournaments"
          subtitle="Entries and draws"
        />
        <MatchTiebreakSwitch />
      </Section>
      <Section title="Arena">
        <ConsoleLink
          routeName="CourtsAndHours"
          icon="time"
          title="Courts and hours"
          subtitle={`${formatCount(listActiveCourts(arena).length, 'court')} · ${formatOpeningHours(arena)}`}
        />
        <ConsoleLink
          routeName="Blocks"
          icon="remove-circle"
          title="Blocked slots"
          subtitle="Close courts for coaching or repairs"
        />
        <ConsoleLink
          routeName="EditArena"
          icon="location"
          title="Arena details"
          subtitle="Name, address and surface"
        />
      </Section>
    </Page>
  );
}
