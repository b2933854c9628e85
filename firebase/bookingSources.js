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
  path: ['arenas', arenaId, 'bookings'],
  filters: [['userId', '==', userId]],
  order: [['end', 'desc']],
  limit: HISTORY_PAGE_SIZE,
});

/** Readable by organizers only. */
export const getSlotBookingSource = (arenaId, { courtId, start }) => ({
  path: ['arenas', arenaId, 'bookings'],
  filters: [
    ['courtId', '==', courtId],
    ['start', '==', start],
    ['status', '==', 'active'],
  ],
  limit: 1,
});
