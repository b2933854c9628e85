import { randomUUID } from 'node:crypto';
import { DateTime } from 'luxon';
import { createTestClub } from './testClub.js';

export const TODAY = '2027-03-16';
export const TOMORROW = '2027-03-17';

/** Returns the instant of `time` on `date` in the test club's timezone. */
export const toTimestamp = (time, date = TOMORROW) =>
  DateTime.fromISO(`${date}T${time}`, { zone: 'Europe/Berlin' }).toMillis();

export const NOW = toTimestamp('10:00', TODAY);

/** Returns a test club whose clock is `NOW`. Its shortcuts default to the first court, `TOMORROW`. */
export async function createBookingClub(backend, { playerCount = 2, arena } = {}) {
  const club = await createTestClub(backend, { playerCount, arena, now: NOW });
  const [firstCourtId] = club.courtIds;

  const { runCommand } = club;
  const runAsOrganizer = (name, data, overrides) => runCommand(club.organizerId, name, data, overrides);
  const createSlotCommand =
    (name) =>
    (userId, time, { date, courtId = firstCourtId, challengeId, ...overrides } = {}) =>
      runCommand(userId, name, { courtId, start: toTimestamp(time, date), challengeId }, overrides);

  async function createBlock(fields, overrides) {
    const block = {
      blockId: randomUUID(),
      courtIds: [firstCourtId],
      date: TOMORROW,
      startTime: '17:30',
      endTime: '18:30',
      reason: 'Coaching',
      ...fields,
    };
    await runAsOrganizer('booking.createBlock', block, overrides);
    return block.blockId;
  }

  return {
    ...club,
    runAsOrganizer,
    createBlock,
    bookSlot: createSlotCommand('createBooking'),
    watchSlot: createSlotCommand('booking.watch'),
    unwatchSlot: createSlotCommand('booking.unwatch'),
    cancelBooking: ({ id, userId }, overrides) =>
      runCommand(userId, 'booking.cancel', { bookingId: id }, overrides),
    listActiveBookings: async () =>
      (await club.listDocuments('bookings')).filter(({ status }) => status === 'active'),
  };
}
