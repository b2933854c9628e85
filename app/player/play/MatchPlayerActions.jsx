import { zodResolver } from '@hookform/resolvers/zod';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { Button } from '../../../components/Button.jsx';
import { ButtonRow } from '../../../components/ButtonRow.jsx';
import { CommandButton } from '../../../components/CommandButton.jsx';
import { CommandFeedback } from '../../../components/CommandFeedback.jsx';
import { Notice } from '../../../components/Notice.jsx';
import { Section } from '../../../components/Section.jsx';
import { useAccount } from '../../../context/AccountContext.js';
import {
  canPostResult,
  disputeSchema,
  getMatchStatus,
  getRequiredAction,
  getReviewRefusalReason,
} from '../../../functions/domain/matches.js';
import { describeRefusal } from '../../../functions/domain/refusals/index.js';
import { useCommand } from '../../../hooks/useCommand.js';
import { DisputeSheet } from './DisputeSheet.jsx';

function ReviewActions({ matchId }) {
  const [isDisputing, setIsDisputing] = useState(false);
  const disputeForm = useForm({ resolver: zodResolver(disputeSchema), defaultValues: { reason: '' } });
  const confirmCommand = useCommand('confirmMatch');
  return (
    <Section title="Is this right?">
      <CommandFeedback commands={[confirmCommand]} />
      <ButtonRow>
        <Button variant="dangerSecondary" label="Dispute" onPress={() => setIsDisputing(true)} />
        <CommandButton
          command={confirmCommand}
          label="Confirm result"
          onPress={() => confirmCommand.mutate({ matchId })}
        />
      </ButtonRow>
      {isDisputing && (
        <DisputeSheet matchId={matchId} form={disputeForm} onClose={() => setIsDisputing(false)} />
      )}
    </Section>
  );
}

function FriendlyAnswerActions({ matchId }) {
  const agreeCommand = useCommand('matches.agreeToFriendly');
  const declineCommand = useCommand('matches.declineFriendly');
  return (
    <Section title="Is this right?">
      <CommandFeedback commands={[agreeCommand, declineCommand]} />
      <ButtonRow>
        <CommandButton
          command={declineCommand}
          variant="secondary"
          label="Decline"
          onPress={() => declineCommand.mutate({ matchId })}
        />
        <CommandButton
          command={agreeCommand}
          label="Agree"
          onPress={() => agreeCommand.mutate({ matchId })}
        />
      </ButtonRow>
    </Section>
  );
}

function FriendlyWithdrawAction({ matchId }) {
  const withdrawCommand = useCommand('matches.withdrawFriendly');
  return (
    <>
      <CommandFeedback commands={[withdrawCommand]} />
      <CommandButton
        command={withdrawCommand}
        variant="secondary"
        label="Withdraw score"
        onPress={() => withdrawCommand.mutate({ matchId })}
      />
    </>
  );
}

/** What the user can do next with `match`: post, confirm, dispute, agree, decline or withdraw. */
export function MatchPlayerActions({ match, now }) {
  const navigation = useNavigation();
  const { userId, membership } = useAccount();
  const status = getMatchStatus(match, now);
  const requiredAction = getRequiredAction(match, userId, now);

  if (requiredAction === 'review') return <ReviewActions matchId={match.id} />;
  if (requiredAction === 'agree') return <FriendlyAnswerActions matchId={match.id} />;
  if (status === 'proposed' && match.postedBy === userId)
    return <FriendlyWithdrawAction matchId={match.id} />;
  if (status === 'scheduled' && canPostResult(match, membership))
    return (
      <Button label="Post result" onPress={() => navigation.replace('ResultEntry', { matchId: match.id })} />
    );

  const reason = getReviewRefusalReason(match, userId, now);
  return reason === 'already-reviewed' ? (
    <Notice tone="success" message={describeRefusal({ reason })} />
  ) : null;
}
