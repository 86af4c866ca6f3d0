import type { MediaAsset } from '@core/api/media.routes';
import { useQuery } from '@tanstack/react-query';
import { api } from '@features/api/api';

/** A waveform never changes, and is too large for the offline cache, so it has a key of its own. */
export const useWaveform = (asset: MediaAsset | undefined) =>
  useQuery({
    queryKey: ['waveform', asset?.id],
    queryFn: ({ signal }) => api('GET /media/:id/waveform', { params: { id: asset?.id ?? '' }, signal }),
    enabled: !!asset?.hasWaveform,
    staleTime: 'static',
  }).data;
