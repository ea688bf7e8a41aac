import cors from 'cors';
import express, { type Express } from 'express';
import helmet from 'helmet';
import type { Context } from './foundation/context';
import { answerErrors } from './middleware/errors';
import { logRequests } from './middleware/request-log';
import { notFound } from './refusal';
import { createHealthRouter } from './routes/health';
import { createLinkingRouter } from './routes/linking';
import { createPrivacyRouter } from './routes/privacy';
import { createRouter } from './routes/router';
import { createWebAppRouter } from './routes/web-app';

export function createHttpApp(context: Context): Express {
  const { log, options } = context;
  return express()
    .set('trust proxy', options.trustedProxies)
    .set('etag', false)
    .use(helmet())
    .use(cors({ origin: options.corsOrigins, maxAge: 7200 }))
    .use(createHealthRouter(context))
    .use(logRequests(log))
    .use(createRouter(context))
    .use(createLinkingRouter(context))
    .use(createPrivacyRouter(options.privacyPolicyUrl))
    .use(createWebAppRouter(options.webRoot))
    .use((_request, _response, next) => next(notFound('There is no such route')))
    .use(answerErrors(log));
}
