import { useState } from 'react';
import { Button } from '../../../components/Button.jsx';
import { ConfirmSheet } from '../../../components/ConfirmSheet.jsx';
import { useCommand } from '../../../hooks/useCommand.js';

const ACTIONS = {
  decline: {
    label: 'Decline',
    title: 'Decline this challenge?',
    message: 'You keep your place. Your organizer sees it if you turn down two in a row.',
  },
  withdraw: {
    label: 'Withdraw',
    title: 'Withdraw your challenge?',
    message: 'You can send a new one straight away.',
  },
  cancel: {
    label: 'Cancel challenge',
    title: 'Cancel this challenge?',
    message: 'Both players are told. Any court they booked stays theirs.',
  },
};

/** Ends an open challenge after a confirmation. `action` is 'decline', 'withdraw' or 'cancel'. */
export function EndChallengeButton({ action, challengeId }) {
  const [isConfirming, setIsConfirming] = useState(false);
  const command = useCommand(`challenges.${action}`);
  const { label, title, message } = ACTIONS[action];
  return (
    <>
      <Button variant="secondary" label={label} onPress={() => setIsConfirming(true)} />
      {isConfirming && (
        <ConfirmSheet
          isDestructive
          title={title}
          message={message}
          command={command}
          confirmLabel={label}
          cancelLabel="Keep it"
          onConfirm={() => command.mutate({ challengeId })}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}
