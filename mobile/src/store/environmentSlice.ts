import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

export const environmentSlice = createSlice({
  name: 'environment',
  initialState: {
    isOnline: true,
    /** The server's clock minus the device's clock. */
    clockOffsetMs: 0,
  },
  reducers: {
    connectionChanged(state, { payload: isOnline }: PayloadAction<boolean>) {
      state.isOnline = isOnline;
    },
    serverTimeReceived: {
      prepare: (serverTime: string) => ({ payload: Date.parse(serverTime) - Date.now() }),
      reducer(state, { payload: clockOffsetMs }: PayloadAction<number>) {
        state.clockOffsetMs = clockOffsetMs;
      },
    },
  },
  selectors: {
    selectIsOnline: (environment) => environment.isOnline,
    selectClockOffsetMs: (environment) => environment.clockOffsetMs,
  },
});

export const { connectionChanged, serverTimeReceived } = environmentSlice.actions;
export const { selectIsOnline, selectClockOffsetMs } = environmentSlice.selectors;
