import { execFileSync } from 'node:child_process';
import { createRequire } from 'node:module';
import { join } from 'node:path';
import { generateSW } from 'workbox-build';

const folder = join(import.meta.dirname, 'dist');
const expo = createRequire(import.meta.url).resolve('expo/bin/cli');

execFileSync(process.execPath, [expo, 'export', '--platform', 'web', '--output-dir', folder], {
  cwd: import.meta.dirname,
  stdio: 'inherit',
  env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', EXPO_NO_TYPESCRIPT_SETUP: '1' },
});

await generateSW({
  globDirectory: folder,
  globPatterns: ['**/*.{html,js,css,ttf,png,ico}'],
  swDest: join(folder, 'service-worker.js'),
  maximumFileSizeToCacheInBytes: 10_000_000,
  skipWaiting: true,
  sourcemap: false,
});
