import { finishInterruptedDeletions } from './deleteAccount.js';
import { deleteQueryResults } from './deleteQueryResults.js';

const ROOT_COLLECTIONS = [
  'emailCodes',
  'rateLimits',
  'signInStates',
  'signInTickets',
  'deletedUsers',
  'notifications',
];
const ARENA_COLLECTIONS = ['slots', 'days'];

export const deleteExpiredDocuments = {
  schedule: 'every 60 minutes',
  async run(context) {
    const collections = [
      ...ROOT_COLLECTIONS.map((name) => context.db.collection(name)),
      ...ARENA_COLLECTIONS.map((name) => context.db.collectionGroup(name)),
    ];
    await Promise.all(
      collections.map((collection) => deleteQueryResults(collection.where('expiresAt', '<=', context.now))),
    );
    await finishInterruptedDeletions(context);
  },
};
