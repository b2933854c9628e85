import { useMember } from '../../context/AccountContext.js';
import { hasSlotLeft, listBookableDates } from '../../functions/domain/slots.js';
import { getLocalDate } from '../../functions/domain/time.js';
import { useNow } from '../useNow.js';

/** `date` is `requestedDate` while that is bookable, and otherwise the date of the next slot. */
export function useBookableDates(requestedDate) {
  const { arena } = useMember();
  const now = useNow();
  const dates = listBookableDates(arena, now);
  const date = dates.includes(requestedDate)
    ? requestedDate
    : dates.find((candidate) => hasSlotLeft(arena, candidate, now));
  return { dates, date, today: getLocalDate(now, arena.timezone) };
}
