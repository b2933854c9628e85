import { findEntry } from '../../../functions/domain/standings.js';
import { withMatchCommands } from '../../support/ladderClub.js';
import { createTestClub } from '../../support/testClub.js';

/** Returns context overrides that set the server's clock to `isoTime`. */
export const setClock = (isoTime) => ({ now: Date.parse(isoTime) });

/** Returns a club whose clock is fixed on 1 March 2027, the first day of a season that ends on 30 May. */
export async function createFixedClub(backend, playerCount) {
  const club = withMatchCommands(
    await createTestClub(backend, { playerCount, ...setClock('2027-03-01T10:00Z') }),
  );
  const { season } = await club.readStandings();
  const readEntry = async (userId) => findEntry(await club.readStandings(), userId);
  const runAsOrganizer = (commandName, data, overrides) =>
    club.runCommand(club.organizerId, commandName, data, overrides);
  return { ...club, seasonId: season.id, readEntry, runAsOrganizer };
}
