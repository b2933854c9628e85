import { wrapLongitude } from 'geofire-common';

const MIN_SPAN_DEGREES = 0.03;
// Leaves room for a pin, which is drawn above its point.
const MARGIN_FACTOR = 1.8;

function getExtent(values) {
  const [min, max] = [Math.min(...values), Math.max(...values)];
  return { center: (min + max) / 2, span: Math.max(MIN_SPAN_DEGREES, (max - min) * MARGIN_FACTOR) };
}

/** Returns the react-native-maps region that frames `points`, which must not be empty. */
export function getRegionAround(points) {
  const originLng = points[0].lng;
  const latExtent = getExtent(points.map(({ lat }) => lat));
  // Relative longitudes keep points on both sides of the antimeridian adjacent.
  const lngExtent = getExtent(points.map(({ lng }) => wrapLongitude(lng - originLng)));
  return {
    latitude: latExtent.center,
    longitude: wrapLongitude(originLng + lngExtent.center),
    latitudeDelta: latExtent.span,
    longitudeDelta: lngExtent.span,
  };
}
