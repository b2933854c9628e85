import { geohashQueryBounds } from 'geofire-common';
import { getDistanceKm, sortByDistance } from './distance.js';

const SEARCH_RADII_KM = [15, 60, 250];
const MIN_ARENA_COUNT = 5;
// The largest distance between a point and its coarse point.
const MAX_ROUNDING_ERROR_KM = 8;

const roundCoordinate = (degrees) => Math.round(degrees * 10) / 10;

/** Snaps `point` to a grid of about 11 km, so that no query depends on the exact location. */
export const toCoarsePoint = ({ lat, lng }) => ({ lat: roundCoordinate(lat), lng: roundCoordinate(lng) });

const listRadiiKm = (minRadiusKm) => SEARCH_RADII_KM.filter((radiusKm) => radiusKm >= minRadiusKm);

/** Returns the next search radius above `radiusKm`, or undefined. */
export const findWiderRadiusKm = (radiusKm) => SEARCH_RADII_KM.find((otherKm) => otherKm > radiusKm);

const filterByRadius = (arenas, point, radiusKm) =>
  arenas.filter((arena) => getDistanceKm(point, arena) <= radiusKm);

/**
 * Returns every arena that `selectNearbyArenas` needs for any origin whose coarse point is `center`.
 * `fetchRange([startHash, endHash])` resolves to all arenas in a geohash range.
 */
export async function searchArenasAround(center, minRadiusKm, fetchRange) {
  let arenas = [];
  for (const radiusKm of listRadiiKm(minRadiusKm)) {
    const outerRadiusKm = radiusKm + MAX_ROUNDING_ERROR_KM;
    const ranges = geohashQueryBounds([center.lat, center.lng], outerRadiusKm * 1000);
    const rangeResults = await Promise.all(ranges.map((range) => fetchRange(range)));
    const arenasById = new Map(rangeResults.flat().map((arena) => [arena.id, arena]));
    arenas = filterByRadius([...arenasById.values()], center, outerRadiusKm);
    if (filterByRadius(arenas, center, radiusKm - MAX_ROUNDING_ERROR_KM).length >= MIN_ARENA_COUNT) break;
  }
  return arenas;
}

/**
 * Returns `{ arenas, radiusKm }`, nearest to `origin` first, for the smallest search radius from `minRadiusKm`
 * that holds MIN_ARENA_COUNT of `candidates`, or else for the largest.
 */
export function selectNearbyArenas(candidates, origin, minRadiusKm) {
  const hasEnoughArenas = (radiusKm) =>
    filterByRadius(candidates, origin, radiusKm).length >= MIN_ARENA_COUNT;
  const radiusKm = listRadiiKm(minRadiusKm).find(hasEnoughArenas) ?? SEARCH_RADII_KM.at(-1);
  return { arenas: sortByDistance(filterByRadius(candidates, origin, radiusKm), origin), radiusKm };
}
