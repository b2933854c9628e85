import { runWithoutTriggers } from '../../test/emulator/launcher.js';
import { seedClub } from './arenas.js';
import { seedBookings } from './booking.js';
import { seedSeasons } from './matches.js';
import { seedTournaments } from './tournaments.js';

/** Creates the demo club through the real handlers. Its past events are not announced. */
export const seedDemo = (backend) =>
  runWithoutTriggers(async () => {
    const club = await seedClub(backend, Date.now());
    await seedSeasons(backend, club);
    await seedBookings(backend, club);
    await seedTournaments(backend, club);
    await backend.db.recursiveDelete(backend.db.collection('notifications'));
  });
