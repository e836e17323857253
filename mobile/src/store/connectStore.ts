import { AppState } from 'react-native';
import type { Ports, Unsubscribe } from '../ports';
import type { AppStore } from './createAppStore';
import { connectionChanged, selectIsOnline } from './environmentSlice';
import { setupListeners } from '@reduxjs/toolkit/query';
import { tokenRestored } from './sessionSlice';

async function readStoredToken(ports: Ports): Promise<string | null> {
  try {
    return await ports.tokenStorage.readToken();
  } catch (cause) {
    ports.reportError(new Error('Failed to read the stored token', { cause }));
    return null;
  }
}

/** Restores the session, and reports connection and foreground changes to the store. */
export function connectStore(appStore: AppStore, ports: Ports): Unsubscribe {
  void readStoredToken(ports).then((token) => appStore.dispatch(tokenRestored(token)));

  return setupListeners(appStore.dispatch, (dispatch, actions) => {
    const stopWatchingConnection = ports.connectivity.watchConnection((isOnline) => {
      if (isOnline === selectIsOnline(appStore.getState())) return;
      dispatch(connectionChanged(isOnline));
      dispatch(isOnline ? actions.onOnline() : actions.onOffline());
    });
    const appStateSubscription = AppState.addEventListener('change', (state) => {
      dispatch(state === 'active' ? actions.onFocus() : actions.onFocusLost());
    });
    return () => {
      stopWatchingConnection();
      appStateSubscription.remove();
    };
  });
}
