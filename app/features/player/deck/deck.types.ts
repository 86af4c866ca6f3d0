import type { MediaStatus } from '../playback';

/** One video or sound being played. Engines repeat their commands on every tick, so repeats cost nothing. */
export interface Deck {
  /** Starts afresh, paused, even if it holds that address already. */
  load(url: string): void;
  seek(seconds: number): void;
  setRunning(running: boolean): void;
  setRate(rate: number): void;
  /** 1 leaves the sound as it is. */
  setGain(gain: number): void;
  /** Called within a tap, so that Safari later lets this deck start by itself. */
  unlock(): void;
  /** During a seek, where it is going. */
  seconds(): number;
  ended(): boolean;
  status(): MediaStatus;
  release(): void;
}

export interface DeckOptions {
  /** A `stream` is HLS. The other two are files, mixed with each other. */
  kind: 'stream' | 'footage' | 'sound';
  onChange: () => void;
  /** The system stopped it: a call, unplugged headphones, or a browser that wants a tap first. */
  onInterrupted: () => void;
}

export interface DeckViewProps<PlatformDeck> {
  deck: PlatformDeck;
  fit: 'contain' | 'cover' | 'fill';
}
