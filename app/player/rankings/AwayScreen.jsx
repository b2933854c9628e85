import { useState } from 'react';
import { AppText } from '../../../components/AppText.jsx';
import { Button } from '../../../components/Button.jsx';
import { Card } from '../../../components/Card.jsx';
import { CommandButton } from '../../../components/CommandButton.jsx';
import { CommandFeedback } from '../../../components/CommandFeedback.jsx';
import { DateField } from '../../../components/forms/DateField.jsx';
import { Notice } from '../../../components/Notice.jsx';
import { Page } from '../../../components/Page.jsx';
import { tw } from '../../../constants/tw.js';
import { useMember } from '../../../context/AccountContext.js';
import { useToast } from '../../../context/ToastContext.js';
import { countAwayDays, getReturnDeadline, MAX_AWAY_DAY_COUNT } from '../../../functions/domain/away.js';
import { findEntry } from '../../../functions/domain/standings.js';
import { getFirstName } from '../../../functions/domain/text.js';
import { addDays } from '../../../functions/domain/time.js';
import { formatShortDate } from '../../../functions/domain/timeLabels.js';
import { useCommand } from '../../../hooks/useCommand.js';
import { useToday } from '../../../hooks/useToday.js';
import { FormerPlayerPage } from './FormerPlayerPage.jsx';

/** States where `entry` re-enters the ladder if they return on `returnDate`. */
function ReturnNotice({ entry, today, returnDate }) {
  const deadline = getReturnDeadline(entry, today);
  const usage = `${countAwayDays(entry, today)} of ${MAX_AWAY_DAY_COUNT} days away used this season.`;
  if (deadline < today) {
    return <Notice tone="warning" message={`${usage} Coming back now means the bottom of the ladder.`} />;
  }
  return (
    <Notice
      tone={returnDate > deadline ? 'warning' : 'info'}
      message={`${usage} Coming back after ${formatShortDate(deadline)} means the bottom of the ladder.`}
    />
  );
}

function AwayForm({ entry, onDone }) {
  const { userId: viewerId, isOrganizer, standings, queries } = useMember();
  const today = useToday();
  const showToast = useToast();
  const { userId, away } = entry;
  const [until, setUntil] = useState(away?.until ?? null);

  const isViewer = userId === viewerId;
  const firstName = getFirstName(entry.displayName);
  const labels = isViewer
    ? { subject: 'You’re', goAway: 'Set me away', comeBack: 'I’m back' }
    : { subject: `${firstName} is`, goAway: `Set ${firstName} away`, comeBack: `${firstName} is back` };

  function closeScreenWithToast(message) {
    showToast(message);
    onDone();
  }
  const goAway = useCommand('standings.goAway', {
    onSuccess: () => closeScreenWithToast(`${labels.subject} away.`),
  });
  const comeBack = useCommand('standings.comeBack', {
    onSuccess: () => closeScreenWithToast(`${labels.subject} back.`),
  });
  const isReturning = away !== null && until === away.until && !goAway.isPending;

  return (
    <Page
      eyebrow={entry.displayName}
      title="Time away"
      queries={queries}
      footer={
        <>
          <CommandFeedback commands={[goAway, comeBack]} />
          {isReturning || comeBack.isPending ? (
            <CommandButton
              command={comeBack}
              label={labels.comeBack}
              onPress={() => comeBack.mutate({ userId })}
            />
          ) : (
            <CommandButton
              command={goAway}
              label={away ? 'Save' : labels.goAway}
              onPress={() => goAway.mutate({ userId, until })}
            />
          )}
        </>
      }
    >
      <Card stripe={away ? 'yellow' : 'green'} style={tw`pl-4.5 gap-1`}>
        <AppText variant="strong">
          {away ? `Away since ${formatShortDate(away.since)}` : 'Injured or travelling?'}
        </AppText>
        <AppText tone="secondary">
          An away player keeps their points and their place on the ladder. Challenges skip them, so no one
          below is held up.
        </AppText>
      </Card>
      <DateField
        label="Back on (optional)"
        hint={
          until ? 'The time away ends by itself on this day.' : 'Without a date, it lasts until you end it.'
        }
        minDate={addDays(today, 1)}
        value={until}
        onChange={setUntil}
      />
      {until !== null && (
        <Button isCompact variant="text" label="Clear the date" onPress={() => setUntil(null)} />
      )}
      {standings.season.status === 'active' && (
        <ReturnNotice entry={entry} today={today} returnDate={until ?? today} />
      )}
      {isOrganizer && !away && <Notice message="Any open challenge is cancelled." />}
    </Page>
  );
}

export function AwayScreen({ navigation, route }) {
  const entry = findEntry(useMember().standings, route.params.userId);
  return entry ? (
    <AwayForm key={entry.userId} entry={entry} onDone={navigation.goBack} />
  ) : (
    <FormerPlayerPage />
  );
}
