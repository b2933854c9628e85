import { toSearchKey } from '../functions/domain/text.js';
import { toCurrentTimezone } from '../functions/domain/timezoneNames.js';
import { searchCities } from './cities.js';

const MAX_RESULT_COUNT = 8;

export const formatTimezone = (timezone) => toCurrentTimezone(timezone).replace(/_/g, ' ');

const toTimezoneKey = (text) => toSearchKey(text.replace(/[/_]/g, ' '));

/** Returns one city for each timezone that `query` matches, by a city's name or by the timezone's own. */
export function searchTimezones(cities, query) {
  const queryKey = toTimezoneKey(query);
  if (!queryKey) return [];
  const matchingCities = searchCities(cities, queryKey);
  const namedTimezones = [...new Set(cities.map(({ timezone }) => timezone))].filter((timezone) =>
    [timezone, toCurrentTimezone(timezone)].some((name) =>
      ` ${toTimezoneKey(name)}`.includes(` ${queryKey}`),
    ),
  );
  const cityTimezones = matchingCities.map(({ timezone }) => timezone);
  const timezones = query.includes('/')
    ? namedTimezones
    : [...new Set([...cityTimezones, ...namedTimezones])];
  const candidates = [...matchingCities, ...cities];
  return timezones
    .slice(0, MAX_RESULT_COUNT)
    .map((timezone) => candidates.find((city) => city.timezone === timezone));
}
