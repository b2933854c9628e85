import { useNavigation } from '@react-navigation/native';
import { Avatar } from '../../../components/Avatar.jsx';
import { EmptyState } from '../../../components/EmptyState.jsx';
import { ListRow } from '../../../components/ListRow.jsx';
import { PageList } from '../../../components/PageList.jsx';
import { Pill } from '../../../components/Pill.jsx';
import { useMember } from '../../../context/AccountContext.js';
import { useOpponentRecords } from '../../../hooks/matches/useMatches.js';
import { formatRecord, formatSpokenRecord } from '../../../utils/standingsLabels.js';

/** The viewer's record against each opponent. */
export function OpponentList() {
  const navigation = useNavigation();
  const { getPlayerName } = useMember();
  const recordsQuery = useOpponentRecords();
  return (
    <PageList
      queries={[recordsQuery]}
      pagedQuery={recordsQuery}
      data={recordsQuery.data}
      renderItem={({ item: record }) => (
        <ListRow
          leading={<Avatar name={getPlayerName(record.opponentId)} />}
          title={getPlayerName(record.opponentId)}
          subtitle={formatSpokenRecord(record)}
          trailing={
            <Pill tone={record.wins > record.losses ? 'green' : 'gray'} label={formatRecord(record)} />
          }
          onPress={() => navigation.push('PlayerProfile', { userId: record.opponentId })}
        />
      )}
      emptyState={
        <EmptyState
          icon="people-outline"
          title="No opponents yet"
          message="Your record against each player appears after your first match."
          actionLabel="Open rankings"
          onAction={() => navigation.popTo('Tabs', { screen: 'Rankings' })}
        />
      }
    />
  );
}
