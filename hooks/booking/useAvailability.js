import { useMemo } from 'react';
import { useMember } from '../../context/AccountContext.js';
import { getBlocksSource, getDaySource, getDaysSource } from '../../firebase/bookingSources.js';
import { buildDayRows, findFreeCell } from '../../functions/domain/availability.js';
import { dropEndedOccurrences } from '../../functions/domain/blocks.js';
import { findCourt } from '../../functions/domain/schedule.js';
import { findSlot } from '../../functions/domain/slots.js';
import { useLiveQuery } from '../useLiveQuery.js';
import { useNow } from '../useNow.js';
import { useAllowance } from './useBookings.js';

const NO_BLOCKS = [];

/** `data` is the arena's blocks, without the occurrences that have ended. */
export function useBlocks() {
  const { arenaId, timezone } = useMember();
  const now = useNow();
  const query = useLiveQuery(getBlocksSource(arenaId), { isPinned: true });
  return useMemo(
    () =>
      query.data === undefined
        ? query
        : { ...query, data: dropEndedOccurrences(query.data?.blocks ?? [], timezone, now) },
    [query, timezone, now],
  );
}

/** Returns the live grid of `date`. Until `isLoaded`, `rows` has the right shape but not the right states. */
export function useDayRows(date) {
  const { arenaId, arena } = useMember();
  const now = useNow();
  const queries = [useLiveQuery(getDaySource(arenaId, date)), useBlocks(), useAllowance()];
  const [day, blocks = NO_BLOCKS, allowance] = queries.map((query) => query.data);
  const rows = useMemo(
    () => buildDayRows({ arena, date, day, blocks, allowance }, now),
    [arena, date, day, blocks, allowance, now],
  );
  return { rows, queries, isLoaded: queries.every((query) => query.data !== undefined) };
}

/**
 * Returns `offers`, a `{ start, court }` for each of `starts`, where `court` is the one that accepting that time
 * would book, or null. `offers` is valid once `queries` have loaded.
 */
export function useFreeCourts(starts) {
  const { arenaId, arena } = useMember();
  const now = useNow();
  const dates = [...new Set(starts.flatMap((start) => findSlot(arena, start)?.date ?? []))];
  const daysQuery = useLiveQuery(dates.length ? getDaysSource(arenaId, dates) : null);
  const blocksQuery = useBlocks();

  const rows = dates.flatMap((date) => {
    const day = daysQuery.data?.find(({ id }) => id === date);
    return buildDayRows({ arena, date, day, blocks: blocksQuery.data ?? NO_BLOCKS }, now);
  });
  const offers = starts.map((start) => ({
    start,
    court: findCourt(arena, findFreeCell(rows, start)?.courtId),
  }));
  return { offers, queries: [daysQuery, blocksQuery] };
}
