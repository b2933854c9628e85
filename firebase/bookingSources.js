import { getSlotId } from '../functions/domain/slots.js';
import { getPlayerPath } from './accountSources.js';

const HISTORY_PAGE_SIZE = 20;

export const getAllowanceSource = (arenaId, userId) => ({ path: ['arenas', arenaId, 'allowances', userId] });

export const getBlocksSource = (arenaId) => ({ path: ['arenas', arenaId, 'blocks', 'current'] });

export const getDaySource = (arenaId, date) => ({ path: ['arenas', arenaId, 'days', date] });

export const getDaysSource = (arenaId, dates) => ({
  path: ['arenas', arenaId, 'days'],
  filters: [['__name__', 'in', dates]],
  limit: dates.length,
});

export const getBookingHistorySource = (arenaId, userId) => ({
  path: getPlayerPath(arenaId, userId, 'bookings'),
  order: [['end', 'desc']],
  limit: HISTORY_PAGE_SIZE,
});

/** Readable by organizers only. */
export const getBookedSlotSource = (arenaId, slot) => ({
  path: ['arenas', arenaId, 'slots', getSlotId(slot)],
});
