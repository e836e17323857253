import { build } from 'esbuild';
import { readFileSync } from 'node:fs';

const { dependencies } = JSON.parse(readFileSync(new URL('package.json', import.meta.url), 'utf8'));

// Only Tapak's own TypeScript is bundled. Libraries load from node_modules.
await build({
  absWorkingDir: import.meta.dirname,
  entryPoints: ['src/main.ts', 'src/server-thread.ts', 'src/cli.ts', 'src/worker.ts'],
  outdir: 'dist',
  bundle: true,
  platform: 'node',
  format: 'esm',
  target: 'node20',
  external: Object.keys(dependencies).filter((name) => name !== '@tapak/core'),
  logLevel: 'warning',
});
