/** How likely each label is. The shares add up to 1. */
export type Shares = Record<string, number>;

export interface Labelling {
  shares: Shares;
  /** How likely it is that the words ask for more than one thing. */
  several: number;
}

/** A piece of a model's answer, and the probability that the model gave it. */
export interface AnswerToken {
  text: string;
  probability: number;
}

export interface ChatTurn {
  role: 'system' | 'user' | 'assistant';
  content: string;
}

export type TaskName = 'label' | 'wording';

/** The models that are ready. Either may be missing. */
export interface Models {
  label?: (text: string, features: string[]) => Promise<Labelling>;
  ask?: (task: TaskName, question: string) => Promise<AnswerToken[]>;
}
