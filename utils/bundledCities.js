import { decodeCities } from './cities.js';

let cities;

/** Loads and decodes the city list on first use, so that it adds nothing to the app's start-up. */
export function getCities() {
  cities ??= decodeCities(require('../content/cities.json'));
  return cities;
}
