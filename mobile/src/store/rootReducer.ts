import { combineSlices } from '@reduxjs/toolkit';
import { environmentSlice } from './environmentSlice';
import { preferencesSlice } from './preferencesSlice';
import { rootApi } from './rootApi';
import { sessionSlice } from './sessionSlice';

export const rootReducer = combineSlices(rootApi, sessionSlice, preferencesSlice, environmentSlice);

export type StoreState = ReturnType<typeof rootReducer>;
