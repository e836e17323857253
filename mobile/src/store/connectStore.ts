import { setupListeners } from '@reduxjs/toolkit/query';
import { AppState } from 'react-native';
import type { Ports, Unsubscribe } from '../ports';
import type { AppStore } from './createAppStore';
import { connectionChanged, selectIsOnline } from './environmentSlice';

/** Reports connection and foreground changes to the store. */
export function connectStore(appStore: AppStore, ports: Ports): Unsubscribe {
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
