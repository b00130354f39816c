import nodemailer from 'nodemailer';
import type { Settings } from '../settings';

const LOOPBACK_HOSTS = ['localhost', '127.0.0.1', '[::1]'];
const SMTP_TIMEOUT_MS = 20_000;

/** Mail is plain text, so no user input is ever interpreted as markup. */
export interface MailContent {
  subject: string;
  text: string;
}

export interface MailTransport {
  send(recipient: string, content: MailContent): Promise<void>;
  close(): void;
}

export function createMailTransport({ smtpUrl, mailFrom }: Settings): MailTransport {
  const transporter = nodemailer.createTransport({
    url: smtpUrl,
    requireTLS: !LOOPBACK_HOSTS.includes(new URL(smtpUrl).hostname),
    connectionTimeout: SMTP_TIMEOUT_MS,
    greetingTimeout: SMTP_TIMEOUT_MS,
    socketTimeout: SMTP_TIMEOUT_MS,
  });
  return {
    async send(recipient, { subject, text }) {
      await transporter.sendMail({ from: mailFrom, to: recipient, subject, text });
    },
    close: () => transporter.close(),
  };
}
