import { useState } from 'react';
import { AppText } from '../../components/AppText.jsx';
import { Button } from '../../components/Button.jsx';
import { ButtonRow } from '../../components/ButtonRow.jsx';
import { CommandButton } from '../../components/CommandButton.jsx';
import { CommandFeedback } from '../../components/CommandFeedback.jsx';
import { DiscardSheet } from '../../components/DiscardSheet.jsx';
import { EmptyState } from '../../components/EmptyState.jsx';
import { SearchField } from '../../components/forms/SearchField.jsx';
import { ListRow } from '../../components/ListRow.jsx';
import { Notice } from '../../components/Notice.jsx';
import { Page } from '../../components/Page.jsx';
import { PageList } from '../../components/PageList.jsx';
import { SegmentedTabs } from '../../components/SegmentedTabs.jsx';
import { LadderPositionSheet } from '../../components/standings/LadderPositionSheet.jsx';
import { ReorderButtons } from '../../components/standings/ReorderButtons.jsx';
import { SearchToggle } from '../../components/standings/SearchToggle.jsx';
import { tw } from '../../constants/tw.js';
import { useMember } from '../../context/AccountContext.js';
import { useToast } from '../../context/ToastContext.js';
import { findClass } from '../../functions/domain/standings.js';
import { formatOrdinal } from '../../functions/domain/text.js';
import { useLadderEdit } from '../../hooks/standings/useLadderEdit.js';
import { usePlayerSearch } from '../../hooks/standings/usePlayerSearch.js';
import { useCommand } from '../../hooks/useCommand.js';
import { useDiscardGuard } from '../../hooks/useDiscardGuard.js';
import { formatAway } from '../../utils/standingsLabels.js';
import { ChangeClassSheet } from './ChangeClassSheet.jsx';

const MODES = [
  { value: 'adjust', label: 'Adjust' },
  { value: 'sequence', label: 'Tap in order' },
];

function getInstruction(mode, assignedCount, playerCount) {
  if (mode === 'adjust') return 'Use the arrows, or tap a player for more.';
  if (assignedCount >= playerCount) return 'Everyone is in place.';
  return `Tap the player who is ${formatOrdinal(assignedCount + 1)}.`;
}

export function ClassLadderScreen({ navigation, route }) {
  const { classId } = route.params;
  const { standings, queries } = useMember();
  const showToast = useToast();
  const ladder = useLadderEdit(classId);
  const guard = useDiscardGuard(ladder.isDirty);
  const [mode, setMode] = useState('adjust');
  const [assignedCount, setAssignedCount] = useState(0);
  const [searchText, setSearchText] = useState(null);
  const [sheet, setSheet] = useState(null);
  const players = usePlayerSearch(ladder.players, searchText ?? '');
  const playerCount = ladder.players.length;
  const sheetPlayer = ladder.players.find(({ userId }) => userId === sheet?.userId);

  const arrangeLadder = useCommand('standings.arrangeLadder', {
    onSuccess() {
      guard.disable();
      showToast('Order saved.');
      navigation.goBack();
    },
  });
  const saveOrder = () =>
    arrangeLadder.mutate({
      classId,
      userIds: ladder.userIds,
      movedUserIds: ladder.movedUserIds,
      expectedUserIds: ladder.liveUserIds,
    });

  /** Gives the player at `index` the next position, or resumes from `index` if it is already assigned. */
  function assignNextPosition(index) {
    if (index >= assignedCount) ladder.movePlayer(index, assignedCount);
    setAssignedCount(index >= assignedCount ? assignedCount + 1 : index);
    if (searchText) setSearchText('');
  }

  function getModeProps({ userId, displayName, index }) {
    if (mode === 'sequence') {
      const isAssigned = index < assignedCount;
      return {
        role: 'checkbox',
        'aria-checked': isAssigned,
        tone: isAssigned ? 'selected' : 'white',
        onPress: () => assignNextPosition(index),
      };
    }
    const movePlayer = (toIndex) => ladder.movePlayer(index, toIndex);
    return {
      action: <ReorderButtons name={displayName} index={index} itemCount={playerCount} onMove={movePlayer} />,
      onPress: () => setSheet({ type: 'position', userId }),
    };
  }

  const renderPlayer = ({ item: player }) => (
    <ListRow
      leading={
        <AppText variant="strong" tone="green" style={tw`min-w-6 text-center`}>
          {player.index + 1}
        </AppText>
      }
      title={player.displayName}
      subtitle={player.away && formatAway(player.away)}
      trailing={null}
      {...getModeProps(player)}
    />
  );

  const footer = (
    <>
      {ladder.isStale ? (
        <Notice
          tone="warning"
          message="The ladder changed while you were editing. Saving replaces it with the order shown here."
        />
      ) : (
        <AppText accessibilityLiveRegion="polite" weight="semibold" style={tw`text-center`}>
          {getInstruction(mode, assignedCount, playerCount)}
        </AppText>
      )}
      <CommandFeedback commands={[arrangeLadder]} />
      <ButtonRow>
        <Button
          variant="secondary"
          label="Reset"
          disabled={!ladder.isDirty}
          onPress={() => {
            ladder.discardEdit();
            setAssignedCount(0);
          }}
        />
        <CommandButton
          command={arrangeLadder}
          label="Save order"
          disabled={!ladder.isDirty}
          onPress={saveOrder}
        />
      </ButtonRow>
    </>
  );

  return (
    <Page
      isScrollable={false}
      queries={queries}
      eyebrow="Ladders"
      title={findClass(standings, classId)?.name ?? 'Deleted class'}
      headerAction={<SearchToggle searchText={searchText} onChange={setSearchText} />}
      headerContent={
        <>
          <SegmentedTabs options={MODES} value={mode} onChange={setMode} />
          {searchText !== null && (
            <SearchField autoFocus label="Player’s name" value={searchText} onChange={setSearchText} />
          )}
        </>
      }
      footer={playerCount > 0 && footer}
    >
      <PageList
        queries={queries}
        data={players}
        keyExtractor={({ userId }) => userId}
        renderItem={renderPlayer}
        emptyState={
          playerCount > 0 ? (
            <EmptyState
              icon="search-outline"
              title="No player found"
              message="No one in this class has that name."
            />
          ) : (
            <EmptyState
              icon="podium-outline"
              title="No players"
              message="Open another class and tap a player to move them."
              actionLabel="Back to ladders"
              onAction={navigation.goBack}
            />
          )
        }
      />
      {sheet?.type === 'position' && sheetPlayer && (
        <LadderPositionSheet
          player={sheetPlayer}
          playerCount={playerCount}
          onMove={(toIndex) => ladder.movePlayer(sheetPlayer.index, toIndex)}
          onChangeClass={() => setSheet({ ...sheet, type: 'class' })}
          onClose={() => setSheet(null)}
        />
      )}
      {sheet?.type === 'class' && <ChangeClassSheet userId={sheet.userId} onClose={() => setSheet(null)} />}
      <DiscardSheet guard={guard} />
    </Page>
  );
}
