import { existsSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { root } from './root.js';
import { runOrFail } from './run.js';

const packagesIn = (lockFile) =>
  existsSync(join(root, lockFile)) ? JSON.parse(readFileSync(join(root, lockFile), 'utf8')).packages : {};

/** Installs the npm packages unless those of the lock file are there already. */
export function installPackages() {
  const installed = packagesIn('node_modules/.package-lock.json');
  const { '': own, ...locked } = packagesIn('package-lock.json');
  // Our own optional packages are optional only because their install scripts fail on a closed network.
  const isOwn = (path) => path.replace('node_modules/', '') in own.optionalDependencies;
  const isCurrent = Object.entries(locked).every(([path, { version, optional, devOptional }]) =>
    installed[path] ? installed[path].version === version : (optional || devOptional) && !isOwn(path),
  );
  if (isCurrent) return;
  console.log('Installing npm packages…');
  // Every package brings its binaries along; their scripts would only download builds for graphics cards.
  runOrFail([
    'npm',
    'ci',
    '--include=dev',
    '--ignore-scripts',
    '--loglevel=error',
    '--no-audit',
    '--no-fund',
  ]);
}
