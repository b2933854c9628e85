import assert from 'node:assert/strict';
import { describe, it } from 'node:test';
import {
  INITIAL_SCOREBOARD,
  playGames,
  playPoints,
  STANDARD_FORMAT,
} from '../../../utils/guide/scoreboard.js';
import { SCOREBOARD_PRESETS } from '../../../utils/guide/scoreboardPresets.js';
import {
  describeEnds,
  describeNextServe,
  explainCall,
  formatPoints,
  getCall,
} from '../../../utils/guide/scoreCalls.js';

const { deuce, fiveGamesAll, tiebreak, oneSetAll } = SCOREBOARD_PRESETS;
const scorePoints = (winners, start = INITIAL_SCOREBOARD) => playPoints(start, [...winners]);
const scoreGames = (winners, start = INITIAL_SCOREBOARD) => playGames(start, [...winners]);

describe('getCall', () => {
  const cases = [
    ['Love–all', INITIAL_SCOREBOARD],
    ['15–love', scorePoints('a')],
    ['30–all', scorePoints('abab')],
    ['15–40', scorePoints('abbb')],
    ['Deuce', scorePoints('ab', deuce)],
    ['Advantage Billie', scorePoints('b', deuce)],
    ['Game, Alex', scoreGames('a')],
    ['2–1, Billie', scorePoints('abb', tiebreak)],
    ['3–all', scorePoints('ababab', tiebreak)],
    ['Game and set, Billie', scoreGames('bbbbbb')],
    ['Game, set and match, Alex', scoreGames('aaaaaa', oneSetAll)],
  ];
  for (const [expected, scoreboard] of cases) {
    it(`calls ${expected}`, () => assert.equal(getCall(scoreboard, STANDARD_FORMAT), expected));
  }

  it('puts the score of player B first when B serves', () => {
    assert.equal(getCall(scorePoints('a', scoreGames('a')), STANDARD_FORMAT), 'Love–15');
  });
});

describe('explainCall', () => {
  const cases = [
    ['a game point', scorePoints('aaa'), /^Game point.*Alex/],
    ['a break point', scorePoints('bbb'), /^Break point: Billie/],
    ['a set point', scorePoints('bbbbbb', tiebreak), /^Set point.*Billie/],
    ['a match point', scorePoints('aaa', scoreGames('aaaaa', oneSetAll)), /^Match point.*Alex/],
    ['the lead in games', scoreGames('abb'), /^Billie leads 2–1/],
    ['both endings of a set at 6–5', scoreGames('a', fiveGamesAll), /7–5, or goes to a tiebreak/],
    ['the start of a tiebreak', tiebreak, /tiebreak to 7 points/],
    ['the final score from the winner’s side', scoreGames('bbbbbb', oneSetAll), /^Billie wins 4–6 6–3 6–0/],
  ];
  for (const [name, scoreboard, expected] of cases) {
    it(`names ${name}`, () => assert.match(explainCall(scoreboard, STANDARD_FORMAT), expected));
  }
});

describe('describeEnds', () => {
  const cases = [
    ['Change ends, no rest', 'a'],
    ['Stay at these ends', 'aa'],
    ['Change ends, 90-second rest', 'aaa'],
    ['Same ends, 2-minute break', 'aaaaaa'],
    ['Change ends, 2-minute break', 'baaaaaa'],
  ];
  for (const [expected, winners] of cases) {
    it(`says "${expected}" after game ${winners.length}`, () =>
      assert.equal(describeEnds(scoreGames(winners)), expected));
  }
});

it('shows an advantage as AD against 40, however long the game', () => {
  const scoreboard = scorePoints('ababa', deuce);
  assert.deepEqual(
    ['a', 'b'].map((player) => formatPoints(scoreboard, player, STANDARD_FORMAT)),
    ['AD', '40'],
  );
});

it('says that the receiver picks the side of a no-ad deciding point', () => {
  const format = { ...STANDARD_FORMAT, isNoAd: true };
  assert.equal(describeNextServe(deuce, format), 'Alex serves; Billie picks the side');
});
