import { DAY_MS } from '../../functions/domain/time.js';
import { createTestClub } from '../support/testClub.js';
import { createTestTournament } from '../support/testTournament.js';
import { expect, test } from './support/fixtures.js';
import { getButton, getSheet, getText } from './support/locators.js';

const PLAYER_NAMES = ['Ana Alves', 'Ben Braun', 'Cleo Costa', 'Dev Desai', 'Eva Engel', 'Finn Faber'];

async function confirmAction(page, label) {
  await getButton(page, label).click();
  await getButton(getSheet(page), label).click();
  await expect(getSheet(page)).toBeHidden();
}

test('acceptance check 6: bracket draw and advance', async ({ backend, openApp }) => {
  const club = await createTestClub(backend, { playerNames: PLAYER_NAMES });
  const { tournamentId } = await createTestTournament(club, {
    drawSize: 8,
    entrantIds: club.playerIds.toReversed(),
    now: Date.now() - 5 * DAY_MS,
  });
  const page = await openApp(club.organizerId, `/TournamentDetail?tournamentId=${tournamentId}`);

  await confirmAction(page, 'Generate draw');
  await expect(page.getByLabel('Quarter-final, match 1')).toContainText(/Ana Alves.*Bye/);
  await expect(page.getByLabel('Quarter-final, match 3')).toContainText(/Ben Braun.*Bye/);

  await page.getByLabel('Quarter-final, match 4').click();
  for (const setNumber of [1, 2]) {
    await page.getByLabel(`Set ${setNumber} games, Cleo Costa`).fill('4');
    await page.getByLabel(`Set ${setNumber} games, Finn Faber`).fill('6');
  }
  await getButton(page, 'Post result').click();
  await expect(page).toHaveURL(/MatchDetail/);
  await getButton(page, 'Back').click();

  await expect(page.getByLabel('Quarter-final, match 4')).toContainText('6–4 6–4');
  await expect(page.getByLabel('Semi-final, match 1')).toContainText(/Ana Alves.*To be decided/);
  await expect(page.getByLabel('Semi-final, match 2')).toContainText(/Ben Braun.*Finn Faber/);

  await backend.runCommand(club.playerIds[2], 'deleteAccount');
  await expect(page.getByLabel('Quarter-final, match 4')).toContainText(/Former player.*Finn Faber/);
});

test('a player enters a tournament and withdraws', async ({ backend, openApp }) => {
  const club = await createTestClub(backend, { playerNames: ['Ana Alves'] });
  const { tournamentId } = await createTestTournament(club);
  const page = await openApp(club.playerIds[0], `/TournamentDetail?tournamentId=${tournamentId}`);

  await getButton(page, 'Enter').click();
  await expect(getText(page, 'Ana Alves · You')).toBeVisible();
  await confirmAction(page, 'Withdraw');
  await expect(getText(page, 'Nobody has entered.')).toBeVisible();
});

test('an organizer creates a tournament, and draws a smaller size when too few enter', async ({
  backend,
  openApp,
}) => {
  const club = await createTestClub(backend, { playerCount: 3 });
  const page = await openApp(club.organizerId, '/ManageTournaments');

  await getButton(page, 'New tournament').click();
  await page.getByRole('textbox', { name: 'Name' }).fill('Club Cup');
  await getButton(page, 'Create tournament').click();
  await expect(getText(page, 'Draw of 8 · 0 entered')).toBeVisible();

  const [{ id: tournamentId }] = await club.listDocuments('tournaments');
  for (const userId of club.playerIds) await club.runCommand(userId, 'tournaments.enter', { tournamentId });
  await confirmAction(page, 'Close entries');
  await expect(getText(page, /A draw of 8 needs at least 5 entries/)).toBeVisible();
  await confirmAction(page, 'Generate a draw of 4');
  await expect(getText(page, 'Draw of 4 · 3 entered')).toBeVisible();
});
