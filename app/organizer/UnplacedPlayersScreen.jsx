import { useMemo, useState } from 'react';
import { Avatar } from '../../components/Avatar.jsx';
import { EmptyState } from '../../components/EmptyState.jsx';
import { SearchField } from '../../components/forms/SearchField.jsx';
import { ListRow } from '../../components/ListRow.jsx';
import { Page } from '../../components/Page.jsx';
import { PageList } from '../../components/PageList.jsx';
import { useMember } from '../../context/AccountContext.js';
import { usePlayerSearch } from '../../hooks/standings/usePlayerSearch.js';
import { ChangeClassSheet } from './ChangeClassSheet.jsx';

export function UnplacedPlayersScreen() {
  const { standings, queries } = useMember();
  const [searchText, setSearchText] = useState('');
  const [selectedUserId, setSelectedUserId] = useState(null);
  const entries = useMemo(() => standings.entries.filter(({ classId }) => !classId), [standings]);
  const matchingEntries = usePlayerSearch(entries, searchText);

  return (
    <Page
      isScrollable={false}
      queries={queries}
      eyebrow="Ladders"
      title="No class"
      headerContent={<SearchField label="Find a player" value={searchText} onChange={setSearchText} />}
    >
      <PageList
        queries={queries}
        data={matchingEntries}
        keyExtractor={({ userId }) => userId}
        renderItem={({ item: { userId, displayName } }) => (
          <ListRow
            leading={<Avatar name={displayName} />}
            title={displayName}
            subtitle="Place in a class"
            onPress={() => setSelectedUserId(userId)}
          />
        )}
        emptyState={
          entries.length > 0 ? (
            <EmptyState
              icon="search-outline"
              title="No player found"
              message="No one without a class has that name."
            />
          ) : (
            <EmptyState
              icon="checkmark-circle-outline"
              title="Everyone has a class"
              message="Members without one appear here."
            />
          )
        }
      />
      {selectedUserId !== null && (
        <ChangeClassSheet userId={selectedUserId} onClose={() => setSelectedUserId(null)} />
      )}
    </Page>
  );
}
