import { z } from 'zod';
import { toAsciiDigits } from './digits.js';
import { normalizeText } from './text.js';

export const CODE_LENGTH = 6;
export const CODE_LIFETIME_MINUTES = 10;
export const MAX_WRONG_TRY_COUNT = 5;

const MAX_EMAIL_LENGTH = 254;
const INVALID_EMAIL_MESSAGE = 'Enter a full e-mail address, like ana@example.com.';

// RFC 5322 atoms, without '%' and '!', which can route mail to another host, or the '?' of an encoded word.
const LOCAL_PART_PATTERN = /^[\w#$&'*+/=^`{|}~-]+(\.[\w#$&'*+/=^`{|}~-]+)*$/;
const DOMAIN_PATTERN =
  /^([a-z\d\u00c0-\uffff][a-z\d\u00c0-\uffff-]*\.)+[a-z\u00c0-\uffff][a-z\d\u00c0-\uffff-]+$/;

function isEmailAddress(text) {
  const parts = text.split('@');
  return parts.length === 2 && LOCAL_PART_PATTERN.test(parts[0]) && DOMAIN_PATTERN.test(parts[1]);
}

/** The domain can have any letters. The server converts it to punycode with `asciiEmailSchema`. */
export const emailSchema = z
  .string('Enter your e-mail address.')
  .overwrite((text) => normalizeText(text.normalize('NFKC')).toLowerCase().replace('’', "'"))
  .min(1, 'Enter your e-mail address.')
  .max(MAX_EMAIL_LENGTH, `An e-mail address has at most ${MAX_EMAIL_LENGTH} characters.`)
  .pipe(z.string().refine(isEmailAddress, INVALID_EMAIL_MESSAGE));

export const normalizeCode = (text) => toAsciiDigits(text).replace(/\D/g, '');

export const codeSchema = z
  .string()
  .overwrite(normalizeCode)
  .length(CODE_LENGTH, `Enter the ${CODE_LENGTH} digits from the e-mail.`);
