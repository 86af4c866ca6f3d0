import { QueryClient } from '@tanstack/react-query';
import { ApiError } from './ApiError';

export const queryClient = new QueryClient({
  defaultOptions: {
    queries: {
      // Requests are always tried, since only the server's answer tells whether we are online.
      networkMode: 'always',
      retry: (failures, error) =>
        failures < 2 && error instanceof ApiError && !error.offline && error.status >= 500,
      // Kept for offline browsing.
      gcTime: Infinity,
    },
    mutations: { networkMode: 'always', gcTime: 0 },
  },
});

/** Refetches what is on screen, and marks the rest stale. */
export const refreshQueries = () => queryClient.invalidateQueries();
