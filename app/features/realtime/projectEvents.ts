import type { ProjectEvent } from '@core/api/events';
import { endpoint } from '@features/api/endpoint';
import { openSocket } from './openSocket';
import { refreshOn } from './refreshOnEvents';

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

export function followProjects(token: string): () => void {
  return openSocket({
    origin: endpoint.origin,
    hello: { token },
    onMessage(message) {
      void refreshOn(message);
      if (message.type === 'ready') connectionListeners.forEach((listener) => listener());
      if ('projectId' in message) listeners.forEach((listener) => listener(message));
    },
    onEnded: () => endpoint.onUnauthorized?.(),
  });
}
