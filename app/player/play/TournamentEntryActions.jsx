import { useState } from 'react';
import { CommandButton } from '../../../components/CommandButton.jsx';
import { CommandFeedback } from '../../../components/CommandFeedback.jsx';
import { ConfirmSheet } from '../../../components/ConfirmSheet.jsx';
import { Notice } from '../../../components/Notice.jsx';
import { useAccount } from '../../../context/AccountContext.js';
import { describeRefusal } from '../../../functions/domain/refusals/index.js';
import { areEntriesOpen, getEntryRefusalReason, isEntered } from '../../../functions/domain/tournaments.js';
import { useCommand } from '../../../hooks/useCommand.js';

function EnterAction({ tournament, now }) {
  const { membership } = useAccount();
  const enter = useCommand('tournaments.enter');
  const reason = getEntryRefusalReason(tournament, membership.classId, now);
  if (reason) return <Notice message={describeRefusal({ reason })} />;
  return (
    <>
      <CommandFeedback commands={[enter]} />
      <CommandButton
        command={enter}
        label="Enter"
        onPress={() => enter.mutate({ tournamentId: tournament.id })}
      />
    </>
  );
}

function WithdrawAction({ tournament, now }) {
  const [isConfirming, setIsConfirming] = useState(false);
  const withdraw = useCommand('tournaments.withdraw');
  const message = areEntriesOpen(tournament, now)
    ? 'You can enter again while there’s a place and entries are open.'
    : 'Entries have closed, so you can’t enter again.';
  return (
    <>
      <Notice tone="success" message="You’re in. You can withdraw until the draw." />
      <CommandButton
        command={withdraw}
        variant="secondary"
        label="Withdraw"
        onPress={() => setIsConfirming(true)}
      />
      {isConfirming && (
        <ConfirmSheet
          isDestructive
          title="Withdraw your entry?"
          message={message}
          command={withdraw}
          confirmLabel="Withdraw"
          onConfirm={() => withdraw.mutate({ tournamentId: tournament.id })}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}

/** The viewer's action on a tournament that is not drawn yet. */
export function TournamentEntryActions({ tournament, now }) {
  const Action = isEntered(tournament, useAccount().userId) ? WithdrawAction : EnterAction;
  return <Action tournament={tournament} now={now} />;
}
