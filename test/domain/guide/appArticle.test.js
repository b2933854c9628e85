import assert from 'node:assert/strict';
import { test } from 'node:test';
import { MAX_HELD_BOOKING_COUNT, MAX_WATCH_COUNT } from '../../../functions/domain/allowance.js';
import { MAX_AWAY_DAY_COUNT } from '../../../functions/domain/away.js';
import {
  MAX_OFFERED_START_COUNT,
  PLAY_WINDOW_DAYS,
  RESPONSE_WINDOW_HOURS,
} from '../../../functions/domain/challenges.js';
import { FRIENDLY_INTERVAL_DAYS, REVIEW_WINDOW_HOURS } from '../../../functions/domain/matches.js';
import {
  LOSS_POINTS,
  TOURNAMENT_ROUND_POINTS,
  WALKOVER_WIN_POINTS,
  WIN_POINTS,
} from '../../../functions/domain/points.js';
import { BOOKING_WINDOW_DAYS, SLOT_DURATION_MS } from '../../../functions/domain/slots.js';
import { MINUTE_MS } from '../../../functions/domain/time.js';
import { findArticle } from '../../../utils/guide/articles.js';

const { body } = findArticle('how-upcourt-works');

const EXPECTED_PHRASES = [
  `offer up to ${MAX_OFFERED_START_COUNT} start times`,
  `has ${RESPONSE_WINDOW_HOURS} hours to answer`,
  `have ${PLAY_WINDOW_DAYS} days to play`,
  `| Win | ${WIN_POINTS} |`,
  `| Loss | ${LOSS_POINTS} |`,
  `| Walkover win | ${WALKOVER_WIN_POINTS} |`,
  `| Tournament round won | ${TOURNAMENT_ROUND_POINTS} extra |`,
  `one every ${FRIENDLY_INTERVAL_DAYS} days`,
  `has ${REVIEW_WINDOW_HOURS} hours to dispute`,
  `away more than ${MAX_AWAY_DAY_COUNT} days`,
  `Slots last ${SLOT_DURATION_MS / MINUTE_MS} minutes`,
  `up to ${BOOKING_WINDOW_DAYS} days ahead`,
  `hold ${MAX_HELD_BOOKING_COUNT} future bookings`,
  `watch up to ${MAX_WATCH_COUNT} booked slots`,
];

for (const phrase of EXPECTED_PHRASES) {
  test(`"How Upcourt works" agrees with the domain: ${phrase}`, () => {
    assert.ok(body.includes(phrase));
  });
}

test('"How Upcourt works" has no number that is not tied to a domain constant', () => {
  const remainingText = EXPECTED_PHRASES.reduce((text, phrase) => text.replace(phrase, ''), body);
  assert.doesNotMatch(remainingText, /\d/);
});
