import type { ModelStatus } from '@core/api/system.routes';
import { promptPrefix } from '@core/suggestions/model/prompt';
import type { AnswerToken } from '@core/suggestions/model/readAnswer';
import { and, eq } from 'drizzle-orm';
import { sha256 } from '../../core/secrets';
import { setModelState } from '../../data/modelStates';
import { modelAnswers } from '../../data/schema/suggestions';
import type { Services } from '../../services';
import type { Provider } from './languageModel.types';
import { providersOf } from './providers';

export class SlowModelError extends Error {}

/** Keeps a model open, and asks it about one comment at a time. */
export class LanguageModel {
  private readonly providers: Provider[];
  private opened?: { provider: Provider; name: string };
  private asking: Promise<unknown> = Promise.resolve();
  private reporting: Promise<unknown> = Promise.resolve();
  private retry = { timer: undefined as NodeJS.Timeout | undefined, afterMs: 5000 };

  constructor(private readonly services: Services) {
    this.providers = providersOf(services.settings);
  }

  get isReady(): boolean {
    return this.opened !== undefined;
  }

  /** Returns before the model is ready. */
  async start(): Promise<void> {
    await this.report(this.providers.length > 0 ? 'loading' : 'unavailable');
    if (this.providers.length > 0) void this.open();
  }

  stop(): void {
    clearTimeout(this.retry.timer);
    for (const provider of this.providers) provider.close();
  }

  /** An answer is kept, so a comment that was read as it arrived costs nothing later. */
  answer(commentId: string, question: string): Promise<AnswerToken[]> {
    const answer = this.asking.then(() => this.ask(commentId, question));
    this.asking = answer.catch(() => undefined);
    return answer;
  }

  private async ask(commentId: string, question: string): Promise<AnswerToken[]> {
    const { db, settings } = this.services;
    if (!this.opened) throw new Error('The language model is not ready');
    const { provider, name } = this.opened;
    const promptHash = sha256(JSON.stringify([name, promptPrefix, question]));
    const [kept] = await db
      .select()
      .from(modelAnswers)
      .where(and(eq(modelAnswers.commentId, commentId), eq(modelAnswers.promptHash, promptHash)));
    if (kept) return kept.tokens;

    const deadline = AbortSignal.timeout(settings.LANGUAGE_TIMEOUT_SECONDS * 1000);
    const tokens = await provider.answer(question, deadline).catch((error: unknown) => {
      throw deadline.aborted ? new SlowModelError() : error;
    });
    // The comment may have been deleted meanwhile, and then there is nothing to keep.
    await db
      .insert(modelAnswers)
      .values({ commentId, promptHash, tokens })
      .onConflictDoUpdate({ target: modelAnswers.commentId, set: { promptHash, tokens } })
      .catch(() => undefined);
    return tokens;
  }

  private async open(): Promise<void> {
    const { log, stopping } = this.services;
    for (const provider of this.providers) {
      try {
        const name = await provider.open({
          onProgress: (share) => void this.report('loading', share),
          onLost: () => this.openLater('loading', 1000),
        });
        this.opened = { provider, name };
        log.info({ model: name }, 'the language model has loaded');
        return void this.report('ready');
      } catch (error) {
        if (stopping.aborted) return;
        log.warn({ reason: String(error) }, 'a language model could not be opened');
      }
    }
    this.openLater('unavailable', (this.retry.afterMs = Math.min(15 * 60_000, this.retry.afterMs * 2)));
  }

  private openLater(status: ModelStatus, afterMs: number): void {
    this.opened = undefined;
    if (this.services.stopping.aborted) return;
    void this.report(status);
    this.retry.timer = setTimeout(() => void this.open(), afterMs);
  }

  /** In order, so that late progress never overwrites "ready". */
  private report(status: ModelStatus, progress: number | null = null): Promise<unknown> {
    const { db, log } = this.services;
    return (this.reporting = this.reporting
      .then(() => setModelState(db, 'language', status, progress))
      .catch((error: unknown) => log.warn({ err: error }, "the language model's state was not saved")));
  }
}
