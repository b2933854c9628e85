import { readLatestCode } from '../../dev/functions/mailboxMailer.js';
import { createEmail } from '../functions/accounts/signInFixtures.js';
import { dumpDatabase } from '../support/databaseDump.js';
import { expect, test } from './support/fixtures.js';
import { getButton, getSheet, getText, openTab } from './support/locators.js';
import { requestCode, typeCode, typeScore } from './support/steps.js';

async function signUp(page, displayName) {
  const email = createEmail();
  await requestCode(page, email);
  await typeCode(page, await readLatestCode(email));
  await page.getByLabel('Name').fill(displayName);
  await getButton(page, 'Continue').click();
  await expect(page.getByRole('heading', { name: 'Find an arena' })).toBeVisible();
}

async function goBack(page, screenCount) {
  for (let index = 0; index < screenCount; index += 1) await getButton(page, 'Back').click();
}

// Runs before the demo club is seeded, and uses no deep link: every document comes from a press on a screen.
test('a new club goes from sign-up to its first season trend', async ({ backend, openApp }) => {
  expect(await dumpDatabase(backend)).toEqual([]);
  const arenaName = 'Ibirapuera Tennis';
  const [organizerPage, playerPage] = await Promise.all([openApp(null), openApp(null)]);

  await test.step('two people sign up', async () => {
    await signUp(organizerPage, 'Ana Alves');
    await signUp(playerPage, 'Ben Braun');
  });

  await test.step('the first creates an arena', async () => {
    await getButton(organizerPage, 'Create arena').click();
    await organizerPage.getByLabel('Arena name').fill(arenaName);
    await organizerPage.getByLabel('Address').fill('Avenida do Parque 100');
    await getButton(organizerPage, /^City/).click();
    await getSheet(organizerPage).getByRole('searchbox').fill('sao paulo');
    await getButton(organizerPage, /^São Paulo/).click();
    await organizerPage.getByRole('radio', { name: 'Clay' }).click();
    await organizerPage.getByLabel('Number of courts').fill('2');
    await getButton(organizerPage, 'Create arena').click();
    await expect(getButton(organizerPage, /^Organizer console/)).toBeVisible();
  });

  await test.step('the second finds it and asks to join', async () => {
    await playerPage.getByRole('searchbox').fill('São Paulo');
    await playerPage.keyboard.press('Enter');
    await playerPage.getByRole('button', { name: arenaName }).click();
    await getButton(playerPage, 'Request to join').click();
    await expect(getButton(playerPage, 'Withdraw request')).toBeVisible();
  });

  await test.step('the organizer approves them into a class', async () => {
    await getButton(organizerPage, /^Organizer console/).click();
    await getButton(organizerPage, /^Members.*1 waiting/).click();
    await getButton(organizerPage, /^Ben Braun/).click();
    await organizerPage.getByRole('radio', { name: 'Class A' }).click();
    await getButton(organizerPage, 'Approve').click();
    await expect(getButton(organizerPage, /^Ben Braun.*Class A/)).toBeVisible();
    await goBack(organizerPage, 2);
    await getButton(playerPage, 'See the rankings').click();
    await expect(getButton(playerPage, /^2nd, Ben Braun · You/)).toBeVisible();
  });

  await test.step('the player books a court', async () => {
    await openTab(playerPage, 'Book');
    await playerPage.getByRole('radio').nth(2).click();
    await getButton(playerPage, 'Court 1, 09:00, Free').click();
    await getButton(getSheet(playerPage), 'Book').click();
    await expect(getButton(playerPage, 'Court 1, 09:00, Mine')).toBeVisible();
  });

  await test.step('the player challenges, and the organizer accepts', async () => {
    await openTab(playerPage, 'Rankings');
    await getButton(playerPage, /^Challenge/).click();
    await getButton(playerPage, 'Send challenge').click();
    await getButton(organizerPage, /Ben challenged you/).click();
    await getButton(organizerPage, /^Accept/).click();
  });

  await test.step('the player posts a win, and the organizer confirms it', async () => {
    await getButton(playerPage, 'Post result').click();
    await typeScore(playerPage, '6463');
    await getButton(playerPage, 'Post result').click();
    await getButton(organizerPage, 'See the result').click();
    await getButton(organizerPage, 'Confirm result').click();
    await expect(getText(playerPage, 'Confirmed', { exact: true })).toBeVisible();
    await goBack(organizerPage, 2);
  });

  await test.step('the organizer closes the season', async () => {
    await getButton(organizerPage, /^Organizer console/).click();
    await getButton(organizerPage, /^Seasons/).click();
    await getButton(organizerPage, 'Close Season 1').click();
    await expect(getText(organizerPage, 'First overall: Ben Braun')).toBeVisible();
    await getButton(organizerPage, 'Close season').click();
  });

  await test.step('the trend appears on the player’s profile', async () => {
    await goBack(playerPage, 2);
    await getButton(playerPage, /^1st, Ben Braun · You/).click();
    await expect(playerPage.getByRole('img', { name: 'Final overall position: Season 1 1st' })).toBeVisible();
  });
});
