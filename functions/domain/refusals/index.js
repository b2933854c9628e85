import { accountsRefusals } from './accounts.js';
import { arenasRefusals } from './arenas.js';
import { bookingRefusals } from './booking.js';
import { challengesRefusals } from './challenges.js';
import { matchesRefusals } from './matches.js';
import { standingsRefusals } from './standings.js';
import { tournamentsRefusals } from './tournaments.js';
import { commonRefusals } from './common.js';

/** Maps each refusal reason to its message, or to a function of the refusal's `details`. */
export const REFUSAL_MESSAGES = {
  ...commonRefusals,
  ...accountsRefusals,
  ...arenasRefusals,
  ...bookingRefusals,
  ...challengesRefusals,
  ...matchesRefusals,
  ...standingsRefusals,
  ...tournamentsRefusals,
};

export function describeRefusal({ reason, details }) {
  // A newer server can send a reason that this build of the app does not have.
  const message = REFUSAL_MESSAGES[reason] ?? REFUSAL_MESSAGES['server-error'];
  return typeof message === 'function' ? message(details) : message;
}
