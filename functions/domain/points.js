export const WIN_POINTS = 10;
export const LOSS_POINTS = 2;
export const WALKOVER_WIN_POINTS = 5;
export const TOURNAMENT_ROUND_POINTS = 5;

export const EMPTY_TOTALS = { points: 0, wins: 0, losses: 0 };

/** Returns what `result` adds to the season totals of `userId`. A null `result` adds nothing. */
export function getResultTotals(result, userId) {
  if (result?.winnerId === userId) {
    const basePoints = result.walkover ? WALKOVER_WIN_POINTS : WIN_POINTS;
    const bonusPoints = result.type === 'tournament' ? TOURNAMENT_ROUND_POINTS : 0;
    return { points: basePoints + bonusPoints, wins: 1, losses: 0 };
  }
  if (result?.loserId === userId && !result.walkover) return { points: LOSS_POINTS, wins: 0, losses: 1 };
  return EMPTY_TOTALS;
}

/** Orders standings entries by points, then wins, then fewer losses, then earlier membership. */
export const compareOverall = (a, b) =>
  b.points - a.points || b.wins - a.wins || a.losses - b.losses || a.joinSequence - b.joinSequence;
