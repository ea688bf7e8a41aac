import { execFile } from 'node:child_process';
import { mkdtemp, readFile, rm, stat } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { promisify } from 'node:util';
import { afterAll, beforeAll, describe, expect, it } from 'vitest';

// React Native ships its Hermes compiler for Linux on x64 only.
const CAN_COMPILE = process.platform !== 'linux' || process.arch === 'x64';

function expo(args: string[], settings = {}) {
  return promisify(execFile)('npx', ['expo', ...args], {
    cwd: join(import.meta.dirname, '../../app'),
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

describe('the production bundles', () => {
  let folder: string;

  beforeAll(async () => {
    folder = await mkdtemp(join(tmpdir(), 'roomtide-export-'));
    const format = CAN_COMPILE ? [] : ['--no-bytecode'];
    await expo(['export', '--source-maps', '--output-dir', folder, ...format]);
  }, 600_000);
  afterAll(() => rm(folder, { recursive: true }));

  describe.each(['ios', 'android'])('for %s', (platform) => {
    const readJson = async (path: string) => JSON.parse(await readFile(join(folder, path), 'utf8'));
    const bundle = async () => (await readJson('metadata.json')).fileMetadata[platform].bundle;

    it('hold app and core, and nothing from another workspace', async () => {
      const sources: string[] = (await readJson(`${await bundle()}.map`)).sources;
      const folders = sources.flatMap((source) => /^\/(\w+)\//.exec(source)?.[1] ?? []);
      expect(new Set(folders)).toEqual(new Set(['app', 'core', 'node_modules']));
    });

    it.runIf(CAN_COMPILE)('stay under 7 MB of Hermes bytecode', async () => {
      const path = await bundle();
      expect(path).toMatch(/\.hbc$/);
      expect((await stat(join(folder, path))).size).toBeLessThan(7_000_000);
    });
  });
});

describe('the app configuration', () => {
  const configure = async (type: string, settings = {}) =>
    JSON.parse((await expo(['config', '--json', '--type', type], settings)).stdout);

  it('asks for background location with a reason, and needs no Firebase files', async () => {
    const { android, ios, extra, plugins } = await configure('introspect');
    expect(extra.apiUrl).toBe('https://roomtide.example');
    expect(android.permissions).toContain('android.permission.ACCESS_BACKGROUND_LOCATION');
    expect(android.permissions).toContain('android.permission.RECEIVE_BOOT_COMPLETED');
    expect(ios.infoPlist.UIBackgroundModes).toContain('location');
    expect(ios.infoPlist.NSLocationAlwaysAndWhenInUseUsageDescription).toMatch(/Away/);
    expect(plugins).not.toContain('@react-native-firebase/crashlytics');
  });

  it('takes a plain http server in a development build only', async () => {
    const API_URL = 'http://localhost:3000';
    await expect(configure('public', { API_URL })).rejects.toThrow(/https:\/\/ address/);
    const { extra } = await configure('public', { API_URL, APP_VARIANT: 'development' });
    expect(extra.apiUrl).toBe(API_URL);
  });
});
