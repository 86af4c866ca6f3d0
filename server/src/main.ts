import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join, resolve } from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';
import { backUp, restore } from './backup/backup';
import { withoutSecrets } from './core/logger';
import { readSettings, SetupError, standInSettings } from './core/settings';
import type { OnStop } from './data/openStore';
import { startServer } from './startServer';

const stopStepLimitMs = 20_000;
const stopping = new AbortController();
const stopSteps: Parameters<OnStop>[0][] = [];
const onStop: OnStop = (step) => void stopSteps.unshift(step);

async function serve(standIn: boolean): Promise<void> {
  const settings = standIn
    ? standInSettings(process.env, await mkdtemp(join(tmpdir(), 'video-review-editing-stand-in-')))
    : readSettings(process.env);
  if (standIn) onStop(() => rm(settings.DATA_DIR, { recursive: true, force: true }));
  const address = await startServer(settings, stopping.signal, onStop);
  console.log(
    settings.ROLE === 'worker' ? 'The worker is ready.' : `Video Review Editing is ready at ${address}/app`,
  );
  if (standIn)
    console.log(`Any address signs in with the code 000000. ${settings.DATA_DIR} is deleted at the end.`);
  else if (!settings.SMTP_URL) console.log(`Sign-in codes appear here. Data is kept in ${settings.DATA_DIR}`);
}

async function run([command, folder, ...rest]: string[]): Promise<void> {
  if (!folder && (!command || command === 'stand-in')) {
    const stopRequested = new Promise((stop) => {
      for (const signal of ['SIGINT', 'SIGTERM', 'SIGHUP']) process.on(signal, stop);
    });
    await serve(command === 'stand-in');
    await stopRequested;
  } else if (folder && rest.length === 0 && (command === 'backup' || command === 'restore')) {
    // npm runs scripts in the package's folder, and names the user's in INIT_CWD.
    const path = resolve(process.env.INIT_CWD ?? '', folder);
    console.log(await (command === 'backup' ? backUp : restore)(readSettings(process.env), path, onStop));
  } else {
    throw new SetupError('Usage: video-review-editing [stand-in | backup <folder> | restore <folder>]');
  }
}

// One failed background task must not take every request down with it.
process.on('unhandledRejection', (error) =>
  console.error('Unhandled:', error instanceof Error ? withoutSecrets(error).stack : error),
);

try {
  await run(process.argv.slice(2));
} catch (error) {
  console.error(error instanceof SetupError ? error.message : error);
  process.exitCode = 1;
}
stopping.abort();
for (const step of stopSteps) await Promise.race([step().catch(console.error), sleep(stopStepLimitMs)]);
process.exit();
