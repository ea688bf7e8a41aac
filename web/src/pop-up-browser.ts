import type { WebBrowser } from '@roomtide/app/src/services/web-browser';

const POLL_MS = 200;

export const popUpBrowser: WebBrowser = {
  async open(url) {
    const popUp = window.open(url, '_blank', 'popup,width=390,height=720');
    if (!popUp) throw new Error('The browser blocked the pop-up');
    // A page of another origin sends no event when it closes.
    while (!popUp.closed) await new Promise((resolve) => setTimeout(resolve, POLL_MS));
  },
};
