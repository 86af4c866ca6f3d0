import type { Router } from './http/router';
import type { EventSubscriber } from './realtime/events';
import type { Services } from './services';

/** One folder of the server. It is called once in each process, so it may hold state. */
export type Capability = (services: Services) => {
  routes?(router: Router): void;
  /** Runs only in processes that do background work. It must not wait for a model. */
  workers?(): Promise<void>;
  /** Runs inside the transaction that published the event, so it should do little more than enqueue a job. */
  onEvent?: EventSubscriber;
  stop?(): Promise<void>;
};
