import { build } from 'esbuild';
import manifest from './package.json' with { type: 'json' };

// core is bundled, since it ships as TypeScript; published packages stay in node_modules.
await build({
  absWorkingDir: import.meta.dirname,
  entryPoints: ['src/main.ts', 'src/register-station.ts'],
  outdir: 'dist',
  bundle: true,
  platform: 'node',
  format: 'esm',
  target: 'node20',
  sourcemap: true,
  external: Object.keys(manifest.dependencies).filter((name) => !name.startsWith('@roomtide/')),
});
