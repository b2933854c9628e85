import { useNavigation } from '@react-navigation/native';
import { EmptyState } from '../../../components/EmptyState.jsx';
import { MatchRow } from '../../../components/matches/MatchRow.jsx';
import { PageList } from '../../../components/PageList.jsx';

export function MatchHistoryList({ playerId, historyQuery }) {
  const navigation = useNavigation();
  return (
    <PageList
      queries={[historyQuery]}
      pagedQuery={historyQuery}
      data={historyQuery.data}
      renderItem={({ item: match }) => (
        <MatchRow
          match={match}
          playerId={playerId}
          onPress={() => navigation.push('MatchDetail', { matchId: match.id })}
        />
      )}
      emptyState={
        <EmptyState
          icon="tennisball-outline"
          title="No matches yet"
          message="Challenges, tournament matches and friendlies appear here once a result is posted."
        />
      }
    />
  );
}
