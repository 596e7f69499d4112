import { promisify } from 'node:util';

import compression from 'compression';
import { pickBy } from 'es-toolkit';
import express, { type Request, type Response, type Router } from 'express';
import { z } from 'zod';

import type { UserRow } from '../db/schema/users.js';
import { limits } from '../limits.js';
import { normalizeText } from '../text/normalize-text.js';
import { ApiError } from './api-error.js';
import { CachedJson, sendCachedJson } from './cached-json.js';
import type { Access, RouteDefinition } from './route-definition.js';

const MAX_REPORTED_ISSUES = 10;

export interface ApiRouter {
  expressRouter: Router;
  routes: RouteDefinition[];
  findUserByToken(token: string): Promise<UserRow | null>;
}

const parseJsonBody = express.json({
  limit: limits.jsonBytes,
  reviver: (_key, value: unknown) => (typeof value === 'string' ? normalizeText(value) : value),
});

// Applied per response, because cached bodies are already compressed and media does not compress.
const enableCompression = promisify(compression());

export function createApiRouter(findUserByToken: ApiRouter['findUserByToken']): ApiRouter {
  return { expressRouter: express.Router(), routes: [], findUserByToken };
}

export function getBearerToken(request: Request): string | undefined {
  return request.headers.authorization?.match(/^Bearer (\S+)$/i)?.[1];
}

async function authorizeRequest(
  router: ApiRouter,
  access: Access,
  request: Request,
): Promise<UserRow | null> {
  if (access === 'public') return null;

  const token = getBearerToken(request);
  const user = token ? await router.findUserByToken(token) : null;
  if (access === 'optional') return user;
  if (!user) throw new ApiError('unauthorized', 'The bearer token is missing, invalid or expired');
  if (access === 'editor' && user.role !== 'editor') {
    throw new ApiError('forbidden', `Role "editor" is required, but the user's role is "${user.role}"`);
  }
  return user;
}

/** An empty parameter, as in `?genre=&cursor=`, counts as absent. */
function readQuery(request: Request): object {
  return pickBy(request.query, (value) => value !== '');
}

function parseInput<Schema extends z.ZodType>(
  location: string,
  schema: Schema | undefined,
  input: unknown,
): z.output<Schema> {
  if (!schema) return undefined as z.output<Schema>;
  const result = schema.safeParse(input);
  if (result.success) return result.data;

  const issues = result.error.issues
    .slice(0, MAX_REPORTED_ISSUES)
    .map(({ path, message }) => ({ path: z.core.toDotPath([location, ...path]), message }));
  throw new ApiError('invalid_request', issues.map(({ path, message }) => `${path}: ${message}`).join('; '), {
    issues,
  });
}

async function sendResult(
  route: RouteDefinition,
  request: Request,
  response: Response,
  result: unknown,
): Promise<void> {
  if (route.binaryResponseType) return;
  if (result instanceof CachedJson) {
    await sendCachedJson(request, response, result);
  } else if (route.response) {
    await enableCompression(request, response);
    response.status(route.status ?? 200).json(result);
  } else {
    response.status(204).end();
  }
}

/** Declares a route once: authorization, validation, handler types and `openapi.json` all follow from `route`. */
export function registerRoute<
  RouteAccess extends Access,
  Params extends z.ZodObject,
  Query extends z.ZodObject,
  Body extends z.ZodType,
  Result extends z.ZodType = z.ZodVoid,
>(router: ApiRouter, route: RouteDefinition<RouteAccess, Params, Query, Body, Result>): void {
  const definition = route as RouteDefinition;
  const readBody = promisify(definition.bodyParser ?? parseJsonBody);
  const expressPath = definition.path.replace(/\{(\w+)\}/g, ':$1');

  router.routes.push(definition);
  router.expressRouter[definition.method](expressPath, async (request, response) => {
    if (definition.access !== 'public') response.setHeader('Cache-Control', 'no-store');
    const user = await authorizeRequest(router, definition.access, request);
    const params = parseInput('params', definition.params, request.params);
    const query = parseInput('query', definition.query, definition.query && readQuery(request));
    if (definition.body || definition.bodyParser) await readBody(request, response);
    const body = parseInput('body', definition.body, request.body ?? {});
    const result = await definition.handler({ user, params, query, body, request, response });
    await sendResult(definition, request, response, result);
  });
}
