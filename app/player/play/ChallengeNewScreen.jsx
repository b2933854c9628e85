import { useState } from 'react';
import { AppText } from '../../../components/AppText.jsx';
import { OfferedTimesPicker } from '../../../components/booking/OfferedTimesPicker.jsx';
import { VersusCard } from '../../../components/challenges/VersusCard.jsx';
import { CommandButton } from '../../../components/CommandButton.jsx';
import { CommandFeedback } from '../../../components/CommandFeedback.jsx';
import { DiscardSheet } from '../../../components/DiscardSheet.jsx';
import { EmptyState } from '../../../components/EmptyState.jsx';
import { Page } from '../../../components/Page.jsx';
import { QueryView } from '../../../components/QueryView.jsx';
import { Section } from '../../../components/Section.jsx';
import { useMember } from '../../../context/AccountContext.js';
import { RESPONSE_WINDOW_HOURS } from '../../../functions/domain/challenges.js';
import { describeRefusal } from '../../../functions/domain/refusals/index.js';
import { findClass, findEntry } from '../../../functions/domain/standings.js';
import { getFirstName } from '../../../functions/domain/text.js';
import { useOfferableTimes } from '../../../hooks/booking/useOfferableTimes.js';
import { useChallengeEligibility } from '../../../hooks/matches/useChallenges.js';
import { useHeadToHead } from '../../../hooks/matches/useMatches.js';
import { useCommand } from '../../../hooks/useCommand.js';
import { useDiscardGuard } from '../../../hooks/useDiscardGuard.js';
import { useNewId } from '../../../hooks/useNewId.js';
import { describeStakes } from '../../../utils/challengeLabels.js';

export function ChallengeNewScreen({ navigation }) {
  const member = useMember();
  const { userId, standings } = member;
  const challengeId = useNewId();
  const eligibilityQuery = useChallengeEligibility();
  const { target, challenge: openChallenge, reason } = eligibilityQuery.data ?? {};
  const { data: record } = useHeadToHead(userId, target?.userId);
  const times = useOfferableTimes();
  const [offeredStarts, setOfferedStarts] = useState([]);
  const guard = useDiscardGuard(offeredStarts.length > 0 && !reason);

  function showChallenge(id) {
    guard.disable();
    navigation.replace('ChallengeDetail', { challengeId: id });
  }

  const issueCommand = useCommand('challenges.issue');
  // The listener reports the new challenge before the reply arrives. The form stays until then.
  const isFormShown = Boolean(target) && (!reason || issueCommand.isPending || issueCommand.isSuccess);
  const challenge = { challengerId: userId, challengedId: target?.userId };

  const issueChallenge = () =>
    issueCommand.mutate(
      { challengeId, challengedId: target.userId, offeredStarts },
      { onSuccess: () => showChallenge(challengeId) },
    );

  const renderForm = () => (
    <>
      <VersusCard
        challenge={challenge}
        record={record}
        note={describeStakes(challenge, member)}
        pill={{ tone: 'gray', label: `${RESPONSE_WINDOW_HOURS} h to answer` }}
        onPlayerPress={(playerId) => navigation.push('PlayerProfile', { userId: playerId })}
      />
      <Section title="Offer times">
        <AppText tone="secondary">{`Optional. If ${getFirstName(target.displayName)} picks one, the court is booked for you both.`}</AppText>
        <OfferedTimesPicker times={times} value={offeredStarts} onChange={setOfferedStarts} />
      </Section>
    </>
  );

  const renderRefusal = () => (
    <EmptyState
      icon="podium-outline"
      title={openChallenge ? 'Challenge open' : 'No challenge for now'}
      message={describeRefusal({ reason })}
      actionLabel={openChallenge ? 'View challenge' : 'Go back'}
      onAction={openChallenge ? () => showChallenge(openChallenge.id) : navigation.goBack}
    />
  );

  return (
    <Page
      eyebrow={findClass(standings, findEntry(standings, userId).classId)?.name}
      title="New challenge"
      queries={[eligibilityQuery]}
      footer={
        isFormShown && (
          <>
            <CommandFeedback commands={[issueCommand]} />
            <CommandButton command={issueCommand} label="Send challenge" onPress={issueChallenge} />
          </>
        )
      }
    >
      <QueryView queries={[eligibilityQuery]}>{isFormShown ? renderForm : renderRefusal}</QueryView>
      <DiscardSheet guard={guard} />
    </Page>
  );
}
