import { randomUUID } from 'node:crypto';

export const createEmail = (domain = 'example.com') => `${randomUUID()}@${domain}`;

export const getWrongCode = (code) => (code === '000000' ? '000001' : '000000');

/** Runs `issueEmailCode`, and returns the code in the last mail. */
export async function requestCode(backend, email, overrides) {
  await backend.runCommand(null, 'issueEmailCode', { email, requestId: randomUUID() }, overrides);
  return backend.sentMail.at(-1).body.match(/\d{6}/)[0];
}

export const verifyCode = (backend, input, overrides) =>
  backend.runCommand(null, 'signIn.verifyEmailCode', { attemptId: randomUUID(), ...input }, overrides);

export const readTokenUserId = ({ customToken }) =>
  JSON.parse(Buffer.from(customToken.split('.')[1], 'base64url')).uid;

/** Returns the id of the user that a code sent to `email` signs in. */
export async function signInWithCode(backend, email) {
  const code = await requestCode(backend, email);
  return readTokenUserId(await verifyCode(backend, { email, code }));
}
