import { slotsForDay } from '../../../functions/domain/slots.js';
import { addDays, getLocalDate } from '../../../functions/domain/time.js';
import { withMatchCommands } from '../../support/ladderClub.js';
import { TEST_ARENA } from '../../support/testClub.js';

const DATE = addDays(getLocalDate(Date.now(), TEST_ARENA.timezone), 2);

const getSlot = (club) => ({ courtId: club.courtIds[0], start: slotsForDay(TEST_ARENA, DATE)[0].start });

const getBlock = (club) => ({
  blockId: 'coaching',
  courtIds: [club.courtIds[0]],
  date: DATE,
  untilDate: addDays(DATE, 7),
  startTime: '07:00',
  endTime: '09:00',
  reason: 'Coaching',
});

async function createBooking(club) {
  const booking = await club.runCommand(club.playerIds[0], 'createBooking', getSlot(club));
  return booking.id;
}

const createAcceptedChallenge = (club) =>
  withMatchCommands(club).createAcceptedChallenge(club.playerIds[1], club.playerIds[0]);

const createOrganizerRow = (command, prepareData, optionalFields = []) => ({
  command,
  access: 'organizer',
  optionalFields,
  prepare: async (club) => ({ userId: club.organizerId, data: await prepareData(club) }),
});

export const accessRows = [
  {
    command: 'createBooking',
    access: 'member',
    optionalFields: ['challengeId'],
    prepare: async (club) => ({
      userId: club.playerIds[0],
      data: { ...getSlot(club), challengeId: await createAcceptedChallenge(club) },
    }),
  },
  {
    command: 'booking.cancel',
    access: 'member',
    prepare: async (club) => ({ userId: club.playerIds[0], data: { bookingId: await createBooking(club) } }),
  },
  {
    command: 'booking.link',
    access: 'member',
    prepare: async (club) => ({
      userId: club.playerIds[0],
      data: { bookingId: await createBooking(club), challengeId: await createAcceptedChallenge(club) },
    }),
  },
  {
    command: 'booking.watch',
    access: 'member',
    async prepare(club) {
      await createBooking(club);
      return { userId: club.playerIds[1], data: getSlot(club) };
    },
  },
  {
    command: 'booking.unwatch',
    access: 'member',
    async prepare(club) {
      await createBooking(club);
      await club.runCommand(club.playerIds[1], 'booking.watch', getSlot(club));
      return { userId: club.playerIds[1], data: getSlot(club) };
    },
  },
  createOrganizerRow('booking.cancelAsOrganizer', async (club) => ({
    bookingId: await createBooking(club),
    userId: club.playerIds[0],
    reason: 'Net repair',
  })),
  createOrganizerRow(
    'booking.createBlock',
    async (club) => ({ ...getBlock(club), confirmedBookingIds: [await createBooking(club)] }),
    ['untilDate'],
  ),
  createOrganizerRow('booking.removeBlock', async (club) => {
    await club.runCommand(club.organizerId, 'booking.createBlock', getBlock(club));
    return { blockId: 'coaching', date: DATE };
  }),
  createOrganizerRow('booking.saveCourt', async (club) => ({
    court: { id: club.courtIds[0], name: 'Centre', active: false },
    confirmedBookingIds: [await createBooking(club)],
  })),
  createOrganizerRow('booking.deleteCourt', async (club) => ({ courtId: club.courtIds[0] })),
  createOrganizerRow('booking.setHours', async (club) => ({
    openTime: '08:00',
    closeTime: '22:00',
    timezone: TEST_ARENA.timezone,
    confirmedBookingIds: [await createBooking(club)],
  })),
];
