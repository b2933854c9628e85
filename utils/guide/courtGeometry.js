const METRES_PER_FOOT = 0.3048;

/** In metres, from Rule 1 of the Rules of Tennis. */
export const COURT = {
  length: 23.77,
  singlesWidth: 8.23,
  doublesWidth: 10.97,
  serviceLineDistance: 6.4,
  netCentreHeight: 0.914,
  netPostHeight: 1.07,
  postOffset: 0.914,
};

/** The permitted [minimum, maximum] in metres, from Appendix VIII. */
export const JUNIOR_COURTS = {
  red: { lengthRange: [10.97, 12.8], widthRange: [4.27, 6.1] },
  orange: { lengthRange: [17.68, 18.29], widthRange: [6.1, 8.23] },
  green: { lengthRange: [COURT.length, COURT.length], widthRange: [COURT.singlesWidth, COURT.singlesWidth] },
};

/** Distances in metres from the centre of the court. */
export const OFFSETS = {
  baseline: COURT.length / 2,
  serviceLine: COURT.serviceLineDistance,
  singlesSideline: COURT.singlesWidth / 2,
  doublesSideline: COURT.doublesWidth / 2,
  singlesStick: COURT.singlesWidth / 2 + COURT.postOffset,
  post: COURT.doublesWidth / 2 + COURT.postOffset,
};

export function formatMetres(metres) {
  return `${metres.toFixed(metres < 1 ? 3 : 2)} m`;
}

// Every measure in the rules is a whole or half foot, so rounding recovers it from the metric value.
export function formatFeet(metres) {
  return `${Math.round((metres / METRES_PER_FOOT) * 2) / 2} ft`;
}

export function formatMeasure(metres) {
  return `${formatMetres(metres)} · ${formatFeet(metres)}`;
}

/**
 * Maps metres from the centre of the court (`along` its length, `across` its width) to canvas
 * coordinates. `x` and `y` locate that centre; `scale` is canvas units per metre. In both
 * orientations, a player at the negative end has positive `across` on their right.
 */
export function createCourtProjection({ x, y, scale, isPortrait = false }) {
  function toPoint(along, across) {
    return isPortrait
      ? { x: x + across * scale, y: y - along * scale }
      : { x: x + along * scale, y: y + across * scale };
  }

  function toRect([fromAlong, toAlong], [fromAcross, toAcross]) {
    const from = toPoint(fromAlong, fromAcross);
    const to = toPoint(toAlong, toAcross);
    return {
      x: Math.min(from.x, to.x),
      y: Math.min(from.y, to.y),
      width: Math.abs(to.x - from.x),
      height: Math.abs(to.y - from.y),
    };
  }

  function toCentredRect(length, width) {
    return toRect([-length / 2, length / 2], [-width / 2, width / 2]);
  }

  return { toPoint, toRect, toCentredRect };
}

/** Canvas positions for a singles serve from `side` ('right' or 'left') of the end `endSign` (-1 or 1). */
export function getServeLayout(projection, { side, endSign = -1 }) {
  const acrossSign = side === 'right' ? -endSign : endSign;
  const playerDistance = OFFSETS.baseline + 1.45;
  return {
    server: projection.toPoint(endSign * playerDistance, acrossSign * 1.4),
    receiver: projection.toPoint(-endSign * playerDistance, -acrossSign * 3.2),
    bounce: projection.toPoint(-endSign * 4.7, -acrossSign * 1.3),
    serviceBox: projection.toRect(
      [0, -endSign * OFFSETS.serviceLine],
      [0, -acrossSign * OFFSETS.singlesSideline],
    ),
  };
}
