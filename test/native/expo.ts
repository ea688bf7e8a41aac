import { execFile } from 'node:child_process';
import { createRequire } from 'node:module';
import { join } from 'node:path';
import { promisify } from 'node:util';

export const APP_FOLDER = join(import.meta.dirname, '../../app');
const CLI = createRequire(join(APP_FOLDER, 'package.json')).resolve('expo/bin/cli');

export function expo(args: string[], settings = {}, cwd = APP_FOLDER) {
  return promisify(execFile)(process.execPath, [CLI, ...args], {
    cwd,
    env: {
      ...process.env,
      NODE_ENV: 'production',
      EXPO_OFFLINE: '1',
      EXPO_NO_TELEMETRY: '1',
      EXPO_NO_DOTENV: '1',
      API_URL: 'https://roomtide.example/',
      ...settings,
    },
  });
}
