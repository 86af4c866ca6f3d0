import { mkdir, readdir, rm } from 'node:fs/promises';
import { hostname } from 'node:os';
import { join } from 'node:path';

function isRunning(pid: number): boolean {
  try {
    return pid !== process.pid && process.kill(pid, 0);
  } catch {
    return false;
  }
}

/** This process's folder for unfinished files. Those that killed processes left behind are removed. */
export async function makeScratchDir(dataDir: string): Promise<string> {
  // Containers that share a volume have process ids in common.
  const parent = join(dataDir, 'scratch', hostname());
  await mkdir(parent, { recursive: true, mode: 0o700 });
  for (const name of await readdir(parent))
    if (!isRunning(Number(name)))
      await rm(join(parent, name), { recursive: true, force: true, maxRetries: 3 });
  const own = join(parent, String(process.pid));
  await mkdir(own);
  return own;
}
