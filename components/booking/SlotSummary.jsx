import { useMember } from '../../context/AccountContext.js';
import { getLocalDate } from '../../functions/domain/time.js';
import { formatLongDate, formatTimeRange } from '../../functions/domain/timeLabels.js';
import { Summary } from '../Summary.jsx';

export function SlotSummary({ slot, extraRows = [] }) {
  const { timezone } = useMember();
  return (
    <Summary
      rows={[
        { icon: 'calendar-outline', text: formatLongDate(getLocalDate(slot.start, timezone)) },
        { icon: 'time-outline', text: formatTimeRange(slot, timezone) },
        ...extraRows,
      ]}
    />
  );
}
