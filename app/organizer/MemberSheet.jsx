import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { BottomSheet } from '../../components/BottomSheet.jsx';
import { Button } from '../../components/Button.jsx';
import { ConfirmSheet } from '../../components/ConfirmSheet.jsx';
import { ListRow } from '../../components/ListRow.jsx';
import { useMember } from '../../context/AccountContext.js';
import { useToast } from '../../context/ToastContext.js';
import { useCommand } from '../../hooks/useCommand.js';
import { ChangeClassSheet } from './ChangeClassSheet.jsx';

function MemberCommandSheet({ userId, commandName, successMessage, onClose, ...sheetProps }) {
  const showToast = useToast();
  const command = useCommand(commandName, {
    onSuccess() {
      onClose();
      showToast(successMessage);
    },
  });
  return (
    <ConfirmSheet
      command={command}
      onConfirm={() => command.mutate({ userId })}
      onClose={onClose}
      {...sheetProps}
    />
  );
}

/** An organizer's actions on the member of the standings `entry`. Each action replaces the menu. */
export function MemberSheet({ entry: { userId, displayName, classId, away }, hasOrganizerRole, onClose }) {
  const navigation = useNavigation();
  const isViewer = useMember().userId === userId;
  const [action, setAction] = useState(null);

  function openScreen(routeName) {
    onClose();
    navigation.push(routeName, { userId });
  }

  if (action === 'changeClass') return <ChangeClassSheet userId={userId} onClose={onClose} />;
  if (action === 'makeOrganizer') {
    return (
      <MemberCommandSheet
        userId={userId}
        commandName="arenas.makeOrganizer"
        title={`Make ${displayName} an organizer?`}
        message="They can do everything you can, including removing other organizers. They keep the role for as long as they’re a member."
        confirmLabel="Make organizer"
        successMessage={`${displayName} is now an organizer.`}
        onClose={onClose}
      />
    );
  }
  if (action === 'remove') {
    return (
      <MemberCommandSheet
        isDestructive
        userId={userId}
        commandName="arenas.removeMember"
        title={`Remove ${displayName}?`}
        message="They lose their points and their place on the ladder. Their open challenges, future bookings and tournament entries are cancelled. Their opponents keep their points."
        confirmLabel="Remove"
        successMessage={`${displayName} was removed.`}
        onClose={onClose}
      />
    );
  }

  return (
    <BottomSheet title={displayName} onClose={onClose}>
      <ListRow icon="person" title="View profile" onPress={() => openScreen('PlayerProfile')} />
      <ListRow icon="swap-vertical" title="Change class" onPress={() => setAction('changeClass')} />
      {Boolean(classId || away) && (
        <ListRow
          icon="airplane"
          title={away ? 'Bring back' : 'Set away'}
          onPress={() => openScreen('Away')}
        />
      )}
      {!hasOrganizerRole && (
        <ListRow icon="key" title="Make organizer" onPress={() => setAction('makeOrganizer')} />
      )}
      {!isViewer && (
        <Button variant="dangerSecondary" label="Remove from arena" onPress={() => setAction('remove')} />
      )}
    </BottomSheet>
  );
}
