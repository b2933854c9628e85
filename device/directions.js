import { openURL } from 'expo-linking';
import { Platform } from 'react-native';

// Each link opens the platform's maps app, or the browser if that app is not installed.
const DIRECTIONS_URL_PREFIX = Platform.select({
  ios: 'https://maps.apple.com/?daddr=',
  default: 'https://www.google.com/maps/dir/?api=1&destination=',
});

export const openDirections = ({ lat, lng }) =>
  openURL(DIRECTIONS_URL_PREFIX + encodeURIComponent(`${lat.toFixed(6)},${lng.toFixed(6)}`));
