import { defineInt, defineSecret, defineString, projectID } from 'firebase-functions/params';

const MIN_HASH_KEY_LENGTH = 32;

const region = defineString('REGION', { description: 'Region of every function', default: 'us-central1' });
const mailFrom = defineString('MAIL_FROM', { description: 'Sender, as in: Upcourt <hello@example.com>' });
const smtpHost = defineString('SMTP_HOST', { description: 'Host name of the SMTP server' });
const smtpPort = defineInt('SMTP_PORT', { description: '465 for TLS, or a STARTTLS port', default: 587 });
const smtpUser = defineString('SMTP_USER', { description: 'User name at the SMTP server' });
const googleClientId = defineString('GOOGLE_CLIENT_ID', {
  description: 'OAuth web client ID, or empty for no Google sign-in',
  default: '',
});
const appleServicesId = defineString('APPLE_SERVICES_ID', {
  description: 'Services ID, or empty for no Apple sign-in',
  default: '',
});
const smtpPassword = defineSecret('SMTP_PASSWORD');
const codeHashKey = defineSecret('CODE_HASH_KEY');

const REQUIRED_PARAMETERS = [region, mailFrom, smtpHost, smtpPort, smtpUser, smtpPassword, codeHashKey];

// The default of 80 concurrent calls would exceed the memory, if each held the standings of a full arena.
export const FUNCTION_OPTIONS = {
  region,
  memory: '256MiB',
  concurrency: 20,
  secrets: [smtpPassword, codeHashKey],
};

function validateParameters() {
  const missingNames = REQUIRED_PARAMETERS.filter((parameter) => !parameter.value()).map(({ name }) => name);
  if (missingNames.length)
    throw new Error(`Missing function settings: ${missingNames.join(', ')}. See docs/deploying-server.md.`);
  if (codeHashKey.value().length < MIN_HASH_KEY_LENGTH)
    throw new Error(`CODE_HASH_KEY must have at least ${MIN_HASH_KEY_LENGTH} characters.`);
}

/** Parameter values exist only at run time, so call this from a handler. */
export function readSettings() {
  validateParameters();
  return {
    mail: {
      from: mailFrom.value(),
      connection: {
        host: smtpHost.value(),
        port: smtpPort.value(),
        auth: { user: smtpUser.value(), pass: smtpPassword.value() },
      },
    },
    codeHashKey: codeHashKey.value(),
    socialSignInUrl: `https://${region.value()}-${projectID.value()}.cloudfunctions.net/socialSignIn`,
    appUrlPattern: /^upcourt:\/\/sign-in$/,
    providers: { google: { clientId: googleClientId.value() }, apple: { clientId: appleServicesId.value() } },
  };
}
