import { Path, Rect } from 'react-native-svg';
import { Canvas } from './parts/Canvas.jsx';
import { COLORS } from './parts/colors.js';
import { Label } from './parts/Label.jsx';
import { Segment } from './parts/lines.jsx';
import { Group, Verdict } from './parts/markers.jsx';

const DESCRIPTION =
  'The server’s feet from above. Legal: both feet behind the baseline, or a foot in the air over it. ' +
  'Foot faults: a foot on the baseline, inside the court, on the extension of the centre mark, or ' +
  'outside the extension of the sideline.';

const PANEL = { width: 124, height: 78 };
const BASELINE_Y = 34;
const CENTRE_MARK_X = 22;
const SIDELINE_X = 98;
const SHOE_PATH =
  'M0 -13 C5 -13 6.5 -6 5 0 L4 4 H-4 L-5 0 C-6.5 -6 -5 -13 0 -13 Z M-4 6 H4 V9 A4 4 0 0 1 -4 9 Z';

// `foot` decides the ruling; `otherFoot` is legal in every panel.
const STANCES = [
  { name: 'Both feet behind\nthe baseline', isLegal: true, foot: [50, 52], otherFoot: [69, 61] },
  {
    name: 'Over the line, but\nin the air',
    isLegal: true,
    isAirborne: true,
    foot: [52, 31],
    otherFoot: [67, 58],
  },
  { name: 'A toe on the\nbaseline', isLegal: false, foot: [50, 43], otherFoot: [68, 59] },
  { name: 'A step inside\nthe court', isLegal: false, foot: [54, 17], otherFoot: [66, 54] },
  { name: 'In line with the\ncentre mark', isLegal: false, foot: [23, 60], otherFoot: [45, 53] },
  { name: 'Wider than the\nsideline', isLegal: false, foot: [108, 61], otherFoot: [84, 53] },
];

function Shoe({ position: [x, y], color, isAirborne }) {
  return (
    <Group x={x} y={y} angle={25}>
      <Path
        d={SHOE_PATH}
        fill={isAirborne ? COLORS.panel : color}
        stroke={isAirborne ? color : COLORS.net}
        strokeDasharray={isAirborne ? '2.5 1.5' : undefined}
      />
    </Group>
  );
}

function BaselineCorner() {
  return (
    <>
      <Rect {...PANEL} fill={COLORS.panel} />
      <Rect width={SIDELINE_X} height={BASELINE_Y} fill={COLORS.court} />
      <Path
        d={`M0 ${BASELINE_Y} H${SIDELINE_X} V0 M${CENTRE_MARK_X} ${BASELINE_Y} v-9`}
        fill="none"
        stroke={COLORS.line}
        strokeWidth={3}
      />
      {[CENTRE_MARK_X, SIDELINE_X].map((x) => (
        <Segment key={x} from={{ x, y: BASELINE_Y }} to={{ x, y: PANEL.height }} width={1} isDashed />
      ))}
    </>
  );
}

export function FootFaults() {
  return (
    <Canvas height={438} description={DESCRIPTION}>
      {STANCES.map(({ name, isLegal, isAirborne, foot, otherFoot }, index) => (
        <Group key={name} x={12 + (index % 2) * 132} y={12 + Math.floor(index / 2) * 142}>
          <BaselineCorner />
          <Shoe position={otherFoot} color={COLORS.legal} />
          <Shoe
            position={foot}
            color={isLegal ? COLORS.legal : COLORS.illegalShape}
            isAirborne={isAirborne}
          />
          <Verdict x={8} y={92} isLegal={isLegal} text={isLegal ? 'Legal' : 'Foot fault'} />
          <Label x={0} y={117} text={name} anchor="start" weight="regular" />
        </Group>
      ))}
    </Canvas>
  );
}
