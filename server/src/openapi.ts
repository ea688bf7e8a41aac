import { OpenApiGeneratorV31, type RouteConfig } from '@asteasolutions/zod-to-openapi';
import {
  apiErrorSchema,
  IDEMPOTENCY_HEADER,
  isCreate,
  paramSchema,
  type RouteDefinition,
  routes,
} from '@roomtide/core/contract';
import { z } from 'zod';
import manifest from '../package.json' with { type: 'json' };

const WHO: Record<RouteDefinition['access'], string> = {
  public: 'Anyone.',
  signedIn: 'Any signed-in user.',
  assistant: 'A linked voice assistant, with its own token.',
  household: "The home's owner and members.",
  owner: "The home's owner.",
  installer: 'Whoever is in installer mode for the home.',
  ownerOrInstaller: "The home's owner, or whoever is in installer mode for it.",
};

function operation(operationId: string, route: RouteDefinition): RouteConfig {
  const ids = [...route.path.matchAll(/:(\w+)/g)].map(([, name]) => [name, paramSchema(name)]);
  const bodyType =
    route.encoding === 'form' ? 'application/x-www-form-urlencoded' : 'application/json';
  return {
    operationId,
    method: route.method,
    path: route.path.replace(/:(\w+)/g, '{$1}'),
    summary: route.summary,
    description: `Who may call it: ${WHO[route.access]}`,
    security: route.access === 'public' ? [] : [{ bearer: [] }],
    request: {
      params: z.object(Object.fromEntries(ids)),
      query: route.query,
      headers: isCreate(route)
        ? z.object({ [IDEMPOTENCY_HEADER]: z.string().optional() })
        : undefined,
      body: route.body && { required: true, content: { [bodyType]: { schema: route.body } } },
    },
    responses: {
      200: { description: 'Done', content: { 'application/json': { schema: route.response } } },
      default: { $ref: '#/components/responses/Refusal' },
    },
  };
}

export function openApiDocument(): object {
  const refusal = {
    description: 'Refused or failed',
    content: { 'application/json': { schema: z.toJSONSchema(apiErrorSchema) } },
  };
  return new OpenApiGeneratorV31([
    {
      type: 'component',
      componentType: 'securitySchemes',
      name: 'bearer',
      component: { type: 'http', scheme: 'bearer' },
    },
    {
      type: 'component',
      componentType: 'responses',
      name: 'Refusal',
      component: refusal as object,
    },
    ...Object.entries<RouteDefinition>(routes).map(([name, route]) => ({
      type: 'route' as const,
      route: operation(name, route),
    })),
  ]).generateDocument({
    openapi: '3.1.0',
    info: { title: 'Roomtide API', version: manifest.version },
  });
}
