import { deleteQueryResults } from '../../functions/handlers/accounts/deleteQueryResults.js';
import { seedClub } from './arenas.js';
import { seedBookings } from './booking.js';
import { seedSeasons } from './matches.js';
import { seedTournaments } from './tournaments.js';

/** Creates the demo club through the real handlers, and deletes the notifications of its past events. */
export async function seedDemo(backend) {
  const club = await seedClub(backend, Date.now());
  await seedSeasons(backend, club);
  await seedBookings(backend, club);
  await seedTournaments(backend, club);
  await deleteQueryResults(backend.db.collectionGroup('notifications'));
}
