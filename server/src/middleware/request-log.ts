import type { RequestHandler } from 'express';
import type { Logger } from 'pino';

/** Logs the route's pattern and never the address, whose query string can hold a token or a code. */
export function logRequests(log: Logger): RequestHandler {
  return (request, response, next) => {
    const startedAt = performance.now();
    response.on('finish', () => {
      const route = (request.route as { path: string } | undefined)?.path;
      const ms = Math.round(performance.now() - startedAt);
      log.info({ method: request.method, route, status: response.statusCode, ms }, 'request');
    });
    next();
  };
}
