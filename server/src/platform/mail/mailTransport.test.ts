import nodemailer from 'nodemailer';
import { expect, it, vi } from 'vitest';
import { createMailTransport } from './mailTransport';

it.each([
  ['smtp://mail.example:587', true],
  ['smtp://localhost:25', false],
  ['smtp://127.0.0.1:25', false],
])('for %s, requires TLS: %s', (smtpUrl, requireTLS) => {
  const createSpy = vi.spyOn(nodemailer, 'createTransport');
  createMailTransport({ smtpUrl, mailFrom: 'no-reply@vigenta.example' });
  expect(createSpy.mock.results.at(-1).value.options).toMatchObject({ requireTLS });
});
