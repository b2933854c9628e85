import assert from 'node:assert/strict';
import { once } from 'node:events';
import { test } from 'node:test';
import { simpleParser } from 'mailparser';
import { SMTPServer } from 'smtp-server';
import { createSmtpMailer } from '../../../functions/smtpMailer.js';

const CREDENTIALS = { user: 'upcourt', pass: 'secret' };

async function startLoopbackServer(testContext, { serverOptions, connectionOptions } = {}) {
  const messages = [];
  const server = new SMTPServer({
    logger: false,
    onAuth({ username, password }, session, callback) {
      if (username === CREDENTIALS.user && password === CREDENTIALS.pass) callback(null, { user: username });
      else callback(new Error('Invalid credentials'));
    },
    async onData(stream, { envelope }, callback) {
      const recipients = envelope.rcptTo.map(({ address }) => address);
      messages.push({ ...(await simpleParser(stream)), recipients });
      callback();
    },
    ...serverOptions,
  });
  // A client that rejects the certificate resets the connection.
  server.on('error', () => {});
  const listener = server.listen(0, '127.0.0.1');
  await once(listener, 'listening');
  testContext.after(() => server.close());

  const mailer = createSmtpMailer({
    from: 'Upcourt <hello@example.com>',
    connection: {
      host: '127.0.0.1',
      port: listener.address().port,
      auth: CREDENTIALS,
      // smtp-server's built-in certificate is self-signed.
      tls: { rejectUnauthorized: false },
      ...connectionOptions,
    },
  });
  return { mailer, messages };
}

test('delivers non-ASCII text and markup unchanged, as plain text', async (testContext) => {
  const { mailer, messages } = await startLoopbackServer(testContext);
  await mailer.send('ana@example.com', 'Inês won 6–4', '<b>Inês</b>\n.\nwon');
  const [{ recipients, from, subject, text, html }] = messages;
  assert.deepEqual(
    [recipients, from.value[0].address, subject, text.trimEnd(), html],
    [['ana@example.com'], 'hello@example.com', 'Inês won 6–4', '<b>Inês</b>\n.\nwon', false],
  );
});

test('an address with every allowed symbol is one recipient', async (testContext) => {
  const { mailer, messages } = await startLoopbackServer(testContext);
  const address = "tom&ana#$'*+/=^_`{|}~-@example.com";
  await mailer.send(address, 'Subject', 'Body');
  assert.deepEqual(messages[0].recipients, [address]);
});

test('a line break in the subject injects no header', async (testContext) => {
  const { mailer, messages } = await startLoopbackServer(testContext);
  await mailer.send('ana@example.com', 'Hello\r\nBcc: eve@example.com', 'Body');
  assert.deepEqual(messages[0].recipients, ['ana@example.com']);
  assert.equal(messages[0].headers.has('bcc'), false);
});

for (const to of ['ana@example.com\r\nBcc: eve@example.com', 'ana@example.com, eve@example.com']) {
  test(`rejects the recipient ${JSON.stringify(to)}`, async (testContext) => {
    const { mailer } = await startLoopbackServer(testContext);
    await assert.rejects(mailer.send(to, 'Subject', 'Body'), { name: 'ZodError' });
  });
}

for (const [description, options, expectedCode] of [
  ['offers no TLS', { serverOptions: { disabledCommands: ['STARTTLS'] } }, 'ETLS'],
  ['has an untrusted certificate', { connectionOptions: { tls: {} } }, 'ESOCKET'],
  ['refuses the password', { connectionOptions: { auth: { ...CREDENTIALS, pass: 'wrong' } } }, 'EAUTH'],
]) {
  test(`rejects when the server ${description}`, async (testContext) => {
    const { mailer } = await startLoopbackServer(testContext, options);
    await assert.rejects(mailer.send('ana@example.com', 'Subject', 'Body'), { code: expectedCode });
  });
}

test('rejects with the reply code when the server refuses the recipient', async (testContext) => {
  const onRcptTo = (address, session, callback) => callback(new Error('No such user'));
  const { mailer } = await startLoopbackServer(testContext, { serverOptions: { onRcptTo } });
  await assert.rejects(mailer.send('ana@example.com', 'Subject', 'Body'), { responseCode: 550 });
});
