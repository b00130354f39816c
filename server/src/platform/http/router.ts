import { rm } from 'node:fs/promises';
import { pipeline } from 'node:stream/promises';
import { promisify } from 'node:util';
import { getFieldErrors, type IsoDate } from '@vigenta/core';
import express, { type Request, type Response, type Router } from 'express';
import * as v from 'valibot';
import type { Context } from '../context';
import { createNotFoundError, RequestError } from '../errors';
import type { BinaryBody, Caller, Route, Schema } from './route';
import { identifyUpload, parseMultipartBody } from './upload';

export const MAX_JSON_BODY_BYTES = 64 * 1024;

const parseJsonBody = promisify(express.json({ limit: MAX_JSON_BODY_BYTES }));

/** What the router needs from the feature modules, which the platform does not import. */
interface CallerServices {
  authenticateCaller(context: Context, accessToken: string): Promise<Caller>;
  getUserToday(context: Context, userId: string): Promise<IsoDate>;
}

function parseInput(schema: Schema, input: unknown): unknown {
  const result = v.safeParse(schema, input);
  if (result.success) return result.output;
  const fields = getFieldErrors(result.issues);
  const descriptions = Object.entries(fields).map(([name, code]) => `${name} (${code})`);
  throw new RequestError('invalid_request', `Invalid fields: ${descriptions.join(', ')}.`, {
    fields,
  });
}

/** A malformed path parameter names no resource, so it is 404 and not 400. */
function parseParams(schema: Schema, params: unknown): unknown {
  const result = v.safeParse(schema, params);
  if (!result.success) throw createNotFoundError();
  return result.output;
}

async function sendResult(route: Route, response: Response, result: unknown): Promise<void> {
  response.status(route.response.status);
  if ('schema' in route.response) {
    response.json(result);
  } else if ('mimeTypes' in route.response) {
    const { mime, sizeBytes, stream } = result as BinaryBody;
    await pipeline(stream, response.type(mime).set('Content-Length', String(sizeBytes)));
  } else {
    response.end();
  }
}

export function createRouter(context: Context, routes: Route[], services: CallerServices): Router {
  async function authorizeCaller(route: Route, request: Request): Promise<Caller | undefined> {
    if (route.access === 'public') return undefined;
    const accessToken = request.headers.authorization?.match(/^Bearer (.+)$/i)?.[1] ?? '';
    const caller = await services.authenticateCaller(context, accessToken);
    if (route.access !== 'user' && route.access !== caller.role) {
      throw createNotFoundError();
    }
    return caller;
  }

  async function getBodySchema(
    { body, path }: Route,
    caller?: Caller,
  ): Promise<Schema | undefined> {
    if (typeof body !== 'function') return body;
    if (caller === undefined) throw new Error(`Public route ${path} needs a static body schema.`);
    return body(await services.getUserToday(context, caller.userId));
  }

  async function runRoute(route: Route, request: Request, response: Response): Promise<unknown> {
    const caller = await authorizeCaller(route, request);
    if (route.rateLimit) {
      await context.rateLimiter.consume(route.rateLimit, caller?.userId ?? String(request.ip));
    }
    if (route.hasUpload) {
      await parseMultipartBody(request, response, context.fileStore.incomingDirectory);
    } else if (route.body) {
      await parseJsonBody(request, response);
    }
    try {
      const bodySchema = await getBodySchema(route, caller);
      return await route.handle(context, {
        caller,
        params: route.params && parseParams(route.params, request.params),
        query: route.query && parseInput(route.query, request.query),
        body: bodySchema && parseInput(bodySchema, request.body),
        upload: route.hasUpload ? await identifyUpload(request.file) : undefined,
      });
    } finally {
      if (request.file) await rm(request.file.path, { force: true });
    }
  }

  const router = express.Router();
  for (const route of routes) {
    router[route.method](route.path, async (request, response) => {
      await sendResult(route, response, await runRoute(route, request, response));
    });
  }
  return router;
}
