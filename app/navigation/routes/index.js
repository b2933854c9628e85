import { accountsRoutes } from './accounts.js';
import { arenasRoutes } from './arenas.js';
import { bookingRoutes } from './booking.js';
import { guideRoutes } from './guide.js';
import { homeRoutes } from './home.js';
import { matchesRoutes } from './matches.js';
import { standingsRoutes } from './standings.js';
import { tournamentsRoutes } from './tournaments.js';

/**
 * Every screen, as `{ name, component, access, isTab? }`.
 * `access` is 'signedOut', 'noProfile', 'user', 'member' or 'organizer'.
 */
export const ROUTES = [
  ...accountsRoutes,
  ...arenasRoutes,
  ...bookingRoutes,
  ...guideRoutes,
  ...homeRoutes,
  ...matchesRoutes,
  ...standingsRoutes,
  ...tournamentsRoutes,
];
