import { useState } from 'react';
import { Page } from '../../../components/Page.jsx';
import { SegmentedTabs } from '../../../components/SegmentedTabs.jsx';
import { useMember } from '../../../context/AccountContext.js';
import { findClass, findEntry } from '../../../functions/domain/standings.js';
import { useMatchHistory } from '../../../hooks/matches/useMatches.js';
import { FormerPlayerPage } from './FormerPlayerPage.jsx';
import { MatchHistoryList } from './MatchHistoryList.jsx';
import { OpponentList } from './OpponentList.jsx';
import { ProfileOverview } from './ProfileOverview.jsx';

const PLAYER_TABS = [
  { value: 'overview', label: 'Overview' },
  { value: 'matches', label: 'Matches' },
];
const VIEWER_TABS = [...PLAYER_TABS, { value: 'opponents', label: 'Opponents' }];

function MemberProfile({ entry }) {
  const { userId, standings, queries } = useMember();
  const historyQuery = useMatchHistory(entry.userId);
  const [tab, setTab] = useState('overview');
  const isViewer = entry.userId === userId;

  return (
    <Page
      isScrollable={false}
      queries={[...queries, historyQuery]}
      eyebrow={isViewer ? 'Your profile' : (findClass(standings, entry.classId)?.name ?? 'Player')}
      title={entry.displayName}
      headerContent={
        <SegmentedTabs options={isViewer ? VIEWER_TABS : PLAYER_TABS} value={tab} onChange={setTab} />
      }
    >
      {tab === 'overview' && <ProfileOverview entry={entry} />}
      {tab === 'matches' && <MatchHistoryList playerId={entry.userId} historyQuery={historyQuery} />}
      {tab === 'opponents' && <OpponentList />}
    </Page>
  );
}

export function PlayerProfileScreen({ route }) {
  const entry = findEntry(useMember().standings, route.params.userId);
  return entry ? <MemberProfile key={entry.userId} entry={entry} /> : <FormerPlayerPage />;
}
