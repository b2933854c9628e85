import { COURT, formatMeasure, formatMetres, OFFSETS } from '../../../utils/guide/courtGeometry.js';
import { Canvas } from './parts/Canvas.jsx';
import { COLORS } from './parts/colors.js';
import { Label, MutedLabel } from './parts/Label.jsx';
import { DimensionLine, LeaderLine, Segment } from './parts/lines.jsx';
import { createNetProjection, NetElevation } from './parts/NetElevation.jsx';

const DESCRIPTION =
  `The net from the front. It is ${formatMetres(COURT.netCentreHeight)} high at the centre strap and ` +
  `${formatMetres(COURT.netPostHeight)} at the posts and singles sticks. Each post stands ` +
  `${formatMetres(COURT.postOffset)} outside the doubles sideline, and each singles stick the same ` +
  'distance outside the singles sideline.';

const OVERVIEW = { centreX: 140, groundY: 62, scale: 19.2 };
const toLeftPoint = createNetProjection(OVERVIEW);
const toRightPoint = createNetProjection({ ...OVERVIEW, direction: 1 });
const toDetailPoint = createNetProjection({ centreX: 254, groundY: 166, scale: 35.5 });

function HeightDimension({ x, height, name, anchor }) {
  const labelX = anchor === 'start' ? x - 3 : x + 3;
  return (
    <>
      <DimensionLine from={{ x, y: toDetailPoint(0).y }} to={{ x, y: toDetailPoint(0, height).y }} />
      <MutedLabel x={labelX} y={97} text={name} anchor={anchor} />
      <Label x={labelX} y={113} text={formatMeasure(height)} anchor={anchor} color={COLORS.ball} />
    </>
  );
}

function OffsetDimension({ y, sidelineOffset, text }) {
  const ends = [sidelineOffset + COURT.postOffset, sidelineOffset].map((offset) => toDetailPoint(offset));
  const labelX = ends[1].x + 8;
  return (
    <>
      {ends.map((end) => (
        <Segment key={end.x} from={end} to={{ x: end.x, y }} color={COLORS.legal} width={0.6} isDashed />
      ))}
      <DimensionLine from={{ x: ends[0].x, y }} to={{ x: ends[1].x, y }} />
      <Label x={labelX} y={y} text={formatMeasure(COURT.postOffset)} anchor="start" color={COLORS.ball} />
      <MutedLabel x={labelX} y={y + 16} text={text} anchor="start" />
    </>
  );
}

export function NetFront() {
  const stickTop = toLeftPoint(OFFSETS.singlesStick, COURT.netPostHeight);
  const strapTop = toLeftPoint(0, COURT.netCentreHeight);
  const postTop = toRightPoint(OFFSETS.post, COURT.netPostHeight);

  return (
    <Canvas height={260} description={DESCRIPTION}>
      <NetElevation toPoint={toLeftPoint} />
      <NetElevation toPoint={toRightPoint} />
      {[stickTop, strapTop, postTop].map((top) => (
        <LeaderLine key={top.x} from={{ x: top.x, y: 28 }} to={top} />
      ))}
      <Label x={13} y={19} text="Singles stick" anchor="start" />
      <Label x={strapTop.x} y={19} text="Centre strap" />
      <Label x={268} y={19} text="Post" anchor="end" />

      <NetElevation toPoint={toDetailPoint} />
      <HeightDimension x={16} height={COURT.netPostHeight} name="At post and stick" anchor="start" />
      <HeightDimension x={264} height={COURT.netCentreHeight} name="At the centre" anchor="end" />
      <OffsetDimension y={186} sidelineOffset={OFFSETS.singlesSideline} text="Stick to singles sideline" />
      <OffsetDimension y={226} sidelineOffset={OFFSETS.doublesSideline} text="Post to doubles sideline" />
    </Canvas>
  );
}
