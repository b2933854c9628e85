import { SignJWT } from 'jose';
import { createDevSettings, STAND_IN_PROVIDER } from './settings.js';

const renderPage = (content) => `<!doctype html>
<html lang="en">
  <meta name="viewport" content="width=device-width, initial-scale=1" />
  <title>Stand-in sign-in provider</title>
  <style>
    body { font: 16px system-ui; max-width: 360px; margin: 48px auto; padding: 0 20px }
    input, button { font: inherit; box-sizing: border-box; width: 100%; margin-top: 12px; padding: 12px }
  </style>
  ${content}
</html>`;

const ACCOUNT_FORM = `
  <h1>Stand-in provider</h1>
  <p>This page replaces Google and Apple in development. It treats any address as verified.</p>
  <form method="post">
    <label>E-mail address <input name="email" type="email" required autofocus /></label>
    <button>Continue</button>
    <button name="cancel" value="true" formnovalidate>Cancel</button>
  </form>`;

// `state` is hex and a JWT is base64url, so percent-encoding escapes a hostile value and alters no valid one.
const renderCallbackForm = (fields) => `
  <form method="post" action="${createDevSettings().socialSignInUrl}">
    ${Object.entries(fields)
      .map(([name, value]) => `<input type="hidden" name="${name}" value="${encodeURIComponent(value)}" />`)
      .join('')}
  </form>
  <script>document.forms[0].submit()</script>`;

const signIdToken = ({ email, nonce }) =>
  new SignJWT({ email, email_verified: true, hd: email.split('@')[1], nonce })
    .setProtectedHeader({ alg: 'HS256' })
    .setIssuer(STAND_IN_PROVIDER.issuer)
    .setAudience(STAND_IN_PROVIDER.clientId)
    .setSubject(Buffer.from(email.toLowerCase()).toString('hex'))
    .setExpirationTime('10m')
    .sign(STAND_IN_PROVIDER.keys);

/** An OpenID Connect authorization endpoint that supports only `response_mode=form_post`. */
export async function handleAuthorization({ method, query, body }, response) {
  if (method !== 'POST') {
    response.send(renderPage(ACCOUNT_FORM));
    return;
  }
  const outcome = body.cancel
    ? { error: 'access_denied' }
    : { id_token: await signIdToken({ email: body.email, nonce: query.nonce }) };
  response.send(renderPage(renderCallbackForm({ state: query.state, ...outcome })));
}
