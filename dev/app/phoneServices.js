import Constants from 'expo-constants';
import { ArenaMap } from '../../device/ArenaMap.jsx';
import { secureStore } from '../../device/secureStore.js';
import { createAuthPersistence } from '../../firebase/session.js';
import { createEmulatorServices } from './emulatorServices.js';

export const createPhoneServices = () => ({
  ...createEmulatorServices(`http://${Constants.expoConfig.hostUri}`, createAuthPersistence(secureStore)),
  secureStore,
  ArenaMap,
});
