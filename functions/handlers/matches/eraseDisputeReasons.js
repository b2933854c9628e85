import { getArenaId } from '../core/documents.js';
import { runTransaction } from '../core/transaction.js';
import { saveMatch } from './matchDocuments.js';

const eraseDisputeReason = (outerContext, matchRef) =>
  runTransaction({ ...outerContext, arena: { id: getArenaId(matchRef) } }, async (context) => {
    const match = await context.transaction.getDocument(matchRef);
    saveMatch(context, { ...match, dispute: { ...match.dispute, reason: null } });
  });

/**
 * Erases the reason of every dispute over a match of `userId`, in every arena. Either player's text can identify
 * them. Opens its own transactions.
 */
export async function eraseDisputeReasons(context, userId) {
  const { docs } = await context.db
    .collectionGroup('matches')
    .where('playerIds', 'array-contains', userId)
    .where('dispute.openedAt', '>', 0)
    .select()
    .get();
  await Promise.all(docs.map(({ ref }) => eraseDisputeReason(context, ref)));
}
