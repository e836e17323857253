import type { Express } from 'express';
import { once } from 'node:events';
import { readFileSync } from 'node:fs';
import http from 'node:http';
import https from 'node:https';
import { SettingsError, type Settings } from '../config';

// Enough for three 5 MB attachments at 200 kbit/s. A stalled body is refused much sooner.
const REQUEST_TIMEOUT_MS = 11 * 60_000;
const HEADERS_TIMEOUT_MS = 20_000;
// Longer than a proxy's usual 60 s, so that the proxy closes an idle connection first.
const KEEP_ALIVE_TIMEOUT_MS = 65_000;
const SHUTDOWN_TIMEOUT_MS = 20_000;
const IDLE_CHECK_INTERVAL_MS = 50;

function createListener(app: Express, { tlsFiles }: Settings): http.Server {
  const options = {
    requestTimeout: REQUEST_TIMEOUT_MS,
    headersTimeout: HEADERS_TIMEOUT_MS,
    keepAliveTimeout: KEEP_ALIVE_TIMEOUT_MS,
    connectionsCheckingInterval: 5000,
  };
  if (!tlsFiles) return http.createServer(options, app);
  const cert = readFileSync(tlsFiles.certFile);
  const key = readFileSync(tlsFiles.keyFile);
  return https.createServer({ ...options, cert, key, minVersion: 'TLSv1.2' }, app);
}

/** Returns a function that stops accepting connections and lets running requests finish. */
export async function startListener(
  app: Express,
  settings: Settings,
): Promise<() => Promise<void>> {
  const { host, port } = settings;
  const listener = createListener(app, settings).listen({ host, port, backlog: 4096 });
  await once(listener, 'listening').catch((error: unknown) => {
    throw new SettingsError(`HOST and PORT must be free to listen on (${String(error)})`);
  });

  return async () => {
    const idleTimer = setInterval(() => listener.closeIdleConnections(), IDLE_CHECK_INTERVAL_MS);
    const deadlineTimer = setTimeout(() => listener.closeAllConnections(), SHUTDOWN_TIMEOUT_MS);
    await once(listener.close(), 'close');
    clearInterval(idleTimer);
    clearTimeout(deadlineTimer);
  };
}
