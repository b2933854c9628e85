import { toSearchKey } from '../functions/domain/text.js';
import { toEstablishedTimezone } from '../functions/domain/timezoneNames.js';

const MAX_RESULT_COUNT = 12;
const MAX_WORD_COUNT = 6;

/** Expands content/cities.json, whose rows are ordered by population, largest first. */
export function decodeCities({ regions, timezones, rows }) {
  const regionKeys = regions.map(toSearchKey);
  const establishedTimezones = timezones.map(toEstablishedTimezone);
  return rows.map(([name, regionIndex, timezoneIndex, lat, lng, ...aliasKeys], index) => ({
    id: String(index),
    name,
    region: regions[regionIndex],
    timezone: establishedTimezones[timezoneIndex],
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
  matchesNameAndRegion,
];

// A fallback only: aliases are not displayed, so these results would look unrelated beside the others.
const matchesAliasPrefix = ({ aliasKeys }, queryKey) => aliasKeys.some((key) => key.startsWith(queryKey));

function findMatches(cities, queryKey) {
  const matches = MATCHERS.flatMap((isMatch) => cities.filter((city) => isMatch(city, queryKey)));
  return matches.length > 0
    ? [...new Set(matches)]
    : cities.filter((city) => matchesAliasPrefix(city, queryKey));
}

/** Returns the best matches for `query`, ignoring case, accents and punctuation. Larger cities break ties. */
export function searchCities(cities, query) {
  const words = toSearchKey(query).split(' ', MAX_WORD_COUNT).filter(Boolean);
  // The list has no state or province names, so 'austin texas' is retried as 'austin'.
  for (let wordCount = words.length; wordCount > 0; wordCount -= 1) {
    const matches = findMatches(cities, words.slice(0, wordCount).join(' '));
    if (matches.length > 0) return matches.slice(0, MAX_RESULT_COUNT);
  }
  return [];
}
