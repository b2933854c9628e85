import assert from 'node:assert/strict';
import { describe, test } from 'node:test';
import { PLAYER_A_WINS } from '../../support/ladderClub.js';
import { assertRefused, createTestBackend } from '../../support/testBackend.js';
import { createFixedClub, setClock } from './fixedClub.js';

const backend = createTestBackend();

describe('away', () => {
  test('a player goes away and comes back to their position', async () => {
    const club = await createFixedClub(backend, 3);
    const [a, b, c] = club.playerIds;
    await club.runCommand(b, 'standings.goAway', { userId: b });
    await club.winChallenge(c, a);
    await club.runCommand(b, 'standings.comeBack', { userId: b }, setClock('2027-03-11T10:00Z'));
    assert.deepEqual(await club.readLadderIds(), [c, b, a]);
    assert.equal((await club.readEntry(b)).classPos, 2);
  });

  test('a player cannot set another player away or back', async () => {
    const club = await createFixedClub(backend, 2);
    const [a, b] = club.playerIds;
    await assertRefused(club.runCommand(b, 'standings.goAway', { userId: a }), 'not-organizer');
    await assertRefused(club.runCommand(b, 'standings.comeBack', { userId: a }), 'not-organizer');
  });

  test('a player with an open challenge cannot go away', async () => {
    const club = await createFixedClub(backend, 2);
    const [a, b] = club.playerIds;
    await club.issueChallenge(b, a);
    await assertRefused(club.runCommand(a, 'standings.goAway', { userId: a }), 'away-with-open-challenge');
  });

  test('an organizer who sets a player away cancels their open challenge', async () => {
    const club = await createFixedClub(backend, 2);
    const [a, b] = club.playerIds;
    const challengeId = await club.issueChallenge(b, a);
    await club.runAsOrganizer('standings.goAway', { userId: a });
    assert.equal((await club.readDocument('challenges', challengeId)).status, 'cancelled');
    assert.deepEqual((await club.readEntry(a)).away, { since: '2027-03-01', until: null });
  });

  test('returnAwayPlayers ends an absence when its return date starts at the arena', async () => {
    const club = await createFixedClub(backend, 1);
    const [userId] = club.playerIds;
    await club.runCommand(userId, 'standings.goAway', { userId, until: '2027-03-10' });
    await backend.runJob('returnAwayPlayers', setClock('2027-03-09T22:59Z'));
    assert.equal((await club.readEntry(userId)).classPos, null);
    await backend.runJob('returnAwayPlayers', setClock('2027-03-09T23:00Z'));
    assert.equal((await club.readEntry(userId)).classPos, 1);
  });
});

describe('ladder editor', () => {
  test('an arrangement sets the order', async () => {
    const club = await createFixedClub(backend, 3);
    const [a, b, c] = club.playerIds;
    const data = { classId: club.classId, userIds: [c, a, b], movedUserIds: [c], expectedUserIds: [a, b, c] };
    await club.runAsOrganizer('standings.arrangeLadder', data);
    assert.deepEqual(await club.readLadderIds(), [c, a, b]);
  });

  test('an arrangement never overwrites a swap that the organizer has not seen', async () => {
    const club = await createFixedClub(backend, 3);
    const [a, b, c] = club.playerIds;
    await club.winChallenge(b, a);
    const data = { classId: club.classId, userIds: [c, a, b], movedUserIds: [c], expectedUserIds: [a, b, c] };
    await assertRefused(club.runAsOrganizer('standings.arrangeLadder', data), 'ladder-changed');
  });

  test('a class move updates both the standings and the membership', async () => {
    const club = await createFixedClub(backend, 1);
    const [userId] = club.playerIds;
    await club.runAsOrganizer('standings.saveClass', { classId: 'lower', name: 'Class B' });
    await club.runAsOrganizer('standings.movePlayer', { userId, classId: 'lower' });
    assert.equal((await club.readEntry(userId)).classId, 'lower');
    assert.equal((await club.readMembership(userId)).classId, 'lower');
  });

  test('an organizer cannot move another arena’s member', async () => {
    const [club, otherClub] = await Promise.all([createFixedClub(backend, 0), createFixedClub(backend, 0)]);
    const data = { userId: otherClub.organizerId, classId: club.classId };
    await assertRefused(club.runAsOrganizer('standings.movePlayer', data), 'player-not-found');
  });

  test('a post, a dispute and a class move sent at once all take effect', async () => {
    const club = await createFixedClub(backend, 4);
    const [a, b, c, d] = club.playerIds;
    const matchId = await club.winChallenge(b, a);
    const challengeId = await club.createAcceptedChallenge(d, c);
    await Promise.all([
      club.runCommand(d, 'postResult', { challengeId, sets: PLAYER_A_WINS }),
      club.runCommand(a, 'disputeMatch', { matchId, reason: 'Wrong score' }),
      club.runAsOrganizer('standings.movePlayer', { userId: club.organizerId, classId: club.classId }),
    ]);
    assert.deepEqual(await club.readLadderIds(), [a, b, d, c, club.organizerId]);
  });
});

describe('classes and settings', () => {
  test('reordering classes keeps every player in their class', async () => {
    const club = await createFixedClub(backend, 2);
    await club.runAsOrganizer('standings.saveClass', { classId: 'premier', name: '  Premier  ' });
    await club.runAsOrganizer('standings.reorderClasses', { classIds: ['premier', club.classId] });
    assert.deepEqual((await club.readStandings()).classes, [
      { id: 'premier', name: 'Premier', order: 1 },
      { id: club.classId, name: 'Class A', order: 2 },
    ]);
    assert.deepEqual(await club.readLadderIds(), club.playerIds);
  });

  test('a class cannot be deleted until its tournament is over', async () => {
    const club = await createFixedClub(backend, 0);
    const classId = 'juniors';
    await club.runAsOrganizer('standings.saveClass', { classId, name: 'Juniors' });
    await club.runAsOrganizer('tournaments.create', {
      tournamentId: 'cup',
      name: 'Junior Cup',
      classId,
      drawSize: 4,
      deadlineDate: '2027-03-10',
      deadlineTime: '18:00',
      startDate: '2027-03-11',
      endDate: '2027-03-12',
    });
    const details = await assertRefused(
      club.runAsOrganizer('standings.deleteClass', { classId }),
      'class-has-tournament',
    );
    assert.deepEqual(details, { name: 'Junior Cup' });

    await club.runAsOrganizer('tournaments.cancel', { tournamentId: 'cup' });
    await club.runAsOrganizer('standings.deleteClass', { classId });
    assert.equal((await club.readStandings()).classes.length, 1);
  });

  test('the match tiebreak is off until an organizer allows it', async () => {
    const club = await createFixedClub(backend, 0);
    assert.equal((await club.readStandings()).allowMatchTiebreak, false);
    await club.runAsOrganizer('standings.setMatchTiebreak', { allowMatchTiebreak: true });
    assert.equal((await club.readStandings()).allowMatchTiebreak, true);
  });
});
