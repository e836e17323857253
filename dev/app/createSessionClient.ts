import type { TokenStorage } from '@tapak/mobile/src/ports';
import axios, { type AxiosInstance } from 'axios';

/** An HTTP client that sends the token of whoever is signed in to the app. */
export function createSessionClient(apiUrl: string, tokenStorage: TokenStorage): AxiosInstance {
  const client = axios.create({ baseURL: apiUrl });
  client.interceptors.request.use(async (config) => {
    const token = await tokenStorage.readToken();
    if (token) config.headers.Authorization = `Bearer ${token}`;
    return config;
  });
  return client;
}
