import { View } from 'react-native';
import { PAGE_PADDING } from '../../constants/layout.js';
import { tw } from '../../constants/tw.js';
import { useMember } from '../../context/AccountContext.js';
import { MAX_OFFERED_START_COUNT } from '../../functions/domain/challenges.js';
import { formatDateTime, formatTime } from '../../functions/domain/timeLabels.js';
import { AppText } from '../AppText.jsx';
import { Chip } from '../forms/Chip.jsx';
import { IconButton } from '../IconButton.jsx';
import { ListRow } from '../ListRow.jsx';
import { Notice } from '../Notice.jsx';
import { QueryView } from '../QueryView.jsx';
import { DayStrip } from './DayStrip.jsx';

/** `times` is the result of `useOfferableTimes`. `value` is the offered starts, earliest first. */
export function OfferedTimesPicker({ times, value, onChange }) {
  const { timezone } = useMember();
  const isFull = value.length >= MAX_OFFERED_START_COUNT;

  function toggleStart(start) {
    if (value.includes(start)) onChange(value.filter((offeredStart) => offeredStart !== start));
    else onChange([...value, start].sort((first, second) => first - second));
  }

  const renderFreeStarts = () =>
    times.freeStarts.length === 0 ? (
      <Notice message="No time is free on this day. Try another." />
    ) : (
      <View role="group" aria-label="Times with a free court" style={tw`flex-row flex-wrap gap-2`}>
        {times.freeStarts.map((start) => (
          <Chip
            key={start}
            role="checkbox"
            label={formatTime(start, timezone)}
            isSelected={value.includes(start)}
            disabled={isFull && !value.includes(start)}
            onPress={() => toggleStart(start)}
          />
        ))}
      </View>
    );

  return (
    <View style={tw`gap-3`}>
      <DayStrip
        dates={times.dates}
        today={times.today}
        value={times.date}
        onChange={times.selectDate}
        style={{ marginHorizontal: -PAGE_PADDING }}
      />
      <QueryView queries={times.queries} skeletonRowCount={2}>
        {renderFreeStarts}
      </QueryView>
      <AppText variant="caption" accessibilityLiveRegion="polite">
        {`${value.length} of ${MAX_OFFERED_START_COUNT} times offered. No court is held until one is accepted.`}
      </AppText>
      {value.map((start) => (
        <ListRow
          key={start}
          icon="time"
          title={formatDateTime(start, timezone)}
          action={
            <IconButton
              icon="close"
              label={`Remove ${formatDateTime(start, timezone)}`}
              onPress={() => toggleStart(start)}
            />
          }
        />
      ))}
    </View>
  );
}
