import { expect, test } from 'vitest';
import { readDatabaseUrl, readSettings } from './config';

const ENVIRONMENT = {
  DATABASE_URL: 'postgres://tapak@127.0.0.1/tapak',
  PUBLIC_URL: 'https://tapak.example.org',
  TRUST_PROXY: '1',
};

test.each([
  ['DATABASE_URL', ''],
  ['DATABASE_URL', 'mysql://127.0.0.1/tapak'],
  ['DATABASE_URL', 'postgres://db.example.org/tapak?sslmode=disable'],
  ['PUBLIC_URL', 'http://tapak.example.org'],
  ['PUBLIC_URL', 'tapak'],
  ['PORT', 'eighty'],
  ['TRUST_PROXY', ''],
  ['TRUST_PROXY', 'false'],
  ['TLS_KEY_FILE', 'key.pem'],
  ['SMTP_URL', 'mail.example.org'],
  ['SMTP_URL', 'smtp://tapak:100%@mail.example.org'],
  ['SMTP_URL', 'smtp://tapak:2027#desa@mail.example.org'],
  ['MIN_APP_VERSION', 'latest'],
])('%s=%j stops the start with an error that names it', (name, value) => {
  expect(() => readSettings({ ...ENVIRONMENT, [name]: value })).toThrow(name);
});

test('behind a proxy, plain HTTP listens on the loopback address by default', () => {
  expect(readSettings(ENVIRONMENT).host).toBe('127.0.0.1');
});

test('a database on another machine gets verified TLS', () => {
  expect(readDatabaseUrl({ DATABASE_URL: 'postgres://db.example.org/tapak' })).toBe(
    'postgres://db.example.org/tapak?sslmode=verify-full',
  );
});

test.each(['postgres://localhost/tapak', 'postgres:///tapak?host=/var/run/postgresql'])(
  'the local database %s needs no TLS',
  (url) => {
    expect(readDatabaseUrl({ DATABASE_URL: url })).toBe(url);
  },
);
