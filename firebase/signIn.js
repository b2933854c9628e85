import {
  GoogleAuthProvider,
  OAuthProvider,
  onAuthStateChanged,
  signInWithCredential,
  signInWithCustomToken,
} from 'firebase/auth';
import { Refusal } from '../functions/domain/refusal.js';
import { sendCommand } from './commands.js';

const REASON_BY_ERROR_CODE = {
  'auth/network-request-failed': 'unreachable',
  'auth/user-disabled': 'account-disabled',
  'auth/operation-not-allowed': 'provider-unavailable',
};

function throwRefusal(authError) {
  throw new Refusal(REASON_BY_ERROR_CODE[authError.code] ?? 'server-error');
}

export async function signInWithEmailCode(firebase, { email, code, attemptId }) {
  const { customToken } = await sendCommand(firebase, 'signIn.verifyEmailCode', { email, code, attemptId });
  await signInWithCustomToken(firebase.auth, customToken).catch(throwRefusal);
}

const createCredential = ({ providerId, idToken, rawNonce }) =>
  providerId === GoogleAuthProvider.PROVIDER_ID
    ? GoogleAuthProvider.credential(idToken)
    : new OAuthProvider(providerId).credential({ idToken, rawNonce });

export async function signInWithTicket(firebase, { ticket, verifier }) {
  const identity = await sendCommand(firebase, 'signIn.redeemTicket', { ticket, verifier });
  await signInWithCredential(firebase.auth, createCredential(identity)).catch(throwRefusal);
}

export const subscribeToEmail = ({ auth }, onChange) =>
  onAuthStateChanged(auth, (user) => onChange(user?.email ?? null));
