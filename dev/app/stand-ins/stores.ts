import type { LocalFile, Reminder } from '@tapak/mobile/src/ports';
import { createTabStore } from './createTabStore';
import { DEFAULT_SETTINGS, SETTINGS_KEY, type StandInSettings } from './settings';

export const settingsStore = createTabStore(SETTINGS_KEY, DEFAULT_SETTINGS);
export const sharedFilesStore = createTabStore<LocalFile[]>('tapak.dev.sharedFiles', []);
export const remindersStore = createTabStore<Reminder[]>('tapak.dev.reminders', []);

export function updateSettings(change: Partial<StandInSettings>): void {
  settingsStore.setValue({ ...settingsStore.getValue(), ...change });
}
