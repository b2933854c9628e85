import { renamePlayer } from '../../domain/standingsDraft/players.js';
import { getJoinRequestCollection } from '../arenas/memberships.js';
import { getMembershipRef, getUserRef } from '../core/documents.js';
import { runTransaction } from '../core/transaction.js';
import { loadStandingsDraft, saveStandingsDraft } from '../standings/store.js';

// Events repeat and arrive out of order, so the name comes from the current profile, not from the event.
async function copyCurrentName(context, userId) {
  const membershipRef = getMembershipRef(context, userId);
  const [profile, membership] = await context.transaction.getDocuments([
    getUserRef(context, userId),
    membershipRef,
  ]);
  if (!profile || !membership || membership.status === 'removed') return;
  const { displayName } = profile;
  if (membership.displayName === displayName) return;

  context.transaction.update(membershipRef, { displayName });
  if (membership.status === 'pending') {
    context.transaction.update(getJoinRequestCollection(context, membership.arenaId).doc(userId), {
      displayName,
    });
    return;
  }

  const arenaContext = { ...context, arena: { id: membership.arenaId } };
  const draft = await loadStandingsDraft(arenaContext);
  renamePlayer(draft, userId, displayName);
  saveStandingsDraft(arenaContext, draft);
}

export const syncDisplayName = {
  event: 'updated',
  document: 'users/{userId}',
  async run(context, { data, params }) {
    if (data.before.get('displayName') === data.after.get('displayName')) return;
    await runTransaction(context, (transactionContext) => copyCurrentName(transactionContext, params.userId));
  },
};
