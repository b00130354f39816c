import { readFileSync } from 'node:fs';
import path from 'node:path';
import { integerTextSchema } from '@vigenta/core';
import type { LevelWithSilent } from 'pino';
import * as v from 'valibot';

const MIN_SECRET_LENGTH = 32;

export interface Settings {
  databaseUrl: string;
  databasePoolSize: number;
  smtpUrl: string;
  mailFrom: string;
  filesDirectory: string;
  tokenSecret: string;
  host: string;
  port: number;
  logLevel: LevelWithSilent;
  tls?: { cert: string; key: string };
  /** Express's `trust proxy` value, for a proxy that terminates TLS. */
  trustProxy?: true | number | string;
}

type Environment = Record<string, string | undefined>;

/** Reports every failure of `schema` as `message`, which never includes the value. */
function defineSetting<T>(
  schema: v.GenericSchema<string, T>,
  message: string,
  defaultValue = '',
): v.GenericSchema<string | undefined, T> {
  return v.optional(v.config(schema, { message, abortPipeEarly: true }), defaultValue);
}

const databaseEnvironmentSchema = v.object({
  DATABASE_URL: defineSetting(
    v.pipe(v.string(), v.regex(/^postgres(ql)?:\/\//)),
    'must be a URL such as postgres://user:password@host:5432/vigenta',
  ),
});

const environmentSchema = v.object({
  ...databaseEnvironmentSchema.entries,
  DATABASE_POOL_SIZE: defineSetting(
    v.pipe(integerTextSchema, v.minValue(4)),
    'must be an integer of at least 4',
    '10',
  ),
  SMTP_URL: defineSetting(
    v.pipe(v.string(), v.url(), v.regex(/^smtps?:/)),
    'must be a URL such as smtps://user:password@host:465',
  ),
  MAIL_FROM: defineSetting(
    v.pipe(v.string(), v.includes('@')),
    'must be the sender address of outgoing mail',
  ),
  FILES_DIR: defineSetting(
    v.pipe(v.string(), v.nonEmpty()),
    'must be the directory that stores uploaded files',
  ),
  TOKEN_SECRET: defineSetting(
    v.pipe(v.string(), v.minLength(MIN_SECRET_LENGTH)),
    `must have at least ${MIN_SECRET_LENGTH} characters (openssl rand -hex 32)`,
  ),
  HOST: v.optional(v.string(), '0.0.0.0'),
  PORT: defineSetting(
    v.pipe(integerTextSchema, v.maxValue(65_535)),
    'must be a port number',
    '3000',
  ),
  LOG_LEVEL: v.optional(
    v.picklist(['info', 'warn', 'error'], 'must be info, warn or error'),
    'info',
  ),
  TLS_CERT_FILE: v.optional(v.string()),
  TLS_KEY_FILE: v.optional(v.string()),
  TRUST_PROXY: v.optional(v.string()),
});

function parseEnvironment<T>(schema: v.GenericSchema<unknown, T>, environment: Environment): T {
  // A line such as `PORT=` in .env leaves the variable unset.
  const nonEmptyEntries = Object.entries(environment).filter(([, value]) => value !== '');
  const result = v.safeParse(schema, Object.fromEntries(nonEmptyEntries));
  if (result.success) return result.output;
  const messages = result.issues.map((issue) => `${v.getDotPath(issue)} ${issue.message}`);
  throw new Error(`Invalid settings (see .env.example): ${messages.join('; ')}.`);
}

function readPemFile(variableName: string, filePath: string | undefined): string {
  if (filePath === undefined) throw new Error(`${variableName} must be set to serve TLS.`);
  try {
    return readFileSync(filePath, 'utf8');
  } catch (cause) {
    throw new Error(`${variableName} must be a readable file, and ${filePath} is not.`, { cause });
  }
}

function parseTrustProxy(value: string | undefined): Settings['trustProxy'] {
  if (value === undefined || value === 'false' || value === '0') return undefined;
  if (value === 'true') return true;
  return /^\d+$/.test(value) ? Number(value) : value;
}

export function loadDatabaseUrl(environment: Environment): string {
  return parseEnvironment(databaseEnvironmentSchema, environment).DATABASE_URL;
}

export function loadSettings(environment: Environment): Settings {
  const values = parseEnvironment(environmentSchema, environment);
  const trustProxy = parseTrustProxy(values.TRUST_PROXY);
  const hasTls = values.TLS_CERT_FILE !== undefined || values.TLS_KEY_FILE !== undefined;
  if (!hasTls && trustProxy === undefined) {
    throw new Error(
      'Set TLS_CERT_FILE and TLS_KEY_FILE, or set TRUST_PROXY behind a proxy that terminates TLS.',
    );
  }
  return {
    databaseUrl: values.DATABASE_URL,
    databasePoolSize: values.DATABASE_POOL_SIZE,
    smtpUrl: values.SMTP_URL,
    mailFrom: values.MAIL_FROM,
    filesDirectory: path.resolve(values.FILES_DIR),
    tokenSecret: values.TOKEN_SECRET,
    host: values.HOST,
    port: values.PORT,
    logLevel: values.LOG_LEVEL,
    trustProxy,
    tls: hasTls
      ? {
          cert: readPemFile('TLS_CERT_FILE', values.TLS_CERT_FILE),
          key: readPemFile('TLS_KEY_FILE', values.TLS_KEY_FILE),
        }
      : undefined,
  };
}
