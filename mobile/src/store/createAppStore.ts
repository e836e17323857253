import {
  configureStore,
  type Store,
  type ThunkDispatch,
  type UnknownAction,
} from '@reduxjs/toolkit';
import type { Ports } from '../ports';
import { createSideEffects } from './createSideEffects';
import { createHttpClient } from './httpClient';
import { readPreferences } from './preferencesSlice';
import { rootApi } from './rootApi';
import { rootReducer, type StoreState } from './rootReducer';
import type { ThunkServices } from './sendRequest';

export type StoreDispatch = ThunkDispatch<StoreState, ThunkServices, UnknownAction>;
export type AppStore = Store<StoreState> & { dispatch: StoreDispatch };

export function createAppStore(ports: Ports): AppStore {
  const services: ThunkServices = {
    ports,
    http: createHttpClient(ports, () => appStore.getState()),
  };
  const appStore: AppStore = configureStore({
    reducer: rootReducer,
    preloadedState: { preferences: readPreferences(ports.preferenceStorage) },
    // Keep `prepend` first: on Hermes, `concat` returns a plain array that has no `prepend`.
    middleware: (getDefaultMiddleware) =>
      getDefaultMiddleware({ thunk: { extraArgument: services } })
        .prepend(createSideEffects(services))
        .concat(rootApi.middleware),
  });
  return appStore;
}
