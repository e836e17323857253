import { nativeApplicationVersion } from 'expo-application';
import { randomUUID } from 'expo-crypto';
import * as Haptics from 'expo-haptics';
import { getLocales } from 'expo-localization';
import * as SplashScreen from 'expo-splash-screen';
import { Linking, Platform, Share } from 'react-native';
import type { Ports } from '../ports';
import { AndroidDateTimeDialog } from './AndroidDateTimeDialog';
import { deviceCamera } from './camera';
import { createConnectivity } from './connectivity';
import { createCrashReporter } from './crashReports';
import { deviceFiles } from './files';
import { GoogleOfficeMap } from './GoogleOfficeMap';
import { deviceIntegrity } from './integrity';
import { IosDateTimeDialog } from './IosDateTimeDialog';
import { deviceLocation } from './location';
import { NativePdfPreview } from './NativePdfPreview';
import { createReminderScheduler } from './reminders';
import { scopeToInstallation } from './scopeToInstallation';
import { toSupportedLanguage } from './toSupportedLanguage';
import type { DeviceSettings } from './embeddedSettings';
import { createPreferenceStorage, createSecureTokenStorage } from './storage';

const HAPTIC_TYPES = {
  success: Haptics.NotificationFeedbackType.Success,
  error: Haptics.NotificationFeedbackType.Error,
};

/** The real phone. The splash screen stays up until the app calls `hideSplash`. */
export function createDevicePorts({ apiUrl, hasMaps, hasCrashReports }: DeviceSettings): Ports {
  void SplashScreen.preventAutoHideAsync();
  const deviceLanguage = toSupportedLanguage(getLocales()[0].languageTag);
  const preferenceStorage = createPreferenceStorage();
  const reportError = hasCrashReports ? createCrashReporter() : () => undefined;
  // Nothing refers to the photos and downloads of an earlier launch.
  deviceFiles.clearTemporaryFiles().catch((cause: unknown) => {
    reportError(new Error('clearTemporaryFiles rejected at launch', { cause }));
  });

  return {
    apiUrl,
    appVersion: nativeApplicationVersion,
    basePath: null,
    deviceLanguage,
    tokenStorage: scopeToInstallation(createSecureTokenStorage('tapak.token'), preferenceStorage),
    pendingSignOutStorage: createSecureTokenStorage('tapak.pendingSignOut'),
    preferenceStorage,
    connectivity: createConnectivity(),
    location: deviceLocation,
    integrity: deviceIntegrity,
    camera: deviceCamera,
    files: deviceFiles,
    textSharing: {
      method: 'share',
      async shareText(message) {
        await Share.share({ message });
      },
    },
    // Google's map view crashes when it is mounted without an API key.
    OfficeMap: hasMaps ? GoogleOfficeMap : null,
    DateTimeDialog: Platform.OS === 'ios' ? IosDateTimeDialog : AndroidDateTimeDialog,
    PdfPreview: NativePdfPreview,
    pushGateway: null,
    reminders: createReminderScheduler(deviceLanguage),
    openSettings: () => void Linking.openSettings(),
    getDeviceTime: () => Date.now(),
    createId: randomUUID,
    playHaptic: (kind) => void Haptics.notificationAsync(HAPTIC_TYPES[kind]),
    reportError,
    hideSplash: () => SplashScreen.hide(),
  };
}
