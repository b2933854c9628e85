/** Erases the free text that `userId` wrote in disputes, in every arena. Runs outside a transaction. */
export async function eraseDisputeReasons({ db }, userId) {
  const { docs } = await db.collectionGroup('matches').where('dispute.userId', '==', userId).select().get();
  await Promise.all(
    docs.map(({ ref, updateTime }) => ref.update({ 'dispute.reason': null }, { lastUpdateTime: updateTime })),
  );
}
