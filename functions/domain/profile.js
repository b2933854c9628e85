import { z } from 'zod';
import { toAsciiDigits } from './digits.js';
import { FORMER_PLAYER_NAME, normalizeText, toSearchKey } from './text.js';

// `isValidProfile` in firestore.rules accepts every value that these schemas output.
const MIN_DISPLAY_NAME_LENGTH = 2;
const MAX_DISPLAY_NAME_LENGTH = 40;
const INVISIBLE_TEXT_PATTERN =
  /^[\u0300-\u036f \u00ad\u061c\u115f\u1160\u180e\u200c-\u200f\u2060-\u206f\u2800\u3164\uffa0\ufe00-\ufe0f]+$/;
export const HANDS = ['right', 'left'];

/** `mutedNotifications` holds any of these channels and topics. */
export const NOTIFICATION_CHANNELS = ['email', 'push'];
export const NOTIFICATION_TOPICS = ['challenges', 'results', 'disputes', 'bookings', 'watches'];

// The rules count code points, while `length` counts UTF-16 units.
const countCodePoints = (text) => Array.from(text).length;

const normalizePhone = (text) =>
  toAsciiDigits(normalizeText(text))
    // The trunk prefix in '+44 (0)20 …' is not dialled after a country code.
    .replace(/^((?:\+|00) ?\d{1,3})[ -]?\(0\)/, '$1')
    .replace(/[ ()./\u200e\u200f\u2010-\u2015-]/g, '');

export const displayNameSchema = z
  .string('Enter your name.')
  .overwrite(normalizeText)
  .min(1, 'Enter your name.')
  .refine((name) => !INVISIBLE_TEXT_PATTERN.test(name), 'Enter your name.')
  .refine(
    (name) => countCodePoints(name) >= MIN_DISPLAY_NAME_LENGTH,
    `Use at least ${MIN_DISPLAY_NAME_LENGTH} characters for your name.`,
  )
  .refine(
    (name) => countCodePoints(name) <= MAX_DISPLAY_NAME_LENGTH,
    `Use at most ${MAX_DISPLAY_NAME_LENGTH} characters for your name.`,
  )
  .refine(
    (name) => toSearchKey(name) !== toSearchKey(FORMER_PLAYER_NAME),
    'That name is kept for players who have left. Choose another.',
  );

/** Outputs digits with an optional leading '+', or null for a blank string. */
export const phoneSchema = z
  .string()
  .overwrite(normalizePhone)
  .regex(/^\+?\d*$/, 'Use only digits, with + before a country code.')
  .regex(/^(\+?\d{6,15})?$/, 'A phone number has 6 to 15 digits.')
  .transform((phone) => phone || null)
  .nullable();

/** The fields that a player types. */
export const profileDetailsSchema = z.object({
  displayName: displayNameSchema,
  phone: phoneSchema,
  hand: z.enum(HANDS, 'Choose the hand you play with.'),
});

/** Returns a new `users/{userId}` document. */
export const createProfile = ({ userId, displayName, phone = null, hand = 'right' }, now) => ({
  ...profileDetailsSchema.parse({ displayName, phone, hand }),
  authSubject: userId,
  sharePhone: false,
  mutedNotifications: [],
  createdAt: now,
});
