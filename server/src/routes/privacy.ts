import { Router } from 'express';
import { privacyPage } from '../pages/privacy';

/** The one address that the app, the linking page and the stores' listings give for privacy. */
export function createPrivacyRouter(policyUrl: string | null): Router {
  return Router().get('/privacy', (_request, response) => {
    if (policyUrl) response.redirect(policyUrl);
    else response.send(privacyPage());
  });
}
