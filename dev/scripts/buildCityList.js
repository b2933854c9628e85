// Writes content/cities.json from a GeoNames table (CC BY 4.0), https://download.geonames.org/export/dump/.
// Usage: node dev/scripts/buildCityList.js path/to/cities500.txt
import { readFile, writeFile } from 'node:fs/promises';
import { toSearchKey } from '../../functions/domain/text.js';
import { findNearest } from '../../utils/distance.js';

const OUTPUT_URL = new URL('../../content/cities.json', import.meta.url);
const MIN_POPULATION = 50_000;
// Alternate names ('Lisboa', 'München') are a third of the file, so only larger cities keep them.
const MIN_ALIAS_POPULATION = 150_000;
// Districts of a city, and historical, abandoned or destroyed places.
const EXCLUDED_FEATURE_CODES = ['PPLX', 'PPLH', 'PPLQ', 'PPLW'];
const CAPITAL_FEATURE_CODE = 'PPLC';

const countryNames = new Intl.DisplayNames('en', { type: 'region' });

function parseRecord(line) {
  const columns = line.split('\t');
  return {
    name: columns[1],
    alternateNames: columns[3].split(','),
    lat: Number(columns[4]),
    lng: Number(columns[5]),
    featureCode: columns[7],
    countryCode: columns[8],
    stateCode: columns[10],
    population: Number(columns[14]),
    timezone: columns[17],
  };
}

const isListed = ({ featureCode, population }) =>
  featureCode === CAPITAL_FEATURE_CODE ||
  (population > MIN_POPULATION && !EXCLUDED_FEATURE_CODES.includes(featureCode));

/** Returns the text that tells `city` apart from other cities with its name. */
function describeRegion(city, cities) {
  const countryName = countryNames.of(city.countryCode);
  if (city.countryCode === 'US') return `${city.stateCode}, ${countryName}`;
  const otherCities = cities.filter((other) => other !== city && other.countryCode === city.countryCode);
  if (otherCities.every(({ name }) => name !== city.name)) return countryName;
  const landmarks = otherCities.filter(
    ({ name, population }) => name !== city.name && population >= MIN_ALIAS_POPULATION,
  );
  return `Near ${findNearest(landmarks, city).name}, ${countryName}`;
}

function listAliasKeys({ name, alternateNames, population }) {
  if (population < MIN_ALIAS_POPULATION) return [];
  // GeoNames writes machine transliterations in lower case, and airport codes in upper case.
  const properNames = alternateNames.filter((alternateName) => /^\p{Lu}.*\p{Ll}/u.test(alternateName));
  return [...new Set(properNames.map(toSearchKey))].filter(
    (key) => /^[a-z]+( [a-z]+){0,2}$/.test(key) && key !== toSearchKey(name),
  );
}

const [inputPath] = process.argv.slice(2);
if (!inputPath) throw new Error('Missing argument: the path of cities500.txt');

const cities = (await readFile(inputPath, 'utf8'))
  .trim()
  .split('\n')
  .map(parseRecord)
  .filter(isListed)
  .sort((first, second) => second.population - first.population);

const cityRegions = cities.map((city) => describeRegion(city, cities));
const regions = [...new Set(cityRegions)];
const timezones = [...new Set(cities.map(({ timezone }) => timezone))];
const rows = cities.map((city, index) => [
  city.name,
  regions.indexOf(cityRegions[index]),
  timezones.indexOf(city.timezone),
  Number(city.lat.toFixed(2)),
  Number(city.lng.toFixed(2)),
  ...listAliasKeys(city),
]);

const credit = 'GeoNames (geonames.org), CC BY 4.0. Filtered, with rounded coordinates.';
await writeFile(OUTPUT_URL, `${JSON.stringify({ credit, regions, timezones, rows })}\n`);
console.log(`Wrote ${rows.length} cities.`);
