import assert from 'node:assert/strict';
import { test } from 'node:test';
import {
  describeNotification,
  getNotificationTopic,
  isNotificationMuted,
  NOTIFICATION_LABELS,
} from '../../../functions/domain/notifications.js';
import { NOTIFICATION_CHANNELS, NOTIFICATION_TOPICS } from '../../../functions/domain/profile.js';
import { DAY_MS } from '../../../functions/domain/time.js';

const ARENA = { timezone: 'Europe/Berlin', courts: [{ id: 'centre', name: 'Centre Court' }] };
const TIMESTAMP = Date.parse('2027-03-28T16:00Z');

const describeType = (type, params) =>
  describeNotification({ type, params }, { arena: ARENA, actorName: 'Ana Alves' });

test('a deadline is given in the arena’s timezone', () => {
  assert.deepEqual(describeType('challenge-received', { deadline: TIMESTAMP }), {
    title: 'Ana Alves challenged you',
    body: 'Answer by Sun 28 Mar, 18:00.',
  });
});

test('a cancelled booking names the court, the time and the reason', () => {
  const { body } = describeType('booking-cancelled', { courtId: 'centre', start: TIMESTAMP, reason: 'Rain' });
  assert.equal(body, 'Centre Court, Sun 28 Mar, 18:00. Reason: Rain');
});

test('an acceptance that booked a court names the court and the time', () => {
  const params = { deadline: TIMESTAMP + DAY_MS, courtId: 'centre', start: TIMESTAMP };
  assert.equal(describeType('challenge-accepted', params).body, 'Booked: Centre Court, Sun 28 Mar, 18:00.');
});

test('an acceptance without a court gives the deadline', () => {
  assert.equal(
    describeType('challenge-accepted', { deadline: TIMESTAMP }).body,
    'Play by Sun 28 Mar, 18:00.',
  );
});

test('a ruling names its outcome', () => {
  assert.deepEqual(describeType('dispute-settled', { outcome: 'voided' }), {
    title: 'Ana Alves voided your result',
    body: 'It no longer counts in the rankings.',
  });
});

test('every channel and topic has a label', () => {
  assert.deepEqual(Object.keys(NOTIFICATION_LABELS), [...NOTIFICATION_CHANNELS, ...NOTIFICATION_TOPICS]);
});

test('a muted channel leaves the other channel on', () => {
  const profile = { mutedNotifications: ['email'] };
  assert.equal(isNotificationMuted(profile, 'slot-freed', 'email'), true);
  assert.equal(isNotificationMuted(profile, 'slot-freed', 'push'), false);
});

test('a muted topic leaves the other topics on', () => {
  const profile = { mutedNotifications: ['watches'] };
  assert.equal(isNotificationMuted(profile, 'slot-freed', 'push'), true);
  assert.equal(isNotificationMuted(profile, 'booking-cancelled', 'push'), false);
});

test('an unknown type has no topic', () => {
  assert.deepEqual(['season-opened', 'constructor'].map(getNotificationTopic), [null, null]);
});
