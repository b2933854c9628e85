import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { describe, test } from 'node:test';
import { createBookingClub, toTimestamp } from '../../support/bookingClub.js';
import { createOverlappingDb } from '../../support/overlappingTransactions.js';
import { assertRefused, createTestBackend } from '../../support/testBackend.js';

const backend = createTestBackend();

const OFFERED_START = toTimestamp('18:00');

async function issueChallenge(club, [challengedId, challengerId] = club.playerIds) {
  const challengeId = randomUUID();
  await club.runCommand(challengerId, 'challenges.issue', {
    challengeId,
    challengedId,
    offeredStarts: [OFFERED_START],
  });
  return {
    challengeId,
    challengerId,
    challengedId,
    acceptChallenge: (start, overrides) =>
      club.runCommand(challengedId, 'challenges.accept', { challengeId, start }, overrides),
    readChallenge: () => club.readDocument('challenges', challengeId),
  };
}

async function createPendingChallenge() {
  const club = await createBookingClub(backend);
  return { club, ...(await issueChallenge(club)) };
}

async function createAcceptedChallenge() {
  const fixture = await createPendingChallenge();
  await fixture.acceptChallenge(null);
  return fixture;
}

async function fillAllowance(club, userId, date) {
  await club.bookSlot(userId, '08:00', { date });
  await club.bookSlot(userId, '09:00', { date });
}

describe('accepting an offered time', () => {
  test('books the first free court in the challenger’s name', async () => {
    const { club, challengerId, acceptChallenge, readChallenge } = await createPendingChallenge();
    await club.bookSlot(club.organizerId, '18:00');
    await acceptChallenge(OFFERED_START);
    const link = (await readChallenge()).bookings[challengerId];
    const { userId, courtId, start } = await club.readDocument(
      `players/${challengerId}/bookings`,
      link.bookingId,
    );
    assert.deepEqual([userId, courtId, start], [challengerId, club.courtIds[1], OFFERED_START]);
  });

  test('tells the challenger the court and the time', async () => {
    const { club, challengerId, acceptChallenge } = await createPendingChallenge();
    await acceptChallenge(OFFERED_START);
    const { docs } = await backend.db.collection(`users/${challengerId}/notifications`).get();
    const { courtId, start } = docs[0].get('params');
    assert.deepEqual([courtId, start], [club.courtIds[0], OFFERED_START]);
  });

  test('is refused once the challenge is accepted without that time', async () => {
    const { acceptChallenge } = await createAcceptedChallenge();
    await assertRefused(acceptChallenge(OFFERED_START), 'accepted-without-start');
  });

  test('books in the accepter’s name if the challenger is at the limit', async () => {
    const { club, challengerId, challengedId, acceptChallenge, readChallenge } =
      await createPendingChallenge();
    await fillAllowance(club, challengerId, '2027-03-18');
    await acceptChallenge(OFFERED_START);
    assert.deepEqual(Object.keys((await readChallenge()).bookings), [challengedId]);
  });

  test('leaves the challenge pending if both players are at the limit', async () => {
    const { club, challengerId, challengedId, acceptChallenge, readChallenge } =
      await createPendingChallenge();
    await fillAllowance(club, challengerId, '2027-03-18');
    await fillAllowance(club, challengedId, '2027-03-19');
    await assertRefused(acceptChallenge(OFFERED_START), 'players-at-booking-limit');
    assert.equal((await readChallenge()).status, 'pending');
  });

  test('leaves the challenge pending if no court is free', async () => {
    const { club, acceptChallenge, readChallenge } = await createPendingChallenge();
    await club.createBlock({ courtIds: null });
    await assertRefused(acceptChallenge(OFFERED_START), 'no-free-court');
    assert.equal((await readChallenge()).status, 'pending');
  });

  test('gives two challenges accepted at once different courts', async () => {
    const club = await createBookingClub(backend, { playerCount: 4 });
    const challenges = [await issueChallenge(club), await issueChallenge(club, club.playerIds.slice(2))];
    const db = createOverlappingDb(backend.db, 2);
    await Promise.all(challenges.map(({ acceptChallenge }) => acceptChallenge(OFFERED_START, { db })));
    const bookedCourtIds = (await club.listActiveBookings()).map(({ courtId }) => courtId);
    assert.deepEqual(bookedCourtIds.sort(), [...club.courtIds].sort());
  });
});

describe('linking a booking', () => {
  const linkBooking = (club, { id, userId }, challengeId) =>
    club.runCommand(userId, 'booking.link', { bookingId: id, challengeId });

  test('each player can link one, new or existing', async () => {
    const { club, challengeId, challengerId, challengedId, readChallenge } = await createAcceptedChallenge();
    const newBooking = await club.bookSlot(challengerId, '18:00', { challengeId });
    const existingBooking = await club.bookSlot(challengedId, '19:00');
    await linkBooking(club, existingBooking, challengeId);
    const { bookings } = await readChallenge();
    assert.deepEqual(
      [bookings[challengerId].bookingId, bookings[challengedId].bookingId],
      [newBooking.id, existingBooking.id],
    );
  });

  test('a repeat succeeds', async () => {
    const { club, challengeId, challengerId } = await createAcceptedChallenge();
    const booking = await club.bookSlot(challengerId, '18:00');
    await linkBooking(club, booking, challengeId);
    assert.deepEqual(await linkBooking(club, booking, challengeId), {
      ...booking,
      challengeId,
      opponentId: club.playerIds[0],
    });
  });

  test('a second one is refused until the first has ended', async () => {
    const { club, challengeId, challengerId } = await createAcceptedChallenge();
    const booking = await club.bookSlot(challengerId, '18:00', { challengeId });
    await assertRefused(club.bookSlot(challengerId, '20:00', { challengeId }), 'link-exists');
    await assert.doesNotReject(club.bookSlot(challengerId, '20:00', { challengeId, now: booking.end }));
  });

  test('is refused for a pending challenge', async () => {
    const { club, challengeId, challengerId } = await createPendingChallenge();
    await assertRefused(
      club.bookSlot(challengerId, '18:00', { challengeId }),
      'link-needs-accepted-challenge',
    );
  });

  test('is refused for other players’ challenge', async () => {
    const { club, challengeId } = await createAcceptedChallenge();
    await assertRefused(
      club.bookSlot(club.organizerId, '18:00', { challengeId }),
      'link-needs-accepted-challenge',
    );
  });

  test('is refused for another member’s booking', async () => {
    const { club, challengeId, challengerId } = await createAcceptedChallenge();
    const booking = await club.bookSlot(club.organizerId, '18:00');
    await assertRefused(linkBooking(club, { ...booking, userId: challengerId }, challengeId), 'booking-over');
  });

  test('is refused for a slot after the challenge’s deadline', async () => {
    const { club, challengeId, challengerId } = await createAcceptedChallenge();
    await assertRefused(
      club.bookSlot(challengerId, '18:00', { challengeId, date: '2027-03-30' }),
      'link-after-deadline',
    );
  });

  test('unlinking keeps the booking', async () => {
    const { club, challengeId, challengerId, readChallenge } = await createAcceptedChallenge();
    await linkBooking(club, await club.bookSlot(challengerId, '18:00', { challengeId }), null);
    assert.deepEqual((await readChallenge()).bookings, {});
    assert.equal((await club.listActiveBookings()).length, 1);
  });

  test('cancelling the booking removes it from the challenge', async () => {
    const { club, challengeId, challengerId, readChallenge } = await createAcceptedChallenge();
    await club.cancelBooking(await club.bookSlot(challengerId, '18:00', { challengeId }));
    assert.deepEqual((await readChallenge()).bookings, {});
  });

  test('the booking stays with its owner if the challenge ends unplayed', async () => {
    const { club, challengeId, challengerId } = await createAcceptedChallenge();
    await club.bookSlot(challengerId, '18:00', { challengeId });
    await club.runAsOrganizer('challenges.cancel', { challengeId });
    assert.deepEqual(
      (await club.listActiveBookings()).map(({ userId }) => userId),
      [challengerId],
    );
  });
});
