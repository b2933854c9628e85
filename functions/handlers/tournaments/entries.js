import { z } from 'zod';
import { Refusal } from '../../domain/refusal.js';
import {
  addEntry,
  areEntriesOpen,
  getEntryRefusalReason,
  isEntered,
  removeEntry,
  tournamentIdSchema,
} from '../../domain/tournaments.js';
import { requireOpenStatus, requireTournament, saveTournament } from './tournamentDocuments.js';

const input = z.object({ tournamentId: tournamentIdSchema });

export const enterTournament = {
  access: 'member',
  input,
  async run(context, { tournamentId }) {
    const tournament = await requireTournament(context, tournamentId);
    if (isEntered(tournament, context.userId)) return;
    const refusalReason = getEntryRefusalReason(tournament, context.membership.classId, context.now);
    if (refusalReason) throw new Refusal(refusalReason);
    saveTournament(context, addEntry(tournament, context.userId, context.now));
  },
};

export const withdrawEntry = {
  access: 'member',
  input,
  async run(context, { tournamentId }) {
    const tournament = await requireTournament(context, tournamentId);
    if (!isEntered(tournament, context.userId)) return;
    requireOpenStatus(tournament);
    saveTournament(context, removeEntry(tournament, context.userId));
  },
};

export const closeEntries = {
  access: 'organizer',
  input,
  async run(context, { tournamentId }) {
    const tournament = await requireTournament(context, tournamentId);
    if (areEntriesOpen(tournament, context.now))
      saveTournament(context, { ...tournament, entriesClosedEarly: true });
  },
};
