import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { listHeldBookings } from '../../../functions/domain/allowance.js';
import { buildDayRows } from '../../../functions/domain/availability.js';
import { Refusal } from '../../../functions/domain/refusal.js';
import { getSlotId, listBookableDates, slotsForDay } from '../../../functions/domain/slots.js';
import { MINUTE_MS } from '../../../functions/domain/time.js';
import { createBookingClub, toTimestamp } from '../../support/bookingClub.js';
import { createTestBackend } from '../../support/testBackend.js';

const SEED = Number(process.env.SEED ?? 4);
const STEP_COUNT = Number(process.env.STEP_COUNT ?? 120);

const indexArbitrary = fc.noBias(fc.nat(999));
const timeArbitrary = fc.constantFrom('00:00', '02:00', '07:00', '07:30', '18:00', '22:00');
const createStepArbitrary = (action, weight, fields) => ({
  weight,
  arbitrary: fc.record({ action: fc.constant(action), ...fields }),
});
const stepArbitrary = fc.oneof(
  createStepArbitrary('bookSlot', 12, {
    userIndex: indexArbitrary,
    courtIndex: indexArbitrary,
    slotIndex: indexArbitrary,
  }),
  createStepArbitrary('cancelBooking', 3, { index: indexArbitrary }),
  createStepArbitrary('createBlock', 2, {
    courtIndex: indexArbitrary,
    startTime: timeArbitrary,
    endTime: timeArbitrary,
  }),
  createStepArbitrary('removeBlock', 2, { index: indexArbitrary }),
  createStepArbitrary('setHours', 2, {
    openTime: timeArbitrary,
    closeTime: timeArbitrary,
    timezone: fc.constantFrom('Europe/Berlin', 'Europe/Paris', 'Europe/Rome', 'Asia/Kolkata'),
  }),
  createStepArbitrary('advanceClock', 3, { minuteCount: fc.constantFrom(20, 45, 130) }),
);

const pickItem = (items, index) => items[index % items.length];

async function confirmAfterPreview(runChange) {
  try {
    await runChange([]);
  } catch (error) {
    if (error.reason !== 'bookings-affected') throw error;
    await runChange(error.details.bookings.map(({ id }) => id));
  }
}

const createActions = (club, clock) => ({
  bookSlot({ arena, dates }, { userIndex, courtIndex, slotIndex }) {
    // Few candidates, so that requests collide.
    const slots = dates
      .flatMap((date) => slotsForDay(arena, date))
      .filter(({ end }) => end > clock.now)
      .slice(0, 6);
    const input = { courtId: pickItem(club.courtIds, courtIndex), start: pickItem(slots, slotIndex).start };
    return club.runCommand(pickItem(club.playerIds, userIndex), 'createBooking', input, clock);
  },
  cancelBooking: ({ bookings }, { index }) =>
    club.cancelBooking(pickItem(bookings, index) ?? { id: 'missing', userId: club.organizerId }, clock),
  createBlock: ({ dates }, { courtIndex, ...times }) =>
    confirmAfterPreview((confirmedBookingIds) =>
      club.createBlock(
        { ...times, courtIds: [pickItem(club.courtIds, courtIndex)], date: dates[0], confirmedBookingIds },
        clock,
      ),
    ),
  removeBlock: ({ blocks }, { index }) =>
    club.runAsOrganizer(
      'booking.removeBlock',
      { blockId: pickItem(blocks, index)?.id ?? 'missing', date: null },
      clock,
    ),
  setHours: (_state, hours) =>
    confirmAfterPreview((confirmedBookingIds) =>
      club.runAsOrganizer('booking.setHours', { ...hours, confirmedBookingIds }, clock),
    ),
  async advanceClock(_state, { minuteCount }) {
    clock.now += minuteCount * MINUTE_MS;
  },
});

async function readState(club, now) {
  const [arena, bookings, days, allowances, blocksDocument] = await Promise.all([
    club.readArena(),
    club.listActiveBookings(),
    club.listDocuments('days'),
    club.listDocuments('allowances'),
    club.readDocument('blocks', 'current'),
  ]);
  // Booking ids are random, so the stored order would differ between runs of one seed.
  bookings.sort(
    (first, second) =>
      first.start - second.start ||
      club.courtIds.indexOf(first.courtId) - club.courtIds.indexOf(second.courtId),
  );
  return {
    arena,
    bookings,
    days,
    allowances,
    blocks: blocksDocument?.blocks ?? [],
    dates: listBookableDates(arena, now),
  };
}

function assertNoOverlap({ arena, bookings }) {
  for (const court of arena.courts) {
    const courtBookings = bookings.filter(({ courtId }) => courtId === court.id);
    const overlappingBookings = courtBookings
      .slice(1)
      .filter(({ start }, index) => start < courtBookings[index].end);
    assert.deepEqual(overlappingBookings, []);
  }
}

function assertAllowancesMatch({ bookings, allowances }, userIds, now) {
  for (const userId of userIds) {
    const futureBookings = bookings.filter((booking) => booking.userId === userId && booking.start > now);
    const heldBookings = listHeldBookings(
      allowances.find(({ id }) => id === userId),
      now,
    );
    assert.ok(futureBookings.length <= 2, `userId=${userId} has ${futureBookings.length} future bookings`);
    assert.deepEqual(heldBookings.map(getSlotId).sort(), futureBookings.map(getSlotId).sort());
  }
}

// A booking inside a block or outside the hours has no 'booked' cell, so this detects those too.
function assertGridMatches({ arena, bookings, days, blocks, dates }, now) {
  const bookedCells = dates
    .flatMap((date) => buildDayRows({ arena, date, day: days.find(({ id }) => id === date), blocks }, now))
    .flatMap(({ cells }) => cells.filter(({ state }) => state === 'booked'));
  const futureBookings = bookings.filter(({ start }) => start > now);
  assert.deepEqual(bookedCells.map(getSlotId).sort(), futureBookings.map(getSlotId).sort());
}

test(`a random run keeps the booking invariants (SEED=${SEED})`, async () => {
  const club = await createBookingClub(createTestBackend(), { playerCount: 3 });
  // The evening before a daylight-saving change.
  const clock = { now: toTimestamp('17:10', '2027-03-27') };
  const actions = createActions(club, clock);
  const outcomes = new Set();
  let state = await readState(club, clock.now);

  for (const { action, ...parameters } of fc.sample(stepArbitrary, { seed: SEED, numRuns: STEP_COUNT })) {
    try {
      await actions[action](state, parameters);
      outcomes.add(action);
    } catch (error) {
      if (!(error instanceof Refusal)) throw error;
      outcomes.add(error.reason);
    }
    state = await readState(club, clock.now);
    assertNoOverlap(state);
    assertAllowancesMatch(state, club.playerIds, clock.now);
    assertGridMatches(state, clock.now);
  }

  const expectedOutcomes = [...Object.keys(actions), 'slot-taken', 'slot-blocked', 'booking-limit'];
  assert.deepEqual(
    expectedOutcomes.filter((outcome) => !outcomes.has(outcome)),
    [],
  );
});
