import { firstRound } from './draw.js';
import { createFixtureMatch, isMatchCounted } from './matches.js';
import { Refusal } from './refusal.js';

// `tournament.fixtures` is ordered by round, then slot. Both are numbered from 1.
// A fixture's status is 'waiting', 'bye', 'scheduled', 'played', 'disputed' or 'void'.
// A side with no player id is a bye if `byeSide` names it, and otherwise an opponent not yet known.

const NO_RESULT = { matchId: null, winnerId: null, sets: [], walkover: false, retired: false };

export const findFixture = (fixtures, round, slot) =>
  fixtures.find((fixture) => fixture.round === round && fixture.slot === slot) ?? null;

const hasResult = ({ status }) => status === 'played' || status === 'disputed';

/** Whether a result in a later round depends on the winner of `fixture`, directly or through byes. */
function hasLaterResult(fixtures, fixture) {
  const nextFixture = findFixture(fixtures, fixture.round + 1, Math.ceil(fixture.slot / 2));
  if (!nextFixture?.winnerId) return false;
  return hasResult(nextFixture) || hasLaterResult(fixtures, nextFixture);
}

function getAdvancingId(fixtures, fixture) {
  const isSuspended = fixture.status === 'disputed' && !hasLaterResult(fixtures, fixture);
  return isSuspended ? null : fixture.winnerId;
}

/** Of two leavers, the earlier one is the bye, so that every fixture produces a winner. */
function findByeSide({ round }, [playerAId, playerBId], leaverIds) {
  if (round === 1 && playerBId === null) return 'b';
  const leaverId = leaverIds.find((userId) => userId === playerAId || userId === playerBId);
  if (!leaverId) return null;
  return leaverId === playerAId ? 'a' : 'b';
}

function assignPlayers(tournament, fixture, playerIds) {
  const byeSide = findByeSide(fixture, playerIds, tournament.leaverIds);
  const playerAId = byeSide === 'a' ? null : playerIds[0];
  const playerBId = byeSide === 'b' ? null : playerIds[1];
  const assignedFixture = { ...fixture, ...NO_RESULT, playerAId, playerBId, byeSide };

  if (byeSide && (playerAId || playerBId))
    return { ...assignedFixture, status: 'bye', winnerId: playerAId ?? playerBId };
  if (!playerAId || !playerBId) return { ...assignedFixture, status: 'waiting' };
  if (fixture.status === 'scheduled' && fixture.playerAId === playerAId && fixture.playerBId === playerBId)
    return fixture;

  // Each pairing gets a new match id, so a stale request cannot post against a different opponent.
  const matchCount = fixture.matchCount + 1;
  const matchId = [tournament.id, fixture.round, fixture.slot, matchCount].join('_');
  return { ...assignedFixture, status: 'scheduled', matchId, matchCount };
}

function getBracketStatus(fixtures, championId) {
  if (championId) return 'finished';
  return fixtures.some(hasResult) ? 'in_progress' : 'drawn';
}

/** Recomputes every fixture that has no result from the round before it, then the status and champion. */
function resolveBracket(tournament) {
  const openingPairs = firstRound(
    tournament.entries.map(({ userId }) => userId),
    tournament.drawSize,
  );
  const fixtures = [...tournament.fixtures];
  const getIncomingIds = ({ round, slot }) =>
    round === 1
      ? openingPairs[slot - 1]
      : [2 * slot - 1, 2 * slot].map((sourceSlot) =>
          getAdvancingId(fixtures, findFixture(fixtures, round - 1, sourceSlot)),
        );

  for (const [index, fixture] of fixtures.entries()) {
    const isFixed = hasResult(fixture) || (fixture.status === 'void' && hasLaterResult(fixtures, fixture));
    if (!isFixed) fixtures[index] = assignPlayers(tournament, fixture, getIncomingIds(fixture));
  }

  if (tournament.status === 'cancelled') return { ...tournament, fixtures };
  const championId = getAdvancingId(fixtures, fixtures.at(-1));
  return { ...tournament, fixtures, championId, status: getBracketStatus(fixtures, championId) };
}

/** Returns `tournament` with its fixtures. `tournament.entries` must be in seed order. */
export function drawBracket(tournament) {
  const fixtures = [];
  for (let round = 1; 2 ** round <= tournament.drawSize; round += 1) {
    for (let slot = 1; slot <= tournament.drawSize / 2 ** round; slot += 1) {
      fixtures.push({ round, slot, status: 'waiting', matchCount: 0 });
    }
  }
  return resolveBracket({ ...tournament, fixtures });
}

/** Returns `tournament` after `match` was posted, confirmed, corrected, disputed or voided. */
export function applyMatchToBracket(tournament, match) {
  const fixture = findFixture(tournament.fixtures, match.round, match.slot);
  const isCounted = isMatchCounted(match);
  if (fixture.matchId !== match.id) {
    if (isCounted) throw new Refusal('fixture-replaced');
    return tournament;
  }
  const winnerId = isCounted ? match.winnerId : fixture.winnerId;
  if (winnerId !== fixture.winnerId && hasLaterResult(tournament.fixtures, fixture))
    throw new Refusal('later-match-played');

  const { sets, walkover, retired } = match;
  const result = { status: isCounted ? 'played' : match.status, winnerId, sets, walkover, retired };
  const fixtures = tournament.fixtures.map((other) =>
    other === fixture ? { ...fixture, ...result } : other,
  );
  return resolveBracket({ ...tournament, fixtures });
}

/** Returns `tournament` with a bye for `userId` in every fixture that they reach and that has no result. */
export const addLeaverToBracket = (tournament, userId) =>
  resolveBracket({ ...tournament, leaverIds: [...new Set([...tournament.leaverIds, userId])] });

/** Returns the fixtures that have a 'scheduled' match document. */
export const listScheduledFixtures = (tournament) =>
  tournament.status === 'cancelled' ? [] : tournament.fixtures.filter(({ status }) => status === 'scheduled');

export const toFixtureMatch = (tournament, fixture) =>
  createFixtureMatch({ ...fixture, id: fixture.matchId, tournamentId: tournament.id });

export const isFixturePlayer = ({ playerAId, playerBId }, userId) =>
  playerAId === userId || playerBId === userId;

export const findScheduledFixture = (tournament, userId) =>
  listScheduledFixtures(tournament).find((fixture) => isFixturePlayer(fixture, userId)) ?? null;
