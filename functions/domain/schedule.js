import { IANAZone } from 'luxon';
import { z } from 'zod';
import { toAsciiDigits } from './digits.js';
import { idSchema, nameSchema } from './fields.js';
import { MAX_COURT_COUNT } from './limits.js';
import { normalizeText, toSearchKey } from './text.js';
import { toEstablishedTimezone } from './timezoneNames.js';

const MAX_TIME_INPUT_LENGTH = 20;
const TYPED_TIME_PATTERN = /^(\d{1,2})(?:[:.,h ]?(\d{2}))? ?(?:h|([ap])\.?m?\.?)?$/i;
const TIME_PATTERN = /^([01]\d|2[0-3]):[0-5]\d$/;
const TIME_MESSAGE = 'Enter a time, such as 07:30.';
const TIMEZONE_PATTERN = /^[A-Za-z][\w/+-]{1,63}$/;
const TIMEZONE_MESSAGE = 'Pick a timezone.';

/** Converts '7', '730', '7.30', '7h30', '7:30 pm' or '24:00' to 'HH:mm'. Returns other text unchanged. */
export function normalizeTime(text) {
  const match = TYPED_TIME_PATTERN.exec(normalizeText(toAsciiDigits(text)));
  if (!match) return text;
  const [, hourText, minuteText = '00', meridiem] = match;
  const hourCycle = meridiem ? 12 : 24;
  if (Number(hourText) > hourCycle) return text;
  const hour = (Number(hourText) % hourCycle) + (meridiem?.toLowerCase() === 'p' ? 12 : 0);
  return `${String(hour).padStart(2, '0')}:${minuteText}`;
}

/** A time of day, normalized to 'HH:mm'. */
export const timeSchema = z
  .string(TIME_MESSAGE)
  .max(MAX_TIME_INPUT_LENGTH, TIME_MESSAGE)
  .overwrite(normalizeTime)
  .regex(TIME_PATTERN, TIME_MESSAGE);

export const timezoneSchema = z
  .string(TIMEZONE_MESSAGE)
  .overwrite(toEstablishedTimezone)
  .refine((timezone) => TIMEZONE_PATTERN.test(timezone) && IANAZone.isValidZone(timezone), TIMEZONE_MESSAGE);

const toMinutes = (time) => Number(time.slice(0, 2)) * 60 + Number(time.slice(3));

function fitsOneSlot({ openTime, closeTime }) {
  // An invalid time has its own issue.
  if (!TIME_PATTERN.test(openTime) || !TIME_PATTERN.test(closeTime)) return true;
  const openMinutes = (toMinutes(closeTime) - toMinutes(openTime) + 24 * 60) % (24 * 60);
  return openMinutes === 0 || openMinutes >= 60;
}

/** Has a refinement, so add fields with `hoursSchema.safeExtend({ … })`. */
export const hoursSchema = z
  .object({ openTime: timeSchema, closeTime: timeSchema, timezone: timezoneSchema })
  .refine(fitsOneSlot, { path: ['closeTime'], error: 'Stay open for at least an hour.' });

export const courtSchema = z.object({ id: idSchema, name: nameSchema, active: z.boolean() });

const hasUniqueValues = (values) => new Set(values).size === values.length;

export const courtsSchema = z
  .array(courtSchema)
  .min(1, 'An arena needs at least one court.')
  .max(MAX_COURT_COUNT, `An arena can have at most ${MAX_COURT_COUNT} courts.`)
  .refine((courts) => hasUniqueValues(courts.map(({ id }) => id)), 'A court is listed twice.')
  .refine(
    (courts) => hasUniqueValues(courts.map(({ name }) => toSearchKey(name))),
    'Another court already has that name.',
  );

export const findCourt = (arena, courtId) => arena.courts.find(({ id }) => id === courtId) ?? null;

export const listActiveCourts = (arena) => arena.courts.filter(({ active }) => active);

export const getCourtName = (arena, courtId) => findCourt(arena, courtId)?.name ?? 'Former court';

/** Returns 'Court n' for the first n above the court count that no court is named after. */
export function suggestCourtName({ courts }) {
  const nameKeys = new Set(courts.map(({ name }) => toSearchKey(name)));
  let courtNumber = courts.length + 1;
  while (nameKeys.has(`court ${courtNumber}`)) courtNumber += 1;
  return `Court ${courtNumber}`;
}
