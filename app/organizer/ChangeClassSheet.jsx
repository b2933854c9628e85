import { useState } from 'react';
import { ConfirmSheet } from '../../components/ConfirmSheet.jsx';
import { ChoiceField } from '../../components/forms/ChoiceField.jsx';
import { useMember } from '../../context/AccountContext.js';
import { findEntry } from '../../functions/domain/standings.js';
import { useCommand } from '../../hooks/useCommand.js';
import { listClassOptions } from '../../utils/standingsLabels.js';

export function ChangeClassSheet({ userId, onClose }) {
  const { standings, getPlayerName } = useMember();
  const currentClassId = findEntry(standings, userId)?.classId;
  const [classId, setClassId] = useState(currentClassId);
  const movePlayer = useCommand('standings.movePlayer', { onSuccess: onClose });

  return (
    <ConfirmSheet
      title={`Move ${getPlayerName(userId)}`}
      message="They enter the new class at the bottom and keep their points."
      command={movePlayer}
      confirmLabel="Move"
      isConfirmDisabled={classId === currentClassId}
      onConfirm={() => movePlayer.mutate({ userId, classId })}
      onClose={onClose}
    >
      <ChoiceField
        label="Class"
        options={listClassOptions(standings, 'No class')}
        value={classId}
        onChange={setClassId}
      />
    </ConfirmSheet>
  );
}
