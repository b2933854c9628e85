import { randomUUID } from 'node:crypto';
import { DAY_MS, getLocalDate, toDateTime } from '../../functions/domain/time.js';
import { parseSets } from '../../test/support/scores.js';
import { createMatchPlan } from './matchPlan.js';

const SEASON_NAMES = ['Winter', 'Spring', 'Summer', 'Autumn'];

// The last one ends in the future, and stays active.
const SEASONS = [
  { startDaysAgo: 300, endDaysAgo: 177 },
  { startDaysAgo: 176, endDaysAgo: 53 },
  { startDaysAgo: 52, endDaysAgo: -40 },
];

// Days from today, and hour.
const OFFERED_TIMES = [
  [2, 19],
  [4, 9],
  [5, 10],
];

const getTimestamp = (club, daysAgo) => Math.round(club.now - daysAgo * DAY_MS);
const getDate = (club, daysAgo) => getLocalDate(getTimestamp(club, daysAgo), club.timezone);

const runCommand = (club, daysAgo, userId, name, data) =>
  club.backend.runCommand(
    userId,
    name,
    { arenaId: club.arenaId, ...data },
    { now: getTimestamp(club, daysAgo) },
  );

const issueChallenge = (club, { daysAgo, playerAId, playerBId, offeredStarts }) =>
  runCommand(club, daysAgo, playerAId, 'challenges.issue', {
    challengeId: randomUUID(),
    challengedId: playerBId,
    offeredStarts,
  });

async function playChallenge(club, { daysAgo, playerAId, playerBId, sets, postedBy = playerAId }) {
  const { challengeId } = await issueChallenge(club, { daysAgo: daysAgo + 2, playerAId, playerBId });
  await runCommand(club, daysAgo + 1, playerBId, 'challenges.accept', { challengeId });
  return runCommand(club, daysAgo, postedBy, 'postResult', { challengeId, sets });
}

async function playFriendly(club, { daysAgo, playerAId, playerBId, sets }) {
  const friendly = { id: randomUUID(), opponentId: playerBId };
  const { matchId } = await runCommand(club, daysAgo, playerAId, 'postResult', { friendly, sets });
  await runCommand(club, daysAgo, playerBId, 'matches.agreeToFriendly', { matchId });
}

function getSeasonName(club, { startDaysAgo, endDaysAgo }) {
  const { month } = toDateTime(getTimestamp(club, (startDaysAgo + endDaysAgo) / 2), club.timezone);
  return SEASON_NAMES[Math.floor((month % 12) / 3)];
}

async function playSeason(club, seasonId, season, matches) {
  const { startDaysAgo, endDaysAgo } = season;
  await runCommand(club, startDaysAgo, club.organizerId, 'standings.saveSeason', {
    seasonId,
    name: getSeasonName(club, season),
    startDate: getDate(club, startDaysAgo),
    endDate: getDate(club, endDaysAgo),
  });
  await runCommand(club, startDaysAgo, club.organizerId, 'standings.startSeason', { seasonId });

  for (const match of matches.filter(({ daysAgo }) => daysAgo < startDaysAgo && daysAgo > endDaysAgo)) {
    await (match.type === 'friendly' ? playFriendly(club, match) : playChallenge(club, match));
  }
  if (endDaysAgo > 0)
    await runCommand(club, endDaysAgo, club.organizerId, 'standings.closeSeason', { seasonId });
}

/** The third player of `ladder` ignores one challenge and declines the next. */
async function seedMissedChallenges(club, ladder) {
  const [playerBId, playerAId] = ladder.slice(2);
  await issueChallenge(club, { daysAgo: 9, playerAId, playerBId });
  const { challengeId } = await issueChallenge(club, { daysAgo: 3, playerAId, playerBId });
  await runCommand(club, 2, playerBId, 'challenges.decline', { challengeId });
}

async function seedDispute(club) {
  const sets = parseSets('6-4 3-6 7-5');
  const { matchId } = await playChallenge(club, {
    daysAgo: 1.5,
    playerAId: 'alexandria',
    playerBId: 'sam',
    sets,
  });
  const reason = 'The third set is the wrong way round. I won it 7–5.';
  await runCommand(club, 1, 'sam', 'disputeMatch', { matchId, reason });
}

async function seedPendingActions(club) {
  const sets = parseSets('6-4 3-6 4-6');
  await playChallenge(club, { daysAgo: 0.6, playerAId: 'maya', playerBId: 'ines', sets, postedBy: 'ines' });

  const today = toDateTime(club.now, club.timezone).startOf('day');
  const offeredStarts = OFFERED_TIMES.map(([days, hour]) => today.plus({ days }).set({ hour }).toMillis());
  await issueChallenge(club, { daysAgo: 1.25, playerAId: 'theo', playerBId: 'maya', offeredStarts });
}

/** Plays two closed seasons and an active one, and leaves work for Maya and for the organizer. */
export async function seedSeasons(backend, demoClub) {
  const club = { ...demoClub, backend };
  const { matches, ladders } = createMatchPlan();
  const standings = await backend.db.doc(`arenas/${club.arenaId}/standings/current`).get();
  for (const [index, season] of SEASONS.entries()) {
    await playSeason(club, index === 0 ? standings.get('season.id') : `season-${index + 1}`, season, matches);
  }

  await runCommand(club, 5, 'jon', 'standings.goAway', { userId: 'jon', until: getDate(club, -16) });
  await seedMissedChallenges(club, ladders.at(-1));
  await seedDispute(club);
  await seedPendingActions(club);
  await backend.runJob('expireChallenges', { now: club.now });
  await backend.runJob('confirmMatches', { now: club.now });
}
