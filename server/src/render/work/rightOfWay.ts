import { setTimeout as sleep } from 'node:timers/promises';

/** The gap between two jobs of one export or one player is not a pause worth starting an encoder for. */
const quietMs = 500;

/** Within one process, work that someone waits for stops all rendering ahead, and keeps it stopped. */
export class RightOfWay {
  private waitedFor = 0;
  private quietFrom = 0;
  private readonly ahead = new Map<AbortController, Promise<unknown>>();

  async take<Result>(work: () => Promise<Result>): Promise<Result> {
    this.waitedFor++;
    try {
      for (const controller of this.ahead.keys()) controller.abort();
      // Their claims must be released before this work can make its own.
      await Promise.allSettled(this.ahead.values());
      return await work();
    } finally {
      this.waitedFor--;
      this.quietFrom = performance.now() + quietMs;
    }
  }

  /** Runs `work` once nothing is waited for, and ends without an error if it is overtaken. */
  async giveWay(stopping: AbortSignal, work: (signal: AbortSignal) => Promise<void>): Promise<void> {
    while (this.waitedFor > 0 || performance.now() < this.quietFrom)
      await sleep(100, undefined, { signal: stopping });
    const controller = new AbortController();
    const running = work(AbortSignal.any([controller.signal, stopping]));
    this.ahead.set(controller, running);
    try {
      await running;
    } catch (error) {
      if (!controller.signal.aborted) throw error;
    } finally {
      this.ahead.delete(controller);
    }
  }
}
