import { useIsRestoring } from '@tanstack/react-query';
import { useState } from 'react';
import { AccountContext, MemberContext } from '../context/AccountContext.js';
import { IsOfflineContext } from '../context/ConnectivityContext.js';
import { useAccountData } from '../hooks/useAccountData.js';
import { useOfflineDetection } from '../hooks/useOfflineDetection.js';
import { RootNavigator } from './navigation/RootNavigator.jsx';
import { NotificationListener } from './NotificationListener.jsx';

const NEW_USER_STATE = { routes: [{ name: 'Tabs' }, { name: 'ArenaFinder' }] };

function getAccessLevels({ arenaId, isOrganizer }) {
  if (isOrganizer) return ['user', 'member', 'organizer'];
  return arenaId ? ['user', 'member'] : ['user'];
}

export function SignedInApp({ userId }) {
  const isRestoring = useIsRestoring();
  const isOffline = useOfflineDetection(userId);
  const { account, member } = useAccountData(userId);
  const [isNewUser, setIsNewUser] = useState(false);
  if (account.profile === null && !isNewUser) setIsNewUser(true);

  // Offline with no cached account, the tabs still open, so that the guide is reachable.
  const isLoading = account.queries.some((query) => query.data === undefined && !query.error);
  const [isReady, setIsReady] = useState(false);
  if (!isReady && !isRestoring && (isOffline || !isLoading)) setIsReady(true);
  if (!isReady) return null;

  return (
    <IsOfflineContext value={isOffline}>
      <AccountContext value={account}>
        <MemberContext value={member}>
          {account.profile === null ? (
            <RootNavigator key="noProfile" accessLevels={['noProfile']} />
          ) : (
            <RootNavigator
              accessLevels={getAccessLevels(account)}
              initialState={isNewUser ? NEW_USER_STATE : undefined}
            >
              <NotificationListener />
            </RootNavigator>
          )}
        </MemberContext>
      </AccountContext>
    </IsOfflineContext>
  );
}
