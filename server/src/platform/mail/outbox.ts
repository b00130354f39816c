import { EntitySchema, LessThanOrEqual, IsNull, Or, type EntityManager } from 'typeorm';
import { addMilliseconds, MINUTE_MS } from '../clock';
import type { Context } from '../context';
import { defineForeignKey } from '../database/columns';
import { repeatTransaction } from '../database/repeatTransaction';
import { getErrorCode } from '../errors';
import { enqueueJob, type Job } from '../jobs';
import type { MailContent } from './mailTransport';

/** The retry delay doubles from one minute, so the last attempt comes after almost 6 days. */
const MAX_REFUSAL_COUNT = 14;
/** Nodemailer's codes for a refusal of one message. Any other error concerns the whole server. */
const REFUSAL_ERROR_CODES = ['EENVELOPE', 'EMESSAGE'];

interface NewMail extends MailContent {
  recipient: string;
  /** The document that a reminder is about; null for account mail. */
  documentId: string | null;
}

interface OutgoingMailRow extends NewMail {
  id: string;
  refusalCount: number;
  retryAt: Date | null;
}

export const OutgoingMailEntity = new EntitySchema<OutgoingMailRow>({
  name: 'OutgoingMail',
  tableName: 'outgoing_mails',
  columns: {
    id: { type: 'bigint', primary: true, generated: 'increment' },
    recipient: { type: 'text' },
    subject: { type: 'text' },
    text: { type: 'text' },
    documentId: { ...defineForeignKey('Document', 'CASCADE'), nullable: true },
    refusalCount: { type: 'integer', default: 0 },
    retryAt: { type: 'timestamptz', nullable: true },
  },
  indices: [{ columns: ['documentId'] }],
});

async function recordRefusal(
  { clock, logger }: Context,
  manager: EntityManager,
  mail: OutgoingMailRow,
): Promise<void> {
  const refusalCount = mail.refusalCount + 1;
  logger.warn({ mailId: mail.id, refusalCount }, 'SMTP server refused a mail');
  if (refusalCount >= MAX_REFUSAL_COUNT) {
    await manager.delete(OutgoingMailEntity, { id: mail.id });
    return;
  }
  const retryAt = addMilliseconds(clock.now(), 2 ** mail.refusalCount * MINUTE_MS);
  await manager.update(OutgoingMailEntity, { id: mail.id }, { refusalCount, retryAt });
}

/** Returns false when no mail is due. The row lock keeps other instances off the same mail. */
async function sendNextMail(context: Context, manager: EntityManager): Promise<boolean> {
  const mail = await manager.findOne(OutgoingMailEntity, {
    where: { retryAt: Or(IsNull(), LessThanOrEqual(context.clock.now())) },
    // A sign-in code must not wait behind a day's reminders.
    order: { documentId: { direction: 'ASC', nulls: 'FIRST' }, id: 'ASC' },
    lock: { mode: 'pessimistic_write', onLocked: 'skip_locked' },
  });
  if (mail === null) return false;
  try {
    await context.mailTransport.send(mail.recipient, mail);
    await manager.delete(OutgoingMailEntity, { id: mail.id });
  } catch (error) {
    if (!REFUSAL_ERROR_CODES.includes(getErrorCode(error) ?? '')) throw error;
    await recordRefusal(context, manager, mail);
  }
  return true;
}

export const mailJob: Job = {
  name: 'send_mail',
  cronPattern: '* * * * *',
  run: (context) =>
    repeatTransaction(context.database, (manager) => sendNextMail(context, manager)),
};

/** The mail is sent after the transaction of `manager` commits, and kept until SMTP accepts it. */
export async function enqueueMail(manager: EntityManager, mail: NewMail): Promise<void> {
  await manager.insert(OutgoingMailEntity, mail);
  await enqueueJob(manager, mailJob);
}
