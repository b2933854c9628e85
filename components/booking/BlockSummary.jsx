import { useMember } from '../../context/AccountContext.js';
import { formatLongDate } from '../../functions/domain/timeLabels.js';
import { formatBlockCourts, formatSeries } from '../../utils/bookingLabels.js';
import { Summary } from '../Summary.jsx';

export function BlockSummary({ block }) {
  const { arena } = useMember();
  return (
    <Summary
      rows={[
        { icon: 'close-circle-outline', text: block.reason },
        {
          icon: 'calendar-outline',
          text: block.dates.length > 1 ? formatSeries(block) : formatLongDate(block.dates[0]),
        },
        { icon: 'time-outline', text: `${block.startTime}–${block.endTime}` },
        { icon: 'tennisball-outline', text: formatBlockCourts(block, arena) },
      ]}
    />
  );
}
