import type { ModelStatus } from '@core/api/system.routes';
import type { Services } from '../../services';
import type { Provider } from './languageModel.types';

export class SlowModelError extends Error {}

/** Keeps one model open, and asks it one question at a time. */
export class KeptModel<Question, Answer> {
  status: ModelStatus;
  progress: number | null = null;
  name = '';
  private asking: Promise<unknown> = Promise.resolve();
  private retry = { timer: undefined as NodeJS.Timeout | undefined, afterMs: 5000 };

  constructor(
    private readonly services: Services,
    private readonly provider: Provider<Question, Answer> | undefined,
    private readonly onChange: () => void,
  ) {
    this.status = provider ? 'loading' : 'unavailable';
  }

  async open(): Promise<void> {
    const { log, stopping } = this.services;
    if (!this.provider) return;
    try {
      this.name = await this.provider.open({
        onProgress: (share) => this.become('loading', share),
        onLost: () => this.openLater('loading', 1000),
      });
      log.info({ model: this.name }, 'a language model has loaded');
      this.become('ready');
    } catch (error) {
      if (!stopping.aborted) log.warn({ err: error }, 'a language model could not be opened');
      this.openLater('unavailable', (this.retry.afterMs = Math.min(15 * 60_000, this.retry.afterMs * 2)));
    }
  }

  close(): void {
    clearTimeout(this.retry.timer);
    this.provider?.close();
  }

  answer(question: Question): Promise<Answer> {
    const answer = this.asking.then(async () => {
      if (!this.provider || this.status !== 'ready') throw new Error('The language model is not ready');
      const deadline = AbortSignal.timeout(this.services.settings.LANGUAGE_TIMEOUT_SECONDS * 1000);
      return this.provider.answer(question, deadline).catch((error: unknown) => {
        throw deadline.aborted ? new SlowModelError() : error;
      });
    });
    this.asking = answer.catch(() => undefined);
    return answer;
  }

  private become(status: ModelStatus, progress: number | null = null): void {
    Object.assign(this, { status, progress });
    this.onChange();
  }

  private openLater(status: ModelStatus, afterMs: number): void {
    if (this.services.stopping.aborted) return;
    this.become(status);
    this.retry.timer = setTimeout(() => void this.open(), afterMs);
  }
}
