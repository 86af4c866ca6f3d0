import { setMaxListeners } from 'node:events';
import type { AddressInfo } from 'node:net';
import { capabilities } from './capabilities';
import { createLogger } from './core/logger';
import { loadSecrets } from './core/secrets';
import { SetupError, type Settings } from './core/settings';
import { connectDatabase, migrateDatabase } from './data/database';
import { Jobs } from './data/jobs';
import { openStore, type OnStop } from './data/openStore';
import { assertSameSecret } from './data/secretCheck';
import { Signals } from './data/signals';
import { createHttpServer } from './http/createHttpServer';
import { Router } from './http/router';
import { serveWebApp } from './http/webApp';
import { Events } from './realtime/events';
import { serveSockets } from './realtime/socket';
import { reviewPageHead } from './review/pageHead';
import { threadReader } from './review/threadReader';
import type { Services } from './services';

async function startServices(settings: Settings, stopping: AbortSignal, onStop: OnStop): Promise<Services> {
  const log = createLogger(settings);
  const { databaseUrl, scratchDir, storage } = await openStore(settings, log, onStop);
  const secrets = await loadSecrets(settings);
  const { db, close } = connectDatabase(databaseUrl, log);
  onStop(close);
  const signals = new Signals(databaseUrl, log);
  onStop(() => signals.close());
  const jobs = new Jobs(databaseUrl, log);
  onStop(() => jobs.stop());
  await migrateDatabase(databaseUrl, () => jobs.start());
  await assertSameSecret(db, secrets);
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
  serveSockets(app, services, threadReader(services));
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
