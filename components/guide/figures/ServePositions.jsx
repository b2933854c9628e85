import { Circle, Rect } from 'react-native-svg';
import { createCourtProjection, getServeLayout, OFFSETS } from '../../../utils/guide/courtGeometry.js';
import { Canvas } from './parts/Canvas.jsx';
import { COLORS } from './parts/colors.js';
import { ServeCourt } from './parts/Court.jsx';
import { Label, MutedLabel } from './parts/Label.jsx';
import { Group } from './parts/markers.jsx';

const DESCRIPTION =
  'Two courts from above. On the first point the server stands behind the baseline, between the centre ' +
  'mark and the right sideline, and aims diagonally into the deuce box. On the second point the server ' +
  'stands left of the centre mark and aims into the ad box.';

const projection = createCourtProjection({ x: 152.5, y: 90, scale: 9.7 });

const PANELS = [
  { side: 'right', acrossSign: 1, points: 'Points 1, 3, 5…', boxName: 'Deuce' },
  { side: 'left', acrossSign: -1, points: 'Points 2, 4, 6…', boxName: 'Ad' },
];

function ServePanel({ side, acrossSign, points, boxName }) {
  const serve = getServeLayout(projection, { side });
  const stanceArea = projection.toRect(
    [-OFFSETS.baseline - 2.6, -OFFSETS.baseline],
    [0, acrossSign * OFFSETS.singlesSideline],
  );

  return (
    <>
      <Label x={12} y={19} text={`From the ${side}`} anchor="start" weight="bold" />
      <MutedLabel x={268} y={19} text={points} anchor="end" />
      <Rect {...stanceArea} fill={COLORS.highlight} fillOpacity={0.3} />
      <ServeCourt projection={projection} serve={serve} />
      <Circle cx={serve.server.x} cy={serve.server.y} r={5.5} fill={COLORS.line} />
      <Label {...projection.toPoint(-9.2, acrossSign * 2.7)} text="Server" />
      <Label {...projection.toPoint(3.2, -acrossSign * 2.9)} text={boxName} color={COLORS.darkText} />
    </>
  );
}

export function ServePositions() {
  return (
    <Canvas height={314} description={DESCRIPTION}>
      {PANELS.map((panel, index) => (
        <Group key={panel.side} y={index * 150}>
          <ServePanel {...panel} />
        </Group>
      ))}
    </Canvas>
  );
}
