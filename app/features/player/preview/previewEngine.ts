import { createStore } from 'zustand/vanilla';
import { clipGain } from '@core/sound/gain';
import { msOfFrame } from '@core/timeline/frames';
import { clipAtFrame } from '@core/timeline/placement';
import { createDeck, type PlatformDeck } from '../deck/createDeck';
import type { DeckOptions } from '../deck/deck.types';
import type { Playback } from '../usePlayback';
import { FootageDecks } from './footageDecks';
import type { Reel } from './reel';
import { SoundDecks } from './soundDecks';

/** The music, two voices at once, and the next one loading. */
const soundDeckCount = 4;

export interface PreviewView {
  /** Unset while there is no picture to show. */
  shown?: PlatformDeck;
  /** The clip whose picture that is. During a seek, it lags the clock as the picture does. */
  clipIndex: number;
  /** The footage here cannot be played at all, as against not yet. */
  unavailable: boolean;
}

export type PreviewEngine = ReturnType<typeof startPreviewEngine>;

/** Plays reels under a playback, until `stop`. */
export function startPreviewEngine(playback: Playback) {
  const deckOf = (kind: DeckOptions['kind']) =>
    createDeck({ kind, onChange: playback.refresh, onInterrupted: playback.pause });
  const pictureDecks = [deckOf('footage'), deckOf('footage')] as const;
  const soundDecks = Array.from({ length: soundDeckCount }, () => deckOf('sound'));
  const allDecks = [...pictureDecks, ...soundDecks];
  const footage = new FootageDecks(...pictureDecks);
  const sound = new SoundDecks(soundDecks);
  const view = createStore<PreviewView>(() => ({ clipIndex: 0, unavailable: false }));
  let reel: Reel | undefined;
  let wasRunning = false;

  const detach = playback.attach({
    cue(frame) {
      footage.cue(frame);
      sound.interrupt();
    },
    follow(demand) {
      if (!reel) return { frame: demand.frame, status: 'loading' };
      if (demand.running && !wasRunning) for (const deck of allDecks) deck.unlock();
      wasRunning = demand.running;

      const { clips, sounds, fps } = reel;
      const reading = footage.follow(demand, (frame) => {
        const placed = clipAtFrame(clips, frame);
        return placed && !demand.muted ? clipGain(placed.clip) : 0;
      });
      const ready = reading.status === 'ready';
      const frame = demand.running ? reading.frame : demand.frame;
      sound.follow(sounds, msOfFrame(frame, fps), { ...demand, running: demand.running && ready });

      const { shown, earlyFrame } = footage;
      const before = view.getState();
      const clipIndex = ready ? (clipAtFrame(clips, earlyFrame ?? frame)?.index ?? 0) : before.clipIndex;
      const unavailable = ready && !shown;
      if (shown !== before.shown || clipIndex !== before.clipIndex || unavailable !== before.unavailable)
        view.setState({ shown, clipIndex, unavailable });
      return reading;
    },
  });

  return {
    pictureDecks,
    view,
    load(next: Reel) {
      reel = next;
      footage.setTakes(next.takes, next.fps, playback.getState().frame);
      playback.setLength(next.clips.at(-1)?.endFrame ?? 0, next.fps);
      playback.refresh();
    },
    retry() {
      footage.retry(playback.getState().frame);
      sound.retry();
      playback.refresh();
    },
    stop() {
      detach();
      for (const deck of allDecks) deck.release();
    },
  };
}
