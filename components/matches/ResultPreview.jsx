import { useMember } from '../../context/AccountContext.js';
import { getOpponentId, REVIEW_WINDOW_HOURS, toStandingsResult } from '../../functions/domain/matches.js';
import { getResultTotals } from '../../functions/domain/points.js';
import { previewResult } from '../../functions/domain/standingsDraft/results.js';
import { getFirstName } from '../../functions/domain/text.js';
import { AppText } from '../AppText.jsx';
import { Section } from '../Section.jsx';
import { EffectsCard } from './EffectsCard.jsx';

const CORRECTION_NOTE =
  'This replaces the posted result and confirms it. The ladder is worked out again, and both players are told.';

function describeNextStep(match, { userId, getPlayerName }) {
  const reviewerName = match.playerIds.includes(userId)
    ? getFirstName(getPlayerName(getOpponentId(match, userId)))
    : 'Either player';
  return match.type === 'friendly'
    ? `It counts if ${reviewerName} agrees within ${REVIEW_WINDOW_HOURS} hours. A friendly doesn’t move the ladder.`
    : `Rankings update at once. ${reviewerName} has ${REVIEW_WINDOW_HOURS} hours to dispute.`;
}

/** What saving the outcome on `match` would do. */
export function ResultPreview({ match, isCorrection }) {
  const member = useMember();
  const result = toStandingsResult(match);
  // A correction's ladder move comes from a replay of the season, which only the server can run.
  const effects = isCorrection
    ? Object.fromEntries(match.playerIds.map((playerId) => [playerId, getResultTotals(result, playerId)]))
    : previewResult(member.standings, result);

  return (
    <Section title="What this does">
      <EffectsCard match={match} effects={effects} isPreview />
      <AppText variant="caption">{isCorrection ? CORRECTION_NOTE : describeNextStep(match, member)}</AppText>
    </Section>
  );
}
