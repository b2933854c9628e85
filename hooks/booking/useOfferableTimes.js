import { useState } from 'react';
import { findFreeCell } from '../../functions/domain/availability.js';
import { PLAY_WINDOW_MS } from '../../functions/domain/challenges.js';
import { useNow } from '../useNow.js';
import { useDayRows } from './useAvailability.js';
import { useBookableDates } from './useBookableDates.js';

/** The state of an OfferedTimesPicker. `freeStarts` are the times of the selected `date` with a free court. */
export function useOfferableTimes() {
  const now = useNow();
  const [requestedDate, selectDate] = useState(null);
  const { dates, date, today } = useBookableDates(requestedDate);
  const { rows, queries } = useDayRows(date);
  const freeStarts = rows
    .filter(({ start, end }) => end <= now + PLAY_WINDOW_MS && findFreeCell(rows, start))
    .map(({ start }) => start);
  return { dates, date, today, selectDate, freeStarts, queries };
}
