import { randomUUID } from 'expo-crypto';
import { useEffect, useState } from 'react';
import { useServices } from '../../context/ServicesContext.js';
import { authorizeInBrowser } from '../../device/browserSignIn.js';
import { sendCommand } from '../../firebase/commands.js';
import { signInWithEmailCode, signInWithTicket, subscribeToEmail } from '../../firebase/signIn.js';
import { useWrite } from '../useCommand.js';
import { useNewId } from '../useNewId.js';

/** A mutation of an address. A retry after a failure reuses `requestId`, so a lost reply sends no second code. */
export function useCodeRequest() {
  const [requestId, setRequestId] = useState(() => randomUUID());
  return useWrite((firebase, email) => sendCommand(firebase, 'issueEmailCode', { email, requestId }), {
    onSuccess: () => setRequestId(randomUUID()),
  });
}

/** A mutation of the code that was sent to `email`. */
export function useCodeSignIn(email) {
  const attemptId = useNewId();
  return useWrite((firebase, code) => signInWithEmailCode(firebase, { email, code, attemptId }));
}

/** A mutation of a provider name. It also succeeds, without signing in, when the user cancels. */
export function useSocialSignIn() {
  const { settings } = useServices();
  return useWrite(async (firebase, provider) => {
    const authorization = await authorizeInBrowser(settings.functionsUrl, provider);
    if (authorization) await signInWithTicket(firebase, authorization);
  });
}

/** Returns the signed-in user's address, or null until Auth has started. */
export function useSignInEmail() {
  const { firebase } = useServices();
  const [email, setEmail] = useState(null);
  useEffect(() => subscribeToEmail(firebase, setEmail), [firebase]);
  return email;
}
