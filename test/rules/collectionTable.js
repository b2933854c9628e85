export const ARENA_ID = 'home';

/** The membership of each caller that the rules are tested with. `owner` owns every sample document. */
export const MEMBERSHIPS = {
  owner: { arenaId: ARENA_ID, role: 'player', status: 'active' },
  fellowMember: { arenaId: ARENA_ID, role: 'player', status: 'active' },
  organizer: { arenaId: ARENA_ID, role: 'organizer', status: 'active' },
  pendingMember: { arenaId: ARENA_ID, role: 'player', status: 'pending' },
  removedOrganizer: { arenaId: ARENA_ID, role: 'organizer', status: 'removed' },
  otherOrganizer: { arenaId: 'other', role: 'organizer', status: 'active' },
};

export const SIGNED_IN_CALLERS = [...Object.keys(MEMBERSHIPS), 'newcomer'];

const MEMBERS = ['owner', 'fellowMember', 'organizer'];
const ARENA_PATH = `arenas/${ARENA_ID}`;
const PLAYER_PATH = `${ARENA_PATH}/players/owner`;

/** A sample document of every collection, with the callers who may read it and, if they differ, list its whole collection. */
export const COLLECTION_ROWS = [
  { path: 'users/owner', readers: ['owner'], listers: [] },
  { path: 'memberships/owner', data: MEMBERSHIPS.owner, readers: ['owner'], listers: [] },
  { path: 'users/owner/notifications/sample', readers: ['owner'] },
  { path: 'deletedUsers/sample', readers: [] },
  { path: 'emailCodes/sample', readers: [] },
  { path: 'rateLimits/sample', readers: [] },
  { path: 'signInStates/sample', readers: [] },
  { path: 'signInTickets/sample', readers: [] },
  { path: ARENA_PATH, data: { hidden: false }, readers: SIGNED_IN_CALLERS, listers: [] },
  { path: 'arenas/hidden', data: { hidden: true }, readers: [] },
  { path: `${ARENA_PATH}/joinRequests/pendingMember`, readers: ['organizer'] },
  { path: `${ARENA_PATH}/standings/current`, readers: MEMBERS },
  { path: `${ARENA_PATH}/seasons/sample`, readers: MEMBERS },
  { path: `${ARENA_PATH}/ladders/sample/ladderEvents/sample`, readers: [] },
  {
    path: `${ARENA_PATH}/challenges/sample`,
    data: { playerIds: ['owner', 'opponent'] },
    readers: ['owner', 'organizer'],
    listers: [],
  },
  { path: `${ARENA_PATH}/challengeLists/owner`, readers: ['owner'], listers: [] },
  { path: `${ARENA_PATH}/challengeLists/removedOrganizer`, readers: [] },
  { path: `${ARENA_PATH}/openChallenges/sample`, readers: ['organizer'] },
  { path: `${ARENA_PATH}/missedChallenges/owner`, readers: ['organizer'] },
  { path: `${ARENA_PATH}/matches/sample`, readers: MEMBERS },
  { path: `${ARENA_PATH}/disputedMatches/sample`, readers: ['organizer'] },
  { path: `${ARENA_PATH}/tournaments/sample`, readers: MEMBERS },
  { path: `${ARENA_PATH}/days/2027-03-17`, readers: MEMBERS },
  { path: `${ARENA_PATH}/blocks/current`, readers: MEMBERS },
  { path: `${ARENA_PATH}/allowances/owner`, readers: ['owner'], listers: [] },
  { path: `${ARENA_PATH}/slots/sample`, readers: ['organizer'] },
  { path: `${PLAYER_PATH}/playerMatches/sample`, readers: MEMBERS },
  { path: `${PLAYER_PATH}/opponentRecords/sample`, readers: MEMBERS },
  { path: `${PLAYER_PATH}/seasonSummaries/sample`, readers: MEMBERS },
  { path: `${PLAYER_PATH}/bookings/sample`, data: { userId: 'owner' }, readers: ['owner'] },
  { path: `${ARENA_PATH}/players/removedOrganizer/bookings/sample`, readers: [] },
];
