import { Circle, G, Path, Rect } from 'react-native-svg';
import { COLORS } from './colors.js';
import { Label } from './Label.jsx';

const CHECK_PATH = 'M-3.5 0.2 L-1 2.8 L3.6 -2.6';
const CROSS_PATH = 'M-2.8 -2.8 L2.8 2.8 M2.8 -2.8 L-2.8 2.8';

/** Moves the origin of `children` to `x`, `y` and turns them clockwise by `angle` degrees. */
export function Group({ x = 0, y = 0, angle = 0, children }) {
  return <G transform={`translate(${x} ${y}) rotate(${angle})`}>{children}</G>;
}

export function Ball({ x, y }) {
  return <Circle cx={x} cy={y} r={4} fill={COLORS.ball} stroke={COLORS.net} strokeWidth={0.8} />;
}

export function CircleLabel({ x, y, text, fill = COLORS.line, radius = 9 }) {
  return (
    <>
      <Circle cx={x} cy={y} r={radius} fill={fill} stroke={COLORS.net} strokeWidth={0.8} />
      <Label x={x} y={y} text={text} color={COLORS.darkText} weight="bold" />
    </>
  );
}

/** A rounded box centred on `x`, `y`. */
export function BoxLabel({
  x,
  y,
  width,
  height = 26,
  fill = COLORS.line,
  color = COLORS.darkText,
  ...label
}) {
  return (
    <>
      <Rect x={x - width / 2} y={y - height / 2} width={width} height={height} rx={7} fill={fill} />
      <Label x={x} y={y} color={color} {...label} />
    </>
  );
}

/** A check or a cross at `x`, `y`, followed by `text`. */
export function Verdict({ x, y, isLegal, text }) {
  const color = isLegal ? COLORS.legal : COLORS.illegal;
  return (
    <Group x={x} y={y}>
      <Circle r={7.5} fill={color} />
      <Path
        d={isLegal ? CHECK_PATH : CROSS_PATH}
        fill="none"
        stroke={COLORS.darkText}
        strokeWidth={1.8}
        strokeLinecap="round"
        strokeLinejoin="round"
      />
      <Label x={12} y={0} text={text} anchor="start" color={color} weight="bold" />
    </Group>
  );
}
