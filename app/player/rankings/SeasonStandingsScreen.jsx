import { useState } from 'react';
import { View } from 'react-native';
import { EmptyState } from '../../../components/EmptyState.jsx';
import { SelectField } from '../../../components/forms/SelectField.jsx';
import { Page } from '../../../components/Page.jsx';
import { tw } from '../../../constants/tw.js';
import { listLadder } from '../../../functions/domain/standings.js';
import { useFinalStandings } from '../../../hooks/standings/useSeasons.js';
import { listClassOptions } from '../../../utils/standingsLabels.js';
import { RankingList } from './RankingList.jsx';

const listEntries = (standings, classId) => (classId ? listLadder(standings, classId) : standings.entries);

export function SeasonStandingsScreen({ route }) {
  const standingsQuery = useFinalStandings(route.params.seasonId);
  const [classId, setClassId] = useState(null);
  const standings = standingsQuery.data;

  return (
    <Page
      isScrollable={false}
      queries={[standingsQuery]}
      eyebrow={standings?.season.name}
      title="Final standings"
    >
      {standings && (
        <View style={tw`px-5 pt-5`}>
          <SelectField
            label="Ranking"
            options={listClassOptions(standings, 'Overall')}
            value={classId}
            onChange={setClassId}
          />
        </View>
      )}
      <RankingList
        key={classId}
        queries={[standingsQuery]}
        entries={standings ? listEntries(standings, classId) : []}
        getRowProps={(entry) => ({ position: classId ? entry.classPos : entry.overallPos, move: 0 })}
        emptyState={
          <EmptyState
            icon="podium-outline"
            title="No final standings"
            message="They appear once the season is closed."
          />
        }
      />
    </Page>
  );
}
