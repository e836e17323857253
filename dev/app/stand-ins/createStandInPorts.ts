import type { Ports } from '@tapak/mobile/src/ports';
import { createBrowserPorts } from '@tapak/web/src/createBrowserPorts';
import { API_URL, BASE_PATH } from '../addresses';
import { createSessionClient } from '../createSessionClient';
import { devServerClient } from '../devServerClient';
import { standInCamera } from './camera';
import { createStandInDevice } from './device';
import { createStandInFiles } from './files';
import { createStandInLocation } from './location';
import { standInConnectivity, standInHttpAdapter } from './network';
import { createPollingPushGateway } from './pushGateway';
import { remindersStore, settingsStore, updateSettings } from './stores';

const standInLocation = createStandInLocation(
  devServerClient,
  () => settingsStore.getValue().position,
);

/** Simulates a user who grants the missing permissions in Settings and returns to the app. */
async function grantPermissions(): Promise<void> {
  if ((await standInLocation.checkAccess()) !== 'granted') {
    updateSettings({ position: 'at_office' });
  }
  if ((await standInCamera.checkAccess()) !== 'granted') updateSettings({ camera: 'drawn' });
  updateSettings({ reminders: 'granted' });
  document.dispatchEvent(new Event('visibilitychange'));
}

/** The desk console's adapters, plus stand-ins for what only a phone has. */
export function createStandInPorts(): Ports {
  const browserPorts = createBrowserPorts({ apiUrl: API_URL, basePath: BASE_PATH });
  const gatewayClient = createSessionClient(API_URL, browserPorts.tokenStorage);
  gatewayClient.defaults.adapter = standInHttpAdapter;

  return {
    ...browserPorts,
    ...createStandInDevice(),
    httpAdapter: standInHttpAdapter,
    connectivity: standInConnectivity,
    location: standInLocation,
    camera: standInCamera,
    files: createStandInFiles(),
    pushGateway: createPollingPushGateway(gatewayClient, browserPorts.tokenStorage),
    reminders: {
      requestAccess: async () => settingsStore.getValue().reminders,
      checkAccess: async () => settingsStore.getValue().reminders,
      openTimingSettings: grantPermissions,
      replaceReminders: async (reminders) => remindersStore.setValue(reminders),
    },
    openSettings: grantPermissions,
  };
}
