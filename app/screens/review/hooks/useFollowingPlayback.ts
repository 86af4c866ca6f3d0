import { useEffect } from 'react';
import { olderTimeAt, type SharedSpan } from '@core/review/sharedFootage';
import { usePlayback, type Playback } from '@features/player/usePlayback';

/** A seek costs a stutter, so smaller drifts are left alone while playing. */
const largestDriftMs = 150;

/** A silent second playback that shows the same footage as `leader`, across cuts. */
export function useFollowingPlayback(leader: Playback, spans: SharedSpan[]): Playback {
  const follower = usePlayback();
  useEffect(() => {
    function follow() {
      const { timeMs, playing, rate, status } = leader.getState();
      const wantedMs = olderTimeAt(spans, timeMs);
      const own = follower.getState();
      const isLastFrame = own.frame === own.frameCount - 1 && (wantedMs ?? 0) > own.timeMs - largestDriftMs;
      if (wantedMs === undefined || !playing || rate < 0 || status !== 'ready' || isLastFrame) {
        follower.pause();
        if (wantedMs !== undefined) follower.seek(wantedMs);
        return;
      }
      if (own.status !== 'ready') return;
      if (own.rate !== rate) follower.setRate(rate);
      if (Math.abs(own.timeMs - wantedMs) > largestDriftMs) follower.seek(wantedMs);
      else if (!own.playing) follower.play();
    }
    follower.setMuted(true);
    follow();
    return leader.subscribe(follow);
  }, [leader, follower, spans]);
  return follower;
}
