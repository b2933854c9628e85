import { Fragment } from 'react';
import {
  COURT,
  createCourtProjection,
  formatFeet,
  formatMeasure,
  formatMetres,
  OFFSETS,
} from '../../../utils/guide/courtGeometry.js';
import { Canvas } from './parts/Canvas.jsx';
import { COLORS } from './parts/colors.js';
import { Court } from './parts/Court.jsx';
import { Label } from './parts/Label.jsx';
import { DimensionLine, LeaderLine } from './parts/lines.jsx';
import { Group } from './parts/markers.jsx';

const DESCRIPTION =
  `A court from above, ${formatMetres(COURT.length)} long, ${formatMetres(COURT.singlesWidth)} wide ` +
  `between the singles sidelines and ${formatMetres(COURT.doublesWidth)} between the doubles sidelines. ` +
  `Each end has a baseline with a centre mark, and a service line ${formatMetres(OFFSETS.serviceLine)} ` +
  'from the net. The centre service line divides the space between them into service boxes.';

const LABEL_X = 202;
const projection = createCourtProjection({ x: 112, y: 194, scale: 12.6, isPortrait: true });
const { toPoint } = projection;

const LINE_LABELS = [
  { text: 'Baseline', target: toPoint(OFFSETS.baseline, 3) },
  { text: 'Service line', target: toPoint(OFFSETS.serviceLine, 3) },
  { text: 'Centre\nservice line', target: toPoint(3.2, 0) },
  { text: 'Net', target: toPoint(0, OFFSETS.post) },
  { text: 'Singles\nsideline', target: toPoint(-8, OFFSETS.singlesSideline) },
  { text: 'Doubles\nsideline', target: toPoint(-11, OFFSETS.doublesSideline) },
];

function WidthDimension({ endSign, width, name }) {
  const along = endSign * (OFFSETS.baseline + 1);
  return (
    <>
      <DimensionLine from={toPoint(along, -width / 2)} to={toPoint(along, width / 2)} />
      <Label {...toPoint(along + endSign, 0)} text={`${name} ${formatMeasure(width)}`} color={COLORS.ball} />
    </>
  );
}

export function CourtPlan() {
  return (
    <Canvas height={388} description={DESCRIPTION}>
      <Court projection={projection} />
      {LINE_LABELS.map(({ text, target }) => (
        <Fragment key={text}>
          <LeaderLine from={{ x: LABEL_X - 4, y: target.y }} to={target} />
          <Label x={LABEL_X} y={target.y} text={text} anchor="start" />
        </Fragment>
      ))}
      <Label {...toPoint(OFFSETS.baseline - 1.2, 0)} text="Centre mark" />
      <Label {...toPoint(-3.2, -OFFSETS.singlesSideline / 2)} text={'Ad\nbox'} weight="regular" />
      <Label {...toPoint(-3.2, OFFSETS.singlesSideline / 2)} text={'Deuce\nbox'} weight="regular" />

      <WidthDimension endSign={1} width={COURT.doublesWidth} name="Doubles" />
      <WidthDimension endSign={-1} width={COURT.singlesWidth} name="Singles" />
      <DimensionLine from={toPoint(-OFFSETS.baseline, -6.8)} to={toPoint(OFFSETS.baseline, -6.8)} />
      <Group {...toPoint(0, -7.7)} angle={-90}>
        <Label x={0} y={0} text={formatMeasure(COURT.length)} color={COLORS.ball} />
      </Group>
      <DimensionLine from={toPoint(0, 6)} to={toPoint(-OFFSETS.serviceLine, 6)} />
      <Label
        x={LABEL_X}
        y={toPoint(-OFFSETS.serviceLine / 2, 0).y}
        text={`${formatMetres(OFFSETS.serviceLine)}\n${formatFeet(OFFSETS.serviceLine)}`}
        anchor="start"
        color={COLORS.ball}
      />
    </Canvas>
  );
}
