import { useEffect, useRef } from 'react';
import { ScrollView, useWindowDimensions, View } from 'react-native';
import { PAGE_PADDING } from '../../constants/layout.js';
import { tw } from '../../constants/tw.js';
import { parseDate } from '../../functions/domain/time.js';
import { formatLongDate, formatShortWeekday } from '../../functions/domain/timeLabels.js';
import { AppText } from '../AppText.jsx';
import { Touchable } from '../Touchable.jsx';

const CHIP_WIDTH = 56;
const CHIP_GAP = 8;

function DayChip({ date, isToday, isSelected, onPress }) {
  return (
    <Touchable
      role="radio"
      aria-checked={isSelected}
      aria-label={`${isToday ? 'Today, ' : ''}${formatLongDate(date)}`}
      onPress={onPress}
      style={tw.style(
        'items-center justify-center min-h-16 rounded-xl border',
        isSelected ? 'bg-green-700 border-green-700' : 'bg-white border-gray-200',
        { width: CHIP_WIDTH },
      )}
    >
      <AppText
        variant="label"
        weight="regular"
        tone={isSelected ? 'white' : 'muted'}
        maxFontSizeMultiplier={1.4}
      >
        {isToday ? 'Today' : formatShortWeekday(date)}
      </AppText>
      <AppText variant="heading" tone={isSelected ? 'white' : 'default'} maxFontSizeMultiplier={1.4}>
        {parseDate(date).day}
      </AppText>
    </Touchable>
  );
}

/** Spans the screen's width, and keeps the selected day in view. */
export function DayStrip({ dates, today, value, onChange, style }) {
  const scrollRef = useRef(null);
  const { width } = useWindowDimensions();
  const chipCenter = PAGE_PADDING + dates.indexOf(value) * (CHIP_WIDTH + CHIP_GAP) + CHIP_WIDTH / 2;
  const scrollOffset = Math.max(0, chipCenter - width / 2);

  useEffect(() => {
    scrollRef.current.scrollTo({ x: scrollOffset });
  }, [scrollOffset]);

  return (
    <View role="radiogroup" aria-label="Day" style={style}>
      <ScrollView
        ref={scrollRef}
        horizontal
        showsHorizontalScrollIndicator={false}
        onContentSizeChange={() => scrollRef.current?.scrollTo({ x: scrollOffset, animated: false })}
        contentContainerStyle={{ paddingHorizontal: PAGE_PADDING, gap: CHIP_GAP }}
      >
        {dates.map((date) => (
          <DayChip
            key={date}
            date={date}
            isToday={date === today}
            isSelected={date === value}
            onPress={() => onChange(date)}
          />
        ))}
      </ScrollView>
    </View>
  );
}
