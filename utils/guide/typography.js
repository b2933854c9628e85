const WORD_JOINER = '\u2060';

/** Stops a line from breaking inside a score such as 6–4. */
export const preventScoreWrapping = (text) => text.replace(/(\d–)(?=\d)/g, `$1${WORD_JOINER}`);
