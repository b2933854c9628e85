import { Rect } from 'react-native-svg';
import { COURT, OFFSETS } from '../../../../utils/guide/courtGeometry.js';
import { COLORS } from './colors.js';
import { Segment } from './lines.jsx';
import { Ball } from './markers.jsx';

// In metres. The real mark is 0.1 m long, which would be invisible at these scales.
const CENTRE_MARK_LENGTH = 0.4;

/** A court from above. `children` are drawn over the surface and under the lines. */
export function Court({ projection, children }) {
  const { toPoint, toCentredRect } = projection;
  const outlines = [
    toCentredRect(COURT.length, COURT.doublesWidth),
    toCentredRect(COURT.length, COURT.singlesWidth),
    toCentredRect(2 * OFFSETS.serviceLine, COURT.singlesWidth),
  ];

  return (
    <>
      <Rect {...outlines[0]} fill={COLORS.court} />
      {children}
      {outlines.map((outline, index) => (
        <Rect key={index} {...outline} fill="none" stroke={COLORS.line} strokeWidth={1.2} />
      ))}
      <Segment from={toPoint(-OFFSETS.serviceLine, 0)} to={toPoint(OFFSETS.serviceLine, 0)} />
      {[-1, 1].map((endSign) => (
        <Segment
          key={endSign}
          from={toPoint(endSign * OFFSETS.baseline, 0)}
          to={toPoint(endSign * (OFFSETS.baseline - CENTRE_MARK_LENGTH), 0)}
        />
      ))}
      <Segment
        from={toPoint(0, -OFFSETS.post)}
        to={toPoint(0, OFFSETS.post)}
        color={COLORS.net}
        width={2.5}
      />
    </>
  );
}

/** A court with the target box and flight of `serve`, a result of getServeLayout. */
export function ServeCourt({ projection, serve }) {
  return (
    <>
      <Court projection={projection}>
        <Rect {...serve.serviceBox} fill={COLORS.highlight} />
      </Court>
      <Segment from={serve.server} to={serve.bounce} color={COLORS.court} width={2.6} />
      <Segment from={serve.server} to={serve.bounce} color={COLORS.ball} width={1.4} isDashed />
      <Ball {...serve.bounce} />
    </>
  );
}
