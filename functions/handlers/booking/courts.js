import { z } from 'zod';
import { idSchema } from '../../domain/fields.js';
import { Refusal } from '../../domain/refusal.js';
import { courtSchema, courtsSchema, findCourt } from '../../domain/schedule.js';
import { getArenaRef } from '../core/documents.js';
import { cancelAffectedBookings, confirmedBookingIdsSchema } from './affectedBookings.js';
import { readBookedSlots, readUpcomingBlocks } from './documents.js';

function writeCourts(context, courts) {
  const { error } = courtsSchema.safeParse(courts);
  if (error) throw new Refusal('invalid-input', { field: 'courts', message: error.issues[0].message });
  context.transaction.update(getArenaRef(context, context.arena.id), { courts });
}

const readBookedSlotsOfCourt = async (context, courtId) =>
  (await readBookedSlots(context)).filter((slot) => slot.courtId === courtId);

export const saveCourt = {
  access: 'organizer',
  input: z.object({ court: courtSchema, confirmedBookingIds: confirmedBookingIdsSchema }),
  async run(context, { court, confirmedBookingIds }) {
    const { arena } = context;
    const courts = findCourt(arena, court.id)
      ? arena.courts.map((existingCourt) => (existingCourt.id === court.id ? court : existingCourt))
      : [...arena.courts, court];
    writeCourts(context, courts);
    if (court.active) return;

    await cancelAffectedBookings(context, await readBookedSlotsOfCourt(context, court.id), {
      confirmedBookingIds,
      cancelReason: 'The court is closed',
    });
  },
};

export const deleteCourt = {
  access: 'organizer',
  input: z.object({ courtId: idSchema }),
  async run(context, { courtId }) {
    const bookingCount = (await readBookedSlotsOfCourt(context, courtId)).length;
    if (bookingCount) throw new Refusal('court-has-bookings', { bookingCount });
    const blocks = await readUpcomingBlocks(context);
    const blockCount = blocks.filter(({ courtIds }) => courtIds?.includes(courtId)).length;
    if (blockCount) throw new Refusal('court-has-blocks', { blockCount });

    writeCourts(
      context,
      context.arena.courts.filter(({ id }) => id !== courtId),
    );
  },
};
