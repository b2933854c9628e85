import { isSuccessorRequired } from '../../domain/memberships.js';
import { Refusal } from '../../domain/refusal.js';
import { removePlayer } from '../../domain/standingsDraft/players.js';
import { cancelMemberBookings } from '../booking/memberBookings.js';
import { resetMissedChallenges } from '../challenges/missedChallenges.js';
import { cancelChallenges, listPlayerOpenChallenges } from '../challenges/openChallenges.js';
import { getArenaRef } from '../core/documents.js';
import { cancelProposedFriendlies } from '../matches/matchDocuments.js';
import { changeStandings } from '../standings/store.js';
import { withdrawFromTournaments } from '../tournaments/withdrawFromTournaments.js';
import { endJoinRequest, getJoinRequestCollection, grantOrganizerRole, markRemoved } from './memberships.js';

async function appointSuccessor(context, draft, userId, successorId) {
  if (!isSuccessorRequired(draft.standings, userId)) return;
  if (!successorId || successorId === userId) throw new Refusal('successor-required');
  await grantOrganizerRole(context, draft, successorId);
}

async function cancelCommitments(context, draft, userId) {
  const [challenges] = await Promise.all([
    listPlayerOpenChallenges(context, userId),
    cancelProposedFriendlies(context, userId),
    cancelMemberBookings(context, userId),
    withdrawFromTournaments(context, draft, userId),
  ]);
  cancelChallenges(context, challenges, 'left');
  resetMissedChallenges(context, userId);
}

async function closePendingRequests(context) {
  const arenaId = context.arena.id;
  const requests = await context.transaction.runQuery(getJoinRequestCollection(context, arenaId));
  for (const { userId } of requests) endJoinRequest(context, { arenaId, userId }, 'arena-closed');
}

async function removeActiveMember(context, userId, successorId) {
  await changeStandings(context, async (draft) => {
    await appointSuccessor(context, draft, userId, successorId);
    // A walkover needs the leaver's entry, so the entry is removed last.
    await cancelCommitments(context, draft, userId);
    removePlayer(draft, userId);
  });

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
  const { status, arenaId, userId } = membership;
  if (status === 'pending') endJoinRequest(context, membership, endReason);
  if (status !== 'active') return;
  const arena = await context.transaction.getDocument(getArenaRef(context, arenaId));
  await removeActiveMember({ ...context, arena }, userId, successorId);
  markRemoved(context, userId, endReason);
}
