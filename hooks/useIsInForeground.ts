import { useSyncExternalStore } from 'react';
import { AppState } from 'react-native';

function subscribeToAppState(notify: () => void): () => void {
  const subscription = AppState.addEventListener('change', notify);
  return () => subscription.remove();
}

/** Stays true while iOS reports `inactive`, as under Control Centre or a system prompt. */
export function useIsInForeground(): boolean {
  return useSyncExternalStore(subscribeToAppState, () => AppState.currentState !== 'background');
}
