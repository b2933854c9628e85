import { finishInterruptedDeletions } from './deleteAccount.js';
import { deleteQueryResults } from './deleteQueryResults.js';

const ROOT_COLLECTIONS = ['emailCodes', 'rateLimits', 'signInStates', 'signInTickets', 'deletedUsers'];
const SUBCOLLECTIONS = ['slots', 'days', 'notifications'];

export const deleteExpiredDocuments = {
  schedule: 'every 60 minutes',
  async run(context) {
    const collections = [
      ...ROOT_COLLECTIONS.map((name) => context.db.collection(name)),
      ...SUBCOLLECTIONS.map((name) => context.db.collectionGroup(name)),
    ];
    await Promise.all(
      collections.map((collection) => deleteQueryResults(collection.where('expiresAt', '<=', context.now))),
    );
    await finishInterruptedDeletions(context);
  },
};
