import assert from 'node:assert/strict';
import { describe, test } from 'node:test';
import { emailSchema } from '../../../functions/domain/signIn.js';
import { readCodeInput } from '../../../utils/codeInput.js';

describe('emailSchema', () => {
  for (const [input, expected] of [
    [' Ana@Example.com ', 'ana@example.com'],
    ['ana+tennis@mail.example.co.uk\n', 'ana+tennis@mail.example.co.uk'],
    ['\u200bana＠example.com', 'ana@example.com'],
    ['tom&ana@example.com', 'tom&ana@example.com'],
    ['a@example.xn--p1ai', 'a@example.xn--p1ai'],
    ['Ana@Müller.de', 'ana@müller.de'],
    ['o’brien@example.ie', "o'brien@example.ie"],
  ]) {
    test(`reads ${JSON.stringify(input)}`, () => assert.equal(emailSchema.parse(input), expected));
  }

  for (const input of [
    'ana',
    'ana@example',
    'ana..b@example.com',
    'ana@example..com',
    'ana@eve@example.com',
    'ana,eve@example.com',
    'ana;eve@example.com',
    'ana@example.com，eve.com',
    'club:ana@example.com',
    'Ana <ana@example.com>',
    '"ana"@example.com',
    'ana@example.com\r\nBcc: eve',
    'ana%example.org@example.com',
    '=?utf-8?q?eve=40?=@example.com',
  ]) {
    test(`refuses ${JSON.stringify(input)}`, () => assert.equal(emailSchema.safeParse(input).success, false));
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
