import { createServer, type TapakServer } from '@tapak/server/app';
import type { ServerConfig, ServerDependencies } from '@tapak/server/context';
import { migrateDatabase } from '@tapak/server/db/migrate';
import { createStaticApp } from '@tapak/server/http/static-app';
import cors from 'cors';
import express, { type Router } from 'express';
import { once } from 'node:events';
import type { AddressInfo } from 'node:net';
import { fileURLToPath } from 'node:url';

export interface LocalServer extends TapakServer {
  /** Serves the API, `devRouter` at `/dev` and the exported dev entry at `/dev/app`. */
  listen(port: number, devRouter: Router): Promise<string>;
}

const DEV_APP_DIRECTORY = fileURLToPath(new URL('../dist', import.meta.url));
const LOOPBACK_ORIGIN = /^http:\/\/(localhost|127\.0\.0\.1)(:\d+)?$/;

/** The real server on a migrated database, over plain HTTP on the loopback address. */
export async function createLocalServer(
  dependencies: Omit<ServerDependencies, 'config'>,
  configOverrides: Partial<ServerConfig> = {},
): Promise<LocalServer> {
  const config: ServerConfig = {
    publicUrl: 'http://127.0.0.1',
    trustProxy: false,
    minAppVersion: null,
    requestsPerMinute: 1_000_000,
    workerUrl: new URL('./worker.mjs', import.meta.url),
    ...configOverrides,
  };
  await migrateDatabase(dependencies.db);
  const server = await createServer({ ...dependencies, config });
  let closeListener: (() => void) | undefined;

  return {
    ...server,
    async listen(port, devRouter) {
      const listener = express()
        .disable('x-powered-by')
        .use(cors({ origin: LOOPBACK_ORIGIN, exposedHeaders: '*', maxAge: 3600 }))
        .use('/dev/app', createStaticApp(DEV_APP_DIRECTORY))
        // The dev entry has the console's base URL (see export-app.ts). These files are hashed.
        .use('/app/_expo', express.static(`${DEV_APP_DIRECTORY}/_expo`))
        .use('/app/assets', express.static(`${DEV_APP_DIRECTORY}/assets`))
        .use('/dev', devRouter)
        .use(server.app)
        .listen(port, '127.0.0.1');
      await once(listener, 'listening');
      closeListener = () => listener.close().closeAllConnections();
      // With port 0, the address is known only now.
      config.publicUrl = `http://127.0.0.1:${(listener.address() as AddressInfo).port}`;
      return config.publicUrl;
    },
    async stop() {
      closeListener?.();
      await server.stop();
      await dependencies.db.close();
    },
  };
}
