import { formatList } from '@roomtide/core/words';
import escapeHtml from 'escape-html';
import type { ConsentOffer } from '../services/voice/consent';
import { cancelAddress, type LinkRequest } from '../services/voice/oauth';
import { page } from './layout';

/** Google wants an account linked to Google itself, whatever its assistant is called. */
function partnerOf({ assistant, query }: LinkRequest): { name: string; policyUrl?: string } {
  return new URL(query.redirect_uri).hostname.endsWith('.googleusercontent.com')
    ? { name: 'Google', policyUrl: 'https://policies.google.com/privacy' }
    : { name: assistant.name };
}

function policyLinks(request: LinkRequest): string {
  const { name, policyUrl } = partnerOf(request);
  const link = (url: string, label: string): string =>
    `<a class="quiet" href="${url}" target="_blank">${escapeHtml(label)}</a>`;
  const partners = policyUrl ? link(policyUrl, `${name}’s privacy policy`) : '';
  return `<nav>${link('/privacy', 'Privacy policy')}${partners}</nav>`;
}

/** Posts to the page's own address, whose query holds the assistant's request. */
function form(hidden: Record<string, string>, html: string): string {
  const inputs = Object.entries(hidden).map(
    ([name, value]) => `<input type="hidden" name="${name}" value="${escapeHtml(value)}">`,
  );
  return `<form method="post">${inputs.join('')}${html}</form>`;
}

function field(label: string, attributes: string, problem?: string): string {
  const invalid = problem ? 'aria-invalid="true" aria-describedby="problem"' : '';
  return `<label for="field">${label}</label>
    <input id="field" class="field" required autofocus ${attributes} ${invalid}>
    ${problem ? `<p id="problem" role="alert">${escapeHtml(problem)}</p>` : ''}`;
}

function cancelLink(request: LinkRequest): string {
  return `<a class="quiet" href="${escapeHtml(cancelAddress(request))}">Cancel</a>`;
}

export function emailPage(request: LinkRequest, email = '', problem?: string): string {
  const input = `name="email" type="email" autocomplete="email" value="${escapeHtml(email)}"`;
  const { name } = partnerOf(request);
  return page(
    `Link Roomtide to ${name}`,
    `<p>Enter the address that you use in the Roomtide app, and we’ll mail you a code.</p>
    ${form({ step: 'email' }, `${field('E-mail address', input, problem)}<button>Send code</button>`)}
    <p>By signing in and agreeing, you authorise ${escapeHtml(name)} to control your devices.</p>
    ${cancelLink(request)}${policyLinks(request)}`,
  );
}

export function codePage(request: LinkRequest, email: string, problem?: string): string {
  const input = 'name="code" inputmode="numeric" autocomplete="one-time-code"';
  return page(
    'Check your mail',
    `<p>We sent a 6-digit code to <strong>${escapeHtml(email)}</strong>.</p>
    ${form({ step: 'code', email }, `${field('Code', input, problem)}<button>Sign in</button>`)}
    ${form({ step: 'email', email }, '<button class="quiet">Send a new code</button>')}
    <a class="quiet" href="">Use another address</a>
    ${cancelLink(request)}`,
  );
}

function otherLinksChoice(partner: string, { homes, links }: ConsentOffer): string {
  if (homes.length === 1 || links.length === 0) return '';
  const linked = formatList(links.map(({ homeName }) => homeName));
  return `<p>You have already linked <strong>${escapeHtml(linked)}</strong>. One account controls
      one home, so this link takes over.</p>
    <label class="choice"><input type="checkbox" name="keepsOtherLinks">Keep other homes linked:
      this is another ${escapeHtml(partner)} account</label>`;
}

export function consentPage(request: LinkRequest, offer: ConsentOffer): string {
  const { ticket, homes } = offer;
  const partner = partnerOf(request).name;
  const checked = homes.length === 1 ? 'checked' : '';
  const choices = homes.map(
    ({ id, name }) => `<label class="choice">
      <input type="radio" name="homeId" value="${id}" required ${checked}>${escapeHtml(name)}</label>`,
  );
  return page(
    `Link your home to ${partner}?`,
    `${form(
      { step: 'consent', ticket },
      `<fieldset><legend>Home</legend>${choices.join('')}</fieldset>
      ${otherLinksChoice(partner, offer)}
      <p>By agreeing, you authorise ${escapeHtml(partner)} to control your devices. It can:</p>
      <ul>
        <li>See each room’s name, temperature, target and humidity</li>
        <li>Change room targets</li>
        <li>Start and end Home, Away and Party</li>
      </ul>
      <p>You can unlink it at any time in the app, under More.</p>
      <button>Agree and link</button>`,
    )}${cancelLink(request)}${policyLinks(request)}`,
  );
}

export function problemPage(message: string): string {
  return page('Nothing was linked', `<p>${escapeHtml(message)}</p>`);
}
