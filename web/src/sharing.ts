import type { Sharing } from '@roomtide/app/src/services/sharing';

/** Text is offered for copying, and a file is downloaded. */
export const browserSharing: Sharing = {
  async shareText(text) {
    window.prompt('Share this text', text);
  },
  async shareFile({ name, mimeType, contents }) {
    const href = URL.createObjectURL(new Blob([contents], { type: mimeType }));
    Object.assign(document.createElement('a'), { href, download: name }).click();
    URL.revokeObjectURL(href);
  },
};
