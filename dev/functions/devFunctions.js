import { initializeApp } from 'firebase-admin/app';
import { getAuth } from 'firebase-admin/auth';
import { FieldValue, getFirestore } from 'firebase-admin/firestore';
import { onCall, onRequest } from 'firebase-functions/https';
import { createFunctions } from '../../functions/createFunctions.js';
import { handleAuthorization } from './identityProvider.js';
import { createMailboxMailer, readLatestCode } from './mailboxMailer.js';
import { createDevSettings } from './settings.js';

initializeApp();
const db = getFirestore();
const services = { db, auth: getAuth(), mailer: createMailboxMailer(), settings: createDevSettings() };

export const devFunctions = {
  ...createFunctions(() => services),

  identityProvider: onRequest(handleAuthorization),

  readLatestCode: onCall(({ data }) => readLatestCode(data.email)),

  // The benchmark's baseline: a callable that runs a one-document transaction.
  minimalTransaction: onCall(({ data }) =>
    db.runTransaction(async (transaction) => {
      const counterRef = db.collection('devCounters').doc(data.counterId);
      await transaction.get(counterRef);
      transaction.set(counterRef, { count: FieldValue.increment(1) }, { merge: true });
    }),
  ),
};
