import { getErrorCode } from './apiFailure';
import { createSessionHeaders } from './httpClient';
import { sendRequest, type ThunkServices } from './sendRequest';

/** Ends the server session of the last sign-out. Its token stays stored until the server confirms. */
export async function revokePendingToken(services: ThunkServices): Promise<void> {
  const { pendingSignOutStorage: storage, appVersion } = services.ports;
  const token = await storage.readToken();
  if (token === null) return;

  const headers = createSessionHeaders(token, appVersion);
  const { error } = await sendRequest({ url: '/auth/logout', method: 'POST', headers }, services);
  const isRevoked = !error || getErrorCode(error) === 'session_ended';
  // A later sign-out may have stored another token during the request.
  if (isRevoked && (await storage.readToken()) === token) await storage.clearToken();
}
