import Constants from 'expo-constants';
import { createElement } from 'react';
import { ArenaMap } from '../../device/ArenaMap.jsx';
import { secureStore } from '../../device/secureStore.js';
import { createAuthPersistence } from '../../firebase/session.js';
import { createEmulatorServices } from './emulatorServices.js';

// Expo Go has no Google Maps on iOS, so the demo uses the platform's own map.
const PlatformMap = (mapProps) => createElement(ArenaMap, { ...mapProps, provider: null });

export const createPhoneServices = () => ({
  ...createEmulatorServices(`http://${Constants.expoConfig.hostUri}`, createAuthPersistence(secureStore)),
  secureStore,
  ArenaMap: PlatformMap,
});
