import type { Request, RequestHandler, Response } from 'express';
import type { z } from 'zod';

import type { UserRow } from '../db/schema/users.js';
import type { CachedJson } from './cached-json.js';

/** `optional` serves signed-out callers too; `learner` admits every signed-in user. */
export type Access = 'public' | 'optional' | 'learner' | 'editor';

interface UserByAccess {
  public: null;
  optional: UserRow | null;
  learner: UserRow;
  editor: UserRow;
}

export interface RouteDefinition<
  RouteAccess extends Access = Access,
  Params extends z.ZodObject = z.ZodObject,
  Query extends z.ZodObject = z.ZodObject,
  Body extends z.ZodType = z.ZodType,
  Result extends z.ZodType = z.ZodType,
> {
  method: 'get' | 'post' | 'put' | 'patch' | 'delete';
  /** OpenAPI syntax: `/songs/{id}`. */
  path: string;
  operationId: string;
  summary?: string;
  access: RouteAccess;
  params?: Params;
  query?: Query;
  body?: Body;
  /** Reads the body in place of the JSON parser, after authorization. */
  bodyParser?: RequestHandler;
  /** With `multipart/form-data`, the request has a `file` part and `body` describes its other fields. */
  bodyType?: 'multipart/form-data';
  /** Without `response` or `binaryResponseType`, the route answers 204. */
  response?: Result;
  /** The handler writes a response of this media type itself. */
  binaryResponseType?: string;
  status?: 201 | 202;
  handler(context: {
    user: UserByAccess[RouteAccess];
    params: z.output<Params>;
    query: z.output<Query>;
    body: z.output<Body>;
    request: Request;
    response: Response;
  }): Promise<z.output<Result> | CachedJson<z.output<Result>>>;
}
