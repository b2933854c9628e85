import { useNavigation } from '@react-navigation/native';
import { PageList } from '../../../components/PageList.jsx';
import { RankingRow } from '../../../components/standings/RankingRow.jsx';
import { useMember } from '../../../context/AccountContext.js';

const ROW_COUNT_ABOVE_VIEWER = 3;

const getUserId = ({ userId }) => userId;

/** Lists `entries`. `getRowProps(entry)` returns the other props of RankingRow. */
export function RankingList({ entries, getRowProps, opensAtViewer = false, ...listProps }) {
  const navigation = useNavigation();
  const { userId } = useMember();
  const firstVisibleIndex = entries.findIndex((entry) => entry.userId === userId) - ROW_COUNT_ABOVE_VIEWER;

  return (
    <PageList
      data={entries}
      keyExtractor={getUserId}
      initialScrollIndex={opensAtViewer && firstVisibleIndex > 0 ? firstVisibleIndex : undefined}
      renderItem={({ item: entry }) => (
        <RankingRow
          entry={entry}
          isViewer={entry.userId === userId}
          onPress={() => navigation.push('PlayerProfile', { userId: entry.userId })}
          {...getRowProps(entry)}
        />
      )}
      {...listProps}
    />
  );
}
