import { useEffect } from 'react';
import { useMember } from '../../context/AccountContext.js';
import {
  getAllowanceSource,
  getBookedSlotSource,
  getBookingHistorySource,
} from '../../firebase/bookingSources.js';
import { listHeldBookings, listUpcomingBookings, listWatches } from '../../functions/domain/allowance.js';
import { useLiveQuery } from '../useLiveQuery.js';
import { useNow } from '../useNow.js';
import { usePagedQuery } from '../usePagedQuery.js';

export function useAllowance() {
  const { arenaId, userId } = useMember();
  return useLiveQuery(getAllowanceSource(arenaId, userId), { isPinned: true });
}

/** `data` is `{ upcomingBookings, heldBookings, watches }`. A booking in progress is upcoming but not held. */
export function useOwnBookings() {
  const query = useAllowance();
  const now = useNow();
  if (query.data === undefined) return query;
  const data = {
    upcomingBookings: listUpcomingBookings(query.data, now),
    heldBookings: listHeldBookings(query.data, now),
    watches: listWatches(query.data, now),
  };
  return { ...query, data };
}

/** The user's bookings of every status, latest slot first. */
export function useBookingHistory() {
  const { arenaId, userId } = useMember();
  const query = usePagedQuery(getBookingHistorySource(arenaId, userId), { isPinned: true });
  const liveBookings = useAllowance().data?.bookings;
  const { refetch } = query;

  // Pages are not live, so a booking that the arena cancels would leave the allowance without appearing here.
  useEffect(() => {
    refetch({ cancelRefetch: false });
  }, [liveBookings, refetch]);
  return query;
}

/** `data` is the active booking of `slot` for an organizer, and null for anyone else. */
export function useSlotBooking(slot) {
  const { arenaId, isOrganizer } = useMember();
  const query = useLiveQuery(isOrganizer ? getBookedSlotSource(arenaId, slot) : null);
  return { ...query, data: query.data && { ...slot, id: query.data.bookingId, userId: query.data.userId } };
}
