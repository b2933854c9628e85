import assert from 'node:assert/strict';
import { describe, test } from 'node:test';
import { createBookingClub } from '../../support/bookingClub.js';
import { countOutcomes, createOverlappingDb } from '../../support/overlappingTransactions.js';
import { createTestBackend } from '../../support/testBackend.js';

const backend = createTestBackend();

// Concurrent, because most of these tests wait for the emulator's lock timeout.
describe('overlapping commands', { concurrency: true }, () => {
  test('50 members ask for one slot: one booking, and the losers’ allowances are untouched', async () => {
    const club = await createBookingClub(backend, { playerCount: 50 });
    const db = createOverlappingDb(backend.db, 50);
    const outcomes = await countOutcomes(
      club.playerIds.map((userId) => club.bookSlot(userId, '18:00', { db })),
    );

    assert.deepEqual(outcomes, { succeeded: 1, 'slot-taken': 49 });
    const ownerIds = (await club.listActiveBookings()).map(({ userId }) => userId);
    assert.equal(ownerIds.length, 1);
    assert.deepEqual(
      (await club.listDocuments('allowances')).map(({ id }) => id),
      ownerIds,
    );
  });

  test('a member who holds one asks for three slots: one booking', async () => {
    const club = await createBookingClub(backend, { playerCount: 0 });
    await club.bookSlot(club.organizerId, '08:00');
    const db = createOverlappingDb(backend.db, 3);
    const requests = ['18:00', '19:00', '20:00'].map((time) => club.bookSlot(club.organizerId, time, { db }));
    assert.deepEqual(await countOutcomes(requests), { succeeded: 1, 'booking-limit': 2 });
  });

  test('a member asks for one slot twice: both replies are the same booking', async () => {
    const club = await createBookingClub(backend, { playerCount: 0 });
    const db = createOverlappingDb(backend.db, 2);
    const requestSlot = () => club.bookSlot(club.organizerId, '18:00', { db });
    const [firstReply, secondReply] = await Promise.all([requestSlot(), requestSlot()]);
    assert.deepEqual(firstReply, secondReply);
  });

  test('a block 17:30–18:30 and a booking for 18:00: the later one is refused', async () => {
    const club = await createBookingClub(backend, { playerCount: 1 });
    const db = createOverlappingDb(backend.db, 2);
    const outcomes = await countOutcomes([
      club.createBlock({}, { db }),
      club.bookSlot(club.playerIds[0], '18:00', { db }),
    ]);
    const expectedReason = (await club.listActiveBookings()).length ? 'bookings-affected' : 'slot-blocked';
    assert.deepEqual(outcomes, { succeeded: 1, [expectedReason]: 1 });
  });

  test('an opening time of 07:30 and a booking for 18:00: the later one is refused', async () => {
    const club = await createBookingClub(backend, { playerCount: 1 });
    const db = createOverlappingDb(backend.db, 2);
    const hours = { openTime: '07:30', closeTime: '22:00', timezone: 'Europe/Berlin' };
    const outcomes = await countOutcomes([
      club.runAsOrganizer('booking.setHours', hours, { db }),
      club.bookSlot(club.playerIds[0], '18:00', { db }),
    ]);
    const expectedReason = (await club.listActiveBookings()).length
      ? 'bookings-affected'
      : 'slot-outside-hours';
    assert.deepEqual(outcomes, { succeeded: 1, [expectedReason]: 1 });
  });
});
