import { mkdtemp, readFile, rm, stat } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { afterAll, beforeAll, describe, expect, it } from 'vitest';
import { expo } from './expo';

// React Native ships its Hermes compiler for Linux on x64 only.
const CAN_COMPILE = process.platform !== 'linux' || process.arch === 'x64';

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
