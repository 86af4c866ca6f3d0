import type { Logger } from './core/logger';
import type { Secrets } from './core/secrets';
import type { Settings } from './core/settings';
import type { Database } from './data/database';
import type { Jobs } from './data/jobs';
import type { Signals } from './data/signals';
import type { Storage } from './data/storage/storage';
import type { Events } from './realtime/events';

/** What every capability is built on. */
export interface Services {
  settings: Settings;
  log: Logger;
  secrets: Secrets;
  db: Database;
  storage: Storage;
  /** This process's folder for unfinished files. */
  scratchDir: string;
  jobs: Jobs;
  signals: Signals;
  events: Events;
  /** The origin for addresses that people pass on: links, mail and chat posts. */
  publicUrl: string;
  /** Aborts when the server begins to stop. */
  stopping: AbortSignal;
}
