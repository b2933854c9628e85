import { createTestTournament, createTournamentInput } from '../../support/testTournament.js';

async function prepareOrganizerCall(club) {
  const { tournamentId } = await createTestTournament(club);
  return { userId: club.organizerId, data: { tournamentId } };
}

export const accessRows = [
  {
    command: 'tournaments.create',
    access: 'organizer',
    prepare: async (club) => ({
      userId: club.organizerId,
      data: createTournamentInput({ classId: club.classId }),
    }),
  },
  {
    command: 'tournaments.update',
    access: 'organizer',
    async prepare(club) {
      const { input } = await createTestTournament(club);
      return { userId: club.organizerId, data: { ...input, classId: club.classId } };
    },
  },
  {
    command: 'tournaments.enter',
    access: 'member',
    async prepare(club) {
      const { tournamentId } = await createTestTournament(club);
      return { userId: club.playerIds[0], data: { tournamentId } };
    },
  },
  {
    command: 'tournaments.withdraw',
    access: 'member',
    async prepare(club) {
      const { tournamentId } = await createTestTournament(club, { entrantIds: [club.playerIds[0]] });
      return { userId: club.playerIds[0], data: { tournamentId } };
    },
  },
  { command: 'tournaments.closeEntries', access: 'organizer', prepare: prepareOrganizerCall },
  { command: 'tournaments.cancel', access: 'organizer', prepare: prepareOrganizerCall },
  {
    command: 'generateDraw',
    access: 'organizer',
    optionalFields: ['drawSize'],
    async prepare(club) {
      const { tournamentId, runCommand } = await createTestTournament(club, { entrantIds: club.playerIds });
      await runCommand(club.organizerId, 'tournaments.closeEntries');
      return { userId: club.organizerId, data: { tournamentId, drawSize: 4 } };
    },
  },
];
