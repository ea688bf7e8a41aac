import { test as base, expect } from '@playwright/test';
import { OWNER } from '@roomtide/dev/demo/people';
import { addUnclaimedHouse } from '@roomtide/dev/demo/seed';
import { WEB_EXPORT } from '@roomtide/dev/web/export';
import { openApp } from './browser';
import { addHome, startScratchWorld } from './scratch-world';

export { expect };

// The server runs in this process.
process.env.TZ = 'Asia/Tokyo';

export const test = base.extend({
  /** `at` and `serverOptions` for the world; `demo`, `historyDays` and `systemMode` for the home. */
  scene: [{}, { option: true }],

  async world({ scene: { at, serverOptions } }, use) {
    const { world, errors, discard } = await startScratchWorld({
      at,
      serverOptions,
      webRoot: WEB_EXPORT,
    });
    await use(world);
    await discard();
    expect(errors, 'errors logged by the server or a station').toEqual([]);
  },

  home: async ({ world, scene }, use) => use(await addHome(world, scene)),

  unclaimedHouse: async ({ world }, use) => use(await addUnclaimedHouse(world)),

  /** Fails the test on any page or console error, except those that it was told to `allow`. */
  async browserErrors({ world: _stopsAfterTheBrowsers }, use) {
    const errors = [];
    const allowed = [];
    await use({
      /** For example /status of 404/, or /net::ERR_/ during an outage. */
      allow: (pattern) => allowed.push(pattern),
      watch(context) {
        context.on('weberror', (event) =>
          errors.push(event.error().stack ?? String(event.error())),
        );
        context.on('console', (message) => {
          if (message.type() === 'error')
            errors.push(`${message.text()} ${message.location().url}`);
        });
      },
    });
    const unexpected = errors.filter((error) => !allowed.some((pattern) => pattern.test(error)));
    expect(unexpected, 'errors in the browser').toEqual([]);
  },

  async context({ context, browserErrors }, use) {
    browserErrors.watch(context);
    await use(context);
    await context.close();
  },

  /** The owner's phone, signed in, at Home. */
  phone: async ({ page, world, home: _home }, use) => use(await openApp(page, world, OWNER.email)),

  /** Opens the app on a further phone, signed in if an address is given. */
  async openPhone({ browser, world, browserErrors }, use) {
    const contexts = [];
    await use(async (email) => {
      const context = await browser.newContext();
      contexts.push(context);
      browserErrors.watch(context);
      return openApp(await context.newPage(), world, email);
    });
    await Promise.all(contexts.map((context) => context.close()));
  },
});
