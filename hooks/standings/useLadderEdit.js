import { useMemo, useState } from 'react';
import { useMember } from '../../context/AccountContext.js';
import { hasSameOrder, moveItem } from '../../functions/domain/lists.js';
import { listLadder } from '../../functions/domain/standings.js';
import { mergeLadderEdit } from '../../utils/ladderEdits.js';

/** Holds an organizer's unsaved order of `classId`. Each of `players` is an entry with its edited `index`. */
export function useLadderEdit(classId) {
  const { standings } = useMember();
  const [edit, setEdit] = useState(null);

  const ladder = useMemo(() => {
    const entriesByUserId = new Map(listLadder(standings, classId).map((entry) => [entry.userId, entry]));
    const liveUserIds = [...entriesByUserId.keys()];
    const mergedEdit = mergeLadderEdit(edit, liveUserIds);
    const players = mergedEdit.userIds.map((userId, index) => ({ ...entriesByUserId.get(userId), index }));
    return { ...mergedEdit, liveUserIds, players };
  }, [standings, classId, edit]);

  const movedUserIds = ladder.isDirty ? edit.movedUserIds : [];

  function movePlayer(fromIndex, toIndex) {
    if (fromIndex === toIndex) return;
    const userIds = moveItem(ladder.userIds, fromIndex, toIndex);
    const baseUserIds = ladder.isDirty ? edit.baseUserIds : ladder.liveUserIds;
    const nextMovedUserIds = [...new Set([...movedUserIds, ladder.userIds[fromIndex]])];
    setEdit(
      hasSameOrder(userIds, ladder.liveUserIds)
        ? null
        : { userIds, baseUserIds, movedUserIds: nextMovedUserIds },
    );
  }

  return { ...ladder, movedUserIds, movePlayer, discardEdit: () => setEdit(null) };
}
