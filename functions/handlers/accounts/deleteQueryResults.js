const PAGE_SIZE = 400;

/** Deletes every document that `query` matches, one batch at a time. */
export async function deleteQueryResults(query) {
  const pageQuery = query.select().limit(PAGE_SIZE);
  let page;
  do {
    page = await pageQuery.get();
    const batch = query.firestore.batch();
    for (const { ref } of page.docs) batch.delete(ref);
    await batch.commit();
  } while (page.size === PAGE_SIZE);
}
