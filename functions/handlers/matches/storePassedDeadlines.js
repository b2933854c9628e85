import { getStatusAt } from '../../domain/deadlines.js';
import { getArenaId } from '../core/documents.js';
import { runTransaction } from '../core/transaction.js';

const PAGE_SIZE = 25;

function storeCurrentStatus(jobContext, ref, { deadlines, saveStatus }) {
  return runTransaction({ ...jobContext, arena: { id: getArenaId(ref) } }, async (context) => {
    // A command, or another run of the job, can have changed the record since the query.
    const record = await context.transaction.getDocument(ref);
    if (!record) return;
    const status = getStatusAt(record, deadlines, context.now);
    if (status !== record.status) await saveStatus(context, record, status);
  });
}

/** Stores the current status of each document of `collectionName`, in every arena, whose deadline has passed. */
export async function storePassedDeadlines(context, { collectionName, ...options }) {
  for (const [status, { field }] of Object.entries(options.deadlines)) {
    const overdueQuery = context.db
      .collectionGroup(collectionName)
      .where('status', '==', status)
      .where(field, '<', context.now)
      .limit(PAGE_SIZE);

    let page;
    do {
      page = await overdueQuery.get();
      await Promise.all(page.docs.map(({ ref }) => storeCurrentStatus(context, ref, options)));
    } while (page.size === PAGE_SIZE);
  }
}
