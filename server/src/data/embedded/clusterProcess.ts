import { spawn, type ChildProcess } from 'node:child_process';
import { chownSync, closeSync, mkdirSync, openSync, statSync } from 'node:fs';
import { execaSync } from 'execa';
import { SetupError } from '../../core/settings';

/** PostgreSQL refuses to run as root. */
function clusterAccount(): { uid: number; gid: number } | undefined {
  if (process.getuid?.() !== 0) return undefined;
  const name = execaSync('id', ['postgres'], { reject: false }).failed ? 'nobody' : 'postgres';
  return {
    uid: Number(execaSync('id', ['-u', name]).stdout),
    gid: Number(execaSync('id', ['-g', name]).stdout),
  };
}

const account = clusterAccount();

/** Makes a folder that only the cluster's account can enter. */
export function makePrivateFolder(path: string): void {
  const made = mkdirSync(path, { recursive: true, mode: 0o700 });
  if (made && account) chownSync(path, account.uid, account.gid);
  const owner = statSync(path).uid;
  if (owner !== (account?.uid ?? process.getuid?.()))
    throw new SetupError(
      `${path} belongs to another user (id ${owner}). Start the server as the user who first started it.`,
    );
}

/** Runs one of PostgreSQL's programs on the cluster in `folder`, writing its output to `logFile`. */
export function spawnOnCluster(
  program: string,
  folder: string,
  args: string[],
  logFile: string,
): ChildProcess {
  const [folderHandle, log] = [openSync(folder, 'r'), openSync(logFile, 'w', 0o600)];
  // The other account may be barred from a parent such as /root, but can follow an open handle.
  const reachable = account && process.platform === 'linux' ? '/proc/self/fd/3/.' : folder;
  try {
    return spawn(program, ['-D', reachable, ...args], {
      ...account,
      cwd: '/',
      env: { PATH: process.env.PATH, LC_ALL: 'C' },
      stdio: ['ignore', log, log, folderHandle],
      // Ctrl-C must reach the server first, which stops the database last.
      detached: true,
    });
  } finally {
    closeSync(folderHandle);
    closeSync(log);
  }
}
