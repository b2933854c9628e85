import { z } from 'zod';
import { idSchema } from '../../domain/fields.js';
import { MAX_CLASS_COUNT } from '../../domain/limits.js';
import { Refusal } from '../../domain/refusal.js';
import { findClass } from '../../domain/standings.js';
import {
  classDetailsSchema,
  removeClass,
  setClassOrder,
  upsertClass,
} from '../../domain/standingsDraft/classes.js';
import { findTournamentsOfClass } from '../tournaments/tournamentDocuments.js';
import { changeStandings } from './store.js';

export const saveClass = {
  access: 'organizer',
  input: classDetailsSchema.extend({ classId: idSchema }),
  run: (context, { classId, name }) =>
    changeStandings(context, (draft) => upsertClass(draft, { id: classId, name })),
};

export const reorderClasses = {
  access: 'organizer',
  input: z.object({ classIds: z.array(idSchema).max(MAX_CLASS_COUNT) }),
  run: (context, { classIds }) => changeStandings(context, (draft) => setClassOrder(draft, classIds)),
};

export const deleteClass = {
  access: 'organizer',
  input: z.object({ classId: idSchema }),
  run: (context, { classId }) =>
    changeStandings(context, async (draft) => {
      if (!findClass(draft.standings, classId)) return;
      removeClass(draft, classId);
      const [tournament] = await findTournamentsOfClass(context, classId);
      if (tournament) throw new Refusal('class-has-tournament', { name: tournament.name });
    }),
};
