import { INITIAL_SCOREBOARD, playGames, playPoints } from './scoreboard.js';

const alternateWinners = (pairCount) => Array(pairCount).fill(['a', 'b']).flat();

/** Scoreboards that would take many taps to reach. Each is valid in every format. */
export const SCOREBOARD_PRESETS = {
  deuce: playPoints(INITIAL_SCOREBOARD, alternateWinners(3)),
  fiveGamesAll: playGames(INITIAL_SCOREBOARD, alternateWinners(5)),
  tiebreak: playGames(INITIAL_SCOREBOARD, alternateWinners(6)),
  oneSetAll: playGames(INITIAL_SCOREBOARD, [
    ...alternateWinners(4),
    'a',
    'a',
    ...alternateWinners(3),
    'b',
    'b',
    'b',
  ]),
};
