import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { LANGUAGES, type Language } from '@tapak/core/language';
import { ROLES } from '@tapak/core/rules/scope';
import { z } from 'zod';
import type { PreferenceStorage } from '../ports';

export const COLOR_MODES = ['system', 'light', 'dark'] as const;
export const TEXT_SIZES = ['normal', 'large', 'largest'] as const;
export type TextSize = (typeof TEXT_SIZES)[number];

// Each key is also a storage key. A missing or unknown stored value takes the default.
const preferencesSchema = z.object({
  /** Null follows the device. */
  language: z.enum(LANGUAGES).nullable().catch(null),
  colorMode: z.enum(COLOR_MODES).catch('system'),
  textSize: z.enum(TEXT_SIZES).catch('normal'),
  /** Lets a launch request the first screen's data in parallel with `GET /me`. */
  lastRole: z.enum(ROLES).nullable().catch(null),
});
export type Preferences = z.infer<typeof preferencesSchema>;

type PreferenceChange = { [Key in keyof Preferences]?: NonNullable<Preferences[Key]> };

export function readPreferences(storage: PreferenceStorage): Preferences {
  const entries = Object.keys(preferencesSchema.shape).map((key) => [key, storage.readValue(key)]);
  return preferencesSchema.parse(Object.fromEntries(entries));
}

export const preferencesSlice = createSlice({
  name: 'preferences',
  initialState: () => preferencesSchema.parse({}),
  reducers: {
    preferencesChanged: (state, { payload }: PayloadAction<PreferenceChange>) => ({
      ...state,
      ...payload,
    }),
  },
  selectors: {
    selectPreferences: (preferences) => preferences,
    selectLanguage: (preferences, deviceLanguage: Language) =>
      preferences.language ?? deviceLanguage,
  },
});

export const { preferencesChanged } = preferencesSlice.actions;
export const { selectPreferences, selectLanguage } = preferencesSlice.selectors;
