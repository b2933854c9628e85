import { hoursSchema } from '../../domain/schedule.js';
import { planHoursChange } from '../../domain/scheduleChanges.js';
import { getArenaRef } from '../core/documents.js';
import {
  cancelAffectedBookings,
  confirmedBookingIdsSchema,
  readBookingsOfSlots,
} from './affectedBookings.js';
import { getBookingRef, markSlotsBooked, markSlotsFree, readBookedSlots } from './documents.js';

async function moveBookingsBetweenDays(context, movedSlots) {
  const bookings = await readBookingsOfSlots(context, movedSlots);
  bookings.forEach((booking, index) => {
    context.transaction.update(getBookingRef(context, booking), { date: movedSlots[index].nextDate });
  });
  markSlotsFree(context, movedSlots);
  markSlotsBooked(
    context,
    movedSlots.map((slot) => ({ ...slot, date: slot.nextDate })),
  );
}

export const setHours = {
  access: 'organizer',
  input: hoursSchema.safeExtend({ confirmedBookingIds: confirmedBookingIdsSchema }),
  async run(context, { confirmedBookingIds, ...hours }) {
    const { arena } = context;
    const { removedSlots, movedSlots } = planHoursChange(await readBookedSlots(context), arena, hours);
    await cancelAffectedBookings(context, removedSlots, {
      confirmedBookingIds,
      cancelReason: hours.timezone === arena.timezone ? 'The opening hours changed' : 'The timezone changed',
    });
    await moveBookingsBetweenDays(context, movedSlots);
    context.transaction.update(getArenaRef(context, arena.id), hours);
  },
};
