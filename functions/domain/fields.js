import { z } from 'zod';
import { MAX_NAME_LENGTH, MAX_TEXT_LENGTH } from './limits.js';
import { normalizeText } from './text.js';

const MAX_TIMESTAMP = Date.UTC(2200, 0);

/** A string that is safe as one Firestore path segment. Firestore reserves ids that start with `__`. */
export const idSchema = z.string().regex(/^[A-Za-z0-9][\w-]{0,127}$/, 'That link is not valid.');

export const timestampSchema = z.int().min(0).max(MAX_TIMESTAMP);

export const dateSchema = z.iso.date('Pick a date.');

/** A required, normalized, single-line string. `noun` completes 'Enter …', as in 'an address'. */
export const createTextSchema = (noun, maxLength) =>
  z
    .string(`Enter ${noun}.`)
    .overwrite(normalizeText)
    .min(1, `Enter ${noun}.`)
    .max(maxLength, `Use at most ${maxLength} characters for ${noun}.`);

export const nameSchema = createTextSchema('a name', MAX_NAME_LENGTH);

export const reasonSchema = createTextSchema('a reason', MAX_TEXT_LENGTH);
