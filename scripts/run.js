import { spawnSync } from 'node:child_process';
import { root } from './root.js';

export function fail(message) {
  console.error(message);
  process.exit(1);
}

export const succeeds = ([program, ...args], options = {}) =>
  spawnSync(program, args, { cwd: root, stdio: 'inherit', ...options }).status === 0;

export function runOrFail(command, options) {
  if (!succeeds(command, options)) fail(`Failed: ${command.join(' ')}`);
}
