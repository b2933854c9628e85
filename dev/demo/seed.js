import { runWithoutTriggers } from '../../test/emulator/launcher.js';
import { seedClub } from './arenas.js';

/** Creates the demo club through the real handlers. Its past events are not announced. */
export const seedDemo = (backend) =>
  runWithoutTriggers(async () => {
    await seedClub(backend, Date.now());
    await backend.db.recursiveDelete(backend.db.collection('notifications'));
  });
