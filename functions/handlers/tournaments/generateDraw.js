import { z } from 'zod';
import { drawBracket } from '../../domain/bracket.js';
import { getMinEntryCount } from '../../domain/draw.js';
import { Refusal } from '../../domain/refusal.js';
import { seedEntries } from '../../domain/seeding.js';
import { areEntriesOpen, drawSizeSchema, tournamentIdSchema } from '../../domain/tournaments.js';
import { readStandings } from '../standings/store.js';
import { requireTournament, saveBracket } from './tournamentDocuments.js';

/** `drawSize` replaces the announced size, for a tournament with too few entries. */
export const generateDraw = {
  access: 'organizer',
  input: z.object({ tournamentId: tournamentIdSchema, drawSize: drawSizeSchema.nullish() }),
  async run(context, input) {
    const tournament = await requireTournament(context, input.tournamentId);
    if (tournament.status === 'cancelled') throw new Refusal('tournament-cancelled');
    if (tournament.status !== 'open') return;
    if (areEntriesOpen(tournament, context.now)) throw new Refusal('entries-open');

    const drawSize = input.drawSize ?? tournament.drawSize;
    const entryCount = tournament.entries.length;
    if (entryCount < getMinEntryCount(drawSize))
      throw new Refusal('too-few-entries', { entryCount, drawSize });
    if (entryCount > drawSize) throw new Refusal('too-many-entries', { entryCount, drawSize });

    const entries = seedEntries(tournament, await readStandings(context));
    saveBracket(context, tournament, drawBracket({ ...tournament, drawSize, entries }));
  },
};
