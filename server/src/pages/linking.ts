import escapeHtml from 'escape-html';
import type { ConsentOffer } from '../services/voice/consent';
import { cancelAddress, type LinkRequest } from '../services/voice/oauth';
import { page } from './layout';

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
  return page(
    `Link ${request.assistant.name}`,
    `<p>Enter the address that you use in the Roomtide app, and we’ll mail you a code.</p>
    ${form({ step: 'email' }, `${field('E-mail address', input, problem)}<button>Send code</button>`)}
    ${cancelLink(request)}`,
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

export function consentPage(request: LinkRequest, { ticket, homes }: ConsentOffer): string {
  const checked = homes.length === 1 ? 'checked' : '';
  const choices = homes.map(
    ({ id, name }) => `<label class="choice">
      <input type="radio" name="homeId" value="${id}" required ${checked}>${escapeHtml(name)}</label>`,
  );
  return page(
    `Let ${request.assistant.name} control your home?`,
    `${form(
      { step: 'consent', ticket },
      `<fieldset><legend>Home</legend>${choices.join('')}</fieldset>
      <p>It will be able to:</p>
      <ul>
        <li>See each room’s name, temperature, target and humidity</li>
        <li>Change room targets</li>
        <li>Start and end Home, Away and Party</li>
      </ul>
      <p>You can unlink it at any time in the app, under More.</p>
      <button>Allow</button>`,
    )}${cancelLink(request)}`,
  );
}

export function problemPage(message: string): string {
  return page('Nothing was linked', `<p>${escapeHtml(message)}</p>`);
}
