import type { Reminder, ReminderAccess } from '@tapak/mobile/src/ports';

export const SETTINGS_KEY = 'tapak.dev.settings';

export interface StandInSettings {
  position:
    | 'at_office'
    | 'away'
    | 'weak'
    | 'mocked'
    | 'mock_app'
    | 'denied'
    | 'approximate'
    | 'services_off';
  camera: 'drawn' | 'webcam' | 'denied';
  /** `own` gives each user a device id of their own; `shared` gives all users the same one. */
  device: 'own' | 'shared' | 'rooted';
  reminders: ReminderAccess;
  offline: boolean;
  /** `app_only` hides the dev panel. */
  layout: 'phone' | 'full_width' | 'app_only';
}

export const DEFAULT_SETTINGS: StandInSettings = {
  position: 'at_office',
  camera: 'drawn',
  device: 'own',
  reminders: 'granted',
  offline: false,
  layout: 'phone',
};

export const MOCK_APP = { packageName: 'com.example.fakegps', label: 'Fake GPS' };

/** What browser tests can call in the page. */
export interface StandInHandle {
  updateSettings(change: Partial<StandInSettings>): void;
  readSharedFiles(): Promise<{ name: string; mimeType: string; bytes: Uint8Array }[]>;
  getReminders(): Reminder[];
}

declare global {
  interface Window {
    tapakStandIns: StandInHandle;
  }
}
