import { createHash } from 'node:crypto';
import { once } from 'node:events';
import { existsSync, readFileSync, readdirSync, statSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { DEV_ROOT, runExpo } from './expo';

export const WEB_EXPORT = join(DEV_ROOT, '.cache/web');
const SOURCES = [
  'app',
  'app.json',
  '../app/src',
  '../app/assets',
  '../core/src',
  '../web/src',
  '../package-lock.json',
];

function filesUnder(path: string): string[] {
  if (statSync(path).isFile()) return path.includes('.test.') ? [] : [path];
  return readdirSync(path).flatMap((name) => filesUnder(join(path, name)));
}

/** Builds the app for the browser, unless the last build was made from the same sources. */
export async function exportWebApp(): Promise<void> {
  const hash = createHash('sha256');
  for (const file of SOURCES.flatMap((source) => filesUnder(join(DEV_ROOT, source)))) {
    hash.update(file).update(readFileSync(file));
  }
  const stamp = join(WEB_EXPORT, `.${hash.digest('hex')}`);
  if (existsSync(stamp)) return;

  const expo = runExpo(['export', '--platform', 'web', '--output-dir', WEB_EXPORT]);
  expo.stdout.resume();
  const [exitCode] = await once(expo, 'exit');
  if (exitCode !== 0) throw new Error('The app could not be built for the browser');
  writeFileSync(stamp, '');
}
