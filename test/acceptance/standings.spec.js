import { addDays, DAY_MS, getLocalDate } from '../../functions/domain/time.js';
import { withMatchCommands } from '../support/ladderClub.js';
import { createTestClub } from '../support/testClub.js';
import { expect, test } from './support/fixtures.js';
import { getButton, getSheet, getText } from './support/locators.js';

const PLAYER_NAMES = ['Ana Alves', 'Ben Braun', 'Cleo Cruz', 'Dev Desai', 'Eva Eder'];

const getChallengeButtons = (page) => page.getByRole('button', { name: /^Challenge/ });

const getRankingRow = (page, namePrefix) => page.getByRole('button', { name: new RegExp(`^${namePrefix}`) });

test('acceptance check 2: challenge eligibility', async ({ backend, openApp }) => {
  const club = await createTestClub(backend, { playerNames: PLAYER_NAMES });
  const page = await openApp(club.playerIds[4], '/Tabs/Rankings');

  await expect(getRankingRow(page, '3rd, Cleo Cruz')).toBeVisible();
  await expect(getRankingRow(page, '5th, Eva Eder · You')).toBeVisible();
  await expect(getChallengeButtons(getRankingRow(page, '4th, Dev Desai').locator('..'))).toHaveText(
    'Challenge',
  );
  await expect(getChallengeButtons(page)).toHaveCount(1);

  await page.getByRole('tab', { name: /^Overall/ }).click();
  await expect(getRankingRow(page, '1st, Olga Organizer')).toBeAttached();
  await expect(getChallengeButtons(page)).toHaveAccessibleName('Challenge: Dev Desai');

  await getButton(page, 'How rankings work').click();
  await expect(getSheet(page)).toContainText('Challenge the player directly above you.');
});

test('acceptance check 11: season trend', async ({ backend, openApp }) => {
  const foundedAt = Date.now() - 20 * DAY_MS;
  const setDay = (dayIndex) => ({ now: foundedAt + dayIndex * DAY_MS });
  const club = withMatchCommands(await createTestClub(backend, { playerCount: 2, now: foundedAt }));
  const {
    organizerId,
    playerIds: [opponentId, userId],
  } = club;
  const startDate = getLocalDate(foundedAt, 'UTC');
  const firstSeason = { seasonId: (await club.readStandings()).season.id };
  const secondSeason = { seasonId: 'second', name: 'Season 2', startDate, endDate: addDays(startDate, 60) };

  await club.winChallenge(userId, opponentId);
  await club.runCommand(organizerId, 'standings.closeSeason', firstSeason, setDay(5));
  await club.runCommand(organizerId, 'standings.saveSeason', secondSeason, setDay(5));
  await club.runCommand(organizerId, 'standings.startSeason', secondSeason, setDay(5));
  await club.winChallenge(opponentId, userId, setDay(6));
  await club.runCommand(organizerId, 'standings.closeSeason', secondSeason, setDay(10));
  const readSummary = ({ seasonId }) => club.readDocument(`players/${userId}/seasonSummaries`, seasonId);
  expect(await readSummary(firstSeason)).toMatchObject({ finalOverallPos: 1, wins: 1, losses: 0 });
  expect(await readSummary(secondSeason)).toMatchObject({ finalOverallPos: 2, wins: 0, losses: 1 });

  const page = await openApp(userId, `/PlayerProfile?userId=${userId}`);
  const chart = page.getByRole('img', { name: 'Final overall position: Season 1 1st, Season 2 2nd' });
  const points = chart.locator('circle');
  await expect(points).toHaveCount(2);
  expect((await points.first().boundingBox()).y).toBeLessThan((await points.last().boundingBox()).y);

  await page.getByRole('radio', { name: 'Win rate' }).click();
  await expect(page.getByRole('img', { name: 'Win rate: Season 1 100%, Season 2 0%' })).toBeVisible();
});

test('Rankings opens at the viewer’s row, follows results live, and finds a player by name', async ({
  backend,
  openApp,
}) => {
  const playerNames = ['Inês Rocha', ...Array.from({ length: 19 }, (_, index) => `Player ${index + 2}`)];
  const club = withMatchCommands(await createTestClub(backend, { playerNames }));
  const [opponentId, userId] = club.playerIds.slice(-2);
  const page = await openApp(userId, '/Tabs/Rankings');
  await expect(getRankingRow(page, '20th, Player 20 · You')).toBeInViewport();

  await club.winChallenge(userId, opponentId);
  await expect(
    getRankingRow(page, '19th, Player 20 · You, 10 points, 1 win, 0 losses, up 1'),
  ).toBeInViewport();

  await getButton(page, 'Find a player').click();
  await page.getByRole('searchbox').fill('ines');
  await expect(getRankingRow(page, '\\d+\\w\\w, ')).toHaveAccessibleName(/^1st, Inês Rocha/);
});

test('a player goes away from their profile, and comes back from Rankings', async ({ backend, openApp }) => {
  const club = await createTestClub(backend, { playerNames: PLAYER_NAMES.slice(0, 3) });
  const page = await openApp(club.playerIds[1], '/Tabs/Rankings');
  await getRankingRow(page, '2nd, Ben Braun').click();
  await page.getByRole('button', { name: /^Going away/ }).click();
  await getButton(page, 'Set me away').click();
  await expect(getText(page, 'Come back, or change the date')).toBeVisible();
  await getButton(page, 'Back').click();
  await expect(getRankingRow(page, '2nd, Cleo Cruz')).toBeVisible();
  await expect(getChallengeButtons(page)).toHaveCount(0);

  await getButton(page, 'Come back').click();
  await getButton(page, 'I’m back').click();
  await expect(getRankingRow(page, '2nd, Ben Braun')).toBeVisible();
});

test('an organizer enters the club’s order, and is warned when the ladder moves meanwhile', async ({
  backend,
  openApp,
}) => {
  const club = withMatchCommands(await createTestClub(backend, { playerNames: PLAYER_NAMES.slice(0, 4) }));
  const [ana, ben, cleo, dev] = club.playerIds;
  const page = await openApp(club.organizerId, '/LadderEditor');
  await page.getByRole('button', { name: /^Class A/ }).click();
  await page.getByRole('tab', { name: 'Tap in order' }).click();
  await page.getByRole('checkbox', { name: /Dev Desai/ }).click();
  await page.getByRole('checkbox', { name: /Cleo Cruz/ }).click();

  await club.winChallenge(ben, ana);
  await expect(getText(page, 'The ladder changed while you were editing.')).toBeVisible();
  await getButton(page, 'Save order').click();
  await expect(getText(page, 'Order saved.')).toBeVisible();
  expect(await club.readLadderIds()).toEqual([dev, cleo, ana, ben]);
});

test('an organizer adds a class, and is told why one with players cannot be deleted', async ({
  backend,
  openApp,
}) => {
  const club = await createTestClub(backend);
  const page = await openApp(club.organizerId, '/Classes');
  await getButton(page, 'Add a class').click();
  await getSheet(page).getByLabel('Name').fill('Juniors');
  await getButton(page, 'Save').click();
  await expect(getButton(page, 'Move Juniors up')).toBeVisible();

  await page.getByRole('button', { name: /^Class A/ }).click();
  await getButton(page, 'Delete').click();
  await expect(getSheet(page).getByRole('alert')).toContainText('Class A has 2 players.');
});

test('an organizer moves a class up', async ({ backend, openApp }) => {
  const club = await createTestClub(backend);
  await club.runCommand(club.organizerId, 'standings.saveClass', { classId: 'juniors', name: 'Juniors' });
  const page = await openApp(club.organizerId, '/Classes');

  await getButton(page, 'Move Juniors up').click();
  await expect(getButton(page, /\d players?$/)).toHaveText([/^Juniors/, /^Class A/]);
});

test('an organizer closes an ended season after its preview, and starts the next', async ({
  backend,
  openApp,
}) => {
  const now = Date.now() - 100 * DAY_MS;
  const club = withMatchCommands(
    await createTestClub(backend, { playerNames: PLAYER_NAMES.slice(0, 2), now }),
  );
  await club.winChallenge(club.playerIds[1], club.playerIds[0]);
  const page = await openApp(club.organizerId, '/Seasons');
  await expect(getText(page, 'Season 1 ended on')).toBeVisible();

  await getButton(page, 'Close Season 1').click();
  await expect(getText(page, 'First overall: Ben Braun')).toBeVisible();
  await getButton(page, 'Close season').click();
  await getButton(page, 'Add a season').click();
  await page.getByLabel('Name').fill('Summer');
  await getButton(page, 'Save season').click();
  await getButton(page, 'Start Summer').click();
  await getButton(page, 'Start season').click();
  await expect(getButton(page, 'Close Summer')).toBeVisible();

  await page.getByRole('button', { name: /^Season 1/ }).click();
  await expect(getRankingRow(page, '1st, Ben Braun, 10 points')).toBeVisible();
});
