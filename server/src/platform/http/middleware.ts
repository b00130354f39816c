import type { RequestHandler } from 'express';
import type { Logger } from 'pino';
import { createNotFoundError, RequestError } from '../errors';

/** Logs the route's pattern and not the URL, whose query can hold a driver's name. */
export function createRequestLogger(logger: Logger): RequestHandler {
  return (request, response, next) => {
    const startTime = performance.now();
    response.on('finish', () => {
      const durationMs = Math.round(performance.now() - startTime);
      const route: string | undefined = request.route?.path;
      logger.info(
        { method: request.method, route, status: response.statusCode, durationMs },
        'request',
      );
    });
    next();
  };
}

/** No response may reach an HTTP cache, on a reviewer's phone or in a proxy. */
export const disableCaching: RequestHandler = (_request, response, next) => {
  response.setHeader('Cache-Control', 'no-store');
  next();
};

/** Exempts /health, which a load balancer requests directly and which carries no data. */
export const requireHttps: RequestHandler = (request, _response, next) => {
  if (!request.secure && request.path !== '/health') {
    throw new RequestError('https_required', 'The API accepts HTTPS requests only.');
  }
  next();
};

export const rejectUnknownRoute: RequestHandler = () => {
  throw createNotFoundError();
};
