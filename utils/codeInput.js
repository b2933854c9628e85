import { CODE_LENGTH, normalizeCode } from '../functions/domain/signIn.js';

/** Returns the code for the field's new `text`. Digits that follow a complete `previousCode` replace it. */
export function readCodeInput(text, previousCode) {
  const digits = normalizeCode(text);
  const isAppended =
    previousCode.length === CODE_LENGTH && digits.length > CODE_LENGTH && digits.startsWith(previousCode);
  return (isAppended ? digits.slice(CODE_LENGTH) : digits).slice(0, CODE_LENGTH);
}
