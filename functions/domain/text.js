export const FORMER_PLAYER_NAME = 'Former player';

// Letters that Unicode decomposition leaves unchanged.
const LETTER_REPLACEMENTS = { ß: 'ss', æ: 'ae', œ: 'oe', ø: 'o', ł: 'l', đ: 'd', ð: 'd', þ: 'th', ı: 'i' };
const ORDINAL_SUFFIXES = { 1: 'st', 2: 'nd', 3: 'rd' };

/** Composes accents, drops zero-width and bidi controls, and collapses whitespace and control characters. */
export const normalizeText = (text) =>
  text
    .normalize('NFC')
    .replace(/[\u200b\u202a-\u202e\u2066-\u2069]/g, '')
    .replace(/[\s\u0000-\u001f\u007f-\u009f]+/g, ' ')
    .trim();

/** Returns a comparison key that ignores case, accents, punctuation and spacing. */
export const toSearchKey = (text) =>
  normalizeText(
    text
      .toLowerCase()
      .normalize('NFKD')
      .replace(/[\u0300-\u036f'‘’.]/g, '')
      .replace(/[ßæœøłđðþı]/g, (letter) => LETTER_REPLACEMENTS[letter])
      .replace(/[-–,]/g, ' '),
  );

export function formatOrdinal(position) {
  const isTeen = position % 100 >= 11 && position % 100 <= 13;
  return `${position}${isTeen ? 'th' : (ORDINAL_SUFFIXES[position % 10] ?? 'th')}`;
}

export const formatCount = (count, singular, plural = `${singular}s`) =>
  `${count} ${count === 1 ? singular : plural}`;

export const getFirstName = (displayName) =>
  displayName === FORMER_PLAYER_NAME ? displayName : displayName.split(' ')[0];
