import { rm } from 'node:fs/promises';
import { parseArgs } from 'node:util';
import { chromium } from '@playwright/test';
import { toIso } from '@roomtide/core/time';
import { RUN_UP } from '@roomtide/dev/world/world';
import { WEB_EXPORT, exportWebApp } from '@roomtide/dev/web/export';
import { launchOptions } from '../e2e/support/browser';
import { DEFAULT_START, addHome, startScratchWorld } from '../e2e/support/scratch-world';
import { ALL_LOOKS, QUICK_LOOKS } from './camera';
import { writeGallery } from './gallery';
import { Phone } from './phone';
import * as TOURS from './tours';

const FOLDER = 'screenshots';
const TOURS_AT_ONCE = 2;

const { values, positionals } = parseArgs({
  allowPositionals: true,
  options: { quick: { type: 'boolean' } },
});
const looks = values.quick ? QUICK_LOOKS : ALL_LOOKS;
const names = Object.keys(TOURS);
// The README's tour rewrites committed pictures, so it runs only by name.
const waiting = positionals.length > 0 ? positionals : names.filter((name) => name !== 'readme');
const unknown = waiting.find((name) => !names.includes(name));
if (unknown) {
  console.error(`There is no tour named "${unknown}". Choose from: ${names.join(', ')}.`);
  process.exit(2);
}

const problems = [];
let views = 0;

function complain(problem) {
  problems.push(problem);
  console.error(`✗ ${problem}`);
}

/** A tour has a world of its own. Its legs share that world, each on a newly installed phone. */
async function runTour(browser, name) {
  const { scene = {}, furnish = addHome, device, legs } = TOURS[name];
  const folder = `${FOLDER}/${name}`;
  await rm(folder, { recursive: true, force: true });
  const { world, errors, discard } = await startScratchWorld({
    at: toIso(Date.parse(scene.at ?? DEFAULT_START) - RUN_UP),
    serverOptions: scene.serverOptions,
    webRoot: WEB_EXPORT,
  });
  const shots = [];
  try {
    const home = await furnish(world, { demo: true, ...scene });
    await world.advance(RUN_UP);
    for (const [leg, walk] of Object.entries(legs)) {
      const report = (problem) => complain(`${name}, ${leg}: ${problem}`);
      const phone = await Phone.create(browser, { world, device, looks, folder, shots, report });
      try {
        await walk(phone, { world, home });
      } catch (error) {
        report(error.message);
        await phone.page.screenshot({ path: `${folder}/failed-${leg}.png` });
      }
      await phone.page.context().close();
    }
  } finally {
    await discard();
  }
  for (const error of errors) complain(`${name}, server: ${error}`);
  views += shots.length;
  if (shots.length > 0) console.log(await writeGallery(folder, shots, looks));
}

await exportWebApp();
const started = performance.now();
const browser = await chromium.launch(launchOptions());
await Promise.all(
  Array.from({ length: TOURS_AT_ONCE }, async () => {
    while (waiting.length > 0) await runTour(browser, waiting.shift());
  }),
).finally(() => browser.close());

const seconds = Math.round((performance.now() - started) / 1000);
if (views > 0) console.log(`${views} views in ${views * looks.length} pictures`);
console.log(`${problems.length} problems, ${seconds} s`);
process.exitCode = problems.length > 0 ? 1 : 0;
