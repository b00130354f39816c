import { expect, it, vi } from 'vitest';
import { createEmail } from '../../../../test/support';
import { setUpSuiteServer } from '../../../../test/support/suiteServer';
import { MINUTE_MS } from '../clock';
import { enqueueMail, mailJob } from './outbox';

const server = setUpSuiteServer();

function enqueueTestMail(recipient: string) {
  const mail = {
    recipient,
    subject: 'Subject',
    text: "<b>Ionuț O'Brien-Núñez</b>",
    documentId: null,
  };
  return enqueueMail(server.context.database.manager, mail);
}

it('delivers markup and accents as plain text', async () => {
  const recipient = createEmail();
  await enqueueTestMail(recipient);
  expect((await server.mailbox.waitForMessage(recipient)).text).toContain(
    "<b>Ionuț O'Brien-Núñez</b>",
  );
});

it('sends a mail once when several runs overlap', async () => {
  const recipient = createEmail();
  await enqueueTestMail(recipient);
  await Promise.all([mailJob.run(server.context), mailJob.run(server.context)]);
  await server.mailbox.waitForMessage(recipient);
  expect(server.mailbox.listMessages(recipient)).toHaveLength(1);
});

it('postpones a refused mail without blocking the next one', async () => {
  const [refusedRecipient, nextRecipient] = [createEmail(), createEmail()];
  const refusal = Object.assign(new Error('450 Greylisted'), { code: 'EENVELOPE' });
  vi.spyOn(server.context.mailTransport, 'send').mockRejectedValueOnce(refusal);
  await enqueueTestMail(refusedRecipient);
  await enqueueTestMail(nextRecipient);
  await server.mailbox.waitForMessage(nextRecipient);
  expect(server.mailbox.listMessages(refusedRecipient)).toEqual([]);

  server.clock.advance(MINUTE_MS);
  await mailJob.run(server.context);
  expect((await server.mailbox.waitForMessage(refusedRecipient)).subject).toBe('Subject');
});
