import type { CurrentUser, Session } from '@tapak/core/api/auth';
import type { Role } from '@tapak/core/rules/scope';
import { browserPreferenceStorage, browserTokenStorage } from '@tapak/web/src/storage';
import { API_URL } from './addresses';
import { createSessionClient } from './createSessionClient';

export interface SampleAccount {
  role: Role;
  employeeId: string;
  password: string;
  fullName: string;
  position: string;
  regionName: string;
}

export interface DevClock {
  now: string;
  frozen: boolean;
}

export interface SentMail {
  to: string;
  subject: string;
  text: string;
  at: string;
}

/** Separate from the app's client, so the panel and the stand-ins work while the app is offline. */
export const devServerClient = createSessionClient(API_URL, browserTokenStorage);

async function fetchJson<Body>(path: string): Promise<Body> {
  return (await devServerClient.get<Body>(path)).data;
}

export function fetchCurrentUser(): Promise<CurrentUser> {
  return fetchJson('/me');
}

export function fetchClock(): Promise<DevClock> {
  return fetchJson('/dev/clock');
}

export function fetchAccounts(): Promise<{ items: SampleAccount[] }> {
  return fetchJson('/dev/accounts');
}

export function fetchMail(): Promise<{ items: SentMail[] }> {
  return fetchJson('/dev/mail');
}

export async function signInAs({ employeeId, password }: SampleAccount): Promise<void> {
  const { data } = await devServerClient.post<Session>('/auth/login', { employeeId, password });
  await browserTokenStorage.writeToken(data.token);
  // As the app's own sign-in does. The role decides which data a launch requests first.
  browserPreferenceStorage.writeValue('lastRole', data.user.role);
}

export async function setClock(clock: DevClock): Promise<void> {
  await devServerClient.put('/dev/clock', clock);
}

export async function runCloseOut(): Promise<void> {
  await devServerClient.post('/dev/close-out');
}

export async function resetSample(): Promise<void> {
  await devServerClient.post('/dev/reset');
  await browserTokenStorage.clearToken();
}
