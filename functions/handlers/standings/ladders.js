import { z } from 'zod';
import { idSchema } from '../../domain/fields.js';
import { MAX_MEMBER_COUNT } from '../../domain/limits.js';
import { setLadderOrder } from '../../domain/standingsDraft/arrangement.js';
import { setPlayerClass } from '../../domain/standingsDraft/players.js';
import { getMembershipRef } from '../core/documents.js';
import { changeStandings } from './store.js';

const userIdsSchema = z.array(idSchema).max(MAX_MEMBER_COUNT);

export const arrangeLadder = {
  access: 'organizer',
  input: z.object({
    classId: idSchema,
    userIds: userIdsSchema,
    movedUserIds: userIdsSchema,
    expectedUserIds: userIdsSchema,
  }),
  run: (context, input) => changeStandings(context, (draft) => setLadderOrder(draft, input)),
};

export const movePlayer = {
  access: 'organizer',
  input: z.object({ userId: idSchema, classId: idSchema.nullable() }),
  async run(context, { userId, classId }) {
    await changeStandings(context, (draft) => setPlayerClass(draft, userId, classId));
    context.transaction.update(getMembershipRef(context, userId), { classId });
  },
};
