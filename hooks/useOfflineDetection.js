import { useQueryClient } from '@tanstack/react-query';
import { addNetworkStateListener, useNetworkState } from 'expo-network';
import { useEffect, useState } from 'react';
import { AppState } from 'react-native';
import { useServices } from '../context/ServicesContext.js';
import { restartConnection, subscribeToConnection } from '../firebase/connection.js';

const CONNECT_TIMEOUT_MS = 5000;

/** Returns true while the device has no network or Firestore does not answer. */
export function useOfflineDetection(userId) {
  const { firebase } = useServices();
  const queryClient = useQueryClient();
  const { isConnected: hasNetwork } = useNetworkState();
  const [isServerReachable, setIsServerReachable] = useState(true);
  const isOffline = hasNetwork === false || !isServerReachable;

  useEffect(() => {
    const timeoutId = setTimeout(() => setIsServerReachable(false), CONNECT_TIMEOUT_MS);
    const unsubscribe = subscribeToConnection(firebase, userId, (isConnected) => {
      clearTimeout(timeoutId);
      setIsServerReachable(isConnected);
    });
    return () => {
      clearTimeout(timeoutId);
      unsubscribe();
    };
  }, [firebase, userId]);

  useEffect(() => {
    if (isServerReachable) return undefined;
    const subscriptions = [
      addNetworkStateListener(({ isConnected }) => isConnected && restartConnection(firebase)),
      AppState.addEventListener('change', (appState) => appState === 'active' && restartConnection(firebase)),
    ];
    return () => subscriptions.forEach((subscription) => subscription.remove());
  }, [firebase, isServerReachable]);

  useEffect(() => {
    if (!isOffline) queryClient.invalidateQueries();
  }, [isOffline, queryClient]);

  return isOffline;
}
