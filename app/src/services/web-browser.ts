import { openAuthSessionAsync } from 'expo-web-browser';

export interface WebBrowser {
  /** Shows a page that the user signs in on, and resolves when they are back in the app. */
  open(url: string): Promise<void>;
}

export const phoneWebBrowser: WebBrowser = {
  async open(url) {
    // Unlike `openBrowserAsync`, this waits on Android too, and shares Safari's sign-ins on iOS.
    // Without `showInRecents`, Android loses the page while the user fetches a code from their mail.
    await openAuthSessionAsync(url, null, { showInRecents: true });
  },
};
