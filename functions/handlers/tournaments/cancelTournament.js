import { z } from 'zod';
import { Refusal } from '../../domain/refusal.js';
import { tournamentIdSchema } from '../../domain/tournaments.js';
import { requireTournament, saveBracket } from './tournamentDocuments.js';

/** Deletes the scheduled matches. Results that were already posted keep their points. */
export const cancelTournament = {
  access: 'organizer',
  input: z.object({ tournamentId: tournamentIdSchema }),
  async run(context, { tournamentId }) {
    const tournament = await requireTournament(context, tournamentId);
    if (tournament.status === 'cancelled') return;
    if (tournament.status === 'finished') throw new Refusal('tournament-finished');
    saveBracket(context, tournament, { ...tournament, status: 'cancelled' });
  },
};
