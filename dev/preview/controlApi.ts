import express, { type Express } from 'express';
import type { DevServer } from '../server/startDevServer';

/** Gives the preview's panel access to the dev server's mailbox and clock. */
export function createControlApi({ mailbox, clock, runReminderJob }: DevServer): Express {
  return express()
    .get('/mail', (_request, response) => {
      response.json(mailbox.listMessages());
    })
    .put('/clock', express.json(), async (request, response) => {
      clock.setOffsetMs(Number(request.body.offsetMs));
      await runReminderJob();
      response.sendStatus(204);
    });
}
