import { resolveLocalRange, hasEnded, SLOT_DURATION_MS } from '../functions/domain/slots.js';
import { addDays, getLocalDate } from '../functions/domain/time.js';
import { formatTime } from '../functions/domain/timeLabels.js';

const toLocalFields = ({ start, end }, timezone) => ({
  date: getLocalDate(start, timezone),
  startTime: formatTime(start, timezone),
  endTime: formatTime(end, timezone),
});

/** Returns the rest of the current opening hours, or all of the next ones while the arena is closed. */
function getClosureRange({ openTime, closeTime, timezone }, now) {
  const today = getLocalDate(now, timezone);
  const { start, end } = [-1, 0, 1]
    .map((offset) =>
      resolveLocalRange({ date: addDays(today, offset), startTime: openTime, endTime: closeTime }, timezone),
    )
    .find((range) => !hasEnded(range, now));
  return { start: Math.max(start, now), end };
}

/** Returns the block form's initial values for its route params: a slot, `preset: 'closure'`, or none. */
export function getBlockDefaults({ courtId, start, preset }, arena, now) {
  const { timezone } = arena;
  const emptyBlock = {
    courtIds: [],
    date: getLocalDate(now, timezone),
    startTime: '',
    endTime: '',
    untilDate: null,
    reason: '',
  };
  if (preset === 'closure') {
    return {
      ...emptyBlock,
      ...toLocalFields(getClosureRange(arena, now), timezone),
      courtIds: null,
      reason: 'Rain',
    };
  }
  if (!start) return emptyBlock;
  const slot = { start: Number(start), end: Number(start) + SLOT_DURATION_MS };
  return { ...emptyBlock, ...toLocalFields(slot, timezone), courtIds: [courtId] };
}
