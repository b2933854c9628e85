import { initializeApp } from 'firebase/app';
import { initializeAuth } from 'firebase/auth';
import { getFirestore } from 'firebase/firestore';
import { getFunctions } from 'firebase/functions';

export function createFirebaseClient({ firebaseOptions, functionsRegion }, persistence) {
  const app = initializeApp(firebaseOptions);
  return {
    auth: initializeAuth(app, { persistence }),
    db: getFirestore(app),
    functions: getFunctions(app, functionsRegion),
  };
}
