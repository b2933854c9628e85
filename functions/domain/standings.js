export const CURRENT_STANDINGS_ID = 'current';

// Entries are stored as tuples in overall order, in one JSON string. At 2,000 members that is several times
// smaller and faster to transfer than Firestore maps. encodeEntry and decodeEntry list the same fields.
const encodeEntry = (entry, classIds) => [
  entry.userId,
  entry.displayName,
  classIds.indexOf(entry.classId),
  entry.points,
  entry.wins,
  entry.losses,
  entry.ladderIndex,
  entry.classPos,
  entry.overallMove,
  entry.classMove,
  entry.joinSequence,
  entry.awayDayCount,
  entry.away,
];

const decodeEntry = (tuple, classIds, overallPos) => ({
  userId: tuple[0],
  displayName: tuple[1],
  classId: classIds[tuple[2]] ?? null,
  points: tuple[3],
  wins: tuple[4],
  losses: tuple[5],
  ladderIndex: tuple[6],
  classPos: tuple[7],
  overallMove: tuple[8],
  classMove: tuple[9],
  joinSequence: tuple[10],
  awayDayCount: tuple[11],
  away: tuple[12],
  overallPos,
});

const listClassIds = (classes) => classes.map(({ id }) => id);

function findNextReturnDate(entries) {
  const returnDates = entries.filter(({ away }) => away?.until).map(({ away }) => away.until);
  return returnDates.sort()[0] ?? null;
}

export function encodeStandings({ entries, ...fields }) {
  const classIds = listClassIds(fields.classes);
  return {
    ...fields,
    entriesJson: JSON.stringify(entries.map((entry) => encodeEntry(entry, classIds))),
    nextReturnDate: findNextReturnDate(entries),
  };
}

export function decodeStandings({
  season,
  classes,
  organizerIds,
  allowMatchTiebreak,
  sequence,
  entriesJson,
}) {
  const classIds = listClassIds(classes);
  const entries = JSON.parse(entriesJson).map((tuple, index) => decodeEntry(tuple, classIds, index + 1));
  return { season, classes, organizerIds, allowMatchTiebreak, sequence, entries };
}

export const createStandings = (season, classes) => ({
  season,
  classes,
  organizerIds: [],
  allowMatchTiebreak: false,
  sequence: 0,
  entries: [],
});

export const findEntry = (standings, userId) =>
  standings.entries.find((entry) => entry.userId === userId) ?? null;

export const findClass = (standings, classId) => standings.classes.find(({ id }) => id === classId) ?? null;

/** Returns the entries of `classId`, top first. An away player stays at their index, with a null `classPos`. */
export const listLadder = (standings, classId) =>
  standings.entries
    .filter((entry) => entry.classId === classId)
    .sort((a, b) => a.ladderIndex - b.ladderIndex);

/** Returns the entry directly above `userId`, or null if `userId` is first, away or in no class. */
export function findChallengeTarget(standings, userId) {
  const challenger = findEntry(standings, userId);
  if (!challenger?.classPos) return null;
  const isTarget = ({ classId, classPos }) =>
    classId === challenger.classId && classPos === challenger.classPos - 1;
  return standings.entries.find(isTarget) ?? null;
}
