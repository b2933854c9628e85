import { Rect } from 'react-native-svg';
import { palette } from '../../../constants/palette.js';
import { createCourtProjection, JUNIOR_COURTS } from '../../../utils/guide/courtGeometry.js';
import { Canvas } from './parts/Canvas.jsx';
import { COLORS } from './parts/colors.js';
import { Court } from './parts/Court.jsx';
import { Label, MutedLabel } from './parts/Label.jsx';
import { Group } from './parts/markers.jsx';

// Largest first, so that each court is drawn over the one that contains it.
const STAGES = [
  { name: 'Green', color: palette.green[400], ...JUNIOR_COURTS.green },
  { name: 'Orange', color: palette.amber[500], ...JUNIOR_COURTS.orange },
  { name: 'Red', color: palette.red[700], ...JUNIOR_COURTS.red },
];

function formatRange([minimum, maximum]) {
  return minimum === maximum ? minimum.toFixed(2) : `${minimum.toFixed(2)}–${maximum.toFixed(2)}`;
}

function formatSize({ lengthRange, widthRange }) {
  return `${formatRange(lengthRange)} × ${formatRange(widthRange)} m`;
}

const DESCRIPTION =
  'The three junior courts at their smallest, one inside another on a full court. ' +
  STAGES.map((stage) => `${stage.name}: ${formatSize(stage)}.`).join(' ');

const projection = createCourtProjection({ x: 140, y: 80, scale: 10.6 });

export function JuniorCourts() {
  return (
    <Canvas height={230} description={DESCRIPTION}>
      <Court projection={projection}>
        {STAGES.map(({ name, color, lengthRange, widthRange }) => (
          <Rect key={name} {...projection.toCentredRect(lengthRange[0], widthRange[0])} fill={color} />
        ))}
      </Court>
      {STAGES.map((stage, index) => (
        <Group key={stage.name} x={14} y={166 + index * 22}>
          <Rect y={-6} width={12} height={12} rx={3} fill={stage.color} stroke={COLORS.line} />
          <Label x={19} y={0} text={stage.name} anchor="start" />
          <MutedLabel x={252} y={0} text={formatSize(stage)} anchor="end" />
        </Group>
      ))}
    </Canvas>
  );
}
