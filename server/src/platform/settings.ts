import { readFileSync } from 'node:fs';
import path from 'node:path';
import type { LevelWithSilent } from 'pino';
import * as z from 'zod';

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

const databaseEnvironmentSchema = z.object({
  DATABASE_URL: z
    .string('must be set, such as postgres://user:password@host:5432/vigenta')
    .regex(/^postgres(ql)?:\/\//, 'must start with postgres://'),
});

const environmentSchema = databaseEnvironmentSchema.extend({
  DATABASE_POOL_SIZE: z.coerce.number('must be an integer of at least 4').int().min(4).default(10),
  SMTP_URL: z.url({
    protocol: /^smtps?$/,
    error: 'must be a URL such as smtps://user:password@host:465',
  }),
  MAIL_FROM: z.string('must be the sender address of outgoing mail').includes('@'),
  FILES_DIR: z.string('must be the directory that stores uploaded files'),
  TOKEN_SECRET: z
    .string(`must have at least ${MIN_SECRET_LENGTH} characters (openssl rand -hex 32)`)
    .min(MIN_SECRET_LENGTH),
  HOST: z.string().default('0.0.0.0'),
  PORT: z.coerce.number('must be a port number').int().min(0).max(65_535).default(3000),
  LOG_LEVEL: z.enum(['info', 'warn', 'error'], 'must be info, warn or error').default('info'),
  TLS_CERT_FILE: z.string().optional(),
  TLS_KEY_FILE: z.string().optional(),
  TRUST_PROXY: z.string().optional(),
});

function parseEnvironment<T>(schema: z.ZodType<T>, environment: Environment): T {
  // A line such as `PORT=` in .env leaves the variable unset.
  const nonEmptyEntries = Object.entries(environment).filter(([, value]) => value !== '');
  const result = schema.safeParse(Object.fromEntries(nonEmptyEntries));
  if (result.success) return result.data;
  const messages = result.error.issues.map((issue) => `${issue.path.join()} ${issue.message}`);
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
