import { createUser } from '../../dev/demo/members.js';
import { GLOSSARY_ROWS } from '../../utils/guide/glossaryIndex.js';
import { createTestClub } from '../support/testClub.js';
import { expect, test } from './support/fixtures.js';
import { getButton, getText, openTab } from './support/locators.js';
import { failBackendRequests, hangBackendRequests, relaunchApp, waitUntilCached } from './support/network.js';

const getHeading = (page, name) => page.getByRole('heading', { name, exact: true });
const pressRow = (page, name) => page.getByRole('button', { name }).click();
const searchFor = (page, text) => page.getByRole('searchbox', { name: 'Search the guide' }).fill(text);

async function openGuideWithoutArena({ backend, openApp }) {
  const userId = await createUser(backend, { displayName: 'Nina Novak' });
  return openApp(userId, '/Tabs/Guide');
}

const NETWORK_FAULTS = { failing: failBackendRequests, hanging: hangBackendRequests };

for (const [faultName, injectFault] of Object.entries(NETWORK_FAULTS)) {
  test(`acceptance check 7: offline guide, with every request ${faultName}`, async ({ backend, openApp }) => {
    const club = await createTestClub(backend, { playerNames: ['Ana Alves'] });
    const onlinePage = await openApp(club.playerIds[0]);
    await waitUntilCached(onlinePage, 'Ana Alves');
    await injectFault(onlinePage);
    const page = await relaunchApp(onlinePage);

    await openTab(page, 'Guide');
    await searchFor(page, 'let');
    await expect(page.getByRole('button', { name: /^Let Glossary/ })).toBeVisible();
    await pressRow(page, /^Lets and the unready receiver Rules/);

    await expect(getText(page, 'In short', { exact: true })).toBeVisible();
    await expect(getText(page, /offline/i)).toHaveCount(0);
  });
}

test('a search with no results leads to a ruling in three taps', async ({ backend, openApp }) => {
  const page = await openGuideWithoutArena({ backend, openApp });
  await searchFor(page, 'zzqqx');
  await expect(getHeading(page, 'Where to look')).toBeVisible();

  await pressRow(page, 'Whose point?');
  await pressRow(page, 'A distraction');
  await pressRow(page, 'A ball rolled on from another court');

  await expect(getHeading(page, 'Let: replay the point')).toBeVisible();
  await expect(getText(page, 'Rule 23', { exact: true })).toBeVisible();
  await pressRow(page, 'Lets and the unready receiver');
  await expect(getHeading(page, 'Lets and the unready receiver')).toBeVisible();
});

test('the scoreboard follows a tiebreak to its change of ends, and undoes it', async ({
  backend,
  openApp,
}) => {
  const page = await openGuideWithoutArena({ backend, openApp });
  const call = page.getByRole('status', { name: 'The call' });
  await pressRow(page, 'Learn to score');
  await getButton(page, 'A tiebreak').click();

  for (const name of ['Alex', 'Billie', 'Alex', 'Alex', 'Billie', 'Alex'])
    await getButton(page, `Point ${name}`).click();
  await expect(call).toContainText('4–2, Alex');
  await expect(page.getByRole('img', { name: 'Billie serves from the right' })).toBeVisible();
  await expect(getText(page, 'Change ends, no rest')).toBeVisible();

  await getButton(page, 'Undo last point').click();
  await expect(call).toContainText('3–2, Alex');
  await expect(getText(page, 'Stay at these ends')).toBeVisible();
});

test('the glossary index brings the last entry clear of the tab bar', async ({ backend, openApp }) => {
  const { letter, article } = GLOSSARY_ROWS.at(-1);
  const page = await openGuideWithoutArena({ backend, openApp });
  await pressRow(page, /^Glossary/);
  await getButton(page, `Jump to ${letter}`).click();

  const entry = page.getByRole('button', { name: new RegExp(`^${article.title}`) });
  const tabBarBox = await page.getByRole('tablist').boundingBox();
  await expect(entry).toBeInViewport();
  await expect.poll(() => entry.boundingBox().then(({ y, height }) => y + height)).toBeLessThan(tabBarBox.y);
});
