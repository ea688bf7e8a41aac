export const NAME = 'Demo Assistant';

const CLOSE = '<button onclick="window.close()">Back to Roomtide</button>';

/** Looks unlike Roomtide, since it plays another company's site. */
function page(heading: string, text: string, action: string): string {
  return `<!doctype html><html lang="en"><meta charset="utf-8">
<meta name="viewport" content="width=device-width"><title>${NAME}</title><link rel="icon" href="data:,">
<style>
  body { display: grid; place-content: center; gap: 16px; min-height: 90vh; margin: 0 24px;
    background: #1E1B4B; color: #FFF; font: 16px/1.5 system-ui, sans-serif; text-align: center }
  h1, p { margin: 0 }
  a, button { padding: 14px; border: 0; border-radius: 26px; background: #C7D2FE; color: #1E1B4B;
    font: inherit; font-weight: 700; text-decoration: none; cursor: pointer }
</style>
<p>${NAME}</p><h1>${heading}</h1><p>${text}</p>${action}</html>`;
}

export function startPage(authorizeUrl: string): string {
  const text = 'Roomtide will ask you to sign in. The code arrives in the workbench’s mailbox.';
  return page('Link Roomtide', text, `<a href="${authorizeUrl}">Continue</a>`);
}

export function donePage(linked: boolean): string {
  return linked
    ? page('Roomtide is linked', 'Type a command on the workbench, under Voice assistant.', CLOSE)
    : page('Nothing was linked', 'You can start again from the app.', CLOSE);
}

export function downPage(): string {
  return page('Service unavailable', 'The assistant was taken down on the workbench.', CLOSE);
}
