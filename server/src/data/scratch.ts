import { statSync } from 'node:fs';
import { mkdir, readdir, rm, utimes } from 'node:fs/promises';
import { hostname } from 'node:os';
import { join } from 'node:path';

const hourMs = 3600_000;
const remove = (folder: string) => rm(folder, { recursive: true, force: true, maxRetries: 3 });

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
  const hosts = join(dataDir, 'scratch');
  const parent = join(hosts, hostname());
  await mkdir(parent, { recursive: true, mode: 0o700 });
  for (const name of await readdir(parent)) if (!isRunning(Number(name))) await remove(join(parent, name));
  const own = join(parent, String(process.pid));
  await mkdir(own);

  // A container that is replaced never returns under its old name, so each host shows that it is alive.
  setInterval(() => void utimes(parent, new Date(), new Date()).catch(() => undefined), hourMs).unref();
  for (const name of await readdir(hosts)) {
    const aliveAt = statSync(join(hosts, name), { throwIfNoEntry: false })?.mtimeMs ?? 0;
    if (aliveAt < Date.now() - 72 * hourMs) await remove(join(hosts, name));
  }
  return own;
}
