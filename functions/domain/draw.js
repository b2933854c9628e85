export const DRAW_SIZES = [4, 8, 16, 32, 64];

/** With fewer entries, a first-round fixture would have two byes. */
export const getMinEntryCount = (drawSize) => drawSize / 2 + 1;

/** Returns the one draw size that is legal for `entryCount`, or null. */
export const findDrawSize = (entryCount) =>
  DRAW_SIZES.find((drawSize) => entryCount >= getMinEntryCount(drawSize) && entryCount <= drawSize) ?? null;

/** Returns the first round's seed numbers in slot order. For 8: [1, 8], [4, 5], [2, 7], [3, 6]. */
function pairSeeds(drawSize) {
  const higherSeeds = drawSize === 2 ? [1] : pairSeeds(drawSize / 2).flat();
  return higherSeeds.map((seed) => [seed, drawSize + 1 - seed]);
}

/** Returns `[[id, id or null], …]` in slot order, where null is a bye. `idsBySeed` starts with seed 1. */
export function firstRound(idsBySeed, drawSize) {
  if (!drawSize || findDrawSize(idsBySeed.length) !== drawSize)
    throw new RangeError(`Illegal draw: entryCount=${idsBySeed.length}, drawSize=${drawSize}`);
  return pairSeeds(drawSize).map((seeds) => seeds.map((seed) => idsBySeed[seed - 1] ?? null));
}
