import { geohashQueryBounds } from 'geofire-common';
import { getDistanceKm } from './distance.js';

const SEARCH_RADII_KM = [15, 60, 250];
const MIN_ARENA_COUNT = 5;

const roundCoordinate = (degrees) => Math.round(degrees * 10) / 10;

/** Snaps `point` to a grid of about 11 km, so that no query depends on the exact location. */
export const toCoarsePoint = ({ lat, lng }) => ({ lat: roundCoordinate(lat), lng: roundCoordinate(lng) });

/**
 * Returns the arenas within the smallest search radius of `center` that holds MIN_ARENA_COUNT, or within the
 * largest. `fetchRange([startHash, endHash])` resolves to a bounded list of the arenas in a geohash range.
 */
export async function searchArenasAround(center, fetchRange) {
  // Kept across radii, because a wider range can be truncated and omit arenas that a narrower one returned.
  const arenasById = new Map();
  let nearbyArenas = [];
  for (const radiusKm of SEARCH_RADII_KM) {
    const ranges = geohashQueryBounds([center.lat, center.lng], radiusKm * 1000);
    const pages = await Promise.all(ranges.map((range) => fetchRange(range)));
    for (const arena of pages.flat()) arenasById.set(arena.id, arena);
    nearbyArenas = [...arenasById.values()].filter((arena) => getDistanceKm(center, arena) <= radiusKm);
    if (nearbyArenas.length >= MIN_ARENA_COUNT) break;
  }
  return nearbyArenas;
}
