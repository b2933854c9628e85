import { saveStandingsDraft } from '../standings/store.js';
import { advanceBracket } from '../tournaments/advanceBracket.js';

export async function saveStandingsAndBracket(context, draft, match) {
  if (match.type === 'tournament') await advanceBracket(context, match);
  saveStandingsDraft(context, draft);
}
