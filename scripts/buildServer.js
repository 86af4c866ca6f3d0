import { readdirSync } from 'node:fs';
import { basename, join } from 'node:path';
import { build } from 'esbuild';
import { root } from './root.js';

/** Bundles the server, and each `*.child.ts` that it runs as a process of its own, into dist/server. */
export async function buildServer() {
  const source = join(root, 'server/src');
  const children = readdirSync(source, { recursive: true }).filter((file) => file.endsWith('.child.ts'));
  await build({
    entryPoints: ['main.ts', ...children].map((file) => ({
      in: join(source, file),
      out: basename(file, '.ts'),
    })),
    outdir: join(root, 'dist/server'),
    tsconfig: join(root, 'tsconfig.json'),
    bundle: true,
    splitting: true,
    chunkNames: '[name]-[hash].chunk',
    packages: 'external',
    platform: 'node',
    format: 'esm',
    target: 'node20',
    sourcemap: true,
    logLevel: 'warning',
  });
}
