import { chromium } from '@playwright/test';
import { OWNER } from '@roomtide/dev/demo/people';
import { HOUSE_TIMEZONE } from '@roomtide/dev/house/index';
import { WEB_EXPORT, exportWebApp } from '@roomtide/dev/web/export';
import { PHONE, launchOptions, openApp } from './browser';
import { addHome, startScratchWorld } from './scratch-world';

const LOOKS = [
  { width: 390, theme: 'light' },
  { width: 390, theme: 'dark' },
  { width: 320, theme: 'light' },
];
/** Sheets and charts settle by script, which a screenshot cannot wait for. */
const SETTLE_MS = 500;

async function wear(page, { width, theme }) {
  await page.setViewportSize({ ...PHONE.viewport, width });
  await page.emulateMedia({ colorScheme: theme });
}

async function saveSideBySide(page, looks, path) {
  const images = [];
  for (const look of looks) {
    await wear(page, look);
    await page.waitForTimeout(SETTLE_MS);
    images.push(
      `<img src="data:image/png;base64,${(await page.screenshot()).toString('base64')}">`,
    );
  }
  await wear(page, looks[0]);
  const sheet = await page.context().browser().newPage();
  await sheet.setContent(
    `<main style="display:flex;gap:12px;width:max-content;background:#888">${images.join('')}</main>`,
  );
  await sheet.locator('main').screenshot({ path });
  await sheet.close();
  console.log(path);
}

/**
 * Opens the demo home in Chromium, in a world that is thrown away afterwards, for looking at
 * screens. `shot(name)` saves the screen in each of `looks`, side by side, as one picture.
 */
export async function visit(options, tour) {
  const { at, email = OWNER.email, looks = LOOKS, folder = 'screenshots', ...scene } = options;
  await exportWebApp();
  const browser = await chromium.launch(launchOptions());
  const { world, errors, discard } = await startScratchWorld({ at, webRoot: WEB_EXPORT });
  const page = await browser.newPage({ ...PHONE, timezoneId: HOUSE_TIMEZONE });
  page.setDefaultTimeout(15_000);
  page.on('pageerror', (error) => errors.push(error.stack));
  page.on('console', (message) => message.type() === 'error' && errors.push(message.text()));
  const shot = (name, only = looks) => saveSideBySide(page, only, `${folder}/${name}.png`);

  try {
    const home = await addHome(world, { demo: true, historyDays: 45, ...scene });
    await wear(page, looks[0]);
    await tour({ page: await openApp(page, world, email), world, home, shot });
  } catch (error) {
    await shot('failed', looks.slice(0, 1));
    throw error;
  } finally {
    await browser.close();
    await discard();
    for (const error of errors) console.error(error);
  }
}
