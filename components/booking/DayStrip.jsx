import { useCallback, useEffect, useRef } from 'react';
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
  const scrollXRef = useRef(0);
  const chipX = PAGE_PADDING + dates.indexOf(value) * (CHIP_WIDTH + CHIP_GAP);

  const revealSelectedChip = useCallback(() => {
    const isVisible = chipX >= scrollXRef.current && chipX + CHIP_WIDTH <= scrollXRef.current + width;
    if (!isVisible) scrollRef.current?.scrollTo({ x: Math.max(0, chipX - (width - CHIP_WIDTH) / 2) });
  }, [chipX, width]);

  useEffect(revealSelectedChip, [revealSelectedChip]);

  return (
    <View role="radiogroup" aria-label="Day" style={style}>
      <ScrollView
        ref={scrollRef}
        horizontal
        showsHorizontalScrollIndicator={false}
        onContentSizeChange={revealSelectedChip}
        scrollEventThrottle={100}
        onScroll={({ nativeEvent }) => {
          scrollXRef.current = nativeEvent.contentOffset.x;
        }}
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
