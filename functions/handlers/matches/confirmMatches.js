import { MATCH_DEADLINES } from '../../domain/matches.js';
import { storePassedDeadlines } from './storePassedDeadlines.js';

export const confirmMatches = {
  schedule: 'every 15 minutes',
  run: (context) => storePassedDeadlines(context, { collectionName: 'matches', deadlines: MATCH_DEADLINES }),
};
