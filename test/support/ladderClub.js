import { randomUUID } from 'node:crypto';
import { slotsForDay } from '../../functions/domain/slots.js';
import { findEntry, listLadder } from '../../functions/domain/standings.js';
import { DAY_MS, getLocalDate } from '../../functions/domain/time.js';
import { parseSets } from './scores.js';
import { createTestClub, TEST_ARENA } from './testClub.js';

export const PLAYER_A_WINS = parseSets('6-4 6-3');
export const PLAYER_B_WINS = parseSets('4-6 3-6');

/** Adds shortcuts for challenges and results to a test `club`. `overrides` can set the server's `now`. */
export function withMatchCommands(club) {
  async function issueChallenge(challengerId, challengedId, overrides) {
    const challengeId = randomUUID();
    await club.runCommand(challengerId, 'challenges.issue', { challengeId, challengedId }, overrides);
    return challengeId;
  }

  async function createAcceptedChallenge(challengerId, challengedId, overrides) {
    const challengeId = await issueChallenge(challengerId, challengedId, overrides);
    await club.runCommand(challengedId, 'challenges.accept', { challengeId }, overrides);
    return challengeId;
  }

  /** The challenger posts a 6–4 6–3 win. Returns the id of both the challenge and its match. */
  async function winChallenge(challengerId, challengedId, overrides) {
    const challengeId = await createAcceptedChallenge(challengerId, challengedId, overrides);
    await club.runCommand(challengerId, 'postResult', { challengeId, sets: PLAYER_A_WINS }, overrides);
    return challengeId;
  }

  /** The sender proposes a 6–4 6–3 win. Returns the match id. */
  async function proposeFriendly(senderId, opponentId, overrides) {
    const data = { friendly: { id: randomUUID(), opponentId }, sets: PLAYER_A_WINS };
    return (await club.runCommand(senderId, 'postResult', data, overrides)).matchId;
  }

  const readLadderIds = async () =>
    listLadder(await club.readStandings(), club.classId).map(({ userId }) => userId);

  /** Returns `[points, wins, losses]` for each of `userIds`. */
  async function readTotals(userIds) {
    const standings = await club.readStandings();
    return userIds
      .map((userId) => findEntry(standings, userId))
      .map(({ points, wins, losses }) => [points, wins, losses]);
  }

  return {
    ...club,
    issueChallenge,
    createAcceptedChallenge,
    winChallenge,
    proposeFriendly,
    readLadderIds,
    readTotals,
  };
}

export async function createLadderClub(backend, playerCount) {
  const club = withMatchCommands(await createTestClub(backend, { playerCount }));
  const listRecipientIds = async (type) =>
    (await club.listNotifications(type)).map(({ userId }) => userId).sort();
  return { ...club, listRecipientIds };
}

/** Returns context overrides that move the server's clock `durationMs` ahead. */
export const advanceClock = (durationMs) => ({ now: Date.now() + durationMs });

export const listSlotStarts = (dayOffset) =>
  slotsForDay(TEST_ARENA, getLocalDate(Date.now() + dayOffset * DAY_MS, TEST_ARENA.timezone)).map(
    ({ start }) => start,
  );
