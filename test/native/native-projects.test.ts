import { readFileSync } from 'node:fs';
import { cp, mkdtemp, rm, symlink, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { afterAll, beforeAll, describe, expect, it } from 'vitest';
import { APP_FOLDER, expo } from './expo';

describe('the native projects', () => {
  let folder: string;
  const prebuild = (settings) => expo(['prebuild', '--no-install', '--clean'], settings, folder);
  const read = (path: string) => readFileSync(join(folder, path), 'utf8');
  const infoPlist = () => read('ios/Roomtide/Info.plist');
  const appDelegate = () => read('ios/Roomtide/AppDelegate.swift');
  const gradle = () => read('android/app/build.gradle');

  beforeAll(async () => {
    folder = await mkdtemp(join(tmpdir(), 'roomtide-prebuild-'));
    for (const name of ['app.config.ts', 'assets', 'package.json', 'plugins']) {
      await cp(join(APP_FOLDER, name), join(folder, name), { recursive: true });
    }
    await symlink(join(APP_FOLDER, '../node_modules'), join(folder, 'node_modules'));
    await writeFile(join(folder, 'services.json'), '{}');
    await writeFile(join(folder, 'services.plist'), '<plist version="1.0"><dict></dict></plist>');
    await prebuild({ GOOGLE_SERVICES_PLIST: './services.plist' });
  }, 120_000);
  afterAll(() => rm(folder, { recursive: true }));

  it('ask for background location, with every reason that a store wants', () => {
    const manifest = read('android/app/src/main/AndroidManifest.xml');
    expect(manifest).toContain('android.permission.ACCESS_BACKGROUND_LOCATION"/>');
    expect(manifest).toContain('android.permission.RECEIVE_BOOT_COMPLETED"/>');
    expect(infoPlist()).toContain('<string>location</string>');
    expect(infoPlist()).toMatch(/AlwaysAndWhenInUseUsageDescription<\/key>\s*<string>.*Away/);
    expect(infoPlist()).toMatch(/NSMotionUsageDescription<\/key>\s*<string>Roomtide/);
  });

  it('use scenes on iOS, and start JavaScript also without one', () => {
    expect(infoPlist()).toContain('UIApplicationSceneManifest');
    expect(appDelegate()).toMatch(/let factory = .*initializeReactHost\(.*return super/s);
  });

  it('take a Reanimated that keeps settled values', () => {
    const version = JSON.parse(read('package.json')).dependencies['react-native-reanimated'];
    expect(version.localeCompare('4.5.5', 'en', { numeric: true })).toBeGreaterThanOrEqual(0);
  });

  it('have a build number, and Firebase only on the platform that has its file', async () => {
    expect(gradle()).toMatch(/versionCode \d{7}/);
    expect(appDelegate()).toContain('FirebaseApp.configure()');
    expect(gradle()).not.toContain('crashlytics');

    await prebuild({ GOOGLE_SERVICES_JSON: './services.json', BUILD_NUMBER: '42' });
    expect(gradle()).toContain('versionCode 42');
    expect(infoPlist()).toMatch(/CFBundleVersion<\/key>\s*<string>42</);
    expect(appDelegate()).not.toContain('Firebase');
    expect(gradle()).toContain('crashlytics');
  });
});

describe('the app configuration', () => {
  const configure = async (settings = {}) =>
    JSON.parse((await expo(['config', '--json', '--type', 'public'], settings)).stdout);

  it('takes a plain http server in a development build only', async () => {
    const API_URL = 'http://localhost:3000/';
    await expect(configure({ API_URL })).rejects.toThrow(/https:\/\/ address/);
    const { extra } = await configure({ API_URL, APP_VARIANT: 'development' });
    expect(extra.apiUrl).toBe('http://localhost:3000');
  });

  it('refuses a build number that a store would', async () => {
    await expect(configure({ BUILD_NUMBER: '1.2' })).rejects.toThrow(/BUILD_NUMBER to a whole/);
  });
});
