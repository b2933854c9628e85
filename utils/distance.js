import { distanceBetween } from 'geofire-common';

/** Returns the great-circle distance between two `{ lat, lng }` points. */
export const getDistanceKm = (from, to) => distanceBetween([from.lat, from.lng], [to.lat, to.lng]);

/** Returns a copy of `points`, nearest to `origin` first. */
export const sortByDistance = (points, origin) =>
  points
    .map((point) => ({ point, distanceKm: getDistanceKm(origin, point) }))
    .sort((first, second) => first.distanceKm - second.distanceKm)
    .map(({ point }) => point);

export const findNearest = (points, origin) => sortByDistance(points, origin)[0];

/** Returns '0.4 km', '9.9 km' or '274 km'. */
export function formatDistance(distanceKm) {
  const tenths = Math.max(1, Math.round(distanceKm * 10));
  return `${tenths < 100 ? (tenths / 10).toFixed(1) : Math.round(distanceKm)} km`;
}
