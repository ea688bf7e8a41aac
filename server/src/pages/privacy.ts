import { DATA_KEPT } from '@roomtide/core/words';
import escapeHtml from 'escape-html';
import { page } from './layout';

export function privacyPage(): string {
  const sections = Object.entries(DATA_KEPT).map(([heading, rows]) => {
    const items = rows.map(
      ({ title, subtitle }) =>
        `<li><strong>${escapeHtml(title)}</strong><p>${escapeHtml(subtitle)}</p></li>`,
    );
    return `<h2>${escapeHtml(heading)}</h2><ul>${items.join('')}</ul>`;
  });
  return page(
    'Your privacy',
    `<p>This is what Roomtide keeps, and for how long. Whoever runs this server holds the data, and can tell you more.</p>
    ${sections.join('')}
    <h2>Deleting it</h2>
    <p>In the app, open <strong>More</strong>, then <strong>Account</strong>, and choose <strong>Delete account</strong>.</p>`,
  );
}
