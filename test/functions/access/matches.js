import { randomUUID } from 'node:crypto';
import { PLAYER_A_WINS, PLAYER_B_WINS, listSlotStarts, withMatchCommands } from '../../support/ladderClub.js';

/** `prepare` receives the club with its match shortcuts, and the top two players. B is the challenger. */
const createRow = (command, access, prepare, optionalFields = []) => ({
  command,
  access,
  optionalFields,
  async prepare(club) {
    const [userId, data] = await prepare(withMatchCommands(club), ...club.playerIds);
    return { userId, data };
  },
});

const OUTCOME_FIELDS = ['retired', 'walkover', 'winnerId'];
const createOutcome = (sets, winnerId) => ({ sets, retired: false, walkover: false, winnerId });

const createOffer = (challengedId) => ({
  challengeId: randomUUID(),
  challengedId,
  offeredStarts: listSlotStarts(3).slice(0, 1),
});

async function prepareAcceptance(club, a, b) {
  const offer = createOffer(a);
  await club.runCommand(b, 'challenges.issue', offer);
  return [a, { challengeId: offer.challengeId, start: offer.offeredStarts[0] }];
}

export const accessRows = [
  createRow('challenges.issue', 'member', (club, a, b) => [b, createOffer(a)], ['offeredStarts']),
  createRow('challenges.accept', 'member', prepareAcceptance, ['start']),
  createRow('challenges.decline', 'member', async (club, a, b) => [
    a,
    { challengeId: await club.issueChallenge(b, a) },
  ]),
  createRow('challenges.withdraw', 'member', async (club, a, b) => [
    b,
    { challengeId: await club.issueChallenge(b, a) },
  ]),
  createRow('challenges.cancel', 'organizer', async (club, a, b) => [
    club.organizerId,
    { challengeId: await club.createAcceptedChallenge(b, a) },
  ]),
  createRow('challenges.getOpponentPhone', 'member', async (club, a, b) => [
    b,
    { challengeId: await club.createAcceptedChallenge(b, a) },
  ]),
  createRow(
    'postResult',
    'member',
    async (club, a, b) => [
      b,
      { challengeId: await club.createAcceptedChallenge(b, a), ...createOutcome(PLAYER_A_WINS, b) },
    ],
    OUTCOME_FIELDS,
  ),
  createRow('confirmMatch', 'member', async (club, a, b) => [a, { matchId: await club.winChallenge(b, a) }]),
  createRow('disputeMatch', 'member', async (club, a, b) => [
    a,
    { matchId: await club.winChallenge(b, a), reason: 'I won' },
  ]),
  createRow('matches.agreeToFriendly', 'member', async (club, a, b) => [
    a,
    { matchId: await club.proposeFriendly(b, a) },
  ]),
  createRow('matches.declineFriendly', 'member', async (club, a, b) => [
    a,
    { matchId: await club.proposeFriendly(b, a) },
  ]),
  createRow('matches.withdrawFriendly', 'member', async (club, a, b) => [
    b,
    { matchId: await club.proposeFriendly(b, a) },
  ]),
  createRow(
    'matches.correct',
    'organizer',
    async (club, a, b) => [
      club.organizerId,
      { matchId: await club.winChallenge(b, a), ...createOutcome(PLAYER_B_WINS, a) },
    ],
    OUTCOME_FIELDS,
  ),
  createRow('matches.void', 'organizer', async (club, a, b) => [
    club.organizerId,
    { matchId: await club.winChallenge(b, a) },
  ]),
];
