import {
  createListenerMiddleware,
  isAnyOf,
  type Middleware,
  type UnknownAction,
} from '@reduxjs/toolkit';
import type { CurrentUser } from '@tapak/core/api/auth';
import { connectionChanged, selectIsOnline, serverTimeReceived } from './environmentSlice';
import { preferencesChanged } from './preferencesSlice';
import { revokePendingToken } from './revokePendingToken';
import { rootApi } from './rootApi';
import type { StoreState } from './rootReducer';
import type { ThunkServices } from './sendRequest';
import { selectToken, signedIn, signedOut, tokenRestored, userReceived } from './sessionSlice';

function applyUser(user: CurrentUser, dispatch: (action: UnknownAction) => unknown): void {
  dispatch(serverTimeReceived(user.serverTime));
  dispatch(preferencesChanged({ lastRole: user.role }));
}

export function createSideEffects(services: ThunkServices): Middleware {
  const { ports } = services;
  const { middleware, startListening } = createListenerMiddleware<StoreState>({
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
    actionCreator: signedOut,
    effect: async ({ payload: reason }, { getOriginalState }) => {
      const state = getOriginalState();
      const token = selectToken(state);
      if (reason !== 'requested' || token === null) return;
      await ports.pendingSignOutStorage.writeToken(token);
      if (selectIsOnline(state)) await revokePendingToken(services);
    },
  });
  startListening({
    matcher: isAnyOf(tokenRestored, signedIn, connectionChanged),
    effect: async (_action, { getState }) => {
      if (selectIsOnline(getState())) await revokePendingToken(services);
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
