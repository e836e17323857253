import { startTestServer } from '@tapak/dev/testing/test-server';
import { createApiClient } from '@tapak/dev/testing/test-user';
import { execFile } from 'node:child_process';
import { fileURLToPath } from 'node:url';
import { afterAll, describe, expect, test } from 'vitest';

const CLI_PATH = fileURLToPath(new URL('cli.ts', import.meta.url));

const server = await startTestServer();
afterAll(() => server.stop());

function runCli(args, databaseUrl = server.databaseUrl) {
  const env = { ...process.env, DATABASE_URL: databaseUrl };
  return new Promise((resolve) => {
    execFile(
      process.execPath,
      ['--import', 'tsx', CLI_PATH, ...args],
      { env },
      (error, stdout, stderr) => resolve({ exitCode: error?.code ?? 0, stdout, stderr }),
    );
  });
}

function createAdmin(regency, ...options) {
  return runCli(['create-admin', '--regency', regency, '--name', 'Ratna Dewi', ...options]);
}

function signInWithOutput({ stdout }) {
  return createApiClient(server).post('/auth/login', {
    employeeId: /Employee ID: +(\S+)/.exec(stdout)[1],
    password: /Temporary password: (\S+)/.exec(stdout)[1],
  });
}

describe('create-admin', () => {
  test('prints credentials that sign in to the new regency', async () => {
    const result = await createAdmin('Bone', '--regency-code', '7308', '--timezone', 'WITA');

    const response = await signInWithOutput(result).expect(200);

    expect(response.body.user).toMatchObject({
      role: 'admin',
      regencyName: 'Bone',
      timezone: 'Asia/Makassar',
      mustChangePassword: true,
    });
  });

  test('refuses a regency that exists', async () => {
    await createAdmin('Garut');

    const result = await createAdmin('GARUT');

    expect(result).toMatchObject({
      exitCode: 1,
      stderr: expect.stringContaining('already exists'),
    });
  });

  test('names each invalid option', async () => {
    const result = await runCli(['create-admin', '--regency', 'Pati', '--email', 'ratna']);

    expect(result.exitCode).toBe(2);
    expect(result.stderr).toMatch(/^--name: This is required\n--email: Enter a valid e-mail/);
  });
});

describe('reset-admin', () => {
  test('replaces the password', async () => {
    const creation = await createAdmin('Lamongan', '--employee-id', 'ratna');

    const reset = await runCli(['reset-admin', '--employee-id', 'RATNA']);

    await signInWithOutput(creation).expect(401);
    await signInWithOutput(reset).expect(200);
  });
});

test('--help needs no database', async () => {
  const result = await runCli(['create-admin', '--help'], '');

  expect(result).toMatchObject({ exitCode: 0, stdout: expect.stringContaining('--regency NAME') });
});

test('a missing DATABASE_URL is named without a stack trace', async () => {
  const result = await runCli(['migrate'], '');

  expect(result).toMatchObject({
    exitCode: 1,
    stderr: expect.stringMatching(/^DATABASE_URL .*\n$/),
  });
});
