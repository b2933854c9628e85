import { useMutation, useQueryClient } from '@tanstack/react-query';
import { useAccount } from '../context/AccountContext.js';
import { useIsOffline } from '../context/ConnectivityContext.js';
import { useServices } from '../context/ServicesContext.js';
import { sendCommand } from '../firebase/commands.js';
import { Refusal } from '../functions/domain/refusal.js';

/** A mutation that runs `write(firebase, input)`. It refuses offline, and refetches the one-time queries on success. */
export function useWrite(write, { onSuccess, ...options } = {}) {
  const { firebase } = useServices();
  const isOffline = useIsOffline();
  const queryClient = useQueryClient();
  return useMutation({
    ...options,
    async mutationFn(input) {
      if (isOffline) throw new Refusal('offline');
      return write(firebase, input);
    },
    onSuccess(result, input) {
      queryClient.invalidateQueries();
      return onSuccess?.(result, input);
    },
  });
}

/** A mutation that sends `commandName`. `arenaId` defaults to the user's arena, and `error` is a Refusal. */
export function useCommand(commandName, options) {
  const arenaId = useAccount()?.arenaId ?? undefined;
  return useWrite((firebase, input) => sendCommand(firebase, commandName, { arenaId, ...input }), options);
}
