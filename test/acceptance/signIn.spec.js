import { createUser } from '../../dev/demo/members.js';
import { readLatestCode } from '../../dev/functions/mailboxMailer.js';
import { getEmailCodeRef } from '../../functions/handlers/accounts/emailCodes.js';
import { createEmail, getWrongCode } from '../functions/accounts/signInFixtures.js';
import { expect, test } from './support/fixtures.js';
import { getButton, getText } from './support/locators.js';
import { relaunchApp, waitUntilCached } from './support/network.js';
import { requestCode, typeCode } from './support/steps.js';

async function openProvider(page, providerLabel) {
  const popupPromise = page.waitForEvent('popup');
  await getButton(page, `Continue with ${providerLabel}`).click();
  return popupPromise;
}

test('a new player types the e-mailed code, and is still signed in after a restart', async ({ openApp }) => {
  const email = createEmail();
  const page = await openApp(null);
  await requestCode(page, ` ${email.toUpperCase()} `);
  await typeCode(page, await readLatestCode(email));
  await page.getByLabel('Name').fill('Ana Alves');
  await getButton(page, 'Continue').click();
  await expect(page).toHaveURL(/ArenaFinder/);
  await waitUntilCached(page, 'Ana Alves');

  const relaunchedPage = await relaunchApp(page);
  await expect(relaunchedPage.getByRole('heading', { name: 'Welcome, Ana' })).toBeVisible();
});

test('a wrong code, an expired code and an unreachable server each have a message and a way on', async ({
  backend,
  openApp,
}) => {
  const email = createEmail();
  const page = await openApp(null);
  await requestCode(page, email);
  const code = await readLatestCode(email);

  await test.step('wrong', async () => {
    await typeCode(page, getWrongCode(code));
    await expect(page.getByRole('alert')).toContainText('That code isn’t right');
  });

  await test.step('expired', async () => {
    await getEmailCodeRef(backend, email).update({ expiresAt: Date.now() });
    await typeCode(page, code);
    await expect(page.getByRole('alert')).toContainText('That code has expired');
    await getButton(page, 'Send a new code').click();
    await expect(getText(page, 'We sent a new code')).toBeVisible();
  });

  await test.step('unreachable', async () => {
    await page.route('**/signIn', (route) => route.abort());
    await typeCode(page, await readLatestCode(email));
    await expect(page.getByRole('alert')).toContainText('can’t be reached');
    await page.unroute('**/signIn');
    await getButton(page, 'Sign in').click();
    await expect(page.getByRole('heading', { name: 'Set up your profile' })).toBeVisible();
  });
});

for (const providerLabel of ['Google', 'Apple']) {
  test(`${providerLabel} opens the existing account of the same address`, async ({ backend, openApp }) => {
    const email = createEmail();
    await createUser(backend, { displayName: 'Ben Braun', email });
    const page = await openApp(null);
    const popup = await openProvider(page, providerLabel);
    await popup.getByLabel('E-mail address').fill(email);
    await getButton(popup, 'Continue').click();
    await expect(page.getByRole('heading', { name: 'Welcome, Ben' })).toBeVisible();
  });
}

test('cancelling at the provider returns with no message', async ({ openApp }) => {
  const page = await openApp(null);
  const popup = await openProvider(page, 'Google');
  await Promise.all([popup.waitForEvent('close'), getButton(popup, 'Cancel').click()]);
  await expect(getButton(page, 'Continue with Google')).toBeEnabled();
  await expect(page.getByRole('alert')).toHaveCount(0);
});
