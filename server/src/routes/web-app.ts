import { createHash } from 'node:crypto';
import express, { Router } from 'express';
import { contentSecurityPolicy } from 'helmet';

/** The app adds empty style sheets, and fills them through the CSS object model. */
const EMPTY_SHEET = `'sha256-${createHash('sha256').digest('base64')}'`;

const policy = contentSecurityPolicy({
  useDefaults: false,
  directives: {
    defaultSrc: "'none'",
    scriptSrc: "'self'",
    styleSrc: ["'self'", EMPTY_SHEET],
    imgSrc: "'self'",
    fontSrc: "'self'",
    connectSrc: "'self'",
    manifestSrc: "'self'",
    baseUri: "'none'",
    formAction: "'none'",
    frameAncestors: "'none'",
  },
});

const NAMED_BY_CONTENT = /[0-9a-f]{32}\.\w+$/;

/** Serves the app's build for browsers. */
export function createWebAppRouter(folder: string | null): Router {
  if (!folder) return Router();
  return Router().use(
    policy,
    express.static(folder, {
      setHeaders(response, path) {
        const lasting = NAMED_BY_CONTENT.test(path);
        response.set('cache-control', lasting ? 'max-age=31536000, immutable' : 'no-cache');
        // The app waits for the window in which an assistant is linked to close.
        response.set('cross-origin-opener-policy', 'same-origin-allow-popups');
      },
    }),
  );
}
