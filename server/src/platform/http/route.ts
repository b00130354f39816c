import type { Readable } from 'node:stream';
import { idSchema, type IsoDate, type UserRole } from '@vigenta/core';
import * as v from 'valibot';
import type { Context } from '../context';
import type { RateLimit } from '../rateLimiter';
import type { Upload } from './upload';

/** `user` admits both roles. A caller with the wrong role gets 404. */
export type Access = 'public' | 'user' | UserRole;

export interface Caller {
  userId: string;
  sessionId: string;
  role: UserRole;
}

export interface BinaryBody {
  mime: string;
  sizeBytes: number;
  stream: Readable;
}

export type Schema<Output = unknown> = v.GenericSchema<unknown, Output>;

type ResponseDefinition =
  | { status: 200 | 201; schema: Schema }
  | { status: 200; mimeTypes: readonly string[] }
  | { status: 202 | 204 };

type HandlerResult<Response> = Response extends { schema: Schema<infer Output> }
  ? Output
  : Response extends { mimeTypes: readonly string[] }
    ? BinaryBody
    : void;

interface RouteDefinition<RouteAccess, Params, Query, Body, HasUpload, Response> {
  method: 'get' | 'post' | 'put' | 'delete';
  path: string;
  summary: string;
  access: RouteAccess;
  /** Counted before the body is read: by IP address on a public route, otherwise by user. */
  rateLimit?: RateLimit;
  params?: Schema<Params>;
  query?: Schema<Query>;
  /** A function receives the current date in the caller's time zone. */
  body?: Schema<Body> | ((today: IsoDate) => Schema<Body>);
  /** The request is multipart, with the part `file`. `body` then describes its text fields. */
  hasUpload?: HasUpload;
  response: Response;
  handle(
    context: Context,
    request: {
      caller: RouteAccess extends 'public' ? undefined : Caller;
      params: Params;
      query: Query;
      body: Body;
      upload: HasUpload extends true ? Upload : undefined;
    },
  ): Promise<HandlerResult<NoInfer<Response>>>;
}

/** The Express router and the OpenAPI document both derive from these definitions. */
export type Route = RouteDefinition<Access, unknown, unknown, unknown, boolean, ResponseDefinition>;

/** Infers the types of `handle` from the route's access and schemas. */
export function defineRoute<
  RouteAccess extends Access,
  Response extends ResponseDefinition,
  Params = undefined,
  Query = undefined,
  Body = undefined,
  HasUpload extends boolean = false,
>(definition: RouteDefinition<RouteAccess, Params, Query, Body, HasUpload, Response>): Route {
  return definition as Route;
}

export const idParamsSchema = v.object({ id: idSchema });
