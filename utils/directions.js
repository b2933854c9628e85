const APPLE_MAPS_PREFIX = 'https://maps.apple.com/?daddr=';
const GOOGLE_MAPS_PREFIX = 'https://www.google.com/maps/dir/?api=1&destination=';

/** Returns a link that opens the maps app of `platform`, or the browser if that app is not installed. */
export function getDirectionsUrl(platform, { lat, lng }) {
  const prefix = platform === 'ios' ? APPLE_MAPS_PREFIX : GOOGLE_MAPS_PREFIX;
  return prefix + encodeURIComponent(`${lat.toFixed(6)},${lng.toFixed(6)}`);
}
