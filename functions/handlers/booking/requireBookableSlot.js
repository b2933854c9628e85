import { Refusal } from '../../domain/refusal.js';
import { findSlot, getSlotRefusalReason } from '../../domain/slots.js';

/** Returns `{ date, start, end }`, or refuses if `start` is not a future slot inside the booking window. */
export function requireBookableSlot({ arena, now }, start) {
  const slot = findSlot(arena, start);
  const refusalReason = getSlotRefusalReason(slot, arena.timezone, now);
  if (refusalReason) throw new Refusal(refusalReason);
  return slot;
}
