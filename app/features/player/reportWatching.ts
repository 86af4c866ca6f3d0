import type { Playback } from './usePlayback';

const reportEveryMs = 5000;

/** Reports that a version was opened, and how far it has played, until the result is called. Scrubbing is not watching. */
export function reportWatching(
  playback: Playback,
  send: (watchedMs: number) => Promise<unknown>,
): () => void {
  let [watchedMs, reportedMs] = [0, -1];
  function report() {
    if (watchedMs <= reportedMs) return;
    reportedMs = watchedMs;
    send(watchedMs).catch(() => (reportedMs = -1));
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
}
