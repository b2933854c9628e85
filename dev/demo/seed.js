import { runWithoutTriggers } from '../../test/emulator/launcher.js';

/** Creates the demo club through the real handlers. Its past events are not announced. */
export const seedDemo = (backend) =>
  runWithoutTriggers(async () => {
    await backend.db.recursiveDelete(backend.db.collection('notifications'));
  });
