import { SURFACE_LABELS } from '../functions/domain/arenas.js';
import { listActiveCourts } from '../functions/domain/schedule.js';
import { formatCount } from '../functions/domain/text.js';

/** Keyed by the `failure` of requestDeviceLocation. */
export const LOCATION_FAILURE_MESSAGES = {
  denied: 'Upcourt isn’t allowed to use your location. You can allow it in your phone’s settings.',
  unavailable: 'Your phone couldn’t find your location.',
};

/** Returns a label such as '6 courts · Clay'. */
export const formatCourts = (arena) =>
  `${formatCount(listActiveCourts(arena).length, 'court')} · ${SURFACE_LABELS[arena.surface]}`;

export const formatOpeningHours = ({ openTime, closeTime }) =>
  openTime === closeTime ? '24 hours' : `${openTime}–${closeTime}`;
