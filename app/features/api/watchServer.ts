import { isOnline, onOnlineChange } from '@data/connectivity';
import { onNetworkChange } from '@data/onNetworkChange';
import { endpoint } from './endpoint';
import { lightApi } from './lightApi';
import { refreshQueries } from './queryClient';

const probeEveryMs = 3000;

/** Any request tells whether we are online; this one is only for that. */
export function probeServer(): void {
  if (endpoint.origin) lightApi('GET /health').catch(() => undefined);
}

/** Keeps `useOnline` true to life, and refreshes every screen when the server is back. Returns its stop. */
export function watchServer(): () => void {
  const timer = setInterval(() => isOnline() || probeServer(), probeEveryMs);
  const stops = [onNetworkChange(probeServer), onOnlineChange((online) => online && refreshQueries())];
  return () => {
    clearInterval(timer);
    stops.forEach((stop) => stop());
  };
}
