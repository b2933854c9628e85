import { Ellipse, Rect } from 'react-native-svg';
import { Canvas } from './parts/Canvas.jsx';
import { COLORS } from './parts/colors.js';
import { Label } from './parts/Label.jsx';
import { Group, Verdict } from './parts/markers.jsx';

const DESCRIPTION =
  'Three ball marks beside a line. A mark on the line is in. A mark that only just touches its outer ' +
  'edge is also in. A mark with a clear gap between it and the line is out.';

const PANEL = { width: 80, height: 96 };
const LINE = { x: 24, width: 16 };
const LINE_OUTER_EDGE = LINE.x + LINE.width;
const MARK_RADIUS = 12;

const MARKS = [
  { name: 'On the line', centreX: LINE_OUTER_EDGE - 3 },
  { name: 'Just touching', centreX: LINE_OUTER_EDGE + MARK_RADIUS - 1.5 },
  { name: 'Clear gap', centreX: LINE_OUTER_EDGE + MARK_RADIUS + 7 },
];

export function BallMarks() {
  return (
    <Canvas height={166} description={DESCRIPTION}>
      {MARKS.map(({ name, centreX }, index) => {
        const isIn = centreX - MARK_RADIUS <= LINE_OUTER_EDGE;
        return (
          <Group key={name} x={12 + index * 88} y={12}>
            <Rect {...PANEL} fill={COLORS.panel} />
            <Rect width={LINE.x} height={PANEL.height} fill={COLORS.court} />
            <Rect {...LINE} height={PANEL.height} fill={COLORS.line} />
            <Group x={LINE.x / 2} y={PANEL.height / 2} angle={-90}>
              <Label x={0} y={0} text="Court" weight="regular" />
            </Group>
            <Ellipse cx={centreX} cy={48} rx={MARK_RADIUS} ry={22} fill={COLORS.ballMark} />
            <Label x={PANEL.width / 2} y={112} text={name} />
            <Verdict x={isIn ? 32 : 27} y={134} isLegal={isIn} text={isIn ? 'In' : 'Out'} />
          </Group>
        );
      })}
    </Canvas>
  );
}
