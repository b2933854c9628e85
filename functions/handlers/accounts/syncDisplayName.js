import { renamePlayer } from '../../domain/standingsDraft/players.js';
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
  if (membership.displayName === profile.displayName) return;

  context.transaction.update(membershipRef, { displayName: profile.displayName });
  if (membership.status !== 'active') return;

  const arenaContext = { ...context, arena: { id: membership.arenaId } };
  const draft = await loadStandingsDraft(arenaContext);
  renamePlayer(draft, userId, profile.displayName);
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
