import { useNavigation } from '@react-navigation/native';
import { Button } from '../../components/Button.jsx';
import { CommandButton } from '../../components/CommandButton.jsx';
import { CommandFeedback } from '../../components/CommandFeedback.jsx';
import { Notice } from '../../components/Notice.jsx';
import { useAccount } from '../../context/AccountContext.js';
import { getJoinRefusalReason } from '../../functions/domain/memberships.js';
import { describeRefusal } from '../../functions/domain/refusals/index.js';
import { useCommand } from '../../hooks/useCommand.js';

/** The user's relation to the arena `arenaId`, and the action that it allows. */
export function JoinActions({ arenaId }) {
  const navigation = useNavigation();
  const { membership } = useAccount();
  const requestToJoin = useCommand('arenas.requestToJoin');
  const withdrawRequest = useCommand('arenas.withdrawRequest');
  const status = membership?.arenaId === arenaId ? membership.status : null;

  if (status === 'active') {
    return (
      <>
        <Notice tone="success" message="You’re a member of this arena." />
        <Button label="See the rankings" onPress={() => navigation.popTo('Tabs', { screen: 'Rankings' })} />
      </>
    );
  }
  if (status === 'pending') {
    return (
      <>
        <Notice tone="warning" icon="hourglass" message="Request sent. Waiting for an organizer." />
        <CommandFeedback commands={[withdrawRequest]} />
        <CommandButton
          command={withdrawRequest}
          variant="secondary"
          label="Withdraw request"
          onPress={() => withdrawRequest.mutate({ arenaId })}
        />
      </>
    );
  }

  const reason = getJoinRefusalReason(membership);
  if (reason) return <Notice message={describeRefusal({ reason })} />;
  return (
    <>
      <CommandFeedback commands={[requestToJoin]} />
      <CommandButton
        command={requestToJoin}
        label="Request to join"
        onPress={() => requestToJoin.mutate({ arenaId })}
      />
    </>
  );
}
