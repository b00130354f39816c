import { expect, it } from 'vitest';
import { loadSettings } from './settings';

const ENVIRONMENT = {
  DATABASE_URL: 'postgres://localhost/vigenta',
  SMTP_URL: 'smtp://localhost',
  MAIL_FROM: 'no-reply@vigenta.example',
  FILES_DIR: 'files',
  TOKEN_SECRET: 'x'.repeat(32),
  TRUST_PROXY: 'loopback',
};

it.each(Object.keys(ENVIRONMENT))('names %s when it is missing', (name) => {
  expect(() => loadSettings({ ...ENVIRONMENT, [name]: '' })).toThrow(name);
});

it.each([
  ['TOKEN_SECRET', 'short'],
  ['PORT', '70000'],
  ['SMTP_URL', 'localhost:25'],
  ['DATABASE_URL', 'localhost'],
  ['TRUST_PROXY', 'false'],
  ['TLS_CERT_FILE', 'missing.pem'],
])('names %s when it is %s', (name, value) => {
  expect(() => loadSettings({ ...ENVIRONMENT, [name]: value })).toThrow(name);
});

it.each([
  ['1', 1],
  ['true', true],
  ['loopback, 10.0.0.0/8', 'loopback, 10.0.0.0/8'],
])('passes TRUST_PROXY=%s to Express as %j', (value, expected) => {
  expect(loadSettings({ ...ENVIRONMENT, TRUST_PROXY: value }).trustProxy).toBe(expected);
});
