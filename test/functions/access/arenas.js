import { randomUUID } from 'node:crypto';
import { createUser } from '../../../dev/demo/members.js';
import { arenaDetailsSchema } from '../../../functions/domain/arenas.js';
import { createApplicant } from '../../support/applicants.js';
import { TEST_ARENA } from '../../support/testClub.js';

const createNewcomer = (backend) => createUser(backend, { displayName: 'Nina Newcomer' });

const preparePlayerChange = ({ organizerId, playerIds }) => ({
  userId: organizerId,
  data: { userId: playerIds[1] },
});

export const accessRows = [
  {
    command: 'arenas.create',
    access: 'profile',
    prepare: async (club, backend) => ({
      userId: await createNewcomer(backend),
      data: { ...TEST_ARENA, arenaId: randomUUID() },
    }),
  },
  {
    command: 'arenas.update',
    access: 'organizer',
    prepare: ({ organizerId }) => ({
      userId: organizerId,
      data: arenaDetailsSchema.parse({ ...TEST_ARENA, name: 'Lakeside' }),
    }),
  },
  {
    command: 'arenas.requestToJoin',
    access: 'profile',
    prepare: async ({ arenaId }, backend) => ({ userId: await createNewcomer(backend), data: { arenaId } }),
  },
  {
    command: 'arenas.withdrawRequest',
    access: 'profile',
    prepare: async (club, backend) => ({
      userId: await createApplicant(backend, club),
      data: { arenaId: club.arenaId },
    }),
  },
  {
    command: 'arenas.approveMember',
    access: 'organizer',
    prepare: async (club, backend) => ({
      userId: club.organizerId,
      data: { userId: await createApplicant(backend, club), classId: club.classId },
    }),
  },
  {
    command: 'arenas.rejectMember',
    access: 'organizer',
    prepare: async (club, backend) => ({
      userId: club.organizerId,
      data: { userId: await createApplicant(backend, club) },
    }),
  },
  { command: 'arenas.makeOrganizer', access: 'organizer', prepare: preparePlayerChange },
  { command: 'arenas.removeMember', access: 'organizer', prepare: preparePlayerChange },
  {
    command: 'arenas.leave',
    access: 'profile',
    prepare: ({ arenaId, organizerId, playerIds }) => ({
      userId: organizerId,
      data: { arenaId, successorId: playerIds[0] },
    }),
  },
];
