import { spawn, type ChildProcessByStdio } from 'node:child_process';
import { createRequire } from 'node:module';
import { join } from 'node:path';
import { createInterface } from 'node:readline';
import type { Readable } from 'node:stream';

export const DEV_ROOT = join(import.meta.dirname, '../..');

/** Runs Expo's command line on the browser entry. With no `apiUrl` the app calls its own origin. */
export function runExpo(
  args: string[],
  apiUrl = '',
): ChildProcessByStdio<null, Readable, Readable> {
  const cli = createRequire(import.meta.url).resolve('expo/bin/cli');
  const expo = spawn(process.execPath, [cli, ...args], {
    cwd: DEV_ROOT,
    stdio: ['ignore', 'pipe', 'pipe'],
    env: {
      ...process.env,
      EXPO_PUBLIC_API_URL: apiUrl,
      EXPO_OFFLINE: '1',
      EXPO_NO_TELEMETRY: '1',
      EXPO_UNSTABLE_HEADLESS: '1',
      EXPO_NO_TYPESCRIPT_SETUP: '1',
      BROWSER: 'none',
    },
  });
  createInterface(expo.stderr).on('line', (line) => {
    // It warns of each set-up step that the settings above turn off.
    if (!/Skipping \w+ setup/.test(line)) console.error(line);
  });
  return expo;
}
