import { execa } from 'execa';
import { packagePath } from '../../src/core/paths';

/** Runs a command of the built server, such as `backup`, with these settings alone. */
export const runCommand = (env, ...args) =>
  execa(process.execPath, [packagePath('dist/server/main.js'), ...args], {
    env: { PATH: process.env.PATH, ...env },
    extendEnv: false,
  });
