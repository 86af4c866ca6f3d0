import { isOnline, onOnlineChange } from '@data/connectivity';
import { onNetworkChange } from '@data/onNetworkChange';
import { endpoint } from './endpoint';
import { lightApi } from './lightApi';
import { refreshQueries } from './queryClient';

const probeEveryMs = 3000;

/** Keeps `useOnline` true to life, and refreshes every screen when the server is back. Returns its stop. */
export function watchServer(): () => void {
  const probe = () => {
    if (endpoint.origin) lightApi('GET /health').catch(() => undefined);
  };
  const timer = setInterval(() => isOnline() || probe(), probeEveryMs);
  const stops = [onNetworkChange(probe), onOnlineChange((online) => online && refreshQueries())];
  return () => {
    clearInterval(timer);
    stops.forEach((stop) => stop());
  };
}
