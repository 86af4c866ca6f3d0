import type { ProjectEvent } from '@core/api/events';
import { endpoint } from '@features/api/endpoint';
import { refreshQueries } from '@features/api/queryClient';
import { openSocket } from './openSocket';

const listeners = new Set<(event: ProjectEvent) => void>();

/** Hears the events of all the user's projects. Returns the function that stops listening. */
export function onProjectEvent(listener: (event: ProjectEvent) => void): () => void {
  listeners.add(listener);
  return () => void listeners.delete(listener);
}

const connectionListeners = new Set<() => void>();

/** Hears of each connection, before which events may have been missed. */
export function onConnected(listener: () => void): () => void {
  connectionListeners.add(listener);
  return () => void connectionListeners.delete(listener);
}

const burstMs = 250;
let burst: { more: boolean } | undefined;

/** The first event refreshes at once. Those that come while it loads share one more refresh. */
async function refreshSoon() {
  if (burst) {
    burst.more = true;
    return;
  }
  const current = { more: true };
  burst = current;
  while (current.more) {
    current.more = false;
    const pause = (ms: number) => new Promise((resolve) => setTimeout(resolve, ms));
    // One slow query must not hold back the others for long.
    await Promise.all([pause(burstMs), Promise.race([refreshQueries(), pause(burstMs * 8)])]);
  }
  burst = undefined;
}

export function followProjects(token: string): () => void {
  return openSocket({
    origin: endpoint.origin,
    hello: { token },
    onMessage(message) {
      void refreshSoon();
      if (message.type === 'ready') connectionListeners.forEach((listener) => listener());
      if ('projectId' in message) listeners.forEach((listener) => listener(message));
    },
    onEnded: () => endpoint.onUnauthorized?.(),
  });
}
