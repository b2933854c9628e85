import { z } from 'zod';
import { isAtBookingLimit, listHeldBookings, listUpcomingBookings } from '../../domain/allowance.js';
import { filterCoveringOccurrences, listOccurrencesAround } from '../../domain/blocks.js';
import { idSchema, timestampSchema } from '../../domain/fields.js';
import { Refusal } from '../../domain/refusal.js';
import { findCourt } from '../../domain/schedule.js';
import { isSameSlot } from '../../domain/slots.js';
import { getAllowanceRef, getBlocksRef } from './documents.js';
import { requireLinkableChallenge, setBookingChallenge } from './linkBooking.js';
import { requireBookableSlot } from './requireBookableSlot.js';
import { writeBooking } from './writeBooking.js';

function assertNotBlocked(blocks, slot, timezone) {
  const [occurrence] = filterCoveringOccurrences(listOccurrencesAround(blocks, slot.date, timezone), slot);
  if (occurrence) throw new Refusal('slot-blocked', { blockReason: occurrence.block.reason });
}

export const createBooking = {
  access: 'member',
  input: z.object({
    courtId: idSchema,
    start: timestampSchema,
    challengeId: idSchema.nullable().default(null),
  }),
  conflictReason: 'slot-taken',

  preload: (context) =>
    context.transaction.getDocuments([getAllowanceRef(context, context.userId), getBlocksRef(context)]),

  async run(context, { courtId, start, challengeId }, [allowance, blocksDocument]) {
    const { arena, userId, now } = context;
    const ownBooking = listUpcomingBookings(allowance, now).find((booking) =>
      isSameSlot(booking, { courtId, start }),
    );
    if (ownBooking) return setBookingChallenge(context, ownBooking, challengeId ?? ownBooking.challengeId);

    if (!findCourt(arena, courtId)?.active) throw new Refusal('court-unavailable');
    const slot = { ...requireBookableSlot(context, start), courtId };
    assertNotBlocked(blocksDocument?.blocks ?? [], slot, arena.timezone);
    if (isAtBookingLimit(allowance, now)) {
      throw new Refusal('booking-limit', { bookings: listHeldBookings(allowance, now) });
    }
    const challenge = challengeId && (await requireLinkableChallenge(context, slot, challengeId));

    return writeBooking(context, { slot, userId, allowance, challenge });
  },
};
