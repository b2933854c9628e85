import { useSyncExternalStore } from 'react';
import { AppState } from 'react-native';

const UPDATE_INTERVAL_MS = 15_000;

// One clock for all components, so that a list and its rows agree on whether a deadline has passed.
const listeners = new Set();
let now = Date.now();
let stopClock = null;

function updateNow() {
  now = Date.now();
  for (const listener of listeners) listener();
}

function startClock() {
  updateNow();
  const intervalId = setInterval(updateNow, UPDATE_INTERVAL_MS);
  const subscription = AppState.addEventListener('change', updateNow);
  return () => {
    clearInterval(intervalId);
    subscription.remove();
  };
}

function subscribeToClock(listener) {
  listeners.add(listener);
  if (listeners.size === 1) stopClock = startClock();
  return () => {
    listeners.delete(listener);
    if (listeners.size === 0) stopClock();
  };
}

/** Returns the time in epoch ms, and re-renders as it passes, so that deadlines pass on screen. */
export const useNow = () => useSyncExternalStore(subscribeToClock, () => now);
