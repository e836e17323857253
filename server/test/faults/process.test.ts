import { createTemporaryDatabase, dropDatabase } from '@tapak/dev/database/connection';
import { createServerProcess } from '@tapak/dev/testing/server-process';
import { execFileSync } from 'node:child_process';
import { once } from 'node:events';
import { mkdtempSync, readFileSync, rmSync } from 'node:fs';
import { request } from 'node:http';
import { tmpdir } from 'node:os';
import { connect } from 'node:tls';
import supertest from 'supertest';
import { afterAll, afterEach, beforeEach, describe, expect, test } from 'vitest';

const LOGIN_BODY = JSON.stringify({ employeeId: 'nobody', password: 'wrong' });

let databaseUrl;
const servers = [];
beforeEach(async () => {
  databaseUrl = await createTemporaryDatabase();
});
afterEach(async () => {
  await Promise.all(servers.splice(0).map((server) => server.stop('SIGKILL')));
  await dropDatabase(databaseUrl);
});

async function startServer(environment) {
  const server = await createServerProcess(databaseUrl, environment);
  servers.push(server);
  await server.start();
  return server;
}

/** Resolves once the server has the request's headers and waits for its body. */
async function beginLogin(server) {
  const headers = {
    'Content-Type': 'application/json',
    'Content-Length': LOGIN_BODY.length,
    Expect: '100-continue',
  };
  const login = request(`${server.url}/auth/login`, { method: 'POST', headers });
  await once(login, 'continue');
  return login;
}

test('two servers that start together on an empty database both serve', async () => {
  const started = await Promise.all([startServer(), startServer()]);

  for (const server of started) await supertest(server.url).get('/health').expect(200);
});

test('two servers share one limit on guessing', async () => {
  const started = await Promise.all([startServer(), startServer()]);
  const sendGuess = (index) =>
    supertest(started[index % 2].url)
      .post('/auth/login')
      .type('json')
      .send(LOGIN_BODY);

  for (let index = 0; index < 8; index += 1) await sendGuess(index).expect(401);

  await sendGuess(8).expect(429);
});

test('with neither TLS nor a declared proxy, the server refuses to start', async () => {
  await expect(startServer({ TRUST_PROXY: '' })).rejects.toThrow(
    /code 1: .*TLS_CERT_FILE.*TRUST_PROXY/s,
  );
});

test('SIGTERM lets a running request finish, then exits with code 0', async () => {
  const server = await startServer();
  const login = await beginLogin(server);

  const exitCode = server.stop('SIGTERM');
  await expect
    .poll(() =>
      supertest(server.url)
        .get('/health')
        .catch((error) => error.message),
    )
    .toEqual(expect.stringContaining('ECONNREFUSED'));
  const [response] = await once(login.end(LOGIN_BODY), 'response');

  expect(response.resume().statusCode).toBe(401);
  expect(await exitCode).toBe(0);
});

test('a stalled upload is refused', async () => {
  const login = await beginLogin(await startServer());

  const [response] = await once(login, 'response');

  expect(response.resume().statusCode).toBe(408);
});

describe('with a certificate', () => {
  const directory = mkdtempSync(`${tmpdir()}/tapak-tls-`);
  const environment = {
    TLS_CERT_FILE: `${directory}/cert.pem`,
    TLS_KEY_FILE: `${directory}/key.pem`,
    TRUST_PROXY: '',
  };
  const opensslArguments =
    'req -x509 -newkey rsa:2048 -nodes -keyout key.pem -out cert.pem -subj /CN=localhost -addext subjectAltName=IP:127.0.0.1';
  execFileSync('openssl', opensslArguments.split(' '), { cwd: directory, stdio: 'pipe' });
  const ca = readFileSync(environment.TLS_CERT_FILE);
  afterAll(() => rmSync(directory, { recursive: true }));

  test('the server answers over HTTPS with HSTS', async () => {
    const { port } = await startServer(environment);

    await supertest(`https://127.0.0.1:${port}`)
      .get('/health')
      .ca(ca)
      .expect(200)
      .expect('Strict-Transport-Security', /max-age=31536000/);
  });

  test('the server refuses TLS 1.1', async () => {
    const { port } = await startServer(environment);

    const socket = connect({
      host: '127.0.0.1',
      port,
      ca,
      minVersion: 'TLSv1',
      maxVersion: 'TLSv1.1',
      ciphers: 'DEFAULT@SECLEVEL=0',
    });

    await expect(once(socket, 'secureConnect')).rejects.toThrow('alert protocol version');
  });
});
