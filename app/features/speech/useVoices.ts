import { useApi } from '@features/api/hooks';

const progressEveryMs = 1500;

/** The server's voices, kept current while some are downloading. */
export const useVoices = () =>
  useApi('GET /voices', undefined, {
    refetchInterval: ({ state }) =>
      !!state.data?.items.some(({ status }) => status === 'loading') && progressEveryMs,
  });
