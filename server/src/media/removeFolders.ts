import type { Database } from '../data/database';
import { defineQueue } from '../data/jobs';
import type { Services } from '../services';

const removeFoldersQueue = defineQueue<{ folders: string[] }>('remove-folders', {
  retryLimit: 100,
  retryDelayMax: 6 * 3600,
});

const secondSweepSeconds = 3600;

/** Removes stored folders after the transaction commits, and again later for files that running jobs still add. */
export async function removeFoldersSoon({ jobs }: Services, tx: Database, folders: string[]): Promise<void> {
  await jobs.enqueue(tx, removeFoldersQueue, { folders });
  await jobs.enqueue(tx, removeFoldersQueue, { folders }, { startAfter: secondSweepSeconds });
}

export const startFolderRemoval = ({ jobs, storage }: Services): Promise<void> =>
  jobs.work(removeFoldersQueue, async ({ folders }) => {
    for (const folder of folders) await storage.removeFolder(folder);
  });
