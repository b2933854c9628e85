import assert from 'node:assert/strict';
import { describe, it } from 'node:test';
import fc from 'fast-check';
import { judgeScore } from '../../../functions/domain/score.js';
import { listEndSpans } from '../../../utils/guide/endSpans.js';
import {
  getNextServe,
  hasDecidingSetStarted,
  INITIAL_SCOREBOARD,
  isMatchOver,
  playGames,
  playPoint,
  playPoints,
  STANDARD_FORMAT,
} from '../../../utils/guide/scoreboard.js';
import { SCOREBOARD_PRESETS } from '../../../utils/guide/scoreboardPresets.js';

const { deuce, fiveGamesAll, tiebreak, oneSetAll } = SCOREBOARD_PRESETS;
const NO_AD = { ...STANDARD_FORMAT, isNoAd: true };
const MATCH_TIEBREAK = { ...STANDARD_FORMAT, hasMatchTiebreak: true };

/** Returns `start` followed by the scoreboard after each of `winners`. */
function traceScoreboards(play, start, winners, format) {
  return Array.from({ length: winners.length + 1 }, (_, count) =>
    play(start, [...winners.slice(0, count)], format),
  );
}

const listServes = (scoreboards, format = STANDARD_FORMAT) =>
  scoreboards.map((scoreboard) => getNextServe(scoreboard, format));
const joinServers = (scoreboards, format) =>
  listServes(scoreboards, format)
    .map(({ server }) => server)
    .join('');
const listEndChangeIndexes = (scoreboards) =>
  scoreboards.flatMap(({ areEndsSwapped }, index) =>
    index > 0 && areEndsSwapped !== scoreboards[index - 1].areEndsSwapped ? [index] : [],
  );

describe('scoring', () => {
  it('continues a game at advantage', () => {
    assert.deepEqual(playPoints(deuce, [...'abb']).games, { a: 0, b: 0 });
  });

  it('awards the game for two consecutive points from deuce', () => {
    assert.deepEqual(playPoints(deuce, [...'abbb']).games, { a: 0, b: 1 });
  });

  it('awards a no-ad game for one point from deuce', () => {
    assert.deepEqual(playPoint(deuce, 'b', NO_AD).games, { a: 0, b: 1 });
  });

  it('continues a set at 6–5', () => {
    assert.deepEqual(playGames(fiveGamesAll, ['a']).sets, []);
  });

  it('ends a set at 7–5', () => {
    assert.deepEqual(playGames(fiveGamesAll, [...'aa']).sets, [{ a: 7, b: 5 }]);
  });

  it('extends a tiebreak until a lead of two, with no-ad too', () => {
    const { sets } = playPoints(tiebreak, [...'ab'.repeat(7), ...'bb'], NO_AD);
    assert.deepEqual(sets, [{ a: 6, b: 7, tbA: 7, tbB: 9 }]);
  });

  it('plays a match tiebreak to ten points', () => {
    const { sets } = playPoints(oneSetAll, [...'b', ...'a'.repeat(10)], MATCH_TIEBREAK);
    assert.deepEqual(sets.at(-1), { a: 1, b: 0, tbA: 10, tbB: 1 });
  });

  it('ignores a point after the match is over', () => {
    const finished = playGames(INITIAL_SCOREBOARD, [...'a'.repeat(12)]);
    assert.equal(playPoint(finished, 'b', STANDARD_FORMAT), finished);
  });

  it('treats the deciding set as started from its first point', () => {
    const scoreboards = [
      tiebreak,
      oneSetAll,
      playPoints(oneSetAll, ['a']),
      playGames(oneSetAll, [...'aaaaaa']),
    ];
    assert.deepEqual(scoreboards.map(hasDecidingSetStarted), [false, false, true, true]);
  });

  it('finishes every match with a score that result entry accepts', () => {
    const formats = fc.record({ isNoAd: fc.boolean(), hasMatchTiebreak: fc.boolean() });
    const pointWinners = fc.array(fc.constantFrom('a', 'b'), { minLength: 150, maxLength: 300 });
    fc.assert(
      fc.property(formats, pointWinners, (format, winners) => {
        const scoreboard = playPoints(INITIAL_SCOREBOARD, [...winners, ...'a'.repeat(80)], format);
        assert.ok(isMatchOver(scoreboard));
        assert.deepEqual(judgeScore(scoreboard.sets, { allowMatchTiebreak: format.hasMatchTiebreak }), {
          winner: scoreboard.lastPoint.winner,
        });
      }),
    );
  });
});

describe('serving order', () => {
  it('alternates the server every game, across a set break too', () => {
    assert.equal(joinServers(traceScoreboards(playGames, INITIAL_SCOREBOARD, 'aaaaabaaa')), 'ababababab');
  });

  it('serves a tiebreak in the order A, BB, AA', () => {
    assert.equal(joinServers(traceScoreboards(playPoints, tiebreak, 'ab'.repeat(6))), 'abbaabbaabbaa');
  });

  it('continues the serving order into a match tiebreak', () => {
    const scoreboards = traceScoreboards(playPoints, oneSetAll, 'abab', MATCH_TIEBREAK);
    assert.equal(joinServers(scoreboards, MATCH_TIEBREAK), 'baabb');
  });

  it('has the first server of a tiebreak receive in the next set, whatever its length', () => {
    const nextSets = [0, 1, 2, 3].map((loserPoints) =>
      playPoints(tiebreak, [...'b'.repeat(loserPoints), ...'a'.repeat(7)]),
    );
    assert.equal(joinServers(nextSets), 'bbbb');
  });
});

describe('serving side', () => {
  const listSides = (scoreboards) => listServes(scoreboards).map(({ side }) => side);

  it('alternates within a game and restarts from the right', () => {
    const sides = listSides(traceScoreboards(playPoints, INITIAL_SCOREBOARD, 'aabaa'));
    assert.deepEqual(sides, ['right', 'left', 'right', 'left', 'right', 'right']);
  });

  it('starts each pair of tiebreak serves from the left', () => {
    const sides = listSides(traceScoreboards(playPoints, tiebreak, 'abab'));
    assert.deepEqual(sides, ['right', 'left', 'right', 'left', 'right']);
  });

  it('leaves the side of a no-ad deciding point to the receiver', () => {
    assert.deepEqual(getNextServe(deuce, NO_AD), { server: 'a', side: null });
  });

  it('has no deciding point at 3–3 in a no-ad tiebreak', () => {
    assert.equal(getNextServe(playPoints(tiebreak, [...'ababab'], NO_AD), NO_AD).side, 'right');
  });
});

describe('changing ends', () => {
  it('changes at the end of a 6–3 set and again after the next game', () => {
    const scoreboards = traceScoreboards(playGames, INITIAL_SCOREBOARD, 'abababaaa' + 'aaa');
    assert.deepEqual(listEndChangeIndexes(scoreboards), [1, 3, 5, 7, 9, 10, 12]);
  });

  it('stays at the end of a 6–4 set and changes after the next game', () => {
    const scoreboards = traceScoreboards(playGames, INITIAL_SCOREBOARD, 'ababababaa' + 'aaa');
    assert.deepEqual(listEndChangeIndexes(scoreboards), [1, 3, 5, 7, 9, 11, 13]);
  });

  it('changes every six points of a tiebreak and at its end', () => {
    const scoreboards = traceScoreboards(playPoints, tiebreak, `${'ab'.repeat(7)}aa`);
    assert.deepEqual(listEndChangeIndexes(scoreboards), [6, 12, 16]);
  });

  it('changes only once when a tiebreak ends on its twelfth point', () => {
    const scoreboards = traceScoreboards(playPoints, tiebreak, `${'ab'.repeat(5)}aa`);
    assert.deepEqual(listEndChangeIndexes(scoreboards), [6, 12]);
  });

  it('does not change after six points of a standard game', () => {
    assert.equal(deuce.areEndsSwapped, false);
  });

  it('rests at every changeover but the first, and at the set break', () => {
    const scoreboards = traceScoreboards(playGames, INITIAL_SCOREBOARD, 'aaaaaa').slice(1);
    assert.deepEqual(
      scoreboards.map(({ lastPoint }) => lastPoint.restSeconds),
      [0, 0, 90, 0, 90, 120],
    );
  });

  it('does not rest during a tiebreak', () => {
    assert.equal(playPoints(tiebreak, [...'ababab']).lastPoint.restSeconds, 0);
  });

  it('groups the games of a set by end for the diagram', () => {
    assert.deepEqual(listEndSpans(4, { areEndsSwapped: false }), [
      { firstGame: 1, lastGame: 1, areEndsSwapped: false, followsRest: false },
      { firstGame: 2, lastGame: 3, areEndsSwapped: true, followsRest: false },
      { firstGame: 4, lastGame: 4, areEndsSwapped: false, followsRest: true },
    ]);
  });
});
