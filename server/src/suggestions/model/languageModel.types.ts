import type { AnswerToken, Labelling, TaskName } from '@core/suggestions/model/models.types';

export const longestAnswerTokens = 160;

/** A model, in a child process or behind the operator's own server. */
export interface Provider<Question, Answer> {
  /** Resolves to the model's name once it can answer. `onLost` is called if it stops later. */
  open(events: { onProgress(share: number | null): void; onLost(): void }): Promise<string>;
  /** One question at a time. */
  answer(question: Question, signal: AbortSignal): Promise<Answer>;
  close(): void;
}

export interface LabellerQuestion {
  text: string;
  features: string[];
}
export interface InstructQuestion {
  task: TaskName;
  question: string;
}
export type LabellerProvider = Provider<LabellerQuestion, Labelling>;
export type InstructProvider = Provider<InstructQuestion, AnswerToken[]>;

export type ChildMessage = { progress: number | null } | { ready: true } | { answer: unknown };
