import { getBreakAfterGame } from './orderOfPlay.js';

/** Splits the first `gameCount` games of a set into the spans that are played without changing ends. */
export function listEndSpans(gameCount, { areEndsSwapped }) {
  const spans = [{ firstGame: 1, lastGame: 1, areEndsSwapped, followsRest: false }];
  for (let game = 2; game <= gameCount; game += 1) {
    const currentSpan = spans.at(-1);
    const { changesEnds, restSeconds } = getBreakAfterGame(game - 1, { isSetOver: false });
    if (changesEnds) {
      spans.push({
        firstGame: game,
        lastGame: game,
        areEndsSwapped: !currentSpan.areEndsSwapped,
        followsRest: restSeconds > 0,
      });
    } else {
      currentSpan.lastGame = game;
    }
  }
  return spans;
}
