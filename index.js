import { registerRootComponent } from 'expo';
import { createRootComponent } from './app/createRootComponent.jsx';
import { secureStore } from './device/secureStore.js';
import { readSettings } from './device/settings.js';
import { createFirebaseClient } from './firebase/client.js';
import { createAuthPersistence } from './firebase/session.js';

function createServices() {
  const settings = readSettings();
  const firebase = createFirebaseClient(settings, createAuthPersistence(secureStore));
  return { settings, firebase, secureStore };
}

registerRootComponent(createRootComponent(createServices));
