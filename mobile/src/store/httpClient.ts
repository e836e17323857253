import { APP_VERSION_HEADER } from '@tapak/core/api/auth';
import axios, { type AxiosInstance } from 'axios';
import type { Ports } from '../ports';
import { selectLanguage, type Preferences } from './preferencesSlice';
import { selectToken, type SessionState } from './sessionSlice';

/** The headers that identify the user and the app. Native downloads and images send them too. */
export function createSessionHeaders(
  token: string | null,
  appVersion: string | null,
): Record<string, string> {
  return {
    ...(token !== null && { Authorization: `Bearer ${token}` }),
    ...(appVersion !== null && { [APP_VERSION_HEADER]: appVersion }),
  };
}

export function createHttpClient(
  ports: Ports,
  getState: () => { session: SessionState; preferences: Preferences },
): AxiosInstance {
  const http = axios.create({
    baseURL: ports.apiUrl,
    // Expo's fetch refuses `{ uri }` form parts and reports no upload progress.
    adapter: ports.httpAdapter ?? 'xhr',
    validateStatus: () => true,
    // The API uses no cookies. In a browser, axios would await one before sending each request.
    withXSRFToken: false,
  });
  http.interceptors.request.use((config) => {
    const state = getState();
    const overwrite = false;
    config.headers.set(createSessionHeaders(selectToken(state), ports.appVersion), overwrite);
    config.headers.set('Accept-Language', selectLanguage(state, ports.deviceLanguage));
    return config;
  });
  return http;
}
