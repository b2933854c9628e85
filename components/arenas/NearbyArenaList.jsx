import { View } from 'react-native';
import { tw } from '../../constants/tw.js';
import { useIsOffline } from '../../context/ConnectivityContext.js';
import { formatCourts } from '../../utils/arenaLabels.js';
import { formatDistance, getDistanceKm } from '../../utils/distance.js';
import { AppText } from '../AppText.jsx';
import { Button } from '../Button.jsx';
import { EmptyState } from '../EmptyState.jsx';
import { ListRow } from '../ListRow.jsx';
import { PageList } from '../PageList.jsx';
import { Pill } from '../Pill.jsx';
import { MapCard } from './MapCard.jsx';

const FRAMED_ARENA_COUNT = 5;

function RadiusFooter({ query: { radiusKm, isWidening, widenSearch } }) {
  const isOffline = useIsOffline();
  return (
    <View style={tw`gap-1 pt-3`}>
      <AppText variant="caption" accessibilityLiveRegion="polite" style={tw`text-center`}>
        {`That’s every arena within ${radiusKm} km.`}
      </AppText>
      {widenSearch && (
        <Button
          variant="text"
          label="Search wider"
          disabled={isOffline}
          isLoading={isWidening}
          onPress={widenSearch}
        />
      )}
    </View>
  );
}

/** The map and list of `query.data`, below `header`. Distances are shown only with a `userPoint`. */
export function NearbyArenaList({ query, userPoint, header, onSelectArena }) {
  const arenas = query.data ?? [];
  return (
    <PageList
      queries={[query]}
      data={arenas}
      ListHeaderComponent={
        <View style={tw`gap-3 pb-3`}>
          {header}
          {arenas.length > 0 && (
            <MapCard
              label="Map of arenas"
              framedPoints={arenas.slice(0, FRAMED_ARENA_COUNT)}
              markers={arenas}
              userPoint={userPoint}
              onSelectMarker={onSelectArena}
            />
          )}
        </View>
      }
      ListFooterComponent={arenas.length > 0 ? <RadiusFooter query={query} /> : null}
      renderItem={({ item: arena }) => (
        <ListRow
          title={arena.name}
          subtitle={`${arena.city} · ${formatCourts(arena)}`}
          trailing={userPoint && <Pill label={formatDistance(getDistanceKm(userPoint, arena))} />}
          onPress={() => onSelectArena(arena.id)}
        />
      )}
      emptyState={
        <EmptyState
          icon="tennisball-outline"
          title="No arenas here yet"
          message="Search for another city, or create the first arena in this area."
        />
      }
    />
  );
}
