import { CommandButton } from '../../../components/CommandButton.jsx';
import { CommandFeedback } from '../../../components/CommandFeedback.jsx';
import { useMember } from '../../../context/AccountContext.js';
import { useToast } from '../../../context/ToastContext.js';
import { getCourtName } from '../../../functions/domain/schedule.js';
import { useCommand } from '../../../hooks/useCommand.js';

export function WatchButton({ slot: { courtId, start }, isWatching = false, variant, onDone }) {
  const { arena } = useMember();
  const showToast = useToast();
  const command = useCommand(isWatching ? 'booking.unwatch' : 'booking.watch', {
    onSuccess() {
      showToast(isWatching ? 'You’ve stopped watching that slot.' : 'We’ll tell you if it comes free.');
      onDone();
    },
  });

  return (
    <>
      <CommandFeedback commands={[command]} />
      <CommandButton
        command={command}
        variant={variant}
        icon={isWatching ? 'notifications-off-outline' : 'notifications-outline'}
        label={isWatching ? 'Stop watching' : `Watch ${getCourtName(arena, courtId)}`}
        onPress={() => command.mutate({ courtId, start })}
      />
    </>
  );
}
