import { createTestClub } from '../support/testClub.js';
import { drawTestTournament } from '../support/testTournament.js';
import { expect, test } from './support/fixtures.js';
import { getButton, getText } from './support/locators.js';

test('a notice arrives while the app is open, and opens its screen', async ({ backend, openApp }) => {
  const club = await createTestClub(backend, { playerNames: ['Ana Alves', 'Ben Braun', 'Cleo Costa'] });
  const tournament = await drawTestTournament(club);
  const page = await openApp(club.playerIds[2], `/TournamentDetail?tournamentId=${tournament.tournamentId}`);
  await expect(getText(page, 'You play Ben Braun')).toBeVisible();

  const matchId = await tournament.postWin(1, 2);
  await expect(getText(page, /^Ben Braun posted your result/)).toBeVisible();
  await getButton(page, 'Open').click();

  await expect(page).toHaveURL(`/MatchDetail?matchId=${matchId}`);
});
