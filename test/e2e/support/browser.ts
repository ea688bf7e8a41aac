import { existsSync } from 'node:fs';
import { delimiter, join } from 'node:path';
import { openSession } from '@roomtide/server/services/auth/sessions';
import { waitLikeAPerson } from './patience';

export const PHONE = {
  viewport: { width: 390, height: 844 },
  locale: 'en-GB',
  // The home is in Berlin and the server in Tokyo.
  timezoneId: 'America/New_York',
};

export function launchOptions() {
  const onPath = ['chromium', 'chromium-browser', 'google-chrome'].flatMap((name) =>
    process.env.PATH.split(delimiter).map((folder) => join(folder, name)),
  );
  const executablePath = process.env.CHROMIUM_PATH || onPath.find(existsSync);
  if (!executablePath) throw new Error('Chromium is not on PATH. Set CHROMIUM_PATH to it.');
  return { executablePath, args: ['--disable-background-networking', '--disable-gpu'] };
}

/** Opens the app past its onboarding, signed in if an address is given. */
export async function openApp(page, world, email?) {
  const stored = { 'roomtide.preferences': { state: { onboarded: true }, version: 0 } };
  if (email) stored['roomtide.secure.session'] = await openSession(world, email);
  await page.addInitScript(
    ([origin, entries]) => {
      // Only on the first load, so that a reload keeps what the app has done since.
      if (location.origin !== origin || localStorage.length > 0) return;
      for (const [key, value] of entries) localStorage.setItem(key, JSON.stringify(value));
    },
    [world.url, Object.entries(stored)],
  );
  await page.addInitScript(waitLikeAPerson);
  await page.goto(world.url);
  return page;
}

/** Sets the pretend phone's `position`, `locationPermission` or `online`. */
export function steerPhone(page, changes) {
  return page.evaluate((message) => window.postMessage(message, '*'), {
    type: 'roomtide.phone',
    ...changes,
  });
}
