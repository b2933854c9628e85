import { z } from 'zod';
import { updateStandings } from '../../domain/standingsDraft/draft.js';
import { changeStandings } from './store.js';

export const setMatchTiebreak = {
  access: 'organizer',
  input: z.object({ allowMatchTiebreak: z.boolean() }),
  run: (context, { allowMatchTiebreak }) =>
    changeStandings(context, (draft) => updateStandings(draft, { allowMatchTiebreak })),
};
