import { useState } from 'react';
import { BottomSheet } from '../../components/BottomSheet.jsx';
import { ButtonRow } from '../../components/ButtonRow.jsx';
import { CommandButton } from '../../components/CommandButton.jsx';
import { CommandFeedback } from '../../components/CommandFeedback.jsx';
import { ChoiceField } from '../../components/forms/ChoiceField.jsx';
import { useMember } from '../../context/AccountContext.js';
import { useToast } from '../../context/ToastContext.js';
import { useCommand } from '../../hooks/useCommand.js';
import { listClassOptions } from '../../utils/standingsLabels.js';

export function JoinRequestSheet({ request: { userId, displayName }, onClose }) {
  const { standings } = useMember();
  const showToast = useToast();
  const [classId, setClassId] = useState(standings.classes.at(-1)?.id ?? null);

  function closeWithToast(message) {
    onClose();
    showToast(message);
  }

  const approveMember = useCommand('arenas.approveMember', {
    onSuccess: () => closeWithToast(`${displayName} is now a member.`),
  });
  const rejectMember = useCommand('arenas.rejectMember', {
    onSuccess: () => closeWithToast('Request rejected.'),
  });

  return (
    <BottomSheet title={`${displayName} asks to join`} onClose={onClose}>
      <ChoiceField
        label="Class"
        hint={
          classId
            ? 'They start at the bottom of its ladder.'
            : 'They can book courts, but can’t challenge until they have a class.'
        }
        options={listClassOptions(standings, 'No class')}
        value={classId}
        onChange={setClassId}
      />
      <CommandFeedback commands={[approveMember, rejectMember]} />
      <ButtonRow>
        <CommandButton
          command={rejectMember}
          variant="dangerSecondary"
          label="Reject"
          disabled={approveMember.isPending}
          onPress={() => rejectMember.mutate({ userId })}
        />
        <CommandButton
          command={approveMember}
          label="Approve"
          disabled={rejectMember.isPending}
          onPress={() => approveMember.mutate({ userId, classId })}
        />
      </ButtonRow>
    </BottomSheet>
  );
}
