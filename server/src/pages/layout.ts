import escapeHtml from 'escape-html';

const STYLE = `
:root { color-scheme: light dark; --primary: #0F766E; --on-primary: #FFF; --page: #FAF9F6; --card: #FFF;
  --text: #0F172A; --muted: #5B6B80; --border: #E2E8F0; --danger: #C81E1E }
@media (prefers-color-scheme: dark) {
  :root { --primary: #2DD4BF; --on-primary: #0B0F19; --page: #0B0F19; --card: #1E293B;
    --text: #F8FAFC; --muted: #94A3B8; --border: #334155; --danger: #F87171 }
}
* { box-sizing: border-box; margin: 0 }
body { background: var(--page); color: var(--text); overflow-wrap: anywhere;
  font: 500 16px/1.5 Inter, system-ui, sans-serif }
main, form, fieldset, ul { display: grid; gap: 12px }
main { max-width: 440px; margin: auto; padding: 40px 20px; gap: 16px }
.wordmark { color: var(--primary); font-weight: 800; letter-spacing: 3px; text-transform: uppercase }
h1 { font-size: 26px; line-height: 1.2; font-weight: 800 }
h2 { font-size: 18px; font-weight: 800; margin-top: 8px }
p { color: var(--muted) }
strong { color: var(--text) }
label, legend { font-size: 14px; font-weight: 700 }
legend { padding: 0 0 8px }
fieldset { min-width: 0; padding: 0; border: 0; gap: 8px }
ul, .choice, .field { border: 1.5px solid var(--border); border-radius: 16px; background: var(--card) }
ul { padding: 14px 16px 14px 34px; gap: 6px; border-radius: 12px }
li p { margin-bottom: 8px; font-size: 14px }
::marker { color: var(--primary) }
.choice, .field, button, a { width: 100%; min-height: 52px; padding: 12px 16px; font: inherit }
.field { color: inherit }
.field:focus-visible { outline-offset: -2px }
.field[aria-invalid] { border-color: var(--danger); outline-color: var(--danger) }
.choice { display: flex; align-items: center; gap: 12px; font-weight: 700 }
.choice:has(:checked) { border-color: var(--primary) }
.choice input { flex: none; width: 20px; height: 20px; accent-color: var(--primary) }
button, a { border: 0; border-radius: 16px; font-weight: 700; text-align: center; text-decoration: none;
  background: var(--primary); color: var(--on-primary); cursor: pointer }
button:active, a:active { opacity: .7 }
.quiet { min-height: 44px; padding: 10px; margin-bottom: -12px; background: none; color: var(--primary) }
nav { display: flex; flex-wrap: wrap; justify-content: center; margin-top: 8px; border-top: 1px solid var(--border) }
nav .quiet { width: auto; margin: 0; padding: 12px 8px; color: var(--muted); font-size: 14px; font-weight: 500;
  text-decoration: underline }
:focus-visible { outline: 2px solid var(--primary); outline-offset: 2px }
[role=alert] { color: var(--danger); font-size: 14px }`;

/** A page in the app's look, with no script. `html` must be escaped already. */
export function page(heading: string, html: string): string {
  return `<!doctype html>
<html lang="en"><head><meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
<title>${escapeHtml(heading)} – Roomtide</title><link rel="icon" href="data:,"><style>${STYLE}</style>
</head><body><main><p class="wordmark">Roomtide</p><h1>${escapeHtml(heading)}</h1>${html}</main></body></html>`;
}
