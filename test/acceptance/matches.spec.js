import { withMatchCommands } from '../support/ladderClub.js';
import { parseSets } from '../support/scores.js';
import { createTestClub } from '../support/testClub.js';
import { expect, test } from './support/fixtures.js';
import { getButton, getSheet, getText, navigateTo } from './support/locators.js';
import { typeScore } from './support/steps.js';

const PLAYER_NAMES = ['Ana Alves', 'Ben Braun', 'Cleo Cruz', 'Dev Desai'];

async function createFixture(backend) {
  const club = withMatchCommands(await createTestClub(backend, { playerNames: PLAYER_NAMES }));
  const [, , cleoId, devId] = club.playerIds;
  return { club, cleoId, devId };
}

async function expectRankingRows(page, labels) {
  for (const name of labels) await expect(page.getByRole('button', { name })).toBeVisible();
}

test('acceptance check 1: a challenger’s win swaps the players', async ({ backend, openApp }) => {
  const { club, cleoId, devId } = await createFixture(backend);
  await club.createAcceptedChallenge(devId, cleoId);
  const [devPage, cleoPage] = await Promise.all(
    [devId, cleoId].map((userId) => openApp(userId, '/Tabs/Rankings')),
  );
  await expectRankingRows(cleoPage, ['3rd, Cleo Cruz · You, 0 points', '4th, Dev Desai, 0 points']);

  await devPage.getByRole('button', { name: 'Post result' }).click();
  await typeScore(devPage, '6463');
  await expect(getText(devPage, '4th to 3rd')).toBeVisible();
  await getButton(devPage, 'Post result').click();
  await expect(getText(devPage, 'Posted by you')).toBeVisible();
  await getButton(devPage, 'Back').click();

  await expectRankingRows(devPage, ['3rd, Dev Desai · You, 10 points', '4th, Cleo Cruz, 2 points']);
  await expectRankingRows(cleoPage, ['3rd, Dev Desai, 10 points', '4th, Cleo Cruz · You, 2 points']);
});

test('acceptance check 3: 7–6 without a tiebreak score', async ({ backend, openApp }) => {
  const { club, cleoId, devId } = await createFixture(backend);
  const page = await openApp(
    devId,
    `/ResultEntry?challengeId=${await club.createAcceptedChallenge(devId, cleoId)}`,
  );

  await typeScore(page, '6476');
  await getButton(page, 'Post result').click();

  await expect(getText(page, 'Set 2: 7–6 needs a tiebreak score.')).toBeVisible();
  await getButton(page, 'How a tiebreak works').click();
  await expect(page.getByRole('heading', { name: 'The tiebreak', exact: true })).toBeVisible();
  expect(await club.listDocuments('matches')).toEqual([]);
});

test('acceptance check 8: dispute reversal', async ({ backend, openApp }) => {
  const { club, cleoId, devId } = await createFixture(backend);
  const matchId = await club.winChallenge(devId, cleoId);
  const [page, organizerPage] = await Promise.all([
    openApp(cleoId, '/Tabs/Rankings'),
    openApp(club.organizerId, '/OrganizerQueue'),
  ]);
  await expectRankingRows(page, ['3rd, Dev Desai, 10 points', '4th, Cleo Cruz · You, 2 points']);

  await navigateTo(page, 'MatchDetail', { matchId });
  await getButton(page, 'Dispute').click();
  await getSheet(page).getByLabel('What’s wrong?').fill('We haven’t played yet');
  await getButton(getSheet(page), 'Send dispute').click();
  await expect(getText(page, 'Disputed by you')).toBeVisible();
  await getButton(page, 'Back').click();

  await expectRankingRows(page, ['3rd, Cleo Cruz · You, 0 points', '4th, Dev Desai, 0 points']);
  await expect(organizerPage.getByRole('button', { name: 'Dev Desai beat Cleo Cruz' })).toContainText(
    'We haven’t played yet',
  );
});

test('a failed post keeps the typed score, and posting again stores it', async ({ backend, openApp }) => {
  const { club, cleoId, devId } = await createFixture(backend);
  const challengeId = await club.createAcceptedChallenge(devId, cleoId);
  const page = await openApp(cleoId, `/ResultEntry?challengeId=${challengeId}`);
  await page.route('**/postResult', (route) => route.abort(), { times: 1 });

  await typeScore(page, '7-6 (12-10) 3-6 6-4');
  await getButton(page, 'Post result').click();
  await expect(getText(page, /can’t be reached/)).toBeVisible();
  await getButton(page, 'Post result').click();

  await expect(getText(page, 'Posted by you')).toBeVisible();
  expect(await club.readDocument('matches', challengeId)).toMatchObject({
    winnerId: cleoId,
    sets: parseSets('6-7(10-12) 6-3 4-6'),
  });
});

test('an organizer corrects a disputed result from the queue', async ({ backend, openApp }) => {
  const { club, cleoId, devId } = await createFixture(backend);
  const matchId = await club.winChallenge(devId, cleoId);
  await club.runCommand(cleoId, 'disputeMatch', { matchId, reason: 'Dev never came' });
  const page = await openApp(club.organizerId, '/OrganizerQueue');

  await page.getByRole('button', { name: 'Dev never came' }).click();
  await getButton(page, 'Correct result').click();
  await page.getByRole('radio', { name: 'Walkover' }).click();
  await page.getByRole('radio', { name: 'Dev Desai' }).click();
  await getButton(page, 'Save result').click();

  await expect(getText(page, 'Corrected by you, as organizer')).toBeVisible();
  expect(await club.readDocument('matches', matchId)).toMatchObject({
    status: 'confirmed',
    walkover: true,
    winnerId: cleoId,
  });
});
