import type { Connectivity } from '@tapak/mobile/src/ports';
import { browserConnectivity } from '@tapak/web/src/connectivity';
import axios, { type AxiosAdapter, AxiosError } from 'axios';
import { settingsStore } from './stores';

export function isOnline(): boolean {
  return navigator.onLine && !settingsStore.getValue().offline;
}

export const standInConnectivity: Connectivity = {
  watchConnection(listener) {
    let lastReported: boolean | undefined;

    function reportChange(): void {
      if (isOnline() === lastReported) return;
      lastReported = isOnline();
      listener(lastReported);
    }

    const unsubscribeFromSettings = settingsStore.subscribe(reportChange);
    const unsubscribeFromBrowser = browserConnectivity.watchConnection(reportChange);
    return () => {
      unsubscribeFromSettings();
      unsubscribeFromBrowser();
    };
  },
};

/** The XHR transport, failing as it does in airplane mode while the stand-in is offline. */
export const standInHttpAdapter: AxiosAdapter = async (config) => {
  if (!isOnline()) throw new AxiosError('Network Error', AxiosError.ERR_NETWORK, config);
  return axios.getAdapter('xhr')(config);
};
