import type { Settings } from '../../server/src/platform/settings';

/** Plain HTTP on loopback with a fixed secret, which `loadSettings` never yields for a release. */
export const LOCAL_SETTINGS = {
  databasePoolSize: 5,
  mailFrom: 'Vigenta <no-reply@vigenta.example>',
  tokenSecret: 'local-development-secret-not-for-production',
  host: '127.0.0.1',
  logLevel: 'warn',
} satisfies Partial<Settings>;
