import { applyMatchToBracket, drawBracket, findFixture } from '../../../functions/domain/bracket.js';
import { createOpenTournament } from '../../../functions/domain/tournaments.js';

/** Returns 'seed1', 'seed2', and so on. */
const createSeedIds = (entryCount) => Array.from({ length: entryCount }, (_, index) => `seed${index + 1}`);

export const createDrawnTournament = (entryCount, drawSize) =>
  drawBracket({
    ...createOpenTournament({ id: 'cup', name: 'Club Cup', classId: null, drawSize }, 0),
    entries: createSeedIds(entryCount).map((userId, index) => ({ userId, seed: index + 1, createdAt: 0 })),
  });

export const getFixture = (tournament, round, slot) => findFixture(tournament.fixtures, round, slot);

export function getPlayerIds(tournament, round, slot) {
  const { playerAId, playerBId } = getFixture(tournament, round, slot);
  return [playerAId, playerBId];
}

/** Applies the match of a fixture, with `changes` such as `{ status, winnerId }`. */
export function changeMatch(tournament, round, slot, changes) {
  const fixture = getFixture(tournament, round, slot);
  return applyMatchToBracket(tournament, { ...fixture, id: fixture.matchId, ...changes });
}

export const postWin = (tournament, round, slot, winnerId) =>
  changeMatch(tournament, round, slot, { status: 'posted', winnerId });
