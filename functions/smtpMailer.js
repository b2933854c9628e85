import { createTransport } from 'nodemailer';
import { asciiEmailSchema } from './handlers/accounts/asciiEmail.js';

const IMPLICIT_TLS_PORT = 465;
// Nodemailer's defaults exceed a function's 60-second timeout.
const TIMEOUTS = {
  dnsTimeout: 10_000,
  connectionTimeout: 10_000,
  greetingTimeout: 10_000,
  socketTimeout: 20_000,
};

/**
 * @typedef {object} Mailer
 * @property {(to: string, subject: string, body: string) => Promise<void>} send
 *   Sends plain text to one address. If the message is not accepted, rejects with an error that has
 *   Nodemailer's `code` and, after an SMTP reply, its `responseCode`.
 */

/**
 * `connection` holds Nodemailer's SMTP options: `host`, `port` and `auth`. TLS is mandatory.
 * @returns {Mailer}
 */
export function createSmtpMailer({ from, connection }) {
  const transport = createTransport({
    ...TIMEOUTS,
    ...connection,
    secure: connection.port === IMPLICIT_TLS_PORT,
    requireTLS: true,
  });

  return {
    async send(to, subject, body) {
      // Nodemailer would parse an unvalidated `to` as a list of recipients.
      await transport.sendMail({ from, to: asciiEmailSchema.parse(to), subject, text: body });
    },
  };
}
