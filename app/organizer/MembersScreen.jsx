import { useState } from 'react';
import { View } from 'react-native';
import { AppText } from '../../components/AppText.jsx';
import { Avatar } from '../../components/Avatar.jsx';
import { EmptyState } from '../../components/EmptyState.jsx';
import { SearchField } from '../../components/forms/SearchField.jsx';
import { ListRow } from '../../components/ListRow.jsx';
import { Page } from '../../components/Page.jsx';
import { PageList } from '../../components/PageList.jsx';
import { QueryView } from '../../components/QueryView.jsx';
import { Section } from '../../components/Section.jsx';
import { tw } from '../../constants/tw.js';
import { useMember } from '../../context/AccountContext.js';
import { findClass, findEntry } from '../../functions/domain/standings.js';
import { formatCount } from '../../functions/domain/text.js';
import { formatDateTime } from '../../functions/domain/timeLabels.js';
import { useJoinRequests, useSortedMembers } from '../../hooks/arenas/useMembers.js';
import { usePlayerSearch } from '../../hooks/standings/usePlayerSearch.js';
import { formatAway } from '../../utils/standingsLabels.js';
import { JoinRequestSheet } from './JoinRequestSheet.jsx';
import { MemberSheet } from './MemberSheet.jsx';

function RequestSection({ query, searchText, onSelect }) {
  const { timezone } = useMember();
  const requests = usePlayerSearch(query.data, searchText);
  if (requests.length === 0) return null;
  return (
    <Section title="Requests to join">
      {requests.map((request) => (
        <ListRow
          key={request.userId}
          stripe="yellow"
          leading={<Avatar name={request.displayName} />}
          title={request.displayName}
          subtitle={`Asked ${formatDateTime(request.requestedAt, timezone)}`}
          onPress={() => onSelect(request)}
        />
      ))}
      {query.isTruncated && <AppText variant="caption">Newer requests appear as you answer these.</AppText>}
    </Section>
  );
}

function MemberRow({ entry, hasOrganizerRole, onPress }) {
  const { userId, standings } = useMember();
  const labels = [
    findClass(standings, entry.classId)?.name ?? 'No class',
    hasOrganizerRole && 'Organizer',
    entry.away && formatAway(entry.away),
  ];
  return (
    <ListRow
      leading={<Avatar name={entry.displayName} isViewer={entry.userId === userId} />}
      title={entry.displayName}
      subtitle={labels.filter(Boolean).join(' · ')}
      onPress={onPress}
    />
  );
}

export function MembersScreen() {
  const { standings, queries: memberQueries } = useMember();
  const requestsQuery = useJoinRequests();
  const queries = [...memberQueries, requestsQuery];
  const [searchText, setSearchText] = useState('');
  const [selectedRequest, setSelectedRequest] = useState(null);
  const [selectedUserId, setSelectedUserId] = useState(null);
  const members = usePlayerSearch(useSortedMembers(), searchText);
  const selectedEntry = findEntry(standings, selectedUserId);
  const hasOrganizerRole = (userId) => standings.organizerIds.includes(userId);

  return (
    <Page
      isScrollable={false}
      queries={queries}
      eyebrow="Organizer"
      title="Members"
      headerContent={<SearchField label="Find a member" value={searchText} onChange={setSearchText} />}
    >
      <PageList
        queries={queries}
        data={members}
        keyExtractor={({ userId }) => userId}
        ListHeaderComponent={
          <View style={tw`gap-3 pb-2.5`}>
            <QueryView queries={queries} skeletonRowCount={1}>
              {() => (
                <RequestSection query={requestsQuery} searchText={searchText} onSelect={setSelectedRequest} />
              )}
            </QueryView>
            {members.length > 0 && <Section title={formatCount(members.length, 'member')} />}
          </View>
        }
        renderItem={({ item: entry }) => (
          <MemberRow
            entry={entry}
            hasOrganizerRole={hasOrganizerRole(entry.userId)}
            onPress={() => setSelectedUserId(entry.userId)}
          />
        )}
        emptyState={
          <EmptyState icon="search-outline" title="No member found" message="Try another part of the name." />
        }
      />
      {selectedRequest && (
        <JoinRequestSheet request={selectedRequest} onClose={() => setSelectedRequest(null)} />
      )}
      {selectedEntry && (
        <MemberSheet
          entry={selectedEntry}
          hasOrganizerRole={hasOrganizerRole(selectedUserId)}
          onClose={() => setSelectedUserId(null)}
        />
      )}
    </Page>
  );
}
