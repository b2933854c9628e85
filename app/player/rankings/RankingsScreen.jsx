import { useMemo, useState } from 'react';
import { AppText } from '../../../components/AppText.jsx';
import { Button } from '../../../components/Button.jsx';
import { EmptyState } from '../../../components/EmptyState.jsx';
import { SearchField } from '../../../components/forms/SearchField.jsx';
import { IconButton } from '../../../components/IconButton.jsx';
import { Page } from '../../../components/Page.jsx';
import { SegmentedTabs } from '../../../components/SegmentedTabs.jsx';
import { RankingsHelpSheet } from '../../../components/standings/RankingsHelpSheet.jsx';
import { SearchToggle } from '../../../components/standings/SearchToggle.jsx';
import { useMember } from '../../../context/AccountContext.js';
import { describeRefusal } from '../../../functions/domain/refusals/index.js';
import { findEntry, listLadder } from '../../../functions/domain/standings.js';
import { formatOrdinal } from '../../../functions/domain/text.js';
import { useChallengeEligibility } from '../../../hooks/matches/useChallenges.js';
import { usePlayerSearch } from '../../../hooks/standings/usePlayerSearch.js';
import { useToday } from '../../../hooks/useToday.js';
import { getChallengeAction, getVisibleRefusalReason } from '../../../utils/challengeAction.js';
import { formatSeasonProgress } from '../../../utils/standingsLabels.js';
import { ChallengeActionButton } from './ChallengeActionButton.jsx';
import { RankingList } from './RankingList.jsx';

function listViewEntries(standings, view, userId) {
  if (view === 'overall') return standings.entries;
  const { classId } = findEntry(standings, userId);
  if (!classId) return [];
  const ladder = listLadder(standings, classId);
  return [...ladder.filter(({ away }) => !away), ...ladder.filter(({ away }) => away)];
}

const listViewOptions = ({ overallPos, classPos }) => [
  { value: 'overall', label: `Overall · ${formatOrdinal(overallPos)}` },
  { value: 'class', label: classPos ? `My class · ${formatOrdinal(classPos)}` : 'My class' },
];

export function RankingsScreen({ navigation, route }) {
  const { userId, isOrganizer, standings, queries: memberQueries } = useMember();
  const today = useToday();
  const eligibilityQuery = useChallengeEligibility();
  const [searchText, setSearchText] = useState(null);
  const [isHelpOpen, setIsHelpOpen] = useState(false);

  const viewer = findEntry(standings, userId);
  const view = route.params?.view ?? (viewer.classId ? 'class' : 'overall');
  const setView = (nextView) => navigation.setParams({ view: nextView });
  const viewEntries = useMemo(() => listViewEntries(standings, view, userId), [standings, view, userId]);
  const entries = usePlayerSearch(viewEntries, searchText ?? '');
  const eligibility = eligibilityQuery.data;
  const action = eligibility && getChallengeAction(eligibility, userId);
  const queries = [...memberQueries, eligibilityQuery];

  function renderViewerFooter() {
    if (!eligibility && eligibilityQuery.error) {
      return (
        <>
          <AppText tone="secondary">Your challenges couldn’t be loaded.</AppText>
          <Button isCompact variant="secondary" label="Try again" onPress={eligibilityQuery.refetch} />
        </>
      );
    }
    const reason = eligibility && getVisibleRefusalReason(eligibility);
    if (!reason) return null;
    return (
      <>
        <AppText tone="secondary">{describeRefusal({ reason })}</AppText>
        {viewer.away && (
          <Button isCompact label="Come back" onPress={() => navigation.navigate('Away', { userId })} />
        )}
      </>
    );
  }

  const viewerFooter = renderViewerFooter();
  const getRowProps = (entry) => ({
    position: view === 'class' ? entry.classPos : entry.overallPos,
    move: view === 'class' ? entry.classMove : entry.overallMove,
    action: entry.userId === action?.opponentId && <ChallengeActionButton isCompact action={action} />,
    footer: entry.userId === userId && viewerFooter,
  });

  const emptyState =
    viewEntries.length === 0 ? (
      <EmptyState
        icon="podium-outline"
        title="No class yet"
        message={
          isOrganizer ? 'Join a class to play on its ladder.' : 'Ask your organizer to place you in a class.'
        }
        actionLabel={isOrganizer ? 'Open ladders' : 'See the overall ranking'}
        onAction={() => (isOrganizer ? navigation.navigate('LadderEditor') : setView('overall'))}
      />
    ) : (
      <EmptyState
        icon="search-outline"
        title="No player found"
        message={`No one in ${view === 'class' ? 'your class' : 'this arena'} has that name.`}
        actionLabel={view === 'class' ? 'Search all players' : 'Clear search'}
        onAction={() => (view === 'class' ? setView('overall') : setSearchText(''))}
      />
    );

  return (
    <Page
      isScrollable={false}
      queries={queries}
      eyebrow={`${standings.season.name} · ${formatSeasonProgress(standings.season, today)}`}
      title="Rankings"
      headerAction={
        <>
          <SearchToggle searchText={searchText} onChange={setSearchText} />
          <IconButton isOnHeader icon="help" label="How rankings work" onPress={() => setIsHelpOpen(true)} />
        </>
      }
      headerContent={
        <>
          <SegmentedTabs options={listViewOptions(viewer)} value={view} onChange={setView} />
          {searchText !== null && (
            <SearchField autoFocus label="Player’s name" value={searchText} onChange={setSearchText} />
          )}
        </>
      }
    >
      <RankingList
        // Remounting resets the scroll position, to the viewer's whole row or to the first search result.
        key={[view, Boolean(viewerFooter), searchText].join()}
        entries={entries}
        getRowProps={getRowProps}
        queries={queries}
        ListEmptyComponent={emptyState}
        opensAtViewer={!searchText}
      />
      {isHelpOpen && <RankingsHelpSheet onClose={() => setIsHelpOpen(false)} />}
    </Page>
  );
}
