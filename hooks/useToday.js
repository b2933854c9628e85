import { useMember } from '../context/AccountContext.js';
import { getLocalDate } from '../functions/domain/time.js';
import { useNow } from './useNow.js';

/** Returns the arena's current date as 'YYYY-MM-DD'. */
export function useToday() {
  const { timezone } = useMember();
  return getLocalDate(useNow(), timezone);
}
