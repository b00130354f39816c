import express, { type Express } from 'express';
import helmet from 'helmet';
import { authenticateCaller } from './modules/accounts/sessions';
import { getUserToday } from './modules/notifications/prefs';
import type { Context } from './platform/context';
import { createErrorHandler } from './platform/http/errorHandler';
import {
  createRequestLogger,
  disableCaching,
  rejectUnknownRoute,
  requireHttps,
} from './platform/http/middleware';
import { createRouter } from './platform/http/router';
import type { Settings } from './platform/settings';
import { ROUTES } from './routes';

function setTrustedProxy(app: Express, trustProxy: Settings['trustProxy']): void {
  try {
    app.set('trust proxy', trustProxy);
  } catch (cause) {
    throw new Error(
      `TRUST_PROXY must be a hop count, loopback, or addresses, and it is ${trustProxy}.`,
      { cause },
    );
  }
}

export function createApp(context: Context): Express {
  const { logger, settings } = context;
  const app = express();
  // No response is cacheable, so hashing bodies for an ETag would be wasted work.
  app.disable('etag');
  app.use(createRequestLogger(logger), helmet(), disableCaching);
  if (settings.trustProxy !== undefined) {
    setTrustedProxy(app, settings.trustProxy);
    app.use(requireHttps);
  }
  app.use(createRouter(context, ROUTES, { authenticateCaller, getUserToday }));
  app.use(rejectUnknownRoute);
  app.use(createErrorHandler(logger));
  return app;
}
