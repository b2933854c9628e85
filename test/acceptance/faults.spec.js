import { withMatchCommands } from '../support/ladderClub.js';
import { createTestClub } from '../support/testClub.js';
import { expect, test } from './support/fixtures.js';
import { getButton, getSheet, getText, navigateTo, openTab } from './support/locators.js';
import { failBackendRequests, relaunchApp, waitUntilCached } from './support/network.js';

const OFFLINE_BANNER = /^Offline, updated at \d\d:\d\d/;

const readStoredText = (page) =>
  page.evaluate(() => JSON.stringify([{ ...localStorage }, { ...sessionStorage }]));

let club;
let anaId;
let benId;

test.beforeEach(async ({ backend }) => {
  club = withMatchCommands(await createTestClub(backend, { playerNames: ['Ana Alves', 'Ben Brown'] }));
  [anaId, benId] = club.playerIds;
});

test('rankings and history show their saved copy after a fresh launch offline', async ({ openApp }) => {
  await club.winChallenge(benId, anaId);
  const onlinePage = await openApp(benId, `/PlayerProfile?userId=${benId}`);
  await waitUntilCached(onlinePage, '"pages":[[{');
  await failBackendRequests(onlinePage);

  const page = await relaunchApp(onlinePage);

  await openTab(page, 'Rankings');
  await expect(page.getByRole('button', { name: /^1st, Ben Brown/ })).toBeVisible();
  await expect(getText(page, OFFLINE_BANNER)).toBeVisible();
  await navigateTo(page, 'PlayerProfile', { userId: benId });
  await openTab(page, 'Matches');
  await expect(getText(page, OFFLINE_BANNER)).toBeVisible();
  await getText(page, /Beat Ana Alves/).click();
  await expect(getText(page, 'Posted by')).toBeVisible();
});

test('a form is disabled while the connection is down, and keeps its input', async ({ openApp }) => {
  const page = await openApp(benId, '/ChallengeNew');
  await page.getByRole('radio').nth(3).click();
  await page.getByRole('checkbox', { name: '18:00' }).click();

  await page.context().setOffline(true);
  await expect(getText(page, 'You’re offline. Connect to make changes.')).toBeVisible();
  await expect(getButton(page, 'Send challenge')).toBeDisabled();
  await page.context().setOffline(false);
  await getButton(page, 'Send challenge').click();

  await expect(getText(page, 'Times offered', { exact: true })).toBeVisible();
  await expect(getText(page, /^\w{3} \d+ \w{3}, 18:00$/)).toBeVisible();
});

test('a lost reply leaves one challenge, which the screen shows', async ({ openApp }) => {
  const page = await openApp(benId, '/ChallengeNew');
  await page.route('**/us-central1/challenges', async (route) => {
    await route.fetch();
    await route.abort();
  });

  await getButton(page, 'Send challenge').click();

  await expect(getButton(page, 'View challenge')).toBeVisible();
  expect(await club.listDocuments('challenges')).toHaveLength(1);
});

test('a member who is removed while the app is open loses the screens and the saved copy', async ({
  openApp,
}) => {
  const page = await openApp(benId, `/PlayerProfile?userId=${anaId}`);
  await waitUntilCached(page, 'Ana Alves');

  await club.runCommand(club.organizerId, 'arenas.removeMember', { userId: benId });

  await expect(getButton(page, 'Find an arena')).toBeVisible();
  await expect.poll(() => readStoredText(page)).not.toContain('Ana Alves');
});

test('a removed member who is approved again gets the screens back without a restart', async ({
  openApp,
}) => {
  const page = await openApp(benId);
  await expect(getButton(page, 'Challenge')).toBeVisible();
  await club.runCommand(club.organizerId, 'arenas.removeMember', { userId: benId });
  await expect(getButton(page, 'Find an arena')).toBeVisible();

  await club.runCommand(benId, 'arenas.requestToJoin');
  await club.runCommand(club.organizerId, 'arenas.approveMember', { userId: benId, classId: club.classId });

  await expect(getButton(page, 'Challenge')).toBeVisible();
});

test('a second account on the same phone finds nothing of the first', async ({ openApp }) => {
  const page = await openApp(benId, '/Settings');
  await waitUntilCached(page, 'Ana Alves');

  await page.getByRole('button', { name: 'Sign out' }).click();
  await getButton(getSheet(page), 'Sign out').click();
  await page.getByRole('button', { name: /Noah/ }).click();

  await expect(getButton(page, 'Find an arena')).toBeVisible();
  await waitUntilCached(page, 'Noah Fischer');
  expect(await readStoredText(page)).not.toMatch(/Ben Brown|Ana Alves/);
});
