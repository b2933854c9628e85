import { connectAuthEmulator } from 'firebase/auth';
import { connectFirestoreEmulator } from 'firebase/firestore';
import { connectFunctionsEmulator } from 'firebase/functions';
import { createFirebaseClient } from '../../firebase/client.js';
import { getPorts, PROJECT_ID } from '../ports.js';
import { createFirestoreNotifier } from './firestoreNotifier.js';
import { flushRevocations } from './flushRevocations.js';
import { SignInPanel } from './SignInPanel.jsx';

/** Returns the services that the browser and the phone share. `appUrl` is the address that served the app. */
export function createEmulatorServices(appUrl, persistence) {
  const { hostname, port } = new URL(appUrl);
  const ports = getPorts(Number(port));
  const settings = {
    firebaseOptions: { apiKey: 'emulator', projectId: PROJECT_ID },
    functionsRegion: 'us-central1',
    functionsUrl: `http://${hostname}:${ports.functions}/${PROJECT_ID}/us-central1`,
    socialProviders: ['google', 'apple'],
  };

  const firebase = createFirebaseClient(settings, persistence);
  connectAuthEmulator(firebase.auth, `http://${hostname}:${ports.auth}`, { disableWarnings: true });
  connectFirestoreEmulator(firebase.db, hostname, ports.firestore);
  connectFunctionsEmulator(firebase.functions, hostname, ports.functions);
  flushRevocations(firebase);
  return { settings, firebase, notifier: createFirestoreNotifier({ firebase }), SignInPanel };
}
