import type { Deck } from '../deck/deck.types';
import type { Demand } from '../playback';
import type { Sound } from './reel';

const loadAheadMs = 3000;
/** In seconds. A correction is audible, so a playing sound is left alone unless it is clearly off. */
const tolerance = { paused: 0.04, playing: 0.2, justCorrected: 1 };
const settleMs = 1000;

interface Slot {
  deck: Deck;
  sound?: Pick<Sound, 'id' | 'url'>;
  running?: boolean;
  correctedAt: number;
}

/** Keeps music and speech in step with the picture, on a few decks that the sounds borrow in turn. */
export class SoundDecks {
  private readonly slots: Slot[];

  constructor(decks: Deck[]) {
    this.slots = decks.map((deck) => ({ deck, correctedAt: 0 }));
  }

  /** After a jump, every sound must find its place exactly. */
  interrupt(): void {
    for (const slot of this.slots) this.run(slot, false);
  }

  retry(): void {
    for (const slot of this.slots) if (slot.deck.status() === 'failed') slot.sound = undefined;
  }

  follow(sounds: Sound[], timeMs: number, { running, rate, muted }: Demand): void {
    const due = sounds
      .filter(({ startMs, endMs }) => timeMs >= startMs - loadAheadMs && timeMs < endMs)
      .slice(0, this.slots.length);
    const soundOn = (slot: Slot) =>
      due.find(({ id, url }) => slot.sound?.id === id && slot.sound.url === url);
    const waiting = due.filter((sound) => !this.slots.some((slot) => soundOn(slot) === sound));

    for (const slot of this.slots) {
      const sound = soundOn(slot) ?? this.lend(slot, waiting.shift());
      if (sound) {
        slot.deck.setRate(Math.abs(rate));
        slot.deck.setGain(muted ? 0 : sound.gain(timeMs));
        this.keepAt(slot, sound.positionMs(Math.max(timeMs, sound.startMs)) / 1000, rate);
      }
      this.run(slot, sound !== undefined && running && timeMs >= sound.startMs);
    }
  }

  private lend(slot: Slot, sound: Sound | undefined): Sound | undefined {
    if (!sound) return undefined;
    slot.deck.load(sound.url);
    Object.assign(slot, { sound, running: false });
    return sound;
  }

  private keepAt(slot: Slot, seconds: number, rate: number): void {
    const settling = Date.now() - slot.correctedAt < settleMs && !slot.deck.ended();
    const whilePlaying = settling ? tolerance.justCorrected : tolerance.playing;
    const allowed = slot.running ? whilePlaying * Math.max(1, rate) : tolerance.paused;
    if (Math.abs(slot.deck.seconds() - seconds) <= allowed) return;
    slot.deck.seek(seconds);
    if (slot.running) slot.correctedAt = Date.now();
  }

  private run(slot: Slot, running: boolean): void {
    slot.running = running;
    slot.deck.setRunning(running);
  }
}
