import escapeHtml from 'escape-html';
import type { Mail } from './mailer';

export interface Letter {
  to: string;
  subject: string;
  heading: string;
  paragraphs: string[];
  /** Shown large, under the paragraphs. */
  code?: string;
  footer: string;
}

const FONT = "font-family:Inter,-apple-system,'Segoe UI',Roboto,Helvetica,Arial,sans-serif";

/** Tables and inline styles, since mail programs drop most other layout. */
export function composeMail(letter: Letter, appUrl: string | null): Mail {
  const { to, subject, heading, paragraphs, code, footer } = letter;
  const body = paragraphs
    .map(
      (text) =>
        `<p style="margin:0 0 16px;font-size:16px;line-height:24px">${escapeHtml(text)}</p>`,
    )
    .join('');
  const codeBox = code
    ? `<p style="margin:0 0 16px;padding:16px;border-radius:12px;background:#E7F1F1;color:#0F766E;font-size:32px;font-weight:800;letter-spacing:8px;text-align:center">${escapeHtml(code)}</p>`
    : '';
  const button = appUrl
    ? `<p style="margin:0"><a href="${escapeHtml(appUrl)}" style="display:block;padding:14px;border-radius:16px;background:#0F766E;color:#FFFFFF;font-size:16px;line-height:24px;font-weight:700;text-align:center;text-decoration:none">Open Roomtide</a></p>`
    : '';
  const html = `<!doctype html>
<html lang="en"><head><meta charset="utf-8"><meta name="viewport" content="width=device-width"><title>${escapeHtml(subject)}</title></head>
<body style="margin:0;background:#FAF9F6;color:#0F172A;${FONT}">
<table role="presentation" width="100%" cellpadding="0" cellspacing="0"><tr><td align="center" style="padding:32px 16px">
<table role="presentation" width="100%" cellpadding="0" cellspacing="0" style="max-width:480px;background:#FFFFFF;border:1px solid #E2E8F0;border-radius:12px"><tr><td style="padding:32px">
<p style="margin:0 0 24px;color:#0F766E;font-size:14px;font-weight:800;letter-spacing:3px">ROOMTIDE</p>
<h1 style="margin:0 0 16px;font-size:24px;line-height:30px;font-weight:800">${escapeHtml(heading)}</h1>
${body}${codeBox}${button}
<p style="margin:24px 0 0;color:#5B6B80;font-size:13px;line-height:20px">${escapeHtml(footer)}</p>
</td></tr></table></td></tr></table></body></html>`;
  const text = [heading, ...paragraphs, code, appUrl && `Open Roomtide: ${appUrl}`, footer]
    .filter(Boolean)
    .join('\n\n');
  return { to, subject, text, html };
}
