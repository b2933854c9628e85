import { getArenaId } from '../core/documents.js';
import { runTransaction } from '../core/transaction.js';
import { saveMatch } from './matchDocuments.js';

const eraseDisputeReason = (outerContext, matchRef) =>
  runTransaction({ ...outerContext, arena: { id: getArenaId(matchRef) } }, async (context) => {
    const match = await context.transaction.getDocument(matchRef);
    saveMatch(context, { ...match, dispute: { ...match.dispute, reason: null } });
  });

/** Erases the free text that `userId` wrote in disputes, in every arena. Opens its own transactions. */
export async function eraseDisputeReasons(context, userId) {
  const { docs } = await context.db
    .collectionGroup('matches')
    .where('dispute.userId', '==', userId)
    .select()
    .get();
  await Promise.all(docs.map(({ ref }) => eraseDisputeReason(context, ref)));
}
