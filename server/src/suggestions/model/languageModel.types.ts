import type { AnswerToken } from '@core/suggestions/model/readAnswer';

export const longestAnswerTokens = 160;

/** A language model, in a child process or behind the operator's own server. */
export interface Provider {
  /** Resolves to the model's name once it has read the prompt's prefix. `onLost` is called if it stops later. */
  open(events: { onProgress(share: number | null): void; onLost(): void }): Promise<string>;
  /** One question at a time. */
  answer(question: string, signal: AbortSignal): Promise<AnswerToken[]>;
  close(): void;
}

export type ChildMessage = { progress: number | null } | { ready: true } | { tokens: AnswerToken[] };
