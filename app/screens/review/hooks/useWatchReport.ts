import { useEffect } from 'react';
import { lightApi } from '@features/api/lightApi';
import { reportWatching } from '@features/player/reportWatching';
import type { Playback } from '@features/player/usePlayback';
import type { LinkCall } from './useReviewLink';

export function useWatchReport(call: LinkCall, versionId: string, playback: Playback): void {
  useEffect(
    () =>
      reportWatching(playback, (watchedMs) =>
        lightApi('PUT /review/:token/progress', { ...call, body: { versionId, watchedMs } }),
      ),
    [call, versionId, playback],
  );
}
