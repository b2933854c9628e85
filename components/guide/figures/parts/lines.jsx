import { Circle, Line, Path } from 'react-native-svg';
import { COLORS } from './colors.js';
import { Group } from './markers.jsx';

const DASH_PATTERN = '4 3';

function getAngle(from, to) {
  return (Math.atan2(to.y - from.y, to.x - from.x) * 180) / Math.PI;
}

export function Segment({ from, to, color = COLORS.line, width = 1.2, isDashed }) {
  return (
    <Line
      x1={from.x}
      y1={from.y}
      x2={to.x}
      y2={to.y}
      stroke={color}
      strokeWidth={width}
      strokeDasharray={isDashed ? DASH_PATTERN : undefined}
    />
  );
}

export function Arrow({ from, to, color = COLORS.line, isDashed }) {
  return (
    <>
      <Segment from={from} to={to} color={color} width={1.5} isDashed={isDashed} />
      <Group {...to} angle={getAngle(from, to)}>
        <Path d="M2 0 L-5 -3.5 L-5 3.5 Z" fill={color} />
      </Group>
    </>
  );
}

export function DimensionLine({ from, to }) {
  const length = Math.hypot(to.x - from.x, to.y - from.y);
  return (
    <Group {...from} angle={getAngle(from, to)}>
      <Path d={`M0 -3 V3 M0 0 H${length} M${length} -3 V3`} fill="none" stroke={COLORS.ball} />
    </Group>
  );
}

/** Joins a label at `from` to the feature at `to`. */
export function LeaderLine({ from, to }) {
  return (
    <>
      <Segment from={from} to={to} color={COLORS.legal} width={0.7} />
      <Circle cx={to.x} cy={to.y} r={2.4} fill={COLORS.legal} />
    </>
  );
}

export function Trajectory({ path }) {
  return <Path d={path} fill="none" stroke={COLORS.ball} strokeWidth={1.5} strokeDasharray={DASH_PATTERN} />;
}
