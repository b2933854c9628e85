import { FieldValue } from 'firebase-admin/firestore';
import { z } from 'zod';
import { listHeldBookings, listWatches, MAX_WATCH_COUNT } from '../../domain/allowance.js';
import { idSchema, timestampSchema } from '../../domain/fields.js';
import { Refusal } from '../../domain/refusal.js';
import { hasStarted, isSameSlot } from '../../domain/slots.js';
import { getAllowanceRef, getSlotRef } from './documents.js';

const watchSchema = z.object({ courtId: idSchema, start: timestampSchema });

export const watchSlot = {
  access: 'member',
  input: watchSchema,
  async run(context, watch) {
    const { transaction, userId, now } = context;
    const allowanceRef = getAllowanceRef(context, userId);
    const slotRef = getSlotRef(context, watch);
    const [allowance, slot] = await transaction.getDocuments([allowanceRef, slotRef]);

    const watches = listWatches(allowance, now);
    if (watches.some((existingWatch) => isSameSlot(existingWatch, watch))) return;
    if (hasStarted(watch, now)) throw new Refusal('slot-started');
    if (!slot) throw new Refusal('watch-slot-free');
    if (listHeldBookings(allowance, now).some(({ id }) => id === slot.bookingId)) {
      throw new Refusal('watch-own-booking');
    }
    if (watches.length >= MAX_WATCH_COUNT) throw new Refusal('watch-limit');

    transaction.set(allowanceRef, { watches: [...watches, watch] }, { merge: true });
    transaction.update(slotRef, { watcherIds: FieldValue.arrayUnion(userId) });
  },
};

export const unwatchSlot = {
  access: 'member',
  input: watchSchema,
  async run(context, watch) {
    const { transaction, userId } = context;
    const slotRef = getSlotRef(context, watch);
    const slot = await transaction.getDocument(slotRef);
    if (!slot?.watcherIds.includes(userId)) return;

    transaction.set(
      getAllowanceRef(context, userId),
      { watches: FieldValue.arrayRemove(watch) },
      { merge: true },
    );
    transaction.update(slotRef, { watcherIds: FieldValue.arrayRemove(userId) });
  },
};
