import { useState } from 'react';
import { View } from 'react-native';
import { CommandButton } from '../../../components/CommandButton.jsx';
import { CommandFeedback } from '../../../components/CommandFeedback.jsx';
import { RadioRow } from '../../../components/forms/RadioRow.jsx';
import { ListRow } from '../../../components/ListRow.jsx';
import { Notice } from '../../../components/Notice.jsx';
import { QueryView } from '../../../components/QueryView.jsx';
import { Section } from '../../../components/Section.jsx';
import { tw } from '../../../constants/tw.js';
import { useMember } from '../../../context/AccountContext.js';
import { PLAY_WINDOW_DAYS } from '../../../functions/domain/challenges.js';
import { hasStarted } from '../../../functions/domain/slots.js';
import { getFirstName } from '../../../functions/domain/text.js';
import { formatDateTime } from '../../../functions/domain/timeLabels.js';
import { useFreeCourts } from '../../../hooks/booking/useAvailability.js';
import { useCommand } from '../../../hooks/useCommand.js';
import { EndChallengeButton } from './EndChallengeButton.jsx';

function describeOffer(offer, now) {
  if (offer.court) return offer.court.name;
  return hasStarted(offer, now) ? 'This time has passed' : 'No court is free any more';
}

/** A pending challenge, as the challenged player sees it. */
export function ReceivedChallenge({ challenge, now }) {
  const { timezone } = useMember();
  const { offers, queries } = useFreeCourts(challenge.offeredStarts);
  const acceptCommand = useCommand('challenges.accept');
  const areOffersLoading = offers.length > 0 && queries.some((query) => query.data === undefined);

  // undefined until the offers load; null for "Agree a time later". It never moves to another time by itself.
  const [selectedStart, setSelectedStart] = useState(undefined);
  if (selectedStart === undefined && !areOffersLoading)
    setSelectedStart(offers.find(({ court }) => court)?.start ?? null);
  const court = offers.find(({ start }) => start === selectedStart)?.court;

  const renderOptions = () => (
    <View role="radiogroup" aria-label="Pick a time" style={tw`gap-2.5`}>
      {offers.map((offer) => (
        <RadioRow
          key={offer.start}
          title={formatDateTime(offer.start, timezone)}
          subtitle={describeOffer(offer, now)}
          isSelected={offer.start === selectedStart}
          disabled={!offer.court}
          onPress={() => setSelectedStart(offer.start)}
        />
      ))}
      <RadioRow
        title="Agree a time later"
        subtitle={`Play within ${PLAY_WINDOW_DAYS} days`}
        isSelected={selectedStart === null}
        onPress={() => setSelectedStart(null)}
      />
    </View>
  );

  return (
    <>
      {offers.length > 0 ? (
        <Section title="Pick a time">
          <QueryView queries={queries}>{renderOptions}</QueryView>
        </Section>
      ) : (
        <Notice
          message={`Answer by ${formatDateTime(challenge.respondBy, timezone)}. You then have ${PLAY_WINDOW_DAYS} days to play.`}
        />
      )}
      <CommandFeedback commands={[acceptCommand]} />
      <CommandButton
        command={acceptCommand}
        label={court ? `Accept and book ${court.name}` : 'Accept'}
        disabled={selectedStart !== null && !court}
        onPress={() => acceptCommand.mutate({ challengeId: challenge.id, start: selectedStart })}
      />
      <EndChallengeButton action="decline" challengeId={challenge.id} />
    </>
  );
}

/** A pending challenge, as the challenger or an organizer sees it. */
export function SentChallenge({ challenge, now }) {
  const { userId, timezone, getPlayerName } = useMember();
  const { offers, queries } = useFreeCourts(challenge.offeredStarts);
  const challengedName = getFirstName(getPlayerName(challenge.challengedId));
  return (
    <>
      <Notice
        icon="hourglass"
        message={`${challengedName} has until ${formatDateTime(challenge.respondBy, timezone)} to answer.`}
      />
      {offers.length > 0 && (
        <Section title="Times offered">
          <QueryView queries={queries} skeletonRowCount={offers.length}>
            {() =>
              offers.map((offer) => (
                <ListRow
                  key={offer.start}
                  icon="time"
                  title={formatDateTime(offer.start, timezone)}
                  subtitle={describeOffer(offer, now)}
                />
              ))
            }
          </QueryView>
        </Section>
      )}
      {challenge.challengerId === userId && (
        <EndChallengeButton action="withdraw" challengeId={challenge.id} />
      )}
    </>
  );
}
