// `npm run dev`: runs the dev server and Metro, and stops both when either exits.
import { type ChildProcess, spawn } from 'node:child_process';
import { createConnection } from 'node:net';
import path from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';
import { spawnExpo } from './expo-cli';

const POLL_INTERVAL_MS = 250;
const MAX_PORT = 65_535;

const children = new Set<ChildProcess>();
const shutdown = new AbortController();

function stopChildren(exitCode: number): void {
  if (shutdown.signal.aborted) return;
  shutdown.abort();
  process.exitCode = exitCode;
  for (const child of children) child.kill();
}

function stopWithError(message: string): void {
  if (!shutdown.signal.aborted) console.error(message);
  stopChildren(1);
}

function superviseChild(name: string, child: ChildProcess): void {
  children.add(child);
  child.on('error', (error) => stopWithError(`${name} could not start: ${error.message}`));
  child.on('exit', (exitCode, signal) => {
    stopWithError(`${name} stopped with ${signal ?? `exit code ${exitCode}`}.`);
  });
}

function isPortInUse(port: number): Promise<boolean> {
  return new Promise((resolve) => {
    const socket = createConnection({ host: 'localhost', port }, () => {
      socket.destroy();
      resolve(true);
    });
    socket.on('error', () => resolve(false));
  });
}

async function readFreePort(variableName: string, defaultPort: number): Promise<number> {
  const port = Number(process.env[variableName] || defaultPort);
  if (!Number.isInteger(port) || port < 1 || port > MAX_PORT) {
    throw new Error(`${variableName} must be an integer from 1 to ${MAX_PORT}.`);
  }
  if (await isPortInUse(port)) {
    throw new Error(
      `Port ${port} is in use. Stop the process that listens on it, or choose another port:\n` +
        `  ${variableName}=${port + 10} npm run dev`,
    );
  }
  return port;
}

async function waitForPort(port: number): Promise<void> {
  while (!(await isPortInUse(port))) {
    await sleep(POLL_INTERVAL_MS, undefined, { signal: shutdown.signal });
  }
}

/** Requests the page's bundle, so that the app opens at once when its URL is printed. */
async function buildBundle(appUrl: string): Promise<void> {
  const { signal } = shutdown;
  const html = await (await fetch(appUrl, { signal })).text();
  const bundlePath = /<script src="([^"]+)"/.exec(html)?.[1];
  if (bundlePath) await (await fetch(new URL(bundlePath, appUrl), { signal })).arrayBuffer();
}

async function startDevelopment(): Promise<void> {
  const serverPort = await readFreePort('PORT', 4000);
  const appPort = await readFreePort('APP_PORT', 8081);
  if (serverPort === appPort) throw new Error(`PORT and APP_PORT are both ${appPort}.`);
  const apiUrl = `http://127.0.0.1:${serverPort}`;
  const appUrl = `http://localhost:${appPort}`;

  const serverArgs = [path.join(import.meta.dirname, 'server/main.ts'), ...process.argv.slice(2)];
  superviseChild(
    'The dev server',
    spawn(process.execPath, ['--import', 'tsx', ...serverArgs], {
      stdio: ['ignore', 'inherit', 'inherit'],
      env: { ...process.env, PORT: String(serverPort) },
    }),
  );
  superviseChild(
    'Metro',
    spawnExpo(['start', '--localhost', '--port', String(appPort)], {
      cwd: import.meta.dirname,
      // Metro's progress output would bury the sample logins or a database error.
      stdio: ['ignore', 'ignore', 'inherit'],
      env: { EXPO_PUBLIC_API_URL: apiUrl },
    }),
  );

  console.log('Starting the server and building the app. The first build takes a minute or two.');
  await Promise.all([
    waitForPort(serverPort),
    waitForPort(appPort).then(() => buildBundle(appUrl)),
  ]);
  console.log(`\nTapak is ready: open ${appUrl}\nPress Ctrl-C to stop.`);
}

process.on('SIGINT', () => stopChildren(0));
process.on('SIGTERM', () => stopChildren(0));
startDevelopment().catch((error: Error) => stopWithError(error.message));
