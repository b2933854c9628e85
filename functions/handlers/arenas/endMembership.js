import { isSuccessorRequired } from '../../domain/memberships.js';
import { Refusal } from '../../domain/refusal.js';
import { removePlayer } from '../../domain/standingsDraft/players.js';
import { cancelMemberBookings } from '../booking/memberBookings.js';
import { resetMissedChallenges } from '../challenges/missedChallenges.js';
import { cancelChallenges, listOpenChallenges } from '../challenges/openChallenges.js';
import { getArenaRef } from '../core/documents.js';
import { cancelProposedFriendlies } from '../matches/matchDocuments.js';
import { changeStandings } from '../standings/store.js';
import { withdrawFromTournaments } from '../tournaments/withdrawFromTournaments.js';
import { createMembershipsQuery, grantOrganizerRole, listOrganizerIds, markRemoved } from './memberships.js';

async function appointSuccessor(context, userId, successorId) {
  if (!isSuccessorRequired(context.arena, await listOrganizerIds(context), userId)) return;
  if (!successorId || successorId === userId) throw new Refusal('successor-required');
  await grantOrganizerRole(context, successorId);
}

async function cancelCommitments(context, userId) {
  cancelChallenges(context, await listOpenChallenges(context, { userId }), 'left');
  resetMissedChallenges(context, userId);
  await cancelProposedFriendlies(context, userId);
  await cancelMemberBookings(context, userId);
}

const removeFromStandings = (context, userId) =>
  changeStandings(context, async (draft) => {
    // A walkover needs the leaver's entry, so the tournaments come first.
    await withdrawFromTournaments(context, draft, userId);
    removePlayer(draft, userId);
  });

async function closePendingRequests(context) {
  const requests = await context.transaction.runQuery(createMembershipsQuery(context, 'pending'));
  for (const { userId } of requests) markRemoved(context, userId, 'arena-closed');
}

async function removeActiveMember(context, { userId, role }, successorId) {
  if (role === 'organizer') await appointSuccessor(context, userId, successorId);
  await cancelCommitments(context, userId);
  await removeFromStandings(context, userId);

  const memberCount = context.arena.memberCount - 1;
  const hidden = memberCount === 0;
  context.transaction.update(getArenaRef(context, context.arena.id), { memberCount, hidden });
  if (hidden) await closePendingRequests(context);
}

/**
 * Ends `membership`, of any status, in `context.transaction`: the one cascade behind leaving, removal and
 * account deletion. Refuses with 'successor-required' if the last organizer names no `successorId`.
 */
export async function endMembership(context, membership, { successorId, endReason = 'left' } = {}) {
  if (membership.status === 'removed') return;
  if (membership.status === 'active') {
    const arena = await context.transaction.getDocument(getArenaRef(context, membership.arenaId));
    await removeActiveMember({ ...context, arena }, membership, successorId);
  }
  markRemoved(context, membership.userId, endReason);
}
