import { createUser } from '../../dev/demo/members.js';
import { withMatchCommands } from '../support/ladderClub.js';
import { createTestClub } from '../support/testClub.js';
import { expect, test } from './support/fixtures.js';
import { getButton, getSheet, getText, openTab } from './support/locators.js';
import { waitUntilCached } from './support/network.js';

const createClub = (backend) => createTestClub(backend, { playerNames: ['Ana Alves', 'Ben Braun'] });

async function deleteAccount(page) {
  await getButton(page, 'Delete my account').click();
  await getButton(getSheet(page), 'Delete for good').click();
  await expect(getButton(page, 'E-mail me a code')).toBeVisible();
}

test('a new name shows in Rankings', async ({ backend, openApp }) => {
  const club = await createClub(backend);
  const page = await openApp(club.playerIds[0], '/EditProfile');
  await page.getByLabel('Name', { exact: true }).fill('  Ana   Conceição ');
  await page.getByLabel('Phone').fill('+351 (0) 912-345 678');
  await getButton(page, 'Save profile').click();
  await openTab(page, 'Rankings');
  await expect(getText(page, 'Ana Conceição')).toBeVisible();
});

test('a member’s Settings stores its switches and opens the arena finder', async ({ backend, openApp }) => {
  const [userId] = (await createClub(backend)).playerIds;
  const page = await openApp(userId, '/Settings');
  for (const name of ['Share my phone with opponents', 'Results', 'E-mail', 'Results']) {
    await page.getByRole('switch', { name }).click();
  }
  await expect
    .poll(async () => (await backend.db.doc(`users/${userId}`).get()).data())
    .toMatchObject({ sharePhone: true, mutedNotifications: ['email'] });

  await page.getByRole('button', { name: /^Find arenas/ }).click();
  await expect(page.getByRole('searchbox', { name: 'Search by city' })).toBeVisible();
});

test('a switch that fails to save returns to its stored position', async ({ backend, openApp }) => {
  const page = await openApp((await createClub(backend)).playerIds[0], '/Settings');
  await page.route(/documents:commit/, (route) => route.abort());
  await page.getByRole('switch', { name: 'Results' }).click();
  await expect(page.getByRole('alert')).toContainText('can’t be reached');
  await expect(page.getByRole('switch', { name: 'Results' })).toBeChecked();
});

test('after a deletion, the opponent’s history reads "Former player"', async ({ backend, openApp }) => {
  const club = await createClub(backend);
  const [opponentId, userId] = club.playerIds;
  const matchId = await withMatchCommands(club).proposeFriendly(userId, opponentId);
  await club.runCommand(opponentId, 'matches.agreeToFriendly', { matchId });

  await deleteAccount(await openApp(userId, '/DeleteAccount'));

  const opponentPage = await openApp(opponentId, `/PlayerProfile?userId=${opponentId}`);
  await openTab(opponentPage, 'Matches');
  await expect(getText(opponentPage, 'Former player').first()).toBeVisible();
  await expect(getText(opponentPage, 'Ben Braun')).toHaveCount(0);
  await openTab(opponentPage, 'Opponents');
  await expect(getText(opponentPage, 'Former player', { exact: true })).toBeVisible();
});

test('the last organizer picks a successor before deleting', async ({ backend, openApp }) => {
  const club = await createClub(backend);
  const page = await openApp(club.organizerId, '/DeleteAccount');
  await page.getByRole('button', { name: 'New organizer' }).click();
  await page.getByRole('radio', { name: 'Ben Braun' }).click();
  await deleteAccount(page);
  expect((await club.readMembership(club.playerIds[1])).role).toBe('organizer');
});

test('a deletion leaves nothing on the device, even if its reply is lost', async ({ backend, openApp }) => {
  const userId = await createUser(backend, { displayName: 'Ana Alves' });
  const page = await openApp(userId, '/DeleteAccount');
  await waitUntilCached(page, 'Ana Alves');
  // The request reaches the server, and the route is never fulfilled.
  await page.route('**/deleteAccount', (route) => route.fetch());
  await deleteAccount(page);
  const storedData = await page.evaluate(() => JSON.stringify([localStorage, sessionStorage]));
  expect(storedData).not.toMatch(new RegExp(`Ana Alves|${userId}`));
  await page.unrouteAll({ behavior: 'ignoreErrors' });
});
