import { useRef, useState } from 'react';
import { Animated, ScrollView, View } from 'react-native';
import { PAGE_PADDING } from '../../constants/layout.js';
import { tw } from '../../constants/tw.js';
import { formatTime } from '../../functions/domain/timeLabels.js';
import { AppText } from '../AppText.jsx';
import { useScrollProps } from '../useScrollProps.jsx';
import { SlotCell } from './SlotCell.jsx';
import { CELL_GAP, MAX_GRID_FONT_SCALE, useGridMetrics } from './useGridMetrics.js';

function createScrollBinding() {
  const scrollX = new Animated.Value(0);
  return {
    onScroll: Animated.event([{ nativeEvent: { contentOffset: { x: scrollX } } }], { useNativeDriver: true }),
    translateX: Animated.multiply(scrollX, -1),
  };
}

// Each cell's label has its court and time, so both headers are hidden from screen readers.
function CourtNames({ courts, translateX, metrics }) {
  return (
    <View aria-hidden style={[tw`overflow-hidden pb-1.5`, { marginLeft: metrics.timeColumnWidth }]}>
      <Animated.View
        style={[
          tw`flex-row items-end`,
          {
            width: courts.length * metrics.columnWidth,
            transform: [{ translateX }],
          },
        ]}
      >
        {courts.map(({ id, name }) => (
          <AppText
            key={id}
            variant="caption"
            weight="bold"
            tone="default"
            numberOfLines={2}
            maxFontSizeMultiplier={MAX_GRID_FONT_SCALE}
            style={[tw`text-center`, { width: metrics.columnWidth, paddingRight: CELL_GAP }]}
          >
            {name}
          </AppText>
        ))}
      </Animated.View>
    </View>
  );
}

function TimeLabels({ labels, metrics }) {
  return (
    <View aria-hidden style={{ width: metrics.timeColumnWidth, paddingLeft: PAGE_PADDING, gap: CELL_GAP }}>
      {labels.map((label, index) => (
        <View key={index} style={[tw`justify-center`, { height: metrics.cellHeight }]}>
          <AppText variant="caption" weight="semibold" maxFontSizeMultiplier={MAX_GRID_FONT_SCALE}>
            {label}
          </AppText>
        </View>
      ))}
    </View>
  );
}

/**
 * Courts × slots, from `buildDayRows`. The columns are a virtualized horizontal list inside a vertical scroll
 * view, so the times stay in view. The court names follow the list's offset on the native thread.
 */
export function SlotGrid({ courts, rows, timezone, initialRowIndex, isLoading, queries, onSelect }) {
  const metrics = useGridMetrics(courts.length);
  const { columnWidth, cellHeight } = metrics;
  const { refreshControl, contentContainerStyle } = useScrollProps(queries);
  const [horizontalScroll] = useState(createScrollBinding);
  const scrollRef = useRef(null);
  const hasScrolledRef = useRef(false);
  const timeLabels = rows.map(({ start }) => formatTime(start, timezone));

  function scrollToInitialRow() {
    if (hasScrolledRef.current) return;
    hasScrolledRef.current = true;
    scrollRef.current?.scrollTo({ y: initialRowIndex * (cellHeight + CELL_GAP), animated: false });
  }

  function renderCell(court, cell, timeLabel) {
    if (isLoading)
      return <View key={cell.start} style={[tw`rounded-lg bg-gray-200`, { height: cellHeight }]} />;
    return (
      <SlotCell
        key={cell.start}
        courtId={court.id}
        start={cell.start}
        slotLabel={`${court.name}, ${timeLabel}`}
        state={cell.state}
        blockReason={cell.occurrences[0]?.block.reason}
        height={cellHeight}
        onSelect={onSelect}
      />
    );
  }

  const renderColumn = ({ item: court, index: courtIndex }) => (
    <View style={{ width: columnWidth, paddingRight: CELL_GAP, gap: CELL_GAP }}>
      {rows.map(({ cells }, rowIndex) => renderCell(court, cells[courtIndex], timeLabels[rowIndex]))}
    </View>
  );

  return (
    <View style={tw`flex-1`}>
      <CourtNames courts={courts} translateX={horizontalScroll.translateX} metrics={metrics} />
      <ScrollView
        ref={scrollRef}
        refreshControl={refreshControl}
        onContentSizeChange={scrollToInitialRow}
        contentContainerStyle={[tw`flex-row`, { paddingBottom: contentContainerStyle.paddingBottom }]}
      >
        <TimeLabels labels={timeLabels} metrics={metrics} />
        <Animated.FlatList
          horizontal
          data={courts}
          renderItem={renderColumn}
          getItemLayout={(_, index) => ({ index, length: columnWidth, offset: index * columnWidth })}
          initialNumToRender={metrics.visibleColumnCount}
          maxToRenderPerBatch={metrics.visibleColumnCount}
          windowSize={3}
          showsHorizontalScrollIndicator={false}
          scrollEventThrottle={16}
          onScroll={horizontalScroll.onScroll}
          style={tw`flex-1`}
          contentContainerStyle={{ paddingRight: PAGE_PADDING - CELL_GAP }}
        />
      </ScrollView>
      {isLoading && <View accessible role="progressbar" aria-label="Loading" style={tw`absolute inset-0`} />}
    </View>
  );
}
