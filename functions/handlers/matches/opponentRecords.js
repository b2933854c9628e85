import { FieldValue } from 'firebase-admin/firestore';
import { getCountedResult, getOpponentId } from '../../domain/matches.js';
import { getResultTotals } from '../../domain/points.js';
import { getPlayerCollection } from '../core/documents.js';

// A walkover has a win but no loss, so counting it would make the two players' records disagree.
const getPlayedResult = (match) => (match.walkover ? null : getCountedResult(match));

/** Adjusts both players' head-to-head totals. Increments need no read, so a post gains no round trip. */
export function updateOpponentRecords(context, previousMatch, match) {
  for (const userId of match.playerIds) {
    const opponentId = getOpponentId(match, userId);
    const previous = getResultTotals(getPlayedResult(previousMatch), userId);
    const current = getResultTotals(getPlayedResult(match), userId);
    const winDelta = current.wins - previous.wins;
    const lossDelta = current.losses - previous.losses;
    if (winDelta === 0 && lossDelta === 0) continue;

    context.transaction.set(
      getPlayerCollection(context, userId, 'opponentRecords').doc(opponentId),
      {
        opponentId,
        wins: FieldValue.increment(winDelta),
        losses: FieldValue.increment(lossDelta),
        matchCount: FieldValue.increment(winDelta + lossDelta),
      },
      { merge: true },
    );
  }
}
