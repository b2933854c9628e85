import { CryptoDigestAlgorithm, digestStringAsync, getRandomBytesAsync } from 'expo-crypto';
import { createURL, parse } from 'expo-linking';
import { openAuthSessionAsync } from 'expo-web-browser';
import { Refusal } from '../functions/domain/refusal.js';

const VERIFIER_BYTE_COUNT = 32;

async function generateVerifier() {
  const bytes = await getRandomBytesAsync(VERIFIER_BYTE_COUNT);
  return Array.from(bytes, (byte) => byte.toString(16).padStart(2, '0')).join('');
}

/** Runs the sign-in of `provider` in the system browser. Returns `{ ticket, verifier }`, or null if cancelled. */
export async function authorizeInBrowser(functionsUrl, provider) {
  const verifier = await generateVerifier();
  const verifierHash = await digestStringAsync(CryptoDigestAlgorithm.SHA256, verifier);
  const appUrl = createURL('sign-in');
  const query = new URLSearchParams({ provider, verifierHash, appUrl });

  const result = await openAuthSessionAsync(`${functionsUrl}/socialSignIn?${query}`, appUrl);
  if (result.type !== 'success') return null;
  const { ticket, cancelled, refusal } = parse(result.url).queryParams;
  if (cancelled) return null;
  if (!ticket) throw new Refusal(refusal);
  return { ticket, verifier };
}
