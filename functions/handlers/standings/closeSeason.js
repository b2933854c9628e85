import { z } from 'zod';
import { Refusal } from '../../domain/refusal.js';
import { seasonIdSchema } from '../../domain/seasons.js';
import { createSeasonSummaries, toArchivedStandings } from '../../domain/seasonSummaries.js';
import { encodeStandings } from '../../domain/standings.js';
import { finishSeason } from '../../domain/standingsDraft/seasons.js';
import { cancelChallenges, listArenaOpenChallenges } from '../challenges/openChallenges.js';
import { getPlayerCollection, requireArenaDocument } from '../core/documents.js';
import { cancelProposedFriendlies, findUnsettledMatches } from '../matches/matchDocuments.js';
import { changeStandings, getArenaDate, getStandingsRef, writeSeason } from './store.js';

async function requireClosableSeason(context, season) {
  if (season.status === 'upcoming') throw new Refusal('season-not-started');
  if (season.status === 'closed') throw new Refusal('season-closed');

  const matches = await findUnsettledMatches(context, season.id);
  const disputedMatches = matches.filter(({ status }) => status === 'disputed');
  if (disputedMatches.length > 0)
    throw new Refusal('season-has-disputes', { matchCount: disputedMatches.length });
  if (matches.length > 0) {
    throw new Refusal('season-has-recent-results', {
      matchCount: matches.length,
      until: Math.max(...matches.map(({ disputeBy }) => disputeBy)),
      timezone: context.arena.timezone,
    });
  }
}

function archiveSeason(context, standings) {
  const { transaction, now } = context;
  writeSeason(context, standings.season);
  transaction.set(
    getStandingsRef(context, standings.season.id),
    encodeStandings(toArchivedStandings(standings)),
  );
  for (const summary of createSeasonSummaries(standings, now)) {
    transaction.set(
      getPlayerCollection(context, summary.userId, 'seasonSummaries').doc(summary.seasonId),
      summary,
    );
  }
}

/** Refuses as closeSeason would, and otherwise returns what the standings cannot tell the app. */
export const previewSeasonClose = {
  access: 'organizer',
  input: z.object({ seasonId: seasonIdSchema }),
  async run(context, { seasonId }) {
    await requireClosableSeason(context, await requireArenaDocument(context, 'seasons', seasonId));
    return { openChallengeCount: (await listArenaOpenChallenges(context)).length };
  },
};

export const closeSeason = {
  access: 'organizer',
  input: z.object({ seasonId: seasonIdSchema }),
  async run(context, { seasonId }) {
    const season = await requireArenaDocument(context, 'seasons', seasonId);
    if (season.status === 'closed') return;
    await changeStandings(context, async (draft) => {
      await requireClosableSeason(context, season);
      cancelChallenges(context, await listArenaOpenChallenges(context), 'season-closed');
      await cancelProposedFriendlies(context);
      finishSeason(draft, getArenaDate(context));
      archiveSeason(context, draft.standings);
    });
  },
};
