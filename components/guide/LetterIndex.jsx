import { useEffect, useRef } from 'react';
import { ScrollView, useWindowDimensions } from 'react-native';
import { PAGE_PADDING } from '../../constants/layout.js';
import { tw } from '../../constants/tw.js';
import { AppText } from '../AppText.jsx';
import { Touchable } from '../Touchable.jsx';

const LETTER_SIZE = 44;

/** A strip of letters for a Page's header, which keeps `activeLetter` centred. */
export function LetterIndex({ letters, activeLetter, onSelect }) {
  const scrollRef = useRef(null);
  const { width } = useWindowDimensions();
  const activeCentreX = PAGE_PADDING + (letters.indexOf(activeLetter) + 0.5) * LETTER_SIZE;

  useEffect(() => {
    scrollRef.current.scrollTo({ x: Math.max(0, activeCentreX - width / 2) });
  }, [activeCentreX, width]);

  return (
    <ScrollView
      ref={scrollRef}
      horizontal
      showsHorizontalScrollIndicator={false}
      style={{ marginHorizontal: -PAGE_PADDING }}
      contentContainerStyle={{ paddingHorizontal: PAGE_PADDING }}
    >
      {letters.map((letter) => (
        <Touchable
          key={letter}
          aria-label={`Jump to ${letter}`}
          onPress={() => onSelect(letter)}
          style={[
            tw.style('items-center justify-center rounded-xl', letter === activeLetter && 'bg-white'),
            { width: LETTER_SIZE, height: LETTER_SIZE },
          ]}
        >
          <AppText variant="strong" tone={letter === activeLetter ? 'green' : 'white'}>
            {letter}
          </AppText>
        </Touchable>
      ))}
    </ScrollView>
  );
}
