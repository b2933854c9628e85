import { MapCard } from '../../components/arenas/MapCard.jsx';
import { Button } from '../../components/Button.jsx';
import { EmptyState } from '../../components/EmptyState.jsx';
import { ListRow } from '../../components/ListRow.jsx';
import { Page } from '../../components/Page.jsx';
import { QueryView } from '../../components/QueryView.jsx';
import { listActiveCourts } from '../../functions/domain/schedule.js';
import { formatCount } from '../../functions/domain/text.js';
import { useArena } from '../../hooks/arenas/useArenas.js';
import { useDirections } from '../../hooks/arenas/useDirections.js';
import { formatCourts, formatOpeningHours } from '../../utils/arenaLabels.js';
import { formatTimezone } from '../../utils/timezones.js';
import { JoinActions } from './JoinActions.jsx';

function ArenaFacts({ arena }) {
  const openDirections = useDirections();
  const courtNames = listActiveCourts(arena).map(({ name }) => name);
  return (
    <>
      <MapCard label={`Map of ${arena.name}`} framedPoints={[arena]} markers={[arena]} />
      <Button variant="secondary" icon="navigate" label="Directions" onPress={() => openDirections(arena)} />
      <ListRow icon="location" title={arena.address} subtitle={`${arena.name}, ${arena.city}`} />
      <ListRow
        icon="time"
        title={`Open ${formatOpeningHours(arena)}`}
        subtitle={`Every day · ${formatTimezone(arena.timezone)} time`}
      />
      <ListRow icon="people" title={formatCount(arena.memberCount, 'member')} />
      <ListRow icon="tennisball" title={formatCourts(arena)} subtitle={courtNames.join(', ')} />
    </>
  );
}

export function ArenaDetailScreen({ navigation, route }) {
  const arenaQuery = useArena(route.params.arenaId);
  const arena = arenaQuery.data;
  return (
    <Page
      eyebrow={arena?.city}
      title={arena?.name ?? 'Arena'}
      queries={[arenaQuery]}
      footer={arena && <JoinActions arenaId={arena.id} />}
    >
      <QueryView queries={[arenaQuery]}>
        {() =>
          arena ? (
            <ArenaFacts arena={arena} />
          ) : (
            <EmptyState
              icon="location-outline"
              title="This arena has closed"
              message="It no longer takes members on Upcourt."
              actionLabel="Find another arena"
              onAction={() => navigation.popTo('ArenaFinder')}
            />
          )
        }
      </QueryView>
    </Page>
  );
}
