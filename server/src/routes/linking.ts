import { LIMITS, routes } from '@roomtide/core/contract';
import { type ErrorRequestHandler, Router, urlencoded } from 'express';
import helmet from 'helmet';
import { z } from 'zod';
import type { Context } from '../foundation/context';
import { toRefusal } from '../middleware/errors';
import { validate } from '../middleware/validate';
import { codePage, consentPage, emailPage, problemPage } from '../pages/linking';
import { Refusal } from '../refusal';
import { mailSignInCode } from '../services/auth/sign-in-codes';
import { readTicket, signInToConsent } from '../services/voice/consent';
import { grantCode, readLinkRequest } from '../services/voice/oauth';

const PATH = '/oauth/authorize';

const typed = z.string().catch('');
const formSchema = z.object(
  {
    step: z.enum(['email', 'code', 'consent']).catch('email'),
    email: typed,
    code: typed,
    ticket: typed,
    homeId: typed,
    keepsOtherLinks: typed.transform(Boolean),
  },
  'The form could not be read.',
);

// Helmet's usual `form-action` would block the redirect to the assistant, and its opener policy
// would cut a pop-up off from the assistant's page.
const pageHeaders = helmet({
  contentSecurityPolicy: {
    useDefaults: false,
    directives: {
      defaultSrc: "'none'",
      styleSrc: "'unsafe-inline'",
      imgSrc: 'data:',
      baseUri: "'none'",
      frameAncestors: "'none'",
    },
  },
  crossOriginOpenerPolicy: { policy: 'unsafe-none' },
});

/** The pages that an assistant sends a browser to: sign in by mailed code, then consent. */
export function createLinkingRouter(context: Context): Router {
  const showProblem: ErrorRequestHandler = (error, _request, response, _next) => {
    const { status, message } = toRefusal(error, context.log);
    response.status(status).send(problemPage(message));
  };

  return Router()
    .use(PATH, pageHeaders, (_request, response, next) => {
      response.set('cache-control', 'no-store');
      next();
    })
    .get(PATH, (request, response) => {
      response.send(emailPage(readLinkRequest(context, request.query)));
    })
    .post(PATH, urlencoded({ limit: LIMITS.messageBytes }), async (request, response) => {
      const asked = readLinkRequest(context, request.query);
      const form = validate(formSchema, request.body);
      const client = request.ip ?? '';
      try {
        if (form.step === 'email') {
          const { email } = validate(routes.requestCode.body, form);
          await mailSignInCode(context, email, client);
          response.send(codePage(asked, email));
        } else if (form.step === 'code') {
          const proof = validate(routes.verifyCode.body, form);
          response.send(consentPage(asked, await signInToConsent(context, proof, client)));
        } else {
          const consent = {
            ...(await readTicket(context, form)),
            keepsOtherLinks: form.keepsOtherLinks,
          };
          response.redirect(303, await grantCode(context, asked, consent));
        }
      } catch (error) {
        if (!(error instanceof Refusal)) throw error;
        const page = error.fields?.code ? codePage : emailPage;
        response.status(error.status).send(page(asked, form.email, error.message));
      }
    })
    .use(PATH, showProblem);
}
