import MaterialDesignIcons from '@react-native-vector-icons/material-design-icons/fonts/MaterialDesignIcons.ttf';
import { toSupportedLanguage } from '@tapak/mobile/src/device/toSupportedLanguage';
import type { Ports } from '@tapak/mobile/src/ports';
import { BrowserDateTimeDialog } from './BrowserDateTimeDialog';
import { browserConnectivity } from './connectivity';
import { browserFiles } from './files';
import { browserLocation } from './location';
import {
  browserPendingSignOutStorage,
  browserPreferenceStorage,
  browserTokenStorage,
} from './storage';

export function createBrowserPorts(addresses: { apiUrl: string; basePath: string }): Ports {
  return {
    ...addresses,
    appVersion: null,
    deviceLanguage: toSupportedLanguage(navigator.language),
    setDocumentLanguage: (language) => document.documentElement.setAttribute('lang', language),
    preventUnload() {
      const handleUnload = (event: Event): void => event.preventDefault();
      window.addEventListener('beforeunload', handleUnload);
      return () => window.removeEventListener('beforeunload', handleUnload);
    },
    iconFonts: { MaterialDesignIcons },
    tokenStorage: browserTokenStorage,
    pendingSignOutStorage: browserPendingSignOutStorage,
    preferenceStorage: browserPreferenceStorage,
    connectivity: browserConnectivity,
    location: browserLocation,
    // A browser cannot detect a fake location, so the console offers no tap.
    integrity: null,
    camera: null,
    files: browserFiles,
    textSharing: { method: 'copy', shareText: (text) => navigator.clipboard.writeText(text) },
    OfficeMap: null,
    DateTimeDialog: BrowserDateTimeDialog,
    PdfPreview: null,
    pushGateway: null,
    reminders: null,
    openSettings: null,
    getDeviceTime: () => Date.now(),
    createId: () => crypto.randomUUID(),
    playHaptic: () => undefined,
    reportError: (error) => window.reportError(error),
    hideSplash: () => undefined,
  };
}
