import { MATCH_DEADLINES } from '../../domain/matches.js';
import { saveMatch } from './matchDocuments.js';
import { storePassedDeadlines } from './storePassedDeadlines.js';

const saveStatus = (context, match, status) => saveMatch(context, { ...match, status });

export const confirmMatches = {
  schedule: 'every 15 minutes',
  run: (context) =>
    storePassedDeadlines(context, { collectionName: 'matches', deadlines: MATCH_DEADLINES, saveStatus }),
};
