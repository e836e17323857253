import { readFileSync } from 'node:fs';
import { isIP } from 'node:net';
import { createSecureContext } from 'node:tls';
import { z } from 'zod';
import type { ServerConfig } from './context';
import { BUILT_WORKER_URL } from './paths';

/** Its message has one line for each invalid environment variable. */
export class SettingsError extends Error {}

interface TlsFiles {
  certFile: string;
  keyFile: string;
}

export interface Settings {
  config: ServerConfig;
  databaseUrl: string;
  databasePoolSize: number;
  host: string;
  port: number;
  /** Null behind a proxy that terminates TLS. */
  tlsFiles: TlsFiles | null;
  smtp: { url: string; from: string } | null;
  logLevel: 'error' | 'warn' | 'info';
}

type Environment = Record<string, string | undefined>;

// A raw `#`, `/` or `?` in a password can parse as another host, and a raw `%` cannot be decoded.
const UNENCODED_LOGIN = /:\/\/.*([#/?]|%(?![\da-f]{2})).*@/i;
const SMTP_URL_MESSAGE =
  "must be smtp://USER:PASSWORD@HOST:587 or smtps://…, with the password's symbols percent-encoded (# as %23)";
const PROXY_SUBNET_NAMES = ['loopback', 'linklocal', 'uniquelocal'];

/** Whether `host` is this machine: a loopback address or a Unix socket's directory. */
export function isLocalHost(host: string): boolean {
  return /^(|localhost|127(\.\d+){3}|\[?::1\]?|\/.*|%2F.*)$/i.test(host);
}

/** Requires verified TLS to PostgreSQL on another machine. */
function secureDatabaseUrl(text: string, context: z.RefinementCtx): string {
  const url = new URL(text);
  if (isLocalHost(url.searchParams.get('host') ?? url.hostname)) return text;
  if (!['verify-full', 'require', null].includes(url.searchParams.get('sslmode'))) {
    context.addIssue(
      'must use sslmode=verify-full for another machine; add sslrootcert=FILE for a private CA',
    );
  }
  url.searchParams.set('sslmode', 'verify-full');
  return url.href;
}

function parseTrustProxy(text: string, context: z.RefinementCtx): number | string {
  // Express reads `true` as "trust every hop", which would let a client choose its own address.
  if (text === 'true') return 1;
  if (/^[1-9]$/.test(text)) return Number(text);
  const isValid = text.split(',').every((entry) => {
    const address = entry.trim().replace(/\/\d{1,3}$/, '');
    return PROXY_SUBNET_NAMES.includes(address) || isIP(address) !== 0;
  });
  if (!isValid) context.addIssue("must be the proxy's address or subnet, or a hop count such as 1");
  return text;
}

function createIntegerSchema(min: number, max: number, defaultValue: number): z.ZodType<number> {
  const message = `must be a whole number from ${min} to ${max}`;
  return z.coerce
    .number(message)
    .int(message)
    .min(min, message)
    .max(max, message)
    .default(defaultValue);
}

const databaseSchema = z.object({
  DATABASE_URL: z
    .url({
      protocol: /^postgres(ql)?$/,
      error:
        "must be set to postgres://USER:PASSWORD@HOST/DATABASE, with the password's symbols percent-encoded (# as %23)",
    })
    .transform(secureDatabaseUrl),
});

const serverSchema = databaseSchema.extend({
  DATABASE_POOL_SIZE: createIntegerSchema(4, 500, 16),
  HOST: z.string().optional(),
  PORT: createIntegerSchema(1, 65_535, 8443),
  PUBLIC_URL: z
    .url({
      protocol: /^https$/,
      abort: true,
      error: 'must be set to the https:// address that users open',
    })
    .refine((text) => new URL(text).pathname === '/', 'must have no path')
    .transform((text) => new URL(text).origin),
  TLS_CERT_FILE: z.string().optional(),
  TLS_KEY_FILE: z.string().optional(),
  TRUST_PROXY: z.string().transform(parseTrustProxy).optional(),
  SMTP_URL: z
    .url({ protocol: /^smtps?$/, abort: true, error: SMTP_URL_MESSAGE })
    .refine((text) => !UNENCODED_LOGIN.test(text), SMTP_URL_MESSAGE)
    .optional(),
  MAIL_FROM: z.email('must be an e-mail address').optional(),
  MIN_APP_VERSION: z
    .string()
    .regex(/^\d+\.\d+\.\d+$/, 'must be a version such as 1.2.0')
    .optional(),
  REQUESTS_PER_MINUTE: createIntegerSchema(1, 1_000_000_000, 1200),
  LOG_LEVEL: z.enum(['error', 'warn', 'info'], 'must be error, warn or info').default('info'),
});

function parseEnvironment<Output>(
  schema: z.ZodType<Output>,
  environment: Environment,
  otherProblems: string[] = [],
): Output {
  const result = schema.safeParse(
    Object.fromEntries(Object.entries(environment).filter(([, value]) => value)),
  );
  if (result.success && otherProblems.length === 0) return result.data;
  const problems =
    result.error?.issues.map((issue) => `${issue.path.join('')} ${issue.message}`) ?? [];
  throw new SettingsError([...problems, ...otherProblems].join('\n'));
}

function findTlsProblems({ TLS_CERT_FILE, TLS_KEY_FILE, TRUST_PROXY }: Environment): string[] {
  if (!TLS_CERT_FILE && !TLS_KEY_FILE) {
    return TRUST_PROXY
      ? []
      : ['TLS_CERT_FILE and TLS_KEY_FILE must be set, or else TRUST_PROXY behind a TLS proxy'];
  }
  if (!TLS_CERT_FILE) return ['TLS_CERT_FILE must be set with TLS_KEY_FILE'];
  if (!TLS_KEY_FILE) return ['TLS_KEY_FILE must be set with TLS_CERT_FILE'];
  try {
    createSecureContext({ cert: readFileSync(TLS_CERT_FILE), key: readFileSync(TLS_KEY_FILE) });
    return [];
  } catch (error) {
    return [
      `TLS_CERT_FILE and TLS_KEY_FILE must be a PEM certificate and its key (${String(error)})`,
    ];
  }
}

/** The one setting that operator commands need. */
export function readDatabaseUrl(environment: Environment): string {
  return parseEnvironment(databaseSchema, environment).DATABASE_URL;
}

export function readSettings(environment: Environment): Settings {
  const values = parseEnvironment(serverSchema, environment, findTlsProblems(environment));
  const { TLS_CERT_FILE: certFile, TLS_KEY_FILE: keyFile, SMTP_URL, PUBLIC_URL } = values;
  const tlsFiles = certFile && keyFile ? { certFile, keyFile } : null;
  const from = values.MAIL_FROM ?? `tapak@${new URL(PUBLIC_URL).hostname}`;
  return {
    config: {
      publicUrl: PUBLIC_URL,
      trustProxy: values.TRUST_PROXY ?? false,
      minAppVersion: values.MIN_APP_VERSION ?? null,
      requestsPerMinute: values.REQUESTS_PER_MINUTE,
      workerUrl: BUILT_WORKER_URL,
    },
    databaseUrl: values.DATABASE_URL,
    databasePoolSize: values.DATABASE_POOL_SIZE,
    // Plain HTTP stays on this machine unless the operator says otherwise.
    host: values.HOST ?? (tlsFiles ? '0.0.0.0' : '127.0.0.1'),
    port: values.PORT,
    tlsFiles,
    smtp: SMTP_URL ? { url: SMTP_URL, from } : null,
    logLevel: values.LOG_LEVEL,
  };
}
