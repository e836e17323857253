import { spawn, type ChildProcess } from 'node:child_process';
import { once } from 'node:events';
import { fileURLToPath } from 'node:url';
import { findFreePort } from './free-port';

export interface ServerProcess {
  url: string;
  port: number;
  /** Resolves once the server listens. Rejects with its error output if it exits first. */
  start(): Promise<void>;
  /** Resolves to the exit code, which is null if the signal killed the process. */
  stop(signal?: NodeJS.Signals): Promise<number | null>;
  getPid(): number | undefined;
}

const BUILT_SERVER_FILE = fileURLToPath(new URL('../../server/dist/main.js', import.meta.url));

/** The built production server, on a loopback port that it keeps across restarts. */
export async function createServerProcess(
  databaseUrl: string,
  environment: Record<string, string> = {},
): Promise<ServerProcess> {
  const port = await findFreePort();
  const env = {
    DATABASE_URL: databaseUrl,
    HOST: '127.0.0.1',
    PORT: String(port),
    PUBLIC_URL: `https://localhost:${port}`,
    TRUST_PROXY: 'loopback',
    ...environment,
  };
  let child: ChildProcess | undefined;

  return {
    url: `http://127.0.0.1:${port}`,
    port,
    getPid: () => child?.pid,
    start: () =>
      new Promise((resolve, reject) => {
        const started = spawn(process.execPath, [BUILT_SERVER_FILE], { env });
        let errorOutput = '';
        started.stderr.on('data', (chunk: Buffer) => (errorOutput += chunk));
        started.stdout.on('data', (chunk: Buffer) => {
          if (chunk.includes('server started')) resolve();
        });
        started.on('close', (code) =>
          reject(new Error(`The server exited with code ${code}: ${errorOutput}`)),
        );
        child = started;
      }),
    async stop(signal = 'SIGTERM') {
      if (child?.kill(signal)) await once(child, 'exit');
      return child?.exitCode ?? null;
    },
  };
}
