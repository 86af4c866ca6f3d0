import { useEffect } from 'react';
import { lightApi } from '@features/api/lightApi';
import type { Playback } from '@features/player/usePlayback';
import type { LinkCall } from './useReviewLink';

const reportEveryMs = 5000;

/** Tells the server that a version was opened, and how far it has played. Scrubbing is not watching. */
export function useWatchReport(call: LinkCall, versionId: string, playback: Playback): void {
  useEffect(() => {
    let [watchedMs, reportedMs] = [0, -1];
    function report() {
      if (watchedMs <= reportedMs) return;
      reportedMs = watchedMs;
      lightApi('PUT /review/:token/progress', { ...call, body: { versionId, watchedMs } }).catch(
        () => (reportedMs = -1),
      );
    }

    report();
    const timer = setInterval(report, reportEveryMs);
    const stop = playback.subscribe((now, before) => {
      if (!before.playing || now.status !== 'ready') return;
      watchedMs = Math.max(watchedMs, now.frame === now.frameCount - 1 ? now.durationMs : now.timeMs);
      if (!now.playing) report();
    });
    return () => {
      clearInterval(timer);
      stop();
      report();
    };
  }, [call, versionId, playback]);
}
