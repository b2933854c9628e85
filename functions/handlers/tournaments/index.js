import { cancelTournament } from './cancelTournament.js';
import { createTournament, updateTournament } from './details.js';
import { closeEntries, enterTournament, withdrawEntry } from './entries.js';
import { generateDraw } from './generateDraw.js';

export const tournamentsHandlers = {
  commands: {
    generateDraw,
    'tournaments.create': createTournament,
    'tournaments.update': updateTournament,
    'tournaments.enter': enterTournament,
    'tournaments.withdraw': withdrawEntry,
    'tournaments.closeEntries': closeEntries,
    'tournaments.cancel': cancelTournament,
  },
};
