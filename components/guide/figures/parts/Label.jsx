import { Text } from 'react-native-svg';
import { FONT_FAMILIES } from '../../../../constants/fonts.js';
import { COLORS } from './colors.js';

const FONT_SIZE = 12;
const LARGE_FONT_SIZE = 16;
const LINE_HEIGHT = 15;
// Half of Inter's cap height. The platforms disagree on alignmentBaseline, so the offset is explicit.
const BASELINE_OFFSET_RATIO = 0.36;

/** `text` is centred vertically on `y`, and breaks at each newline. */
export function Label({ x, y, text, anchor = 'middle', color = COLORS.text, weight = 'semibold', isLarge }) {
  const lines = String(text).split('\n');
  const fontSize = isLarge ? LARGE_FONT_SIZE : FONT_SIZE;
  const firstBaseline = y + fontSize * BASELINE_OFFSET_RATIO - ((lines.length - 1) * LINE_HEIGHT) / 2;

  return lines.map((line, index) => (
    <Text
      key={index}
      x={x}
      y={firstBaseline + index * LINE_HEIGHT}
      textAnchor={anchor}
      fill={color}
      fontFamily={FONT_FAMILIES[weight]}
      fontSize={fontSize}
    >
      {line}
    </Text>
  ));
}

export function MutedLabel(props) {
  return <Label color={COLORS.mutedText} weight="regular" {...props} />;
}
