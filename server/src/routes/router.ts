import { LIMITS, type RouteDefinition, type RouteName, routes } from '@roomtide/core/contract';
import { json, Router, urlencoded } from 'express';
import type { Context } from '../foundation/context';
import { admit } from '../middleware/access';
import { pathIds, validate } from '../middleware/validate';
import { handlers } from './handlers';

type AnyHandler = (context: Context, call: object) => unknown;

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
