import { Path, Rect } from 'react-native-svg';
import { COURT, OFFSETS } from '../../../../utils/guide/courtGeometry.js';
import { COLORS } from './colors.js';
import { Segment } from './lines.jsx';

const MESH_SPACING = 0.14;

/** Returns a function that maps metres outwards from the net's centre, and height, to the canvas. */
export function createNetProjection({ centreX, groundY, scale, direction = -1 }) {
  return (offset, height = 0) => ({ x: centreX + direction * offset * scale, y: groundY - height * scale });
}

function getNetHeight(offset) {
  const rise = COURT.netPostHeight - COURT.netCentreHeight;
  return COURT.netCentreHeight + rise * Math.min(1, offset / OFFSETS.singlesStick);
}

function listMeshSteps(from, to) {
  const stepCount = Math.floor((to - from) / MESH_SPACING);
  return Array.from({ length: stepCount }, (_, index) => from + (index + 1) * MESH_SPACING);
}

/** Half of a net from the front, from `innerOffset` metres off centre out to the post. */
export function NetElevation({ toPoint, innerOffset = 0 }) {
  const getTop = (offset) => toPoint(offset, getNetHeight(offset));
  const [innerTop, stickTop, postTop] = [innerOffset, OFFSETS.singlesStick, OFFSETS.post].map(getTop);
  const groundY = toPoint(0).y;
  const bandPath = `M${innerTop.x} ${innerTop.y} L${stickTop.x} ${stickTop.y} L${postTop.x} ${postTop.y}`;
  const meshPath = [
    ...listMeshSteps(innerOffset, OFFSETS.post)
      .map(getTop)
      .map(({ x, y }) => `M${x} ${y} V${groundY}`),
    ...listMeshSteps(0, COURT.netCentreHeight).map(
      (height) => `M${innerTop.x} ${toPoint(0, height).y} H${postTop.x}`,
    ),
  ].join(' ');

  return (
    <>
      <Path d={`${bandPath} V${groundY} H${innerTop.x} Z`} fill={COLORS.net} fillOpacity={0.65} />
      <Path d={meshPath} fill="none" stroke={COLORS.court} strokeWidth={0.5} />
      <Path d={bandPath} fill="none" stroke={COLORS.line} strokeWidth={2.2} />
      <Segment from={toPoint(innerOffset)} to={toPoint(OFFSETS.post + 0.3)} color={COLORS.legal} width={1} />
      {innerOffset === 0 && <Segment from={toPoint(0)} to={innerTop} width={2.2} />}
      <Segment from={toPoint(OFFSETS.singlesStick)} to={stickTop} color={COLORS.highlight} width={2} />
      <Segment from={toPoint(OFFSETS.post)} to={{ x: postTop.x, y: postTop.y - 1.5 }} width={4.5} />
      {[OFFSETS.singlesSideline, OFFSETS.doublesSideline].map((offset) => (
        <Rect key={offset} x={toPoint(offset).x - 1.5} y={groundY} width={3} height={5} fill={COLORS.line} />
      ))}
    </>
  );
}
