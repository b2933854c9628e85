import { Refusal } from '../../domain/refusal.js';
import { findClass, findEntry } from '../../domain/standings.js';
import {
  createOpenTournament,
  isClassEligible,
  MAX_CURRENT_TOURNAMENT_COUNT,
  toTournamentFields,
  tournamentDetailsSchema,
  tournamentIdSchema,
} from '../../domain/tournaments.js';
import { readStandings } from '../standings/store.js';
import {
  getCurrentTournamentsQuery,
  getTournamentCollection,
  requireOpenStatus,
  requireTournament,
  saveTournament,
} from './tournamentDocuments.js';

const input = tournamentDetailsSchema.safeExtend({ tournamentId: tournamentIdSchema });

function requireFutureDeadline({ now }, { entryDeadline }) {
  if (entryDeadline <= now) throw new Refusal('entry-deadline-passed');
}

async function requireValidClass(context, tournament) {
  if (!tournament.classId) return;
  const standings = await readStandings(context);
  if (!findClass(standings, tournament.classId)) throw new Refusal('class-not-found');
  const isEligible = ({ userId }) => isClassEligible(tournament, findEntry(standings, userId)?.classId);
  if (!tournament.entries.every(isEligible)) throw new Refusal('entrants-outside-class');
}

/** A new entry deadline reopens entries that were closed. */
async function updateDetails(context, storedTournament, details) {
  requireOpenStatus(storedTournament);

  const tournament = { ...storedTournament, ...toTournamentFields(details, context.arena.timezone) };
  const { entries, drawSize } = tournament;
  if (entries.length > drawSize)
    throw new Refusal('too-many-entries', { entryCount: entries.length, drawSize });
  if (tournament.classId !== storedTournament.classId) await requireValidClass(context, tournament);
  if (tournament.entryDeadline !== storedTournament.entryDeadline) {
    requireFutureDeadline(context, tournament);
    tournament.entriesClosedEarly = false;
  }
  saveTournament(context, tournament);
}

export const createTournament = {
  access: 'organizer',
  input,
  async run(context, { tournamentId, ...details }) {
    const storedTournament = await context.transaction.getDocument(
      getTournamentCollection(context).doc(tournamentId),
    );
    if (storedTournament) {
      // The organizer may have edited the form after a lost reply.
      await updateDetails(context, storedTournament, details);
      return;
    }

    const fields = toTournamentFields(details, context.arena.timezone);
    const tournament = createOpenTournament({ ...fields, id: tournamentId }, context.now);
    requireFutureDeadline(context, tournament);
    await requireValidClass(context, tournament);
    const currentTournaments = await context.transaction.runQuery(
      getCurrentTournamentsQuery(context).select(),
    );
    if (currentTournaments.length >= MAX_CURRENT_TOURNAMENT_COUNT) throw new Refusal('tournament-limit');
    saveTournament(context, tournament);
  },
};

export const updateTournament = {
  access: 'organizer',
  input,
  async run(context, { tournamentId, ...details }) {
    await updateDetails(context, await requireTournament(context, tournamentId), details);
  },
};
