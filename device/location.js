import * as Location from 'expo-location';

const POSITION_TIMEOUT_MS = 10_000;
const MAX_POSITION_AGE_MS = 2 * 60_000;

async function readPosition() {
  const recentPosition = await Location.getLastKnownPositionAsync({ maxAge: MAX_POSITION_AGE_MS });
  if (recentPosition) return recentPosition;
  // getCurrentPositionAsync has no timeout, and can stay pending indoors.
  return new Promise((resolve, reject) => {
    const timer = setTimeout(
      () => reject(new Error(`No position within ${POSITION_TIMEOUT_MS} ms`)),
      POSITION_TIMEOUT_MS,
    );
    Location.getCurrentPositionAsync({ accuracy: Location.Accuracy.Balanced })
      .then(resolve, reject)
      .finally(() => clearTimeout(timer));
  });
}

/** Asks for the permission. Resolves to `{ point: { lat, lng } }` or `{ failure: 'denied' | 'unavailable' }`. */
export async function requestDeviceLocation() {
  try {
    const { granted } = await Location.requestForegroundPermissionsAsync();
    if (!granted) return { failure: 'denied' };
    const { coords } = await readPosition();
    return { point: { lat: coords.latitude, lng: coords.longitude } };
  } catch {
    return { failure: 'unavailable' };
  }
}
