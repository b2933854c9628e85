import { judgeScore } from '../../functions/domain/score.js';
import { parseSets } from '../../test/support/scores.js';
import { DEMO_LADDERS, toDemoUserId } from './roster.js';

// The top of Class B, where the demo accounts are, follows FEATURED_MATCHES instead of generated rounds.
const FEATURED_PLAYER_COUNT = 9;

const LEADER_COUNT = 3;

// Days ago, type, player A (the challenger), player B, score.
const FEATURED_MATCHES = [
  [284, 'challenge', 'theo', 'maya', '6-3 7-5'],
  [262, 'challenge', 'priya', 'omar', '4-6 6-3 2-6'],
  [247, 'challenge', 'lena', 'maya', '3-6 6-4 6-2'],
  [221, 'challenge', 'theo', 'ines', '2-6 4-6'],
  [214, 'friendly', 'omar', 'alexandria', '6-2 6-4'],
  [209, 'friendly', 'ines', 'jon', '6-4 6-3'],
  [205, 'friendly', 'theo', 'sam', '7-5 6-2'],
  [202, 'friendly', 'lena', 'priya', '6-4 4-6 6-3'],
  [198, 'challenge', 'sam', 'maya', '5-7 1-6'],
  [160, 'challenge', 'sam', 'maya', '6-4 2-6 3-6'],
  [141, 'challenge', 'maya', 'lena', '7-6(7-4) 6-4'],
  [118, 'challenge', 'ines', 'priya', '6-4 6-4'],
  [96, 'friendly', 'maya', 'ines', '6-3 4-6 7-5'],
  [82, 'friendly', 'maya', 'ines', '7-5 6-4'],
  [73, 'friendly', 'omar', 'maya', '6-2 6-3'],
  [61, 'friendly', 'maya', 'theo', '6-4 6-2'],
  [49, 'challenge', 'ines', 'omar', '3-6 6-7(5-7)'],
  [45, 'challenge', 'jon', 'sam', '6-4 3-6 4-6'],
  [42, 'friendly', 'omar', 'theo', '6-1 6-4'],
  [38, 'challenge', 'priya', 'ines', '7-5 6-4'],
  [35, 'challenge', 'alexandria', 'jon', '4-6 5-7'],
  [32, 'friendly', 'ines', 'lena', '6-1 6-4'],
  [29, 'challenge', 'lena', 'maya', '4-6 3-6'],
  [26, 'friendly', 'priya', 'maya', '6-7(6-8) 6-3 6-4'],
  [23, 'challenge', 'sam', 'lena', '2-6 6-4 1-6'],
  [20, 'friendly', 'priya', 'sam', '6-3 6-2'],
  [17, 'challenge', 'priya', 'omar', '6-3 4-6 5-7'],
  [14, 'friendly', 'alexandria', 'maya', '6-7(10-12) 7-6(7-3) 7-6(9-7)'],
  [10, 'challenge', 'maya', 'theo', '6-4 7-6(7-5)'],
  [8, 'friendly', 'omar', 'lena', '6-2 7-5'],
  [7, 'challenge', 'lena', 'theo', '3-6 2-6'],
];

// Days ago, and how many players from the top of each ladder take part.
const GENERATED_ROUNDS = [
  [230, 4],
  [110, 5],
  [40, Infinity],
  [18, 11],
];

const GENERATED_SCORES = [
  '6-3 6-4',
  '4-6 2-6',
  '7-6(7-3) 3-6 6-2',
  '5-7 6-4 3-6',
  '1-6 4-6',
  '7-5 6-1',
  '6-7(4-7) 3-6',
];

/** Pairs neighbours in `ladders`, and applies each challenger's win to them. */
function generateMatches(ladders) {
  const rows = [];
  for (const [roundIndex, [daysAgo, playerCount]] of GENERATED_ROUNDS.entries()) {
    for (const ladder of ladders) {
      for (let index = 1 + (roundIndex % 2); index < Math.min(playerCount, ladder.length); index += 2) {
        const [challengedId, challengerId] = ladder.slice(index - 1, index + 1);
        const score = GENERATED_SCORES[rows.length % GENERATED_SCORES.length];
        rows.push([daysAgo, 'challenge', challengerId, challengedId, score]);
        if (judgeScore(parseSets(score)).winner === 'a')
          ladder.splice(index - 1, 2, challengerId, challengedId);
      }
    }
  }
  return rows;
}

/** Each ladder's leaders beat two players from its bottom, which spreads the overall ranking. */
const generateFriendlies = (ladders) =>
  ladders.flatMap((ladder) =>
    ladder.slice(0, LEADER_COUNT).flatMap((leaderId, index) => [
      [46, 'friendly', leaderId, ladder.at(-2 - index), '4-6 6-1 6-3'],
      [31, 'friendly', leaderId, ladder.at(-1 - index), '6-2 6-4'],
      [12, 'friendly', leaderId, ladder.at(-2 - index), '7-5 6-3'],
    ]),
  );

/** Returns the demo club's past `matches`, oldest first, and the `ladders` that the generated rounds leave. */
export function createMatchPlan() {
  const ladders = Object.entries(DEMO_LADDERS).map(([className, names]) =>
    names.slice(className === 'Class B' ? FEATURED_PLAYER_COUNT : 0).map(toDemoUserId),
  );
  const matches = [...FEATURED_MATCHES, ...generateMatches(ladders), ...generateFriendlies(ladders)]
    .map(([daysAgo, type, playerAId, playerBId, score]) => ({
      daysAgo,
      type,
      playerAId,
      playerBId,
      sets: parseSets(score),
    }))
    .sort((first, second) => second.daysAgo - first.daysAgo);
  return { matches, ladders };
}
