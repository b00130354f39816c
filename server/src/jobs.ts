import { deleteExpiredCodes } from './modules/accounts/oneTimeCodes';
import { deleteExpiredSessions } from './modules/accounts/sessions';
import { deleteOrphanFiles } from './modules/files/deletion';
import { deleteExpiredNotices } from './modules/notifications/notices';
import { enqueueBackupMails } from './modules/reminders/backupMail';
import { sendDueReminders } from './modules/reminders/dueReminders';
import type { Job } from './platform/jobs';
import { mailJob } from './platform/mail/outbox';

export const reminderJob: Job = {
  name: 'send_reminders',
  cronPattern: '* * * * *',
  async run(context) {
    await sendDueReminders(context);
    await enqueueBackupMails(context);
  },
};

export const cleanupJob: Job = {
  name: 'clean_up',
  cronPattern: '17 * * * *',
  async run(context) {
    await deleteOrphanFiles(context);
    await deleteExpiredCodes(context);
    await deleteExpiredSessions(context);
    await deleteExpiredNotices(context);
    await context.rateLimiter.deleteExpiredCounters();
  },
};

export const JOBS = [mailJob, reminderJob, cleanupJob];
