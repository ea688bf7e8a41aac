import {
  IDEMPOTENCY_HEADER,
  isCreate,
  LIMITS,
  type RouteDefinition,
  type RouteName,
  routes,
} from '@roomtide/core/contract';
import { json, Router, urlencoded } from 'express';
import type { Context } from '../foundation/context';
import { admit } from '../middleware/access';
import { createHeavyReadQueue } from '../middleware/heavy-reads';
import { pathIds, validate } from '../middleware/validate';
import { once } from '../services/repeats/once';
import { handlers } from './handler-table';

type AnyHandler = (context: Context, call: object) => unknown;

/** Serves every route of the contract: access rule first, then validation, then its handler. */
export function createRouter(shared: Context): Router {
  const router = Router();
  const queueHeavy = createHeavyReadQueue();
  const limit = LIMITS.messageBytes;
  for (const [name, route] of Object.entries<RouteDefinition>(routes)) {
    const handle = handlers[name as RouteName] as AnyHandler;
    const readBody = route.encoding === 'form' ? urlencoded({ limit }) : json({ limit });
    router[route.method](route.path, readBody, async (request, response) => {
      const params = pathIds(request);
      const { context, caller } = await admit(shared, route, request, params.id);
      const call = {
        ...caller,
        params,
        query: route.query && validate(route.query, request.query),
        body: route.body && validate(route.body, request.body),
        client: request.ip ?? '',
        http: { request, response },
      };
      const run = (): unknown => handle(context, call);
      const work = (): unknown =>
        route.heavy ? queueHeavy(context.actor?.id ?? call.client, run) : run();
      const key = isCreate(route) && request.get(IDEMPOTENCY_HEADER);
      const answer = await (key
        ? once(context, [key, request.get('authorization'), request.path, request.body], work)
        : work());
      response.set('cache-control', 'no-store').json(answer);
    });
  }
  return router;
}
