import { execaNode } from 'execa';
import { packagePath } from './paths';

/** Runs the built form of `<name>.child.ts`, which talks by messages. Its result holds its stderr and never rejects. */
export const startChild = (name: string, args: string[], env: Record<string, string> = {}) =>
  execaNode(packagePath('dist/server', `${name}.child.js`), args, {
    env,
    nodeOptions: [],
    ipc: true,
    stdout: 'ignore',
    buffer: { ipc: false },
    killSignal: 'SIGKILL',
    reject: false,
  });
