import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { CurrentUser, Session } from '@tapak/core/api/auth';

export type SignOutReason = 'no_token' | 'requested' | 'expired';

export type SessionState =
  | { status: 'restoring' }
  /** A stored token was found, and `GET /me` has not succeeded yet. */
  | { status: 'verifying'; token: string }
  | { status: 'signed_in'; token: string; user: CurrentUser }
  | { status: 'signed_out'; reason: SignOutReason }
  /** The server refuses this app version. The stored token stays for the updated app. */
  | { status: 'outdated'; minVersion: string };

export const sessionSlice = createSlice({
  name: 'session',
  initialState: (): SessionState => ({ status: 'restoring' }),
  reducers: {
    tokenRestored: (_state, { payload: token }: PayloadAction<string | null>): SessionState =>
      token === null
        ? { status: 'signed_out', reason: 'no_token' }
        : { status: 'verifying', token },
    signedIn: (_state, { payload }: PayloadAction<Session>): SessionState => ({
      status: 'signed_in',
      ...payload,
    }),
    userReceived: (state, { payload: user }: PayloadAction<CurrentUser>): SessionState => {
      // A late response for the previous user must not replace the current one.
      const isOtherUser = state.status === 'signed_in' && state.user.id !== user.id;
      return 'token' in state && !isOtherUser
        ? { status: 'signed_in', token: state.token, user }
        : state;
    },
    signedOut: (_state, { payload: reason }: PayloadAction<SignOutReason>): SessionState => ({
      status: 'signed_out',
      reason,
    }),
    versionRejected: (_state, { payload: minVersion }: PayloadAction<string>): SessionState => ({
      status: 'outdated',
      minVersion,
    }),
  },
  selectors: {
    selectSession: (session) => session,
    selectToken: (session) => ('token' in session ? session.token : null),
    selectUser: (session) => (session.status === 'signed_in' ? session.user : null),
  },
});

export const { tokenRestored, signedIn, userReceived, signedOut, versionRejected } =
  sessionSlice.actions;
export const { selectSession, selectToken, selectUser } = sessionSlice.selectors;
