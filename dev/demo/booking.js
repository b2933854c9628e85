import { slotsForDay } from '../../functions/domain/slots.js';
import { addDays, DAY_MS, getLocalDate } from '../../functions/domain/time.js';
import { formatTime } from '../../functions/domain/timeLabels.js';
import { DEMO_ACCOUNTS } from './accounts.js';

// Index: days from today. Value: start time → the numbers of the courts that other members hold.
const BOOKED_COURTS = [
  {
    '09:00': [1],
    '12:00': [2],
    '14:00': [1, 3],
    '16:00': [2],
    '17:00': [1, 4],
    '18:00': [1, 2, 3],
    '19:00': [2, 3, 5],
    '20:00': [1],
    '21:00': [3],
  },
  {
    '08:00': [1],
    '10:00': [2, 3],
    '14:00': [2],
    '15:00': [1, 4],
    '17:00': [3],
    '18:00': [1, 3, 4],
    '19:00': [1, 3],
    '20:00': [3],
  },
  {
    '07:00': [2],
    '09:00': [1, 2],
    '12:00': [3],
    '17:00': [1],
    '18:00': [1, 2, 5],
    '19:00': [2, 3],
    '20:00': [1],
  },
  { '10:00': [1], '11:00': [1], '18:00': [2, 3], '19:00': [1] },
];

/** Books the next few days, adds two blocks, and gives Maya one booking, one watch and a history. */
export async function seedBookings(backend, club) {
  const { arenaId, timezone, courtIds, organizerId } = club;
  const arena = (await backend.db.doc(`arenas/${arenaId}`).get()).data();
  const getDate = (dayOffset) => addDays(getLocalDate(club.now, timezone), dayOffset);
  const runCommand = (userId, name, data, now = club.now) =>
    backend.runCommand(userId, name, { arenaId, ...data }, { now });

  function getSlot(dayOffset, time, courtNumber) {
    const { start } = slotsForDay(arena, getDate(dayOffset)).find(
      (slot) => formatTime(slot.start, timezone) === time,
    );
    return { courtId: courtIds[courtNumber - 1], start };
  }
  const bookSlot = (userId, slot) =>
    runCommand(userId, 'createBooking', slot, Math.min(club.now, slot.start - DAY_MS));

  await runCommand(organizerId, 'booking.createBlock', {
    blockId: 'coaching',
    reason: 'Coaching',
    courtIds: courtIds.slice(0, 2),
    date: getDate(1),
    untilDate: getDate(1 + 11 * 7),
    startTime: '16:00',
    endTime: '18:00',
  });
  await runCommand(organizerId, 'booking.createBlock', {
    blockId: 'repairs',
    reason: 'New lines',
    courtIds: courtIds.slice(-1),
    date: getDate(3),
    startTime: '07:00',
    endTime: '13:00',
  });

  const slots = BOOKED_COURTS.flatMap((courtsByTime, dayOffset) =>
    Object.entries(courtsByTime).flatMap(([time, courtNumbers]) =>
      courtNumbers.map((courtNumber) => getSlot(dayOffset, time, courtNumber)),
    ),
  );
  const ownerIds = club.playerIds.filter(
    (playerId) => !DEMO_ACCOUNTS.some(({ userId }) => userId === playerId),
  );
  await Promise.all(slots.map((slot, index) => bookSlot(ownerIds[index], slot)));

  await bookSlot('maya', getSlot(-13, '18:00', 2));
  const { id: bookingId, start } = await bookSlot('maya', getSlot(-6, '19:00', 4));
  await runCommand(
    organizerId,
    'booking.cancelAsOrganizer',
    { bookingId, userId: 'maya', reason: 'The court is waterlogged' },
    start - 1,
  );
  await bookSlot('maya', getSlot(-3, '09:00', 1));
  await bookSlot('maya', getSlot(1, '18:00', 2));
  await runCommand('maya', 'booking.watch', getSlot(1, '18:00', 3));
}
