import type { Page } from '@playwright/test';
import {
  DEFAULT_SETTINGS,
  SETTINGS_KEY,
  type StandInSettings,
} from '../../dev/app/stand-ins/settings';
import type { Reminder } from '../../mobile/src/ports';
import { PREFERENCE_KEY_PREFIX, TOKEN_KEY } from '../../web/src/storage';

export interface StandInOptions extends Partial<StandInSettings> {
  /** A session token from `POST /auth/login`. Without one, the app opens on Sign In. */
  token?: string;
}

export interface SharedFile {
  name: string;
  mimeType: string;
  bytes: Buffer;
}

export interface StandIns {
  /** Takes effect at once, and lasts through reloads. */
  updateSettings(change: Partial<StandInSettings>): Promise<void>;
  /** The files that reached the share sheet since the page loaded, oldest first. */
  readSharedFiles(): Promise<SharedFile[]>;
  getReminders(): Promise<Reminder[]>;
}

/**
 * Sets the stand-ins and the session for the next page load, with the dev panel hidden. Call it
 * before `page.goto`, and again to change user. The token also signs in to the desk console.
 */
export async function installStandIns(page: Page, options: StandInOptions = {}): Promise<StandIns> {
  const { token, ...overrides } = options;
  const settings: StandInSettings = { ...DEFAULT_SETTINGS, layout: 'app_only', ...overrides };
  const items = { [SETTINGS_KEY]: JSON.stringify(settings), [TOKEN_KEY]: token ?? null };

  // An init script runs at every load. The marker keeps a reload from undoing a sign-out.
  await page.addInitScript(
    ({ markerKey, lastRoleKey, items }) => {
      if (window.origin === 'null' || sessionStorage.getItem(markerKey)) return;
      sessionStorage.setItem(markerKey, 'true');
      localStorage.removeItem(lastRoleKey);
      for (const [key, value] of Object.entries(items)) {
        if (value === null) sessionStorage.removeItem(key);
        else sessionStorage.setItem(key, value);
      }
    },
    {
      markerKey: `tapak.e2e.${crypto.randomUUID()}`,
      lastRoleKey: `${PREFERENCE_KEY_PREFIX}lastRole`,
      items,
    },
  );

  return {
    updateSettings: (change) =>
      page.evaluate((change) => window.tapakStandIns.updateSettings(change), change),
    async readSharedFiles() {
      const files = await page.evaluate(() => window.tapakStandIns.readSharedFiles());
      return files.map((file) => ({ ...file, bytes: Buffer.from(file.bytes) }));
    },
    getReminders: () => page.evaluate(() => window.tapakStandIns.getReminders()),
  };
}
