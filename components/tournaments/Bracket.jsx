import { useRef, useState } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { ScrollView } from 'react-native-gesture-handler';
import { tw } from '../../constants/tw.js';
import { IconButton } from '../IconButton.jsx';
import { Section } from '../Section.jsx';
import { ChampionColumn, RoundColumn } from './BracketColumns.jsx';

const COLUMN_WIDTH = 256;
const NEXT_COLUMN_VISIBLE_WIDTH = 32;
const SLOT_HEIGHT = 116;
const MAX_FONT_SCALE = 2;
// Scroll offsets are rounded to physical pixels.
const OFFSET_TOLERANCE = 2;

/** `getPressHandler(fixture)` returns what a press on that fixture does, or undefined. */
export function Bracket({ tournament, getPressHandler }) {
  const scrollRef = useRef(null);
  const [leadingRound, setLeadingRound] = useState(1);
  const [isAtStart, setIsAtStart] = useState(true);
  const [isAtEnd, setIsAtEnd] = useState(false);

  const { width: windowWidth, fontScale } = useWindowDimensions();
  const scale = Math.min(Math.max(fontScale, 1), MAX_FONT_SCALE);
  const columnWidth = Math.round(Math.min(COLUMN_WIDTH * scale, windowWidth - NEXT_COLUMN_VISIBLE_WIDTH));
  const slotHeight = Math.round(SLOT_HEIGHT * scale);
  const roundCount = Math.log2(tournament.drawSize);
  // Only as tall as the leftmost visible round, or the late rounds of a large draw would be screens apart.
  const height = slotHeight * 2 ** (roundCount - leadingRound);

  function trackScroll({ nativeEvent: { contentOffset, contentSize, layoutMeasurement } }) {
    const offset = Math.max(contentOffset.x, 0) + OFFSET_TOLERANCE;
    setLeadingRound(Math.min(Math.floor(offset / columnWidth) + 1, roundCount));
    setIsAtStart(contentOffset.x <= 0);
    setIsAtEnd(offset + layoutMeasurement.width >= contentSize.width);
  }

  const scrollToRound = (round) => scrollRef.current.scrollTo({ x: (round - 1) * columnWidth });

  const roundButtons = (
    <View style={tw`flex-row -my-2.5`}>
      <IconButton
        icon="chevron-back"
        label="Previous round"
        disabled={isAtStart}
        onPress={() => scrollToRound(isAtEnd ? leadingRound : leadingRound - 1)}
      />
      <IconButton
        icon="chevron-forward"
        label="Next round"
        disabled={isAtEnd}
        onPress={() => scrollToRound(leadingRound + 1)}
      />
    </View>
  );

  return (
    <Section title="Bracket" action={roundButtons}>
      <ScrollView
        ref={scrollRef}
        horizontal
        tabIndex={0}
        snapToInterval={columnWidth}
        decelerationRate="fast"
        showsHorizontalScrollIndicator={false}
        scrollEventThrottle={16}
        onScroll={trackScroll}
        style={tw`-mx-5`}
        contentContainerStyle={tw`pr-5`}
      >
        {Array.from({ length: roundCount }, (_, index) => (
          <RoundColumn
            key={index}
            tournament={tournament}
            round={index + 1}
            width={columnWidth}
            height={height}
            slotHeight={slotHeight}
            getPressHandler={getPressHandler}
          />
        ))}
        <ChampionColumn tournament={tournament} width={columnWidth} height={height} />
      </ScrollView>
    </Section>
  );
}
