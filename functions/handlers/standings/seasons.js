import { z } from 'zod';
import { Refusal } from '../../domain/refusal.js';
import { seasonDetailsSchema, seasonIdSchema } from '../../domain/seasons.js';
import { updateStandings } from '../../domain/standingsDraft/draft.js';
import { beginSeason } from '../../domain/standingsDraft/seasons.js';
import { requireArenaDocument } from '../core/documents.js';
import { changeStandings, getArenaDate, getSeasonRef, writeSeason } from './store.js';

const readSeason = (context, seasonId) => context.transaction.getDocument(getSeasonRef(context, seasonId));

export const saveSeason = {
  access: 'organizer',
  input: seasonDetailsSchema.safeExtend({ seasonId: seasonIdSchema }),
  async run(context, { seasonId, ...details }) {
    const status = (await readSeason(context, seasonId))?.status ?? 'upcoming';
    if (status === 'closed') throw new Refusal('season-closed');

    const season = { id: seasonId, ...details, status };
    if (status === 'active') {
      if (season.startDate > getArenaDate(context)) throw new Refusal('season-started');
      await changeStandings(context, (draft) => updateStandings(draft, { season }));
    }
    writeSeason(context, season);
  },
};

export const deleteSeason = {
  access: 'organizer',
  input: z.object({ seasonId: seasonIdSchema }),
  async run(context, { seasonId }) {
    const season = await readSeason(context, seasonId);
    if (season && season.status !== 'upcoming') throw new Refusal('season-started');
    context.transaction.delete(getSeasonRef(context, seasonId));
  },
};

export const startSeason = {
  access: 'organizer',
  input: z.object({ seasonId: seasonIdSchema }),
  async run(context, { seasonId }) {
    const season = await requireArenaDocument(context, 'seasons', seasonId);
    if (season.status === 'active') return;
    if (season.status === 'closed') throw new Refusal('season-closed');
    await changeStandings(context, (draft) => {
      beginSeason(draft, season, getArenaDate(context));
      writeSeason(context, draft.standings.season);
    });
  },
};
