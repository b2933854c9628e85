import { accountsHandlers } from './accounts/index.js';
import { arenasHandlers } from './arenas/index.js';
import { bookingHandlers } from './booking/index.js';
import { challengesHandlers } from './challenges/index.js';
import { matchesHandlers } from './matches/index.js';
import { notificationsHandlers } from './notifications/index.js';
import { standingsHandlers } from './standings/index.js';
import { tournamentsHandlers } from './tournaments/index.js';

const AREAS = [
  accountsHandlers,
  arenasHandlers,
  bookingHandlers,
  challengesHandlers,
  matchesHandlers,
  notificationsHandlers,
  standingsHandlers,
  tournamentsHandlers,
];

const mergeHandlers = (kind) => Object.assign({}, ...AREAS.map((area) => area[kind]));

/**
 * name → { access, input, run(context, input), preload?, conflictReason? }.
 * 'postResult' is a callable of its own; 'challenges.issue' is a command of the callable 'challenges'.
 */
export const COMMANDS = mergeHandlers('commands');

/** name → { schedule, run(context) } */
export const JOBS = mergeHandlers('jobs');

/** name → { event: 'created' | 'updated', document, run(context, event) } */
export const TRIGGERS = mergeHandlers('triggers');

/** name → { run(context, request, response) } */
export const ENDPOINTS = mergeHandlers('endpoints');
