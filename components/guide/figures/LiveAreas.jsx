import { Circle, Rect } from 'react-native-svg';
import { createCourtProjection, getServeLayout, OFFSETS } from '../../../utils/guide/courtGeometry.js';
import { Canvas } from './parts/Canvas.jsx';
import { COLORS } from './parts/colors.js';
import { Court } from './parts/Court.jsx';
import { Label } from './parts/Label.jsx';
import { Group } from './parts/markers.jsx';

const DESCRIPTION =
  'Three courts, shaded where the ball must land. A serve: the service box diagonally opposite. ' +
  'A singles rally: the far half, between the inner sidelines. A doubles rally: the far half, tramlines included.';

const projection = createCourtProjection({ x: 0, y: 0, scale: 6.6, isPortrait: true });
const serve = getServeLayout(projection, { side: 'right' });

function getFarHalf(sidelineOffset) {
  return projection.toRect([0, OFFSETS.baseline], [-sidelineOffset, sidelineOffset]);
}

const PANELS = [
  { name: 'Serve', area: serve.serviceBox },
  { name: 'Singles rally', area: getFarHalf(OFFSETS.singlesSideline) },
  { name: 'Doubles rally', area: getFarHalf(OFFSETS.doublesSideline) },
];

export function LiveAreas() {
  return (
    <Canvas height={214} description={DESCRIPTION}>
      {PANELS.map(({ name, area }, index) => (
        <Group key={name} x={50 + index * 90} y={114}>
          <Label x={0} y={-94} text={name} />
          <Court projection={projection}>
            <Rect {...area} fill={COLORS.legal} fillOpacity={0.85} />
          </Court>
          <Circle cx={serve.server.x} cy={serve.server.y} r={4.5} fill={COLORS.line} />
        </Group>
      ))}
    </Canvas>
  );
}
