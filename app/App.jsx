import { QueryClientProvider } from '@tanstack/react-query';
import { PersistQueryClientProvider } from '@tanstack/react-query-persist-client';
import { useSession } from '../hooks/useSession.js';
import { RootNavigator } from './navigation/RootNavigator.jsx';
import { SignedInApp } from './SignedInApp.jsx';

export function App() {
  const session = useSession();
  if (!session) return null;

  const { userId, queryClient, persistedCache } = session;
  if (!userId) {
    return (
      <QueryClientProvider client={queryClient}>
        <RootNavigator accessLevels={['signedOut']} />
      </QueryClientProvider>
    );
  }
  return (
    <PersistQueryClientProvider
      key={userId}
      client={queryClient}
      persistOptions={persistedCache.persistOptions}
    >
      <SignedInApp userId={userId} />
    </PersistQueryClientProvider>
  );
}
