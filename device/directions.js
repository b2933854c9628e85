import { openURL } from 'expo-linking';
import { Platform } from 'react-native';
import { getDirectionsUrl } from '../utils/directions.js';

export const openDirections = (point) => openURL(getDirectionsUrl(Platform.OS, point));
