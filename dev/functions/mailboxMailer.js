import { existsSync } from 'node:fs';
import { appendFile, mkdir, readFile } from 'node:fs/promises';
import { dirname, join } from 'node:path';
import { fileURLToPath } from 'node:url';

const MAIL_DIRECTORY = fileURLToPath(new URL('../../.build/mail', import.meta.url));

const getMailboxPath = (address) => join(MAIL_DIRECTORY, `${address.replace(/[^\w@.+-]/g, '_')}.txt`);

/** A Mailer that appends each message to `.build/mail/<address>.txt`. */
export const createMailboxMailer = () => ({
  async send(to, subject, body) {
    const mailboxPath = getMailboxPath(to);
    await mkdir(dirname(mailboxPath), { recursive: true });
    await appendFile(mailboxPath, `Date: ${new Date().toISOString()}\nSubject: ${subject}\n\n${body}\n\n`);
  },
});

/** Returns the last sign-in code sent to `address`, or null. */
export async function readLatestCode(address) {
  const mailboxPath = getMailboxPath(address);
  if (!existsSync(mailboxPath)) return null;
  const mailbox = await readFile(mailboxPath, 'utf8');
  return mailbox.match(/(?<=^Subject: )\d{6}(?= is your)/gm)?.at(-1) ?? null;
}
