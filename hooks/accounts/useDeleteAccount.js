import { useIsMutating } from '@tanstack/react-query';
import { useEffect } from 'react';
import { useCommand } from '../useCommand.js';
import { useSignOut } from '../useSession.js';

const MUTATION_KEY = ['deleteAccount'];

export const useDeleteAccount = () => useCommand('deleteAccount', { mutationKey: MUTATION_KEY });

/**
 * For the screen that a missing profile opens. The profile's removal reaches the app before the reply to
 * `deleteAccount` does, and the server completes the deletion from there, so this signs out at once.
 */
export function useSignOutIfDeleting() {
  const isDeleting = useIsMutating({ mutationKey: MUTATION_KEY }) > 0;
  const signOut = useSignOut();
  useEffect(() => {
    if (isDeleting) signOut();
  }, [isDeleting, signOut]);
  return isDeleting;
}
