import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { Button } from '../../../components/Button.jsx';
import { ButtonRow } from '../../../components/ButtonRow.jsx';
import { CommandButton } from '../../../components/CommandButton.jsx';
import { CommandFeedback } from '../../../components/CommandFeedback.jsx';
import { ConfirmSheet } from '../../../components/ConfirmSheet.jsx';
import { Notice } from '../../../components/Notice.jsx';
import { Section } from '../../../components/Section.jsx';
import { describeRefusal } from '../../../functions/domain/refusals/index.js';
import { useRulingRefusalReason } from '../../../hooks/matches/useRulingRefusalReason.js';
import { useCommand } from '../../../hooks/useCommand.js';

const VOID_MESSAGES = {
  challenge: 'It gives no points and no ladder move, and both players are told.',
  friendly: 'It gives no points, and both players are told.',
  tournament:
    'It gives no points, and both players are told. The fixture reopens unless the next round’s match is already played.',
};

/** An organizer's confirm, correct and void. */
export function MatchOrganizerActions({ match }) {
  const navigation = useNavigation();
  const [isVoiding, setIsVoiding] = useState(false);
  const confirmCommand = useCommand('confirmMatch');
  const voidCommand = useCommand('matches.void', { onSuccess: () => setIsVoiding(false) });
  const reason = useRulingRefusalReason(match);
  const matchId = match.id;
  const isDisputed = match.status === 'disputed';

  if (reason && isDisputed) return <Notice message={describeRefusal({ reason })} />;
  if (reason) return null;
  return (
    <Section title={isDisputed ? 'Settle this dispute' : 'As organizer'}>
      <CommandFeedback commands={[confirmCommand]} />
      {isDisputed && (
        <CommandButton
          command={confirmCommand}
          label="Confirm as posted"
          onPress={() => confirmCommand.mutate({ matchId })}
        />
      )}
      <ButtonRow>
        <Button
          variant="secondary"
          label="Correct result"
          onPress={() => navigation.push('ResultEntry', { matchId, mode: 'correct' })}
        />
        {match.status !== 'void' && (
          <Button variant="dangerSecondary" label="Void" onPress={() => setIsVoiding(true)} />
        )}
      </ButtonRow>
      {isVoiding && (
        <ConfirmSheet
          title="Void this match?"
          message={VOID_MESSAGES[match.type]}
          command={voidCommand}
          confirmLabel="Void match"
          isDestructive
          onConfirm={() => voidCommand.mutate({ matchId })}
          onClose={() => setIsVoiding(false)}
        />
      )}
    </Section>
  );
}
