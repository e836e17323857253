import { execFile, execFileSync } from 'node:child_process';
import { chownSync, existsSync, mkdtempSync, readdirSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { promisify } from 'node:util';
import { findFreePort } from './free-port';

export interface PostgresCluster {
  url: string;
  start(): Promise<void>;
  /** Stops with no checkpoint, so that the next start must recover from the write-ahead log. */
  crash(): Promise<void>;
  remove(): Promise<void>;
}

const DEBIAN_VERSIONS_DIRECTORY = '/usr/lib/postgresql';

/** Debian keeps PostgreSQL's server programs off PATH. */
function findProgram(name: string): string {
  if (!existsSync(DEBIAN_VERSIONS_DIRECTORY)) return name;
  const latestVersion = Math.max(...readdirSync(DEBIAN_VERSIONS_DIRECTORY).map(Number));
  return path.join(DEBIAN_VERSIONS_DIRECTORY, String(latestVersion), 'bin', name);
}

/** PostgreSQL refuses to run as root. */
function getClusterOwner(): { uid: number; gid: number } | undefined {
  if (process.getuid?.() !== 0) return undefined;
  const readId = (flag: string): number => Number(execFileSync('id', [flag, 'postgres']));
  return { uid: readId('-u'), gid: readId('-g') };
}

export async function runPostgresProgram(
  name: string,
  args: string[],
  options: object = {},
): Promise<void> {
  await promisify(execFile)(findProgram(name), args, options);
}

/** A PostgreSQL server of the test's own, in a temporary directory on a loopback port. */
export async function startPostgresCluster(): Promise<PostgresCluster> {
  const port = await findFreePort();
  const directory = mkdtempSync(path.join(tmpdir(), 'tapak-cluster-'));
  const owner = getClusterOwner();
  if (owner) chownSync(directory, owner.uid, owner.gid);

  const options = { ...owner, cwd: directory };
  const serverOptions = `-p ${port} -k ${directory} -h 127.0.0.1`;
  const start = (): Promise<void> =>
    runPostgresProgram(
      'pg_ctl',
      ['start', '-D', 'data', '-l', 'log', '-o', serverOptions],
      options,
    );
  const crash = (): Promise<void> =>
    runPostgresProgram('pg_ctl', ['stop', '-D', 'data', '-m', 'immediate'], options);
  await runPostgresProgram(
    'initdb',
    ['-D', 'data', '-U', 'tapak', '-A', 'trust', '-E', 'UTF8', '--no-locale', '--no-sync'],
    options,
  );
  await start();

  return {
    url: `postgres://tapak@127.0.0.1:${port}/postgres`,
    start,
    crash,
    remove: () => crash().finally(() => rmSync(directory, { recursive: true })),
  };
}
