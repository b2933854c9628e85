import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { describe, test } from 'node:test';
import { DAY_MS, MINUTE_MS } from '../../../functions/domain/time.js';
import { advanceClock, createLadderClub, listSlotStarts } from '../../support/ladderClub.js';
import { assertRefused, createTestBackend } from '../../support/testBackend.js';

const backend = createTestBackend();

describe('issuing a challenge', () => {
  test('notifies the player directly above', async () => {
    const club = await createLadderClub(backend, 2);
    const [a, b] = club.playerIds;
    await club.issueChallenge(b, a);
    assert.deepEqual(await club.listRecipientIds('challenge-received'), [a]);
  });

  test('is refused against anyone else', async () => {
    const club = await createLadderClub(backend, 4);
    const [a, , c, d] = club.playerIds;
    for (const challengedId of [a, c, d, club.organizerId]) {
      await assertRefused(club.issueChallenge(c, challengedId), 'not-challenge-target');
    }
  });

  test('is refused from the top of the class', async () => {
    const club = await createLadderClub(backend, 2);
    await assertRefused(club.issueChallenge(...club.playerIds), 'top-of-class');
  });

  test('is refused from a member without a class', async () => {
    const club = await createLadderClub(backend, 1);
    await assertRefused(club.issueChallenge(club.organizerId, club.playerIds[0]), 'challenger-classless');
  });

  test('is refused from a player who is away', async () => {
    const club = await createLadderClub(backend, 2);
    const [a, b] = club.playerIds;
    await club.runCommand(b, 'standings.goAway', { userId: b });
    await assertRefused(club.issueChallenge(b, a), 'challenger-away');
  });

  test('is refused past the season’s end date', async () => {
    const club = await createLadderClub(backend, 2);
    const [a, b] = club.playerIds;
    await assertRefused(club.issueChallenge(b, a, advanceClock(365 * DAY_MS)), 'season-ended');
  });

  test('is refused while the same pair has one open the other way', async () => {
    const club = await createLadderClub(backend, 2);
    const [a, b] = club.playerIds;
    await club.issueChallenge(b, a);
    await club.runCommand(club.organizerId, 'standings.arrangeLadder', {
      classId: club.classId,
      userIds: [b, a],
      movedUserIds: [b],
      expectedUserIds: [a, b],
    });
    await assertRefused(club.issueChallenge(a, b), 'pair-challenge-open');
  });

  test('again with other offered times is refused', async () => {
    const club = await createLadderClub(backend, 2);
    const [a, b] = club.playerIds;
    const challengeId = await club.issueChallenge(b, a);
    const data = { challengeId, challengedId: a, offeredStarts: [listSlotStarts(2)[0]] };
    await assertRefused(club.runCommand(b, 'challenges.issue', data), 'challenge-already-sent');
  });

  test('twice at once leaves one challenge', async () => {
    const club = await createLadderClub(backend, 2);
    const [a, b] = club.playerIds;
    const results = await Promise.allSettled([club.issueChallenge(b, a), club.issueChallenge(b, a)]);
    assert.deepEqual(results.map((result) => result.reason?.reason).sort(), ['challenge-open', undefined]);
  });
});

describe('a pending challenge', () => {
  async function createFixture() {
    const club = await createLadderClub(backend, 2);
    const [a, b] = club.playerIds;
    return { club, a, b, challengeId: await club.issueChallenge(b, a) };
  }

  for (const [command, callerIndex, expectedStatus] of [
    ['challenges.accept', 0, 'accepted'],
    ['challenges.decline', 0, 'declined'],
    ['challenges.withdraw', 1, 'cancelled'],
  ]) {
    test(`is ${expectedStatus} after ${command}, and the other player is told`, async () => {
      const { club, challengeId } = await createFixture();
      await club.runCommand(club.playerIds[callerIndex], command, { challengeId });
      assert.equal((await club.readDocument('challenges', challengeId)).status, expectedStatus);
      assert.deepEqual(await club.listRecipientIds(`challenge-${expectedStatus}`), [
        club.playerIds[1 - callerIndex],
      ]);
    });
  }

  test('cannot be answered by the challenger or an organizer', async () => {
    const { club, b, challengeId } = await createFixture();
    await assertRefused(club.runCommand(b, 'challenges.accept', { challengeId }), 'not-challenged-player');
    await assertRefused(
      club.runCommand(club.organizerId, 'challenges.decline', { challengeId }),
      'not-challenged-player',
    );
  });

  test('cannot be withdrawn by the challenged player', async () => {
    const { club, a, challengeId } = await createFixture();
    await assertRefused(club.runCommand(a, 'challenges.withdraw', { challengeId }), 'not-challenger');
  });

  test('does not reveal a phone number', async () => {
    const { club, b, challengeId } = await createFixture();
    await assertRefused(
      club.runCommand(b, 'challenges.getOpponentPhone', { challengeId }),
      'challenge-pending',
    );
  });
});

describe('an accepted challenge', () => {
  const PHONE = '+351910000000';

  async function createFixture() {
    const club = await createLadderClub(backend, 2);
    const [a, b] = club.playerIds;
    await backend.db.doc(`users/${a}`).update({ phone: PHONE, sharePhone: true });
    return { club, a, b, challengeId: await club.createAcceptedChallenge(b, a) };
  }

  test('cannot be withdrawn or declined', async () => {
    const { club, a, b, challengeId } = await createFixture();
    await assertRefused(club.runCommand(b, 'challenges.withdraw', { challengeId }), 'challenge-accepted');
    await assertRefused(club.runCommand(a, 'challenges.decline', { challengeId }), 'challenge-accepted');
  });

  test('can be cancelled by an organizer, and both players are told', async () => {
    const { club, a, b, challengeId } = await createFixture();
    await club.runCommand(club.organizerId, 'challenges.cancel', { challengeId });
    assert.equal((await club.readDocument('challenges', challengeId)).cancelCause, 'organizer');
    assert.deepEqual(await club.listRecipientIds('challenge-cancelled'), [a, b].sort());
  });

  test('gives a shared phone number to the opponent', async () => {
    const { club, b, challengeId } = await createFixture();
    assert.deepEqual(await club.runCommand(b, 'challenges.getOpponentPhone', { challengeId }), {
      phone: PHONE,
    });
  });

  test('gives no phone number once sharing is switched off', async () => {
    const { club, a, b, challengeId } = await createFixture();
    await backend.db.doc(`users/${a}`).update({ sharePhone: false });
    assert.deepEqual(await club.runCommand(b, 'challenges.getOpponentPhone', { challengeId }), {
      phone: null,
    });
  });

  test('gives no phone number to an organizer', async () => {
    const { club, challengeId } = await createFixture();
    await assertRefused(
      club.runCommand(club.organizerId, 'challenges.getOpponentPhone', { challengeId }),
      'not-match-player',
    );
  });
});

describe('offered times', () => {
  const [start, otherStart] = listSlotStarts(3);

  async function offerStarts(offeredStarts) {
    const club = await createLadderClub(backend, 2);
    const [a, b] = club.playerIds;
    const challengeId = randomUUID();
    await club.runCommand(b, 'challenges.issue', { challengeId, challengedId: a, offeredStarts });
    return { club, a, b, challengeId };
  }

  for (const [description, offeredStarts, expectedReason] of [
    ['four times', listSlotStarts(3).slice(0, 4), 'invalid-input'],
    ['a time between slots', [start + 30 * MINUTE_MS], 'slot-outside-hours'],
    ['a past time', listSlotStarts(-2).slice(0, 1), 'slot-started'],
    ['a time past the booking window', listSlotStarts(17).slice(0, 1), 'slot-beyond-window'],
  ]) {
    test(`offering ${description} is refused`, () =>
      assertRefused(offerStarts(offeredStarts), expectedReason));
  }

  test('are stored in order, once each', async () => {
    const { club, challengeId } = await offerStarts([otherStart, start, otherStart]);
    assert.deepEqual((await club.readDocument('challenges', challengeId)).offeredStarts, [start, otherStart]);
  });

  test('accepting a time that was not offered is refused', async () => {
    const { club, a, challengeId } = await offerStarts([otherStart]);
    await assertRefused(club.runCommand(a, 'challenges.accept', { challengeId, start }), 'start-not-offered');
  });
});
