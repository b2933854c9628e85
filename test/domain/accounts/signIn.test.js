import assert from 'node:assert/strict';
import { describe, test } from 'node:test';
import { emailSchema } from '../../../functions/domain/signIn.js';
import { readCodeInput } from '../../../utils/codeInput.js';

describe('emailSchema', () => {
  for (const [input, expected] of [
    [' Ana@Example.com ', 'ana@example.com'],
    ['ana+tennis@mail.example.co.uk\n', 'ana+tennis@mail.example.co.uk'],
    ['\u200bana＠example.com', 'ana@example.com'],
    ['o’brien@example.ie', "o'brien@example.ie"],
  ]) {
    test(`reads ${JSON.stringify(input)}`, () => assert.equal(emailSchema.parse(input), expected));
  }
});

describe('readCodeInput', () => {
  for (const [description, text, previousCode, expected] of [
    ['appends a digit', '123', '12', '123'],
    ['ignores a letter', '12a', '12', '12'],
    ['deletes a digit', '12345', '123456', '12345'],
    ['reads a code pasted with a space', '123 456', '', '123456'],
    ['reads a pasted mail', 'Your code is 012345. It works once, for 10 minutes.', '', '012345'],
    ['starts again after a complete code', '1234569', '123456', '9'],
    ['replaces a complete code with a pasted one', '123456654321', '123456', '654321'],
  ]) {
    test(description, () => assert.equal(readCodeInput(text, previousCode), expected));
  }
});
