import { existsSync, readFileSync, renameSync, rmSync } from 'node:fs';
import { createRequire } from 'node:module';
import { join } from 'node:path';
import { root } from './root.js';
import { runOrFail, succeeds } from './run.js';

// Every package brings its binaries along; their scripts would only download builds for graphics cards.
const quietlyWithoutScripts = ['--ignore-scripts', '--loglevel=error', '--no-audit', '--no-fund'];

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
  runOrFail(['npm', 'ci', '--include=dev', ...quietlyWithoutScripts]);
}

function serverFinds(name) {
  try {
    return createRequire(join(root, 'dist/server/main.js')).resolve(name);
  } catch {
    return undefined;
  }
}

/**
 * For an installed package. npm drops the natural voices where onnxruntime's install script cannot fetch its
 * build for graphics cards, so they are installed again without scripts. The server runs without them.
 */
export function installDroppedPackages() {
  const { optionalDependencies } = JSON.parse(readFileSync(join(root, 'package.json'), 'utf8'));
  const dropped = Object.entries(optionalDependencies).filter(([name]) => !serverFinds(name));
  if (dropped.length === 0) return;
  console.log('Installing the npm packages for natural voices…');
  // Aside and then renamed, so that an interrupted install is not taken for a whole one.
  const aside = join(root, `dist/installing-${process.pid}`);
  const flags = ['--prefix', aside, '--prefer-offline', '--fetch-retries=0', ...quietlyWithoutScripts];
  const installed = succeeds(['npm', 'install', ...flags, ...dropped.map((entry) => entry.join('@'))], {
    cwd: process.cwd(),
  });
  if (!installed) console.log('They could not be installed. Basic voices work without them.');
  else if (!existsSync(join(root, 'dist/node_modules')))
    renameSync(join(aside, 'node_modules'), join(root, 'dist/node_modules'));
  rmSync(aside, { recursive: true, force: true });
}
