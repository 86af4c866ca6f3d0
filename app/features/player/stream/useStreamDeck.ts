import { useCallback, useEffect, useLayoutEffect, useState } from 'react';
import { frameAt, frameShownAt, secondsOfFrame, type FrameRate } from '@core/timeline/frames';
import { onOnlineChange } from '@data/connectivity';
import { createDeck, type PlatformDeck } from '../deck/createDeck';
import type { Deck } from '../deck/deck.types';
import type { Engine } from '../playback';
import type { Playback } from '../usePlayback';

export interface Stream {
  streamUrl: string;
  durationMs: number;
  fps: FrameRate;
}

const streamEngine = (deck: Deck, fps: FrameRate): Engine => ({
  cue: (frame) => deck.seek(secondsOfFrame(frame + 0.5, fps)),
  follow({ frame, running, rate, muted }) {
    deck.setGain(muted ? 0 : 1);
    deck.setRate(Math.abs(rate));
    deck.setRunning(running);
    const status = deck.status();
    if (status !== 'ready') return { frame, status };
    return { frame: deck.ended() ? Infinity : frameShownAt(deck.seconds(), fps), status };
  },
});

/** Plays a stream under a playback. Another stream takes over at the same time, paused. */
export function useStreamDeck(playback: Playback, { streamUrl, durationMs, fps }: Stream) {
  const [deck, setDeck] = useState<PlatformDeck>();
  const [attempt, setAttempt] = useState(0);
  const retry = useCallback(() => setAttempt((count) => count + 1), []);

  useLayoutEffect(() => {
    const next = createDeck({ kind: 'stream', onChange: playback.refresh, onInterrupted: playback.pause });
    next.load(streamUrl);
    playback.setLength(frameAt(durationMs, fps), fps);
    const detach = playback.attach(streamEngine(next, fps));
    setDeck(next);
    return () => {
      detach();
      next.release();
    };
  }, [playback, streamUrl, durationMs, fps, attempt]);

  useEffect(
    () => onOnlineChange((online) => online && playback.getState().status === 'failed' && retry()),
    [playback, retry],
  );
  return { deck, retry };
}
