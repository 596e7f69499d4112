import { OpenApiGeneratorV31, OpenAPIRegistry, type RouteConfig } from '@asteasolutions/zod-to-openapi';
import { z } from 'zod';

import { limits } from '../limits.js';
import { errorResponseSchema } from './api-error.js';
import type { Access, RouteDefinition } from './route-definition.js';

const securityByAccess: Record<Access, RouteConfig['security']> = {
  public: [],
  optional: [{}, { bearerToken: [] }],
  learner: [{ bearerToken: [] }],
  editor: [{ bearerToken: [] }],
};

function describeBody({ body, bodyType }: RouteDefinition): NonNullable<RouteConfig['request']>['body'] {
  if (bodyType) {
    const fields = body instanceof z.ZodObject ? body : z.object({});
    const schema = fields.extend({ file: z.string().meta({ format: 'binary' }) });
    return { required: true, content: { [bodyType]: { schema } } };
  }
  return body && { required: true, content: { 'application/json': { schema: body } } };
}

function describeSuccess({
  response,
  binaryResponseType,
  status,
}: RouteDefinition): RouteConfig['responses'] {
  if (binaryResponseType) return { 200: { description: 'Success', content: { [binaryResponseType]: {} } } };
  if (!response) return { 204: { description: 'Success' } };
  return {
    [status ?? 200]: { description: 'Success', content: { 'application/json': { schema: response } } },
  };
}

export function createOpenApiDocument(routes: RouteDefinition[]): object {
  const registry = new OpenAPIRegistry();
  registry.registerComponent('securitySchemes', 'bearerToken', { type: 'http', scheme: 'bearer' });
  for (const route of routes) {
    registry.registerPath({
      method: route.method,
      path: route.path,
      operationId: route.operationId,
      summary: route.summary,
      security: securityByAccess[route.access],
      'x-access': route.access,
      request: { params: route.params, query: route.query, body: describeBody(route) },
      responses: {
        ...describeSuccess(route),
        default: { description: 'Error', content: { 'application/json': { schema: errorResponseSchema } } },
      },
    });
  }
  return new OpenApiGeneratorV31(registry.definitions).generateDocument({
    openapi: '3.1.0',
    info: { title: 'Tonelark API', version: '1.1.0' },
    'x-limits': limits,
  });
}
