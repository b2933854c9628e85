import assert from 'node:assert/strict';
import { describe, test } from 'node:test';
import { createBookingClub, TODAY, TOMORROW, toTimestamp } from '../../support/bookingClub.js';
import { assertRefused, createTestBackend } from '../../support/testBackend.js';

const backend = createTestBackend();

const HOURS = { openTime: '07:00', closeTime: '22:00', timezone: 'Europe/Berlin' };

async function createClub(arena) {
  const club = await createBookingClub(backend, { playerCount: 0, arena });
  return {
    ...club,
    bookSlot: (time, options) => club.bookSlot(club.organizerId, time, options),
    removeBlock: (blockId, date = null) => club.runAsOrganizer('booking.removeBlock', { blockId, date }),
    setHours: (fields, overrides) =>
      club.runAsOrganizer('booking.setHours', { ...HOURS, ...fields }, overrides),
    deleteCourt: (courtId) => club.runAsOrganizer('booking.deleteCourt', { courtId }),
  };
}

async function listPreviewedIds(command) {
  const { bookings } = await assertRefused(command, 'bookings-affected');
  return bookings.map(({ id }) => id);
}

describe('a block', () => {
  test('refuses a booking that it touches, with its reason', async () => {
    const club = await createClub();
    await club.createBlock();
    assert.deepEqual(await assertRefused(club.bookSlot('18:00'), 'slot-blocked'), {
      blockReason: 'Coaching',
    });
  });

  test('previews only the bookings that it hits, and changes nothing', async () => {
    const club = await createClub();
    const booking = await club.bookSlot('18:00');
    await club.bookSlot('18:00', { courtId: club.courtIds[1] });
    assert.deepEqual(await listPreviewedIds(club.createBlock()), [booking.id]);
    assert.equal((await club.listActiveBookings()).length, 2);
    assert.deepEqual(await club.listDocuments('blocks'), []);
  });

  test('cancels confirmed bookings with its reason', async () => {
    const club = await createClub();
    const booking = await club.bookSlot('18:00', { courtId: club.courtIds[1] });
    await club.createBlock({ courtIds: null, reason: 'Rain', confirmedBookingIds: [booking.id] });
    const { status, cancelReason } = await club.readDocument(
      `players/${booking.userId}/bookings`,
      booking.id,
    );
    assert.deepEqual({ status, cancelReason }, { status: 'cancelled', cancelReason: 'Rain' });
  });

  test('previews again if a booking was made after the preview', async () => {
    const club = await createClub();
    const shownBooking = await club.bookSlot('17:00');
    const confirmedBookingIds = await listPreviewedIds(club.createBlock());
    const laterBooking = await club.bookSlot('18:00');
    assert.deepEqual(await listPreviewedIds(club.createBlock({ confirmedBookingIds })), [
      shownBooking.id,
      laterBooking.id,
    ]);
  });

  test('hits a booking in progress, and not one that has ended', async () => {
    const club = await createClub();
    await club.bookSlot('17:00');
    const booking = await club.bookSlot('18:00');
    assert.deepEqual(await listPreviewedIds(club.createBlock({}, { now: toTimestamp('18:10') })), [
      booking.id,
    ]);
  });

  test('that repeats weekly hits a booking of a later week', async () => {
    const club = await createClub();
    const booking = await club.bookSlot('18:00', { date: '2027-03-24' });
    assert.deepEqual(await listPreviewedIds(club.createBlock({ untilDate: '2027-06-01' })), [booking.id]);
  });

  test('sent again with its id is stored once, with the later values', async () => {
    const club = await createClub();
    await club.createBlock({ blockId: await club.createBlock(), reason: 'League' });
    const { blocks } = await club.readDocument('blocks', 'current');
    assert.deepEqual(
      blocks.map(({ reason }) => reason),
      ['League'],
    );
  });

  test('that has already ended is refused', async () => {
    const club = await createClub();
    await assertRefused(
      club.createBlock({ date: TODAY, startTime: '08:00', endTime: '10:00' }),
      'block-ended',
    );
  });

  test('past the limit of 200 is refused', async () => {
    const club = await createClub();
    await club.createBlock();
    const [block] = (await club.readDocument('blocks', 'current')).blocks;
    await backend.db.doc(`arenas/${club.arenaId}/blocks/current`).set({ blocks: Array(200).fill(block) });
    await assertRefused(club.createBlock(), 'block-limit');
  });
});

describe('removing a block', () => {
  test('for one date keeps the rest of its series', async () => {
    const club = await createClub();
    await club.removeBlock(await club.createBlock({ untilDate: '2027-06-01' }), TOMORROW);
    await assert.doesNotReject(club.bookSlot('18:00'));
    await assertRefused(club.bookSlot('18:00', { date: '2027-03-24' }), 'slot-blocked');
  });

  test('with its series frees every date', async () => {
    const club = await createClub();
    await club.removeBlock(await club.createBlock({ untilDate: '2027-06-01' }));
    assert.deepEqual((await club.readDocument('blocks', 'current')).blocks, []);
  });

  test('leaves a slot blocked while another block covers it', async () => {
    const club = await createClub();
    const blockId = await club.createBlock();
    await club.createBlock({ startTime: '18:00', endTime: '20:00', reason: 'League' });
    await club.removeBlock(blockId);
    assert.deepEqual(await assertRefused(club.bookSlot('18:00'), 'slot-blocked'), { blockReason: 'League' });
  });
});

describe('new hours', () => {
  test('hit only the bookings that are no longer slots', async () => {
    const club = await createClub();
    await club.bookSlot('18:00');
    const lateBooking = await club.bookSlot('21:00');
    assert.deepEqual(await listPreviewedIds(club.setHours({ closeTime: '21:30' })), [lateBooking.id]);
  });

  test('that move the opening to 07:30 leave no overlap with an 18:00 booking in progress', async () => {
    const club = await createClub();
    const clock = { now: toTimestamp('18:10') };
    await club.bookSlot('18:00');
    const confirmedBookingIds = await listPreviewedIds(club.setHours({ openTime: '07:30' }, clock));
    await club.setHours({ openTime: '07:30', confirmedBookingIds }, clock);
    const booking = await club.bookSlot('18:30', clock);
    assert.deepEqual(
      (await club.listActiveBookings()).map(({ id }) => id),
      [booking.id],
    );
  });

  test('move a booking after midnight to the day that now opens it', async () => {
    const club = await createClub({ openTime: '00:00', closeTime: '00:00' });
    const { courtId, start } = await club.bookSlot('01:00');
    await club.setHours({ closeTime: '02:00' });
    assert.deepEqual((await club.readDocument('days', TODAY)).booked, { [courtId]: [start] });
    assert.deepEqual((await club.readDocument('days', TOMORROW)).booked, { [courtId]: [] });
  });
});

describe('a new timezone', () => {
  test('hits a booking whose clock time changes', async () => {
    const club = await createClub();
    const booking = await club.bookSlot('18:00');
    assert.deepEqual(await listPreviewedIds(club.setHours({ timezone: 'Europe/London' })), [booking.id]);
  });

  test('with the same offset keeps the bookings', async () => {
    const club = await createClub();
    await club.bookSlot('18:00');
    await club.setHours({ timezone: 'Europe/Paris' });
    assert.equal((await club.readArena()).timezone, 'Europe/Paris');
    assert.equal((await club.listActiveBookings()).length, 1);
  });
});

describe('a court', () => {
  test('can be booked once added', async () => {
    const club = await createClub();
    await club.runAsOrganizer('booking.saveCourt', { court: { id: 'centre', name: 'Centre', active: true } });
    assert.equal((await club.bookSlot('18:00', { courtId: 'centre' })).courtId, 'centre');
  });

  test('keeps its bookings when renamed', async () => {
    const club = await createClub();
    const { courtId } = await club.bookSlot('18:00');
    await club.runAsOrganizer('booking.saveCourt', { court: { id: courtId, name: 'Centre', active: true } });
    assert.equal((await club.readArena()).courts[0].name, 'Centre');
    assert.equal((await club.listActiveBookings()).length, 1);
  });

  test('has no bookings once its deactivation is confirmed', async () => {
    const club = await createClub();
    const { courtId } = await club.bookSlot('18:00');
    const court = { id: courtId, name: 'Court 1', active: false };
    const confirmedBookingIds = await listPreviewedIds(club.runAsOrganizer('booking.saveCourt', { court }));
    await club.runAsOrganizer('booking.saveCourt', { court, confirmedBookingIds });
    await assertRefused(club.bookSlot('19:00'), 'court-unavailable');
    assert.deepEqual(await club.listActiveBookings(), []);
  });

  test('cannot be deleted while it has a booking', async () => {
    const club = await createClub();
    const { courtId } = await club.bookSlot('18:00');
    assert.deepEqual(await assertRefused(club.deleteCourt(courtId), 'court-has-bookings'), {
      bookingCount: 1,
    });
  });

  test('cannot be deleted while a block names it', async () => {
    const club = await createClub();
    await club.createBlock();
    assert.deepEqual(await assertRefused(club.deleteCourt(club.courtIds[0]), 'court-has-blocks'), {
      blockCount: 1,
    });
  });

  test('cannot be deleted if it is the last', async () => {
    const club = await createClub();
    await club.deleteCourt(club.courtIds[0]);
    const { message } = await assertRefused(club.deleteCourt(club.courtIds[1]), 'invalid-input');
    assert.equal(message, 'An arena needs at least one court.');
  });
});
