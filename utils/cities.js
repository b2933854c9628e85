import { toSearchKey } from '../functions/domain/text.js';

const MAX_RESULT_COUNT = 12;

/** Expands content/cities.json, whose rows are ordered by population, largest first. */
export function decodeCities({ regions, timezones, rows }) {
  const regionKeys = regions.map(toSearchKey);
  return rows.map(([name, regionIndex, timezoneIndex, lat, lng, ...aliasKeys], index) => ({
    id: String(index),
    name,
    region: regions[regionIndex],
    timezone: timezones[timezoneIndex],
    lat,
    lng,
    nameKey: toSearchKey(name),
    regionKey: regionKeys[regionIndex],
    aliasKeys,
  }));
}

const hasWordPrefix = (key, prefix) => ` ${key}`.includes(` ${prefix}`);

/** Matches 'valencia spain' and 'portland me'. */
const matchesNameAndRegion = ({ nameKey, aliasKeys, regionKey }, queryKey) =>
  [nameKey, ...aliasKeys].some(
    (key) => queryKey.startsWith(`${key} `) && hasWordPrefix(regionKey, queryKey.slice(key.length + 1)),
  );

// Best kind of match first.
const MATCHERS = [
  ({ nameKey }, queryKey) => nameKey === queryKey,
  ({ aliasKeys }, queryKey) => aliasKeys.includes(queryKey),
  ({ nameKey }, queryKey) => nameKey.startsWith(queryKey),
  ({ nameKey }, queryKey) => hasWordPrefix(nameKey, queryKey),
  ({ aliasKeys }, queryKey) => aliasKeys.some((key) => key.startsWith(queryKey)),
  matchesNameAndRegion,
];

/** Returns the best matches for `query`, ignoring case, accents and punctuation. Larger cities break ties. */
export function searchCities(cities, query) {
  const queryKey = toSearchKey(query);
  if (!queryKey) return [];
  const matches = new Set();
  for (const isMatch of MATCHERS) {
    for (const city of cities) {
      if (isMatch(city, queryKey)) matches.add(city);
      if (matches.size === MAX_RESULT_COUNT) return [...matches];
    }
  }
  if (matches.size > 0) return [...matches];
  // The list has no state or province names, so 'austin texas' is retried as 'austin'.
  return searchCities(cities, queryKey.split(' ').slice(0, -1).join(' '));
}
