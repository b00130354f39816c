import { EventEmitter, once } from 'node:events';
import type { AddressInfo } from 'node:net';
import { OTP_LENGTH } from '@vigenta/core';
import { simpleParser } from 'mailparser';
import { SMTPServer } from 'smtp-server';

const WAIT_TIMEOUT_MS = 30_000;
const CODE_PATTERN = new RegExp(`^\\d{${OTP_LENGTH}}$`, 'm');

interface MailMessage {
  to: string;
  subject: string;
  text: string;
}

/** An SMTP server on loopback that keeps what it receives. */
export interface Mailbox {
  url: string;
  /** Oldest first. Without `recipient`, returns every message. */
  listMessages(recipient?: string): MailMessage[];
  /** Resolves with the oldest message to `recipient` that no earlier wait has returned. */
  waitForMessage(recipient: string): Promise<MailMessage>;
  /** Like `waitForMessage`, and returns the one-time code in that message. */
  waitForCode(recipient: string): Promise<string>;
  stop(): Promise<void>;
  /** Listens on the same port again after `stop`. */
  restart(): Promise<void>;
}

async function startSmtpServer(
  port: number,
  onMessage: (message: MailMessage) => void,
): Promise<SMTPServer> {
  const smtpServer = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    closeTimeout: 100,
    onData(stream, { envelope }, callback) {
      simpleParser(stream).then(({ subject = '', text = '' }) => {
        for (const { address } of envelope.rcptTo) onMessage({ to: address, subject, text });
        callback();
      }, callback);
    },
  });
  // A sender that is killed mid-message resets its connection, which is no fault of the mailbox.
  smtpServer.on('error', () => {});
  await once(smtpServer.listen(port, '127.0.0.1'), 'listening');
  return smtpServer;
}

export async function startMailbox(): Promise<Mailbox> {
  const messages: MailMessage[] = [];
  const returnedMessages = new Set<MailMessage>();
  const events = new EventEmitter().setMaxListeners(0);

  function storeMessage(message: MailMessage): void {
    messages.push(message);
    events.emit('message');
  }

  function listMessages(recipient?: string): MailMessage[] {
    return messages.filter(({ to }) => recipient === undefined || to === recipient);
  }

  async function waitForMessage(recipient: string): Promise<MailMessage> {
    const signal = AbortSignal.timeout(WAIT_TIMEOUT_MS);
    for (;;) {
      const message = listMessages(recipient).find((item) => !returnedMessages.has(item));
      if (message !== undefined) {
        returnedMessages.add(message);
        return message;
      }
      await once(events, 'message', { signal }).catch(() => {
        throw new Error(`No mail for ${recipient} arrived within ${WAIT_TIMEOUT_MS} ms.`);
      });
    }
  }

  let smtpServer = await startSmtpServer(0, storeMessage);
  const { port } = smtpServer.server.address() as AddressInfo;

  return {
    url: `smtp://127.0.0.1:${port}`,
    listMessages,
    waitForMessage,
    async waitForCode(recipient) {
      const { subject, text } = await waitForMessage(recipient);
      const code = text.match(CODE_PATTERN)?.[0];
      if (code === undefined) throw new Error(`The mail "${subject}" holds no code.`);
      return code;
    },
    stop: () => new Promise((resolve) => smtpServer.close(resolve)),
    async restart() {
      smtpServer = await startSmtpServer(port, storeMessage);
    },
  };
}
