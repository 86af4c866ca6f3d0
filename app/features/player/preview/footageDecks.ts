import { frameShownAt, secondsOfFrame, type FrameRate } from '@core/timeline/frames';
import type { Deck } from '../deck/deck.types';
import type { Demand, Reading } from '../playback';
import type { Take } from './reel';

/** A deck's picture runs ahead of its clock, so this long before a cut it would show a frame that was cut. */
const pictureLeadSeconds = 0.04;

interface Slot<AnyDeck> {
  deck: AnyDeck;
  url?: string;
  /** The source time that it was last sent to, and whether it has played on from there. */
  sentTo?: number;
  moved?: boolean;
}

/** Two decks take turns: while one plays, the other waits on the first frame after the next cut. */
export class FootageDecks<AnyDeck extends Deck> {
  /** The deck to show. It changes only once the new one has its picture, so a cut never flashes. */
  shown: AnyDeck | undefined;
  /** The frame that `shown` holds, during the moment that it is ahead of the clock. */
  earlyFrame: number | undefined;
  private front: Slot<AnyDeck>;
  private back: Slot<AnyDeck>;
  private takes: Take[] = [];
  private fps: FrameRate = 30;
  /** Carries the time where there is no footage to follow. */
  private freeClock = { frame: 0, at: 0 };

  constructor(first: AnyDeck, second: AnyDeck) {
    this.front = { deck: first };
    this.back = { deck: second };
  }

  /** An edit that leaves the footage under the playhead alone does not disturb playing. */
  setTakes(takes: Take[], fps: FrameRate, frame: number): void {
    const before = this.sourceOf(frame);
    [this.takes, this.fps] = [takes, fps];
    const after = this.sourceOf(frame);
    if (after.url !== before.url || after.seconds !== before.seconds) this.cue(frame);
  }

  cue(frame: number): void {
    const { url, seconds } = this.sourceOf(frame);
    this.freeClock = { frame, at: 0 };
    // Loading a file blanks a deck, so that is left to the hidden one.
    const frontIsBusy = this.front.deck === this.shown || this.back.url === url;
    if (url && this.front.url !== url && frontIsBusy) this.swap();
    this.park(this.front, url, seconds);
  }

  /** Loads whatever failed once more. */
  retry(frame: number): void {
    for (const slot of [this.front, this.back]) if (slot.deck.status() === 'failed') slot.url = undefined;
    this.cue(frame);
  }

  follow(demand: Demand, gainAt: (frame: number) => number): Reading {
    const { frame, running, rate } = demand;
    const { deck } = this.front;
    this.earlyFrame = undefined;
    const index = this.takeIndex(frame);
    const [take, next] = [this.takes[index], this.takes[index + 1]];
    const status = take?.url ? deck.status() : 'failed';
    if (!take || status === 'failed') return this.coast(demand, take);

    for (const slot of [this.front, this.back]) slot.deck.setRate(Math.abs(rate));
    deck.setGain(gainAt(frame));
    if (status === 'loading') {
      // An iPhone's browser loads nothing until it is told to play.
      this.run(this.front, running);
      return { frame, status };
    }

    const end = secondsOfFrame(take.sourceFrame + take.endFrame - take.startFrame, this.fps);
    const secondsLeft = deck.ended() ? 0 : (end - deck.seconds()) / rate;
    // The next take's first frame goes up early, while this deck finishes its sound out of sight.
    const closing = running && secondsLeft <= pictureLeadSeconds;
    const nextIsUp = closing && this.backHolds(next) && this.back.deck.status() === 'ready';
    this.shown = nextIsUp ? this.back.deck : deck;
    if (closing && (secondsLeft <= 0 || !nextIsUp)) return this.cutTo(next, take.endFrame, demand, gainAt);
    if (nextIsUp) this.earlyFrame = take.endFrame;

    this.run(this.front, running);
    if (next) this.park(this.back, next.url, this.sourceOf(next.startFrame).seconds);
    const reached = take.startFrame + frameShownAt(deck.seconds(), this.fps) - take.sourceFrame;
    return { frame: Math.min(take.endFrame - 1, Math.max(frame, reached)), status };
  }

  private cutTo(
    next: Take | undefined,
    frame: number,
    demand: Demand,
    gainAt: (frame: number) => number,
  ): Reading {
    this.front.deck.setRunning(false);
    if (!next) return { frame, status: 'ready' };
    this.swap();
    this.park(this.front, next.url, this.sourceOf(frame).seconds);
    this.freeClock = { frame, at: 0 };
    return this.follow({ ...demand, frame }, gainAt);
  }

  /** With no picture, the clock runs on, so that titles and sound can still be worked on. */
  private coast({ frame, running, rate }: Demand, take: Take | undefined): Reading {
    this.shown = undefined;
    for (const { deck } of [this.front, this.back]) deck.setRunning(false);
    if (!running || this.freeClock.at === 0) this.freeClock = { frame, at: running ? Date.now() : 0 };
    if (running) {
      const now = Date.now();
      const gained = (rate * (now - this.freeClock.at)) / 1000 / secondsOfFrame(1, this.fps);
      this.freeClock = { frame: this.freeClock.frame + gained, at: now };
    }
    const reached = Math.floor(this.freeClock.frame);
    if (take && reached >= take.endFrame) this.cue(reached);
    return { frame: reached, status: 'ready' };
  }

  private backHolds(take: Take | undefined): boolean {
    const { url, sentTo, moved } = this.back;
    return (
      take?.url !== undefined &&
      !moved &&
      url === take.url &&
      sentTo === this.sourceOf(take.startFrame).seconds
    );
  }

  private park(slot: Slot<AnyDeck>, url: string | undefined, seconds: number): void {
    if (!url || (slot.url === url && slot.sentTo === seconds && !slot.moved)) return;
    slot.deck.setRunning(false);
    if (slot.url !== url) slot.deck.load(url);
    slot.deck.seek(seconds);
    Object.assign(slot, { url, sentTo: seconds, moved: false });
  }

  private run(slot: Slot<AnyDeck>, running: boolean): void {
    slot.deck.setRunning(running);
    if (running) slot.moved = true;
  }

  private swap(): void {
    this.front.deck.setRunning(false);
    [this.front, this.back] = [this.back, this.front];
  }

  private takeIndex(frame: number): number {
    const index = this.takes.findIndex(({ endFrame }) => frame < endFrame);
    return index < 0 ? this.takes.length - 1 : index;
  }

  /** The middle of the frame, since its very start may round to the frame before. */
  private sourceOf(frame: number) {
    const take = this.takes[this.takeIndex(frame)];
    const sourceFrame = take ? take.sourceFrame + frame - take.startFrame : 0;
    return { url: take?.url, seconds: secondsOfFrame(sourceFrame + 0.5, this.fps) };
  }
}
