import { registerRootComponent } from 'expo';
import { createRootComponent } from './app/createRootComponent.jsx';
import { ArenaMap } from './device/ArenaMap.jsx';
import { createNotifier } from './device/notifier.js';
import { secureStore } from './device/secureStore.js';
import { readSettings } from './device/settings.js';
import { createFirebaseClient } from './firebase/client.js';
import { createAuthPersistence } from './firebase/session.js';

/** Maps each value of the NOTIFIER setting to its factory. See docs/notifications.md. */
const NOTIFIER_FACTORIES = {};

function createServices() {
  const settings = readSettings();
  const firebase = createFirebaseClient(settings, createAuthPersistence(secureStore));
  const notifier = createNotifier(NOTIFIER_FACTORIES, { settings, firebase });
  return { settings, firebase, secureStore, notifier, ArenaMap };
}

registerRootComponent(createRootComponent(createServices));
