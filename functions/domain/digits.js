/** Replaces the full-width, Arabic-Indic and Persian digits that some phone keypads produce. */
export const toAsciiDigits = (text) =>
  // Both Arabic ranges start at a multiple of 16.
  text
    .normalize('NFKC')
    .replace(/[\u0660-\u0669\u06f0-\u06f9]/g, (digit) => String(digit.charCodeAt(0) % 16));

/** Converts a typed string to a number, and returns any other `value` unchanged. */
export const parseTypedNumber = (value) => (typeof value === 'string' ? Number(toAsciiDigits(value)) : value);
