import { isAtBookingLimit } from '../../domain/allowance.js';
import { buildDayRows, findFreeCell } from '../../domain/availability.js';
import { Refusal } from '../../domain/refusal.js';
import { toDocument } from '../core/documents.js';
import { getAllowanceRef, getBlocksRef, getDayRef } from './documents.js';
import { requireBookableSlot } from './requireBookableSlot.js';
import { writeBooking } from './writeBooking.js';

/**
 * Books the first free court at `start` for the first player of `challenge` who is under the limit, and
 * links the two. The calling command must not set `conflictReason`: if another booking takes the court
 * first, the transaction reruns and picks the next one.
 */
export async function bookFreeCourt(context, challenge, start) {
  const { arena, now } = context;
  const { playerIds } = challenge;
  const { date } = requireBookableSlot(context, start);
  const [[blocksDocument, ...allowances], daySnapshot] = await Promise.all([
    context.transaction.getDocuments([
      getBlocksRef(context),
      ...playerIds.map((userId) => getAllowanceRef(context, userId)),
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
    userId: playerIds[ownerIndex],
    allowance: allowances[ownerIndex],
    challenge,
  });
}
