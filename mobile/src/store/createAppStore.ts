import {
  combineSlices,
  configureStore,
  createListenerMiddleware,
  isAnyOf,
  type Middleware,
  type Store,
  type ThunkDispatch,
  type UnknownAction,
} from '@reduxjs/toolkit';
import type { Ports } from '../ports';
import { environmentSlice, serverTimeReceived } from './environmentSlice';
import { createHttpClient } from './httpClient';
import { preferencesChanged, preferencesSlice, readPreferences } from './preferencesSlice';
import { rootApi } from './rootApi';
import type { ThunkServices } from './sendRequest';
import { sessionSlice, signedIn, signedOut, userReceived } from './sessionSlice';
import type { CurrentUser } from '@tapak/core/api/auth';

const rootReducer = combineSlices(rootApi, sessionSlice, preferencesSlice, environmentSlice);

export type StoreState = ReturnType<typeof rootReducer>;
export type StoreDispatch = ThunkDispatch<StoreState, ThunkServices, UnknownAction>;
export type AppStore = Store<StoreState> & { dispatch: StoreDispatch };

function applyUser(user: CurrentUser, dispatch: (action: UnknownAction) => unknown): void {
  dispatch(serverTimeReceived(user.serverTime));
  dispatch(preferencesChanged({ lastRole: user.role }));
}

function createSideEffects(ports: Ports): Middleware {
  const { middleware, startListening } = createListenerMiddleware({
    onError: (cause) => ports.reportError(new Error('A store listener failed', { cause })),
  });
  // No cached response outlives its user.
  startListening({
    matcher: isAnyOf(signedIn, signedOut),
    effect: (_action, { dispatch }) => {
      dispatch(rootApi.util.resetApiState());
    },
  });
  startListening({
    actionCreator: signedIn,
    effect: async ({ payload }, { dispatch }) => {
      applyUser(payload.user, dispatch);
      await ports.tokenStorage.writeToken(payload.token);
    },
  });
  startListening({
    actionCreator: userReceived,
    effect: ({ payload }, { dispatch }) => applyUser(payload, dispatch),
  });
  startListening({
    actionCreator: signedOut,
    effect: async () => {
      await Promise.all([
        ports.tokenStorage.clearToken(),
        ports.files.clearTemporaryFiles(),
        ports.reminders?.replaceReminders([]),
      ]);
    },
  });
  startListening({
    actionCreator: preferencesChanged,
    effect: ({ payload }) => {
      for (const [key, value] of Object.entries(payload)) {
        ports.preferenceStorage.writeValue(key, value);
      }
    },
  });
  return middleware;
}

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
        .prepend(createSideEffects(ports))
        .concat(rootApi.middleware),
  });
  return appStore;
}
