import { setMaxListeners } from 'node:events';
import { mkdir, rm } from 'node:fs/promises';
import type { AddressInfo } from 'node:net';
import { join } from 'node:path';
import { capabilities } from './capabilities';
import { createLogger } from './core/logger';
import { loadSecrets } from './core/secrets';
import { SetupError, type Settings } from './core/settings';
import { connectDatabase, migrateDatabase } from './data/database';
import { EmbeddedCluster } from './data/embedded/embeddedCluster';
import { Jobs } from './data/jobs';
import { makeScratchDir } from './data/scratch';
import { Signals } from './data/signals';
import { DiskStorage } from './data/storage/diskStorage';
import { createHttpServer } from './http/createHttpServer';
import { Router } from './http/router';
import { serveWebApp } from './http/webApp';
import { Events } from './realtime/events';
import { serveSockets } from './realtime/socket';
import { reviewPageHead } from './review/pageHead';
import type { Services } from './services';

/** Registers a step of stopping; the last one registered runs first. */
export type OnStop = (step: () => Promise<unknown>) => void;

async function startServices(settings: Settings, stopping: AbortSignal, onStop: OnStop): Promise<Services> {
  const log = createLogger(settings);
  await mkdir(settings.DATA_DIR, { recursive: true, mode: 0o700 });
  let databaseUrl = settings.DATABASE_URL;
  if (!databaseUrl) {
    const cluster = new EmbeddedCluster(settings.DATA_DIR, log);
    await cluster.runExclusively();
    onStop(() => cluster.stop());
    databaseUrl = cluster.url;
  }
  const secrets = await loadSecrets(settings);
  const scratchDir = await makeScratchDir(settings.DATA_DIR);
  onStop(() => rm(scratchDir, { recursive: true, force: true, maxRetries: 3 }));
  const storage = new DiskStorage(join(settings.DATA_DIR, 'media'), scratchDir);

  const { db, close } = connectDatabase(databaseUrl, log);
  onStop(close);
  const signals = new Signals(databaseUrl, log);
  onStop(() => signals.close());
  const jobs = new Jobs(databaseUrl, log);
  onStop(() => jobs.stop());
  await migrateDatabase(databaseUrl, () => jobs.start());
  await signals.listen();

  const publicUrl = settings.PUBLIC_URL ?? `http://localhost:${settings.PORT}`;
  return {
    settings,
    log,
    secrets,
    db,
    storage,
    scratchDir,
    jobs,
    signals,
    events: new Events(signals),
    publicUrl,
    stopping,
  };
}

/** Starts the API, the workers or both, and returns the public address. */
export async function startServer(
  settings: Settings,
  stopping: AbortSignal,
  onStop: OnStop,
): Promise<string> {
  setMaxListeners(0, stopping);
  const services = await startServices(settings, stopping, onStop);
  const parts = capabilities.map((capability) => capability(services));
  for (const { onEvent, stop } of parts) {
    if (onEvent) services.events.subscribe(onEvent);
    if (stop) onStop(stop);
  }
  if (settings.ROLE !== 'api') for (const part of parts) await part.workers?.();
  if (settings.ROLE === 'worker') return services.publicUrl;

  const app = await createHttpServer(services);
  const router = new Router(app, services);
  for (const part of parts) part.routes?.(router);
  serveSockets(app, services);
  await serveWebApp(app, (token) => reviewPageHead(services, token));
  await app.listen({ port: settings.PORT, host: settings.HOST }).catch((error: NodeJS.ErrnoException) => {
    throw error.code === 'EADDRINUSE'
      ? new SetupError(`Port ${settings.PORT} is in use. Set PORT to another.`)
      : error;
  });
  onStop(() => app.close());
  // With PORT=0 the port is known only now.
  services.publicUrl =
    settings.PUBLIC_URL ?? `http://localhost:${(app.server.address() as AddressInfo).port}`;
  return services.publicUrl;
}
