import type { AnswerToken, Labelling, Models } from '@core/suggestions/model/models.types';
import { tasks } from '@core/suggestions/model/tasks';
import { and, eq } from 'drizzle-orm';
import { sha256 } from '../../core/secrets';
import { setModelState } from '../../data/modelStates';
import { modelAnswers } from '../../data/schema/suggestions';
import type { Services } from '../../services';
import { KeptModel } from './keptModel';
import type { InstructQuestion, LabellerQuestion } from './languageModel.types';
import { instructProvider, labellerProvider } from './providers';

/** The labeller and the instruct model, which count as one to the rest of the server. */
export class LanguageModel {
  private readonly labeller: KeptModel<LabellerQuestion, Labelling>;
  private readonly instruct: KeptModel<InstructQuestion, AnswerToken[]>;
  private readonly underWay = new Map<string, Promise<AnswerToken[]>>();
  private reporting: Promise<unknown> = Promise.resolve();

  constructor(private readonly services: Services) {
    const onChange = () => void this.report();
    this.labeller = new KeptModel(services, labellerProvider(services.settings), onChange);
    this.instruct = new KeptModel(services, instructProvider(services.settings), onChange);
  }

  /** One model that cannot be had does not keep the other from working. */
  get status() {
    const statuses = [this.labeller.status, this.instruct.status];
    return (['loading', 'ready'] as const).find((status) => statuses.includes(status)) ?? 'unavailable';
  }

  /** Returns before the models are ready. */
  async start(): Promise<void> {
    await this.report();
    void this.labeller.open();
    void this.instruct.open();
  }

  stop(): void {
    this.labeller.close();
    this.instruct.close();
  }

  forComment(commentId: string): Models {
    const { labeller, instruct } = this;
    return {
      label:
        labeller.status === 'ready' ? (text, features) => labeller.answer({ text, features }) : undefined,
      ask:
        instruct.status === 'ready' ? (task, question) => this.ask(commentId, { task, question }) : undefined,
    };
  }

  /** A run may ask what the reading ahead is still waiting for. */
  private ask(commentId: string, asked: InstructQuestion): Promise<AnswerToken[]> {
    const promptHash = sha256(JSON.stringify([this.instruct.name, tasks[asked.task].prefix, asked.question]));
    const key = commentId + promptHash;
    const answer =
      this.underWay.get(key) ??
      this.keptAnswer(commentId, promptHash, asked).finally(() => this.underWay.delete(key));
    this.underWay.set(key, answer);
    return answer;
  }

  /** An answer is kept, so a comment that was read as it arrived costs little later. */
  private async keptAnswer(commentId: string, promptHash: string, asked: InstructQuestion) {
    const { db } = this.services;
    const [kept] = await db
      .select()
      .from(modelAnswers)
      .where(and(eq(modelAnswers.commentId, commentId), eq(modelAnswers.promptHash, promptHash)));
    if (kept) return kept.tokens;

    const tokens = await this.instruct.answer(asked);
    // The comment may have been deleted meanwhile, and then there is nothing to keep.
    await db
      .insert(modelAnswers)
      .values({ commentId, promptHash, tokens })
      .catch(() => undefined);
    return tokens;
  }

  /** In order, so that late progress never overwrites "ready". */
  private report(): Promise<unknown> {
    const { db, log } = this.services;
    return (this.reporting = this.reporting
      .then(() =>
        setModelState(db, 'language', this.status, this.instruct.progress ?? this.labeller.progress),
      )
      .catch((error: unknown) => log.warn({ err: error }, "the language model's state was not saved")));
  }
}
