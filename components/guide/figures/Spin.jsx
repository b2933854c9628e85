import { createCourtProjection, OFFSETS } from '../../../utils/guide/courtGeometry.js';
import { Canvas } from './parts/Canvas.jsx';
import { COLORS } from './parts/colors.js';
import { Label, MutedLabel } from './parts/Label.jsx';
import { Segment, Trajectory } from './parts/lines.jsx';
import { Ball, Group } from './parts/markers.jsx';

const DESCRIPTION =
  'Three shots from the side. A flat ball crosses the net low, lands deep and bounces to a medium ' +
  'height. Topspin arcs high over the net, dips and kicks up. Slice floats across and stays low after the bounce.';

const { toPoint } = createCourtProjection({ x: 126, y: 0, scale: 9.4 });

// Each path has the ground at y = 0 and stops short of its end point, which is `ball`.
const SHOTS = [
  {
    name: 'Flat',
    summary: 'Fast, with little room for error',
    top: 20,
    groundY: 78,
    path: 'M14 -22 Q120 -36 218 0 Q240 -22',
    ball: { x: 264, y: -26 },
  },
  {
    name: 'Topspin',
    summary: 'Arcs, dips, then kicks up',
    top: 104,
    groundY: 180,
    path: 'M14 -20 C90 -66 160 -70 196 0 Q226 -52',
    ball: { x: 264, y: -54 },
  },
  {
    name: 'Slice',
    summary: 'Floats, then stays low',
    top: 206,
    groundY: 260,
    path: 'M14 -26 C90 -32 150 -28 204 0 Q232 -15',
    ball: { x: 256, y: -11 },
  },
];

export function Spin() {
  return (
    <Canvas height={276} description={DESCRIPTION}>
      {SHOTS.map(({ name, summary, top, groundY, path, ball }) => (
        <Group key={name} y={groundY}>
          <Label x={14} y={top - groundY} text={name} anchor="start" weight="bold" />
          <MutedLabel x={268} y={top - groundY} text={summary} anchor="end" />
          <Segment from={{ x: 12, y: 0 }} to={{ x: 268, y: 0 }} color={COLORS.court} width={2} />
          <Segment
            from={toPoint(-OFFSETS.baseline, 0)}
            to={toPoint(OFFSETS.baseline, 0)}
            color={COLORS.legal}
            width={2}
          />
          <Segment from={toPoint(0, 0)} to={{ x: toPoint(0, 0).x, y: -17 }} width={2.5} />
          <Trajectory path={`${path} ${ball.x} ${ball.y}`} />
          <Ball {...ball} />
        </Group>
      ))}
    </Canvas>
  );
}
