import { Polygon, Rect } from 'react-native-svg';
import { Canvas } from './parts/Canvas.jsx';
import { COLORS } from './parts/colors.js';
import { Label, MutedLabel } from './parts/Label.jsx';
import { Segment } from './parts/lines.jsx';
import { Ball, Group } from './parts/markers.jsx';

const GRIPS = [
  { name: 'Continental', bevel: 2 },
  { name: 'Eastern', bevel: 3 },
  { name: 'Semi-western', bevel: 4 },
  { name: 'Western', bevel: 5 },
];

const DESCRIPTION =
  'The eight bevels of a handle, seen from its end with the racket on edge. Bevel 1 is on top; count ' +
  'clockwise for a right hand and anticlockwise for a left. The base knuckle of the index finger rests on ' +
  `${GRIPS.map(({ name, bevel }) => `bevel ${bevel} for ${name.toLowerCase()}`).join(', ')}.`;

const BEVELS = [1, 2, 3, 4, 5, 6, 7, 8];
const HANDS = [
  { name: 'Left hand', x: 140, direction: -1 },
  { name: 'Right hand', x: 228, direction: 1 },
];

// A whole `bevel` gives the direction of that face's centre; a half gives a corner.
function getBevelPoint(bevel, radius, direction) {
  const angle = ((bevel - 1) * 2 * Math.PI) / BEVELS.length;
  return { x: direction * radius * Math.sin(angle), y: -radius * Math.cos(angle) };
}

function Handle({ radius }) {
  const corners = BEVELS.map((bevel) => getBevelPoint(bevel + 0.5, radius, 1));
  const points = corners.map(({ x, y }) => `${x},${y}`).join(' ');
  return <Polygon points={points} fill={COLORS.court} stroke={COLORS.line} strokeWidth={1.4} />;
}

function GrippedHandle({ bevel, direction }) {
  const radius = 15;
  return (
    <>
      <Handle radius={radius} />
      <Segment
        from={getBevelPoint(bevel - 0.5, radius, direction)}
        to={getBevelPoint(bevel + 0.5, radius, direction)}
        color={COLORS.ball}
        width={3.5}
      />
      <Ball {...getBevelPoint(bevel, radius + 5, direction)} />
      <Label x={0} y={0} text={bevel} weight="bold" />
    </>
  );
}

export function Grips() {
  return (
    <Canvas height={376} description={DESCRIPTION}>
      <MutedLabel x={14} y={72} text={'The handle\nfrom its end,\nracket on\nits edge'} anchor="start" />
      {HANDS.map(({ name, x, direction }) => (
        <Group key={name} x={x} y={72}>
          <Label x={0} y={-53} text={name} weight="bold" />
          <Handle radius={22} />
          {BEVELS.map((bevel) => (
            <Label key={bevel} {...getBevelPoint(bevel, 30, direction)} text={bevel} />
          ))}
        </Group>
      ))}
      {GRIPS.map(({ name, bevel }, index) => (
        <Group key={name} y={144 + index * 57}>
          <Rect x={10} y={-26} width={260} height={53} rx={7} fill={COLORS.panel} />
          <Label x={20} y={0} text={name} anchor="start" />
          {HANDS.map(({ x, direction }) => (
            <Group key={x} x={x}>
              <GrippedHandle bevel={bevel} direction={direction} />
            </Group>
          ))}
        </Group>
      ))}
      <Ball x={22} y={358} />
      <MutedLabel x={33} y={358} text="Base knuckle of your index finger" anchor="start" />
    </Canvas>
  );
}
