import { z } from 'zod';
import { dateSchema, idSchema } from '../../domain/fields.js';
import { Refusal } from '../../domain/refusal.js';
import { endAbsence, endDueAbsences, startAbsence } from '../../domain/standingsDraft/away.js';
import { requireEntry } from '../../domain/standingsDraft/draft.js';
import { getLocalDate } from '../../domain/time.js';
import { resetMissedChallenges } from '../challenges/missedChallenges.js';
import { cancelChallenges, listPlayerOpenChallenges } from '../challenges/openChallenges.js';
import { runTransaction } from '../core/transaction.js';
import { changeStandings, getArenaDate } from './store.js';

const EASTERNMOST_TIMEZONE = 'UTC+14';

const isOrganizer = (context) => context.membership.role === 'organizer';

function requireSelfOrOrganizer(context, userId) {
  if (userId !== context.userId && !isOrganizer(context)) throw new Refusal('not-organizer');
}

async function clearChallenges(context, userId) {
  const challenges = await listPlayerOpenChallenges(context, userId);
  if (challenges.length > 0 && !isOrganizer(context)) throw new Refusal('away-with-open-challenge');
  cancelChallenges(context, challenges, 'away');
  resetMissedChallenges(context, userId);
}

export const goAway = {
  access: 'member',
  input: z.object({ userId: idSchema, until: dateSchema.nullable().default(null) }),
  async run(context, { userId, until }) {
    requireSelfOrOrganizer(context, userId);
    await changeStandings(context, async (draft) => {
      if (!requireEntry(draft, userId).away) await clearChallenges(context, userId);
      startAbsence(draft, userId, { today: getArenaDate(context), until });
    });
  },
};

export const comeBack = {
  access: 'member',
  input: z.object({ userId: idSchema }),
  async run(context, { userId }) {
    requireSelfOrOrganizer(context, userId);
    await changeStandings(context, (draft) => endAbsence(draft, userId, getArenaDate(context)));
  },
};

const endArenaAbsences = (jobContext, arenaRef) =>
  runTransaction(jobContext, async (transactionContext) => {
    const context = {
      ...transactionContext,
      arena: await transactionContext.transaction.getDocument(arenaRef),
    };
    await changeStandings(context, (draft) => endDueAbsences(draft, getArenaDate(context)));
  });

export const returnAwayPlayers = {
  schedule: '1 * * * *',
  async run(context) {
    const snapshot = await context.db
      .collectionGroup('standings')
      .where('nextReturnDate', '<=', getLocalDate(context.now, EASTERNMOST_TIMEZONE))
      .select()
      .get();
    for (const { ref } of snapshot.docs) await endArenaAbsences(context, ref.parent.parent);
  },
};
