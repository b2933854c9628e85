import { findClass } from './standings.js';

/** Returns one SeasonSummary for each entry of a closed season's `standings`. */
export const createSeasonSummaries = (standings, closedAt) =>
  standings.entries.map((entry) => ({
    seasonId: standings.season.id,
    seasonName: standings.season.name,
    closedAt,
    userId: entry.userId,
    classId: entry.classId,
    className: findClass(standings, entry.classId)?.name ?? null,
    finalOverallPos: entry.overallPos,
    finalClassPos: entry.classPos,
    points: entry.points,
    wins: entry.wins,
    losses: entry.losses,
  }));

/** Returns `standings` without names, so that deleting an account never has to rewrite an archive. */
export const toArchivedStandings = (standings) => ({
  ...standings,
  entries: standings.entries.map((entry) => ({ ...entry, displayName: null })),
});
