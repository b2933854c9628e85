import assert from 'node:assert/strict';
import { beforeEach, describe, test } from 'node:test';
import { LEASE_MS, RETRY_WINDOW_MS } from '../../../functions/handlers/notifications/deliverNotification.js';
import { TRIGGERS } from '../../../functions/handlers/registry.js';
import { listSlotStarts, withMatchCommands } from '../../support/ladderClub.js';
import { createTestBackend } from '../../support/testBackend.js';
import { createTestClub } from '../../support/testClub.js';

const createFailingMailer = (errorFields) => ({
  send: (to) => Promise.reject(Object.assign(new Error(`Cannot send to ${to}`), errorFields)),
});
const UNREACHABLE_MAILER = createFailingMailer({ code: 'ECONNECTION' });
const REJECTING_MAILER = createFailingMailer({ code: 'EENVELOPE', responseCode: 550 });

const backend = createTestBackend();
const { db, sentMail } = backend;

// Only Ana has an e-mail address. Ben is directly below her.
let club, anaId, benId;

beforeEach(async () => {
  club = withMatchCommands(await createTestClub(backend, { playerNames: ['Ana Alves', 'Ben Braun'] }));
  [anaId, benId] = club.playerIds;
  await backend.auth.createUser({ uid: anaId, email: `${anaId}@example.test` });
  sentMail.length = 0;
});

const listNotifications = async () => (await db.collection(`users/${anaId}/notifications`).get()).docs;

const runTrigger = (notificationId, overrides) =>
  TRIGGERS.deliverNotification.run(backend.createContext(overrides), {
    params: { userId: anaId, notificationId },
  });

async function enqueueChallengeNotification() {
  await club.issueChallenge(benId, anaId);
  const [{ id }] = await listNotifications();
  return id;
}

const getFutureSlot = () => ({ courtId: club.courtIds[0], start: listSlotStarts(2)[0] });

test('a notification is mailed to its recipient', async () => {
  await runTrigger(await enqueueChallengeNotification());
  assert.deepEqual(
    sentMail.map(({ to, subject }) => [to, subject]),
    [[`${anaId}@example.test`, 'Ben Braun challenged you']],
  );
});

test('a repeated trigger run sends nothing more', async () => {
  const notificationId = await enqueueChallengeNotification();
  await runTrigger(notificationId);
  await runTrigger(notificationId);
  assert.equal(sentMail.length, 1);
});

test('a run that overlaps the sending one sends nothing, and asks to be retried', async () => {
  const notificationId = await enqueueChallengeNotification();
  const overlappingMailer = {
    async send(...mailArguments) {
      await assert.rejects(runTrigger(notificationId), /leased by another run/);
      await backend.mailer.send(...mailArguments);
    },
  };
  await runTrigger(notificationId, { mailer: overlappingMailer });
  assert.equal(sentMail.length, 1);
});

test('the lease of a crashed run expires', async () => {
  const notificationId = await enqueueChallengeNotification();
  const leasedUntil = Date.now() + LEASE_MS;
  await db.doc(`users/${anaId}/notifications/${notificationId}`).update({ leasedUntil });
  await runTrigger(notificationId, { now: leasedUntil });
  assert.equal(sentMail.length, 1);
});

describe('a mail failure', () => {
  test('that is temporary is retried', async () => {
    const notificationId = await enqueueChallengeNotification();
    await assert.rejects(runTrigger(notificationId, { mailer: UNREACHABLE_MAILER }), /ECONNECTION/);
    await runTrigger(notificationId);
    assert.equal(sentMail.length, 1);
  });

  test('that is permanent is not retried', async () => {
    const notificationId = await enqueueChallengeNotification();
    await runTrigger(notificationId, { mailer: REJECTING_MAILER });
    await runTrigger(notificationId);
    assert.deepEqual(sentMail, []);
  });

  test('is not retried after the retry window', async () => {
    const now = Date.now() + 2 * RETRY_WINDOW_MS;
    await runTrigger(await enqueueChallengeNotification(), { mailer: UNREACHABLE_MAILER, now });
    const [notification] = await listNotifications();
    assert.equal(notification.get('status'), 'expired');
  });

  test('keeps the address out of the error', async () => {
    const delivery = runTrigger(await enqueueChallengeNotification(), { mailer: UNREACHABLE_MAILER });
    await assert.rejects(delivery, ({ message }) => !message.includes('@'));
  });

  test('does not affect a result', async () => {
    const overrides = { mailer: UNREACHABLE_MAILER };
    const matchId = await club.winChallenge(benId, anaId, overrides);
    for (const { id } of await listNotifications()) await assert.rejects(runTrigger(id, overrides));
    assert.equal((await club.readDocument('matches', matchId)).status, 'posted');
  });

  test('does not affect a booking', async () => {
    const { id } = await club.runCommand(anaId, 'createBooking', getFutureSlot(), {
      mailer: UNREACHABLE_MAILER,
    });
    assert.equal((await club.readDocument(`players/${anaId}/bookings`, id)).status, 'active');
  });
});

for (const [mutedNotifications, expectedCount] of [
  [['email'], 0],
  [['challenges'], 0],
  [['push', 'results'], 1],
]) {
  test(`with ${mutedNotifications.join(' and ')} muted, a challenge sends ${expectedCount} mail`, async () => {
    await db.doc(`users/${anaId}`).update({ mutedNotifications });
    await runTrigger(await enqueueChallengeNotification());
    assert.equal(sentMail.length, expectedCount);
  });
}

test('a recipient who has left gets no mail', async () => {
  const notificationId = await enqueueChallengeNotification();
  await club.runCommand(anaId, 'arenas.leave');
  await runTrigger(notificationId);
  assert.deepEqual(sentMail, []);
});

test('names are resolved at delivery', async () => {
  const notificationId = await enqueueChallengeNotification();
  await club.runCommand(benId, 'arenas.leave');
  await runTrigger(notificationId);
  assert.equal(sentMail[0].subject, 'Former player challenged you');
});

test('a delivered notification stores no name or address', async () => {
  await runTrigger(await enqueueChallengeNotification());
  const [notification] = await listNotifications();
  assert.doesNotMatch(JSON.stringify(notification.data()), /Alves|Braun|@/);
});

test('the handlers supply every value that the wording uses', async () => {
  const matchId = await club.winChallenge(benId, anaId);
  await club.runCommand(anaId, 'disputeMatch', { matchId, reason: 'Wrong score' });
  await club.runCommand(club.organizerId, 'confirmMatch', { matchId });
  await club.proposeFriendly(benId, anaId);
  await club.createAcceptedChallenge(anaId, benId);

  const slot = getFutureSlot();
  const watchedBooking = await club.runCommand(benId, 'createBooking', slot);
  await club.runCommand(anaId, 'booking.watch', slot);
  await club.runCommand(benId, 'booking.cancel', { bookingId: watchedBooking.id });
  const ownBooking = await club.runCommand(anaId, 'createBooking', slot);
  await club.runCommand(club.organizerId, 'booking.cancelAsOrganizer', {
    bookingId: ownBooking.id,
    userId: anaId,
    reason: 'Rain',
  });

  await Promise.all((await listNotifications()).map(({ id }) => runTrigger(id)));
  assert.equal(sentMail.length, 7);
  for (const { body } of sentMail) assert.doesNotMatch(body, /undefined|null|NaN|Former/);
});
