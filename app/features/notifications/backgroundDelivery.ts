import * as BackgroundTask from 'expo-background-task';
import * as TaskManager from 'expo-task-manager';
import { readStored, writeStored } from '@data/deviceStorage';
import { restoreSession, useSession } from '@features/auth/session';
import { restoreSettings } from '@features/settings/settings';
import { collectNotices } from './collectNotices';
import { systemNotices } from './systemNotices';

const taskName = 'poll-news';
const shortestIntervalMinutes = 15;

// The system may start the app for this alone, with no screen and nothing restored.
TaskManager.defineTask(taskName, async () => {
  try {
    await Promise.all([restoreSession(), restoreSettings()]);
    const { user } = useSession.getState();
    if (user) for (const notice of await collectNotices(user.id)) await systemNotices.show(notice);
    return BackgroundTask.BackgroundTaskResult.Success;
  } catch {
    return BackgroundTask.BackgroundTaskResult.Failed;
  }
});

/** Asks for permission the first time, and lets the system poll while the app is closed. */
export async function startBackgroundDelivery(): Promise<void> {
  if (!(await readStored<boolean>('askedToNotify'))) {
    await writeStored('askedToNotify', true);
    await systemNotices.askPermission();
  }
  await BackgroundTask.registerTaskAsync(taskName, { minimumInterval: shortestIntervalMinutes });
}

export const stopBackgroundDelivery = () => BackgroundTask.unregisterTaskAsync(taskName);
