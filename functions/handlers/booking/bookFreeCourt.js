import { isAtBookingLimit } from '../../domain/allowance.js';
import { buildDayRows, findFreeCell } from '../../domain/availability.js';
import { Refusal } from '../../domain/refusal.js';
import { toDocument } from '../core/documents.js';
import { getAllowanceRef, getBlocksRef, getDayRef } from './documents.js';
import { requireBookableSlot } from './requireBookableSlot.js';
import { writeBooking } from './writeBooking.js';

/**
 * Books the first free court at `start` for the first of `ownerIds` who is under the limit, and links it to
 * `challengeId`. The calling command must not set `conflictReason`: if another booking takes the court
 * first, the transaction reruns and picks the next one.
 */
export async function bookFreeCourt(context, { start, ownerIds, challengeId }) {
  const { arena, now } = context;
  const { date } = requireBookableSlot(context, start);
  const [[blocksDocument, ...allowances], daySnapshot] = await Promise.all([
    context.transaction.getDocuments([
      getBlocksRef(context),
      ...ownerIds.map((ownerId) => getAllowanceRef(context, ownerId)),
    ]),
    // Outside the transaction, because a lock would stall every other booking of the day.
    getDayRef(context, date).get(),
  ]);

  const blocks = blocksDocument?.blocks ?? [];
  const cell = findFreeCell(buildDayRows({ arena, date, day: toDocument(daySnapshot), blocks }, now), start);
  if (!cell) throw new Refusal('no-free-court');
  const ownerIndex = allowances.findIndex((allowance) => !isAtBookingLimit(allowance, now));
  if (ownerIndex === -1) throw new Refusal('players-at-booking-limit');

  return writeBooking(context, {
    slot: { ...cell, date },
    userId: ownerIds[ownerIndex],
    allowance: allowances[ownerIndex],
    challengeId,
  });
}
