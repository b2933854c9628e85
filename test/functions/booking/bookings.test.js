import assert from 'node:assert/strict';
import { describe, test } from 'node:test';
import {
  cancelMemberBookings,
  deleteUserBookings,
} from '../../../functions/handlers/booking/memberBookings.js';
import { runTransaction } from '../../../functions/handlers/core/transaction.js';
import { createBookingClub, NOW, TODAY, TOMORROW, toTimestamp } from '../../support/bookingClub.js';
import { assertRefused, createTestBackend } from '../../support/testBackend.js';

const backend = createTestBackend();

async function createClubWithBooking() {
  const club = await createBookingClub(backend);
  const [ownerId, otherId] = club.playerIds;
  return { club, ownerId, otherId, booking: await club.bookSlot(ownerId, '18:00') };
}

describe('createBooking', () => {
  test('the document that members read does not identify the owner', async () => {
    const { club, booking } = await createClubWithBooking();
    const { id, expiresAt, ...day } = await club.readDocument('days', TOMORROW);
    assert.deepEqual(day, { booked: { [booking.courtId]: [booking.start] } });
  });

  test('asking again for a held slot returns that booking, also at the limit', async () => {
    const { club, ownerId, booking } = await createClubWithBooking();
    await club.bookSlot(ownerId, '19:00');
    assert.deepEqual(await club.bookSlot(ownerId, '18:00'), booking);
  });

  test('a third booking is refused with the two held', async () => {
    const { club, ownerId, booking } = await createClubWithBooking();
    const secondBooking = await club.bookSlot(ownerId, '19:00');
    const details = await assertRefused(club.bookSlot(ownerId, '20:00'), 'booking-limit');
    assert.deepEqual(details.bookings, [booking, secondBooking]);
  });

  test('a booking that has started does not count toward the limit', async () => {
    const { club, ownerId, booking } = await createClubWithBooking();
    await club.bookSlot(ownerId, '19:00');
    await club.bookSlot(ownerId, '20:00', { now: booking.start });
    assert.equal((await club.listActiveBookings()).length, 3);
  });

  test('23:00 can be booked when the arena closes at 00:00', async () => {
    const club = await createBookingClub(backend, { playerCount: 0, arena: { closeTime: '00:00' } });
    const booking = await club.bookSlot(club.organizerId, '23:00');
    assert.equal(booking.end, toTimestamp('00:00', '2027-03-18'));
  });

  test('08:00 and 21:30 are refused when the arena is open 07:30–22:00', async () => {
    const club = await createBookingClub(backend, { playerCount: 0, arena: { openTime: '07:30' } });
    await assertRefused(club.bookSlot(club.organizerId, '08:00'), 'slot-outside-hours');
    await assertRefused(club.bookSlot(club.organizerId, '21:30'), 'slot-outside-hours');
  });

  test('a slot that has started is refused', async () => {
    const club = await createBookingClub(backend, { playerCount: 0 });
    await assertRefused(club.bookSlot(club.organizerId, '10:00', { date: TODAY }), 'slot-started');
  });

  test('the window ends 14 days after today', async () => {
    const club = await createBookingClub(backend, { playerCount: 0 });
    await club.bookSlot(club.organizerId, '21:00', { date: '2027-03-30' });
    await assertRefused(
      club.bookSlot(club.organizerId, '07:00', { date: '2027-03-31' }),
      'slot-beyond-window',
    );
  });

  test('an unknown court is refused', async () => {
    const club = await createBookingClub(backend, { playerCount: 0 });
    await assertRefused(
      club.bookSlot(club.organizerId, '18:00', { courtId: 'unknown' }),
      'court-unavailable',
    );
  });
});

describe('cancelling', () => {
  test('frees the slot', async () => {
    const { club, otherId, booking } = await createClubWithBooking();
    await club.cancelBooking(booking);
    assert.equal((await club.bookSlot(otherId, '18:00')).userId, otherId);
  });

  test('frees the allowance', async () => {
    const { club, ownerId, booking } = await createClubWithBooking();
    await club.bookSlot(ownerId, '19:00');
    await club.cancelBooking(booking);
    assert.equal((await club.bookSlot(ownerId, '20:00')).start, toTimestamp('20:00'));
  });

  test('a repeat leaves the next owner’s booking of that slot in place', async () => {
    const { club, ownerId, otherId, booking } = await createClubWithBooking();
    await club.cancelBooking(booking);
    await club.bookSlot(otherId, '18:00');
    await club.cancelBooking(booking);
    await assertRefused(club.bookSlot(ownerId, '18:00'), 'slot-taken');
  });

  test('is refused once the slot has started', async () => {
    const { club, booking } = await createClubWithBooking();
    await assertRefused(club.cancelBooking(booking, { now: booking.start }), 'slot-started');
  });

  test('is refused for another member’s booking', async () => {
    const { club, otherId, booking } = await createClubWithBooking();
    await assertRefused(club.cancelBooking({ ...booking, userId: otherId }), 'not-found');
  });

  test('by an organizer sends the reason to the owner once', async () => {
    const { club, ownerId, booking } = await createClubWithBooking();
    const input = { bookingId: booking.id, reason: 'Net repair' };
    await club.runAsOrganizer('booking.cancelAsOrganizer', { ...input, userId: ownerId });
    await club.runAsOrganizer('booking.cancelAsOrganizer', { ...input, userId: ownerId });
    assert.deepEqual(await club.listNotifications('booking-cancelled'), [
      { userId: ownerId, params: { ...input, courtId: booking.courtId, start: booking.start } },
    ]);
  });
});

describe('watching', () => {
  test('notifies the watcher once when the slot comes free', async () => {
    const { club, ownerId, otherId, booking } = await createClubWithBooking();
    await club.watchSlot(otherId, '18:00');
    await club.watchSlot(otherId, '18:00');
    await club.cancelBooking(booking);
    await club.cancelBooking(await club.bookSlot(ownerId, '18:00'));
    assert.deepEqual(await club.listNotifications('slot-freed'), [
      { userId: otherId, params: { courtId: booking.courtId, start: booking.start, date: TOMORROW } },
    ]);
  });

  test('does not notify after unwatching', async () => {
    const { club, otherId, booking } = await createClubWithBooking();
    await club.watchSlot(otherId, '18:00');
    await club.unwatchSlot(otherId, '18:00');
    await club.cancelBooking(booking);
    assert.deepEqual(await club.listNotifications('slot-freed'), []);
  });

  test('ends without a notification when a block cancels the booking', async () => {
    const { club, otherId, booking } = await createClubWithBooking();
    await club.watchSlot(otherId, '18:00');
    await club.createBlock({ confirmedBookingIds: [booking.id] });
    assert.deepEqual(await club.listNotifications('slot-freed'), []);
    assert.deepEqual((await club.readDocument('allowances', otherId)).watches, []);
  });

  test('is refused for a free slot', async () => {
    const { club, otherId } = await createClubWithBooking();
    await assertRefused(club.watchSlot(otherId, '19:00'), 'watch-slot-free');
  });

  test('is refused for the caller’s own booking', async () => {
    const { club, ownerId } = await createClubWithBooking();
    await assertRefused(club.watchSlot(ownerId, '18:00'), 'watch-own-booking');
  });

  test('is limited to five slots that have not started', async () => {
    const club = await createBookingClub(backend, { playerCount: 3 });
    const times = ['10:00', '11:00', '12:00', '13:00', '14:00', '15:00'];
    for (const [index, time] of times.entries()) await club.bookSlot(club.playerIds[index % 3], time);
    for (const time of times.slice(0, 5)) await club.watchSlot(club.organizerId, time);
    await assertRefused(club.watchSlot(club.organizerId, '15:00'), 'watch-limit');
    await assert.doesNotReject(club.watchSlot(club.organizerId, '15:00', { now: toTimestamp('10:00') }));
  });
});

describe('a member who leaves', () => {
  const cancelBookingsOf = (club, userId) =>
    runTransaction(backend.createContext({ arena: { id: club.arenaId }, now: NOW }), (context) =>
      cancelMemberBookings(context, userId),
    );

  test('loses their future bookings', async () => {
    const { club, ownerId } = await createClubWithBooking();
    await cancelBookingsOf(club, ownerId);
    assert.deepEqual(await club.listActiveBookings(), []);
  });

  test('is not notified about a slot that they watched', async () => {
    const { club, otherId, booking } = await createClubWithBooking();
    await club.watchSlot(otherId, '18:00');
    await cancelBookingsOf(club, otherId);
    await club.cancelBooking(booking);
    assert.deepEqual(await club.listNotifications('slot-freed'), []);
  });
});

test('deleteUserBookings removes cancelled bookings and one in progress, and no other member’s', async () => {
  const { club, ownerId, otherId, booking } = await createClubWithBooking();
  await club.cancelBooking(await club.bookSlot(ownerId, '20:00'));
  const otherBooking = await club.bookSlot(otherId, '20:00');

  await deleteUserBookings(backend.createContext({ now: booking.start }), ownerId);

  const listIds = async (collectionName) => (await club.listDocuments(collectionName)).map(({ id }) => id);
  assert.deepEqual(await listIds('bookings'), [otherBooking.id]);
  assert.deepEqual(await listIds('allowances'), [otherId]);
  assert.deepEqual((await club.readDocument('days', TOMORROW)).booked[booking.courtId], [otherBooking.start]);
});
