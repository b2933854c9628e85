/**
 * Returns a `db` for the handler context that holds each of the first `transactionCount` transaction attempts
 * after its reads, until all of them have read. Their commits therefore overlap on any machine.
 */
export function createOverlappingDb(db, transactionCount) {
  let arrivedCount = 0;
  let releaseBarrier;
  const barrier = new Promise((resolve) => {
    releaseBarrier = resolve;
  });

  function waitAtBarrier() {
    arrivedCount += 1;
    if (arrivedCount === transactionCount) releaseBarrier();
    return barrier;
  }

  return {
    collection: (path) => db.collection(path),
    runTransaction: (operation) =>
      db.runTransaction((transaction) => operation(transaction).finally(waitAtBarrier)),
  };
}

/** Awaits `commands` and counts their outcomes, as in `{ succeeded: 1, 'slot-taken': 49 }`. */
export async function countOutcomes(commands) {
  const counts = {};
  for (const { status, reason: error } of await Promise.allSettled(commands)) {
    const outcome = status === 'fulfilled' ? 'succeeded' : (error.reason ?? error.message);
    counts[outcome] = (counts[outcome] ?? 0) + 1;
  }
  return counts;
}
