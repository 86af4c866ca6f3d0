import { lazy } from 'react';

// One chunk for all that follows the name prompt, which therefore works early on a slow line.
const loadRoom = () => import('./components/ReviewRoom');
export const ReviewRoom = lazy(loadRoom);

/** Uses the time in which the name is typed. Whatever fails here is asked for again, and reported, when it is needed. */
export function preloadRoom(): void {
  loadRoom().catch(() => undefined);
  // iPhones play HLS themselves.
  if ('MediaSource' in globalThis) import('hls.js').catch(() => undefined);
}
