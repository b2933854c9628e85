import { addDays, getLocalDate } from '../../../functions/domain/time.js';

const NEW_CLASS = { classId: 'juniors', name: 'Juniors' };

const getFutureDate = (dayCount) => addDays(getLocalDate(Date.now(), 'UTC'), dayCount);

const createSeasonInput = () => ({
  seasonId: 'next',
  name: 'Next season',
  startDate: getFutureDate(100),
  endDate: getFutureDate(190),
});

const readSeasonInput = async (club) => ({ seasonId: (await club.readStandings()).season.id });

async function addUpcomingSeason(club) {
  const season = createSeasonInput();
  await club.runCommand(club.organizerId, 'standings.saveSeason', season);
  return { seasonId: season.seasonId };
}

async function addEmptyClass(club) {
  await club.runCommand(club.organizerId, 'standings.saveClass', NEW_CLASS);
  return NEW_CLASS.classId;
}

const createOrganizerRow = (command, prepareData) => ({
  command,
  access: 'organizer',
  prepare: async (club) => ({ userId: club.organizerId, data: await prepareData(club) }),
});

export const accessRows = [
  {
    command: 'standings.goAway',
    access: 'member',
    optionalFields: ['until'],
    prepare: ({ playerIds: [userId] }) => ({ userId, data: { userId, until: getFutureDate(7) } }),
  },
  {
    command: 'standings.comeBack',
    access: 'member',
    async prepare({ playerIds: [userId], runCommand }) {
      await runCommand(userId, 'standings.goAway', { userId });
      return { userId, data: { userId } };
    },
  },
  createOrganizerRow('standings.arrangeLadder', ({ classId, playerIds }) => ({
    classId,
    userIds: [...playerIds].reverse(),
    movedUserIds: playerIds,
    expectedUserIds: playerIds,
  })),
  createOrganizerRow('standings.movePlayer', ({ organizerId, classId }) => ({
    userId: organizerId,
    classId,
  })),
  createOrganizerRow('standings.saveClass', () => NEW_CLASS),
  createOrganizerRow('standings.reorderClasses', async (club) => ({
    classIds: [await addEmptyClass(club), club.classId],
  })),
  createOrganizerRow('standings.deleteClass', async (club) => ({ classId: await addEmptyClass(club) })),
  createOrganizerRow('standings.setMatchTiebreak', () => ({ allowMatchTiebreak: true })),
  createOrganizerRow('standings.saveSeason', createSeasonInput),
  createOrganizerRow('standings.deleteSeason', addUpcomingSeason),
  createOrganizerRow('standings.startSeason', async (club) => {
    await club.runCommand(club.organizerId, 'standings.closeSeason', await readSeasonInput(club));
    return addUpcomingSeason(club);
  }),
  createOrganizerRow('standings.previewSeasonClose', readSeasonInput),
  createOrganizerRow('standings.closeSeason', readSeasonInput),
];
