import {
  fieldErrors,
  idSchema,
  LIMITS,
  type RouteDefinition,
  type RouteName,
  routes,
} from '@roomtide/core/contract';
import { json, type Request, Router, urlencoded } from 'express';
import type { z } from 'zod';
import type { Context } from '../context';
import { admit } from '../middleware/access';
import { invalid, notFound } from '../refusal';
import { handlers } from './handlers';

type AnyHandler = (context: Context, call: object) => unknown;

export function validate<Output>(schema: z.ZodType<Output>, input: unknown): Output {
  const result = schema.safeParse(input);
  if (!result.success) throw invalid(fieldErrors(result.error));
  return result.data;
}

function pathIds(request: Request): Record<string, string> {
  const entries = Object.entries(request.params).map(([name, value]) => {
    const id = idSchema.safeParse(value).data;
    if (!id) throw notFound();
    return [name, id.toLowerCase()] as const;
  });
  return Object.fromEntries(entries);
}

/** Serves every route of the contract: access rule first, then validation, then its handler. */
export function createRouter(context: Context): Router {
  const router = Router();
  const limit = LIMITS.messageBytes;
  for (const [name, route] of Object.entries<RouteDefinition>(routes)) {
    const handle = handlers[name as RouteName] as AnyHandler;
    const readBody = route.encoding === 'form' ? urlencoded({ limit }) : json({ limit });
    router[route.method](route.path, readBody, async (request, response) => {
      const params = pathIds(request);
      const caller = await admit(context, route, request, params.id);
      const answer = await handle(context, {
        ...caller,
        params,
        query: route.query && validate(route.query, request.query),
        body: route.body && validate(route.body, request.body),
        client: request.ip ?? '',
        http: { request, response },
      });
      response.set('cache-control', 'no-store').json(answer);
    });
  }
  return router;
}
