import { z } from 'zod';
import {
  blockInputSchema,
  buildBlock,
  dropEndedOccurrences,
  dropOccurrences,
  MAX_BLOCK_COUNT,
} from '../../domain/blocks.js';
import { dateSchema, idSchema } from '../../domain/fields.js';
import { Refusal } from '../../domain/refusal.js';
import { findCourt } from '../../domain/schedule.js';
import { filterBlockedSlots } from '../../domain/scheduleChanges.js';
import { cancelAffectedBookings, confirmedBookingIdsSchema } from './affectedBookings.js';
import { getBlocksRef, readBookedSlots, readUpcomingBlocks } from './documents.js';

export const createBlock = {
  access: 'organizer',
  input: blockInputSchema.safeExtend({ blockId: idSchema, confirmedBookingIds: confirmedBookingIdsSchema }),
  async run(context, { blockId, confirmedBookingIds, ...blockInput }) {
    const { arena, now } = context;
    // A resend replaces the block, because the organizer may have edited the form after a lost reply.
    const blocks = (await readUpcomingBlocks(context)).filter(({ id }) => id !== blockId);

    const [block] = dropEndedOccurrences([buildBlock(blockId, blockInput)], arena.timezone, now);
    if (!block) throw new Refusal('block-ended');
    if (block.courtIds?.some((courtId) => !findCourt(arena, courtId))) throw new Refusal('court-unavailable');
    if (blocks.length >= MAX_BLOCK_COUNT) throw new Refusal('block-limit');

    const blockedSlots = filterBlockedSlots(await readBookedSlots(context), block, arena.timezone);
    await cancelAffectedBookings(context, blockedSlots, { confirmedBookingIds, cancelReason: block.reason });
    context.transaction.set(getBlocksRef(context), { blocks: [...blocks, block] });
  },
};

export const removeBlock = {
  access: 'organizer',
  input: z.object({ blockId: idSchema, date: dateSchema.nullable() }),
  async run(context, input) {
    const blocks = dropOccurrences(await readUpcomingBlocks(context), input);
    context.transaction.set(getBlocksRef(context), { blocks });
  },
};
