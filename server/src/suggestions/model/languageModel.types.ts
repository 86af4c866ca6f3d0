export const longestAnswerTokens = 160;

export interface RawAnswer {
  json: string;
  /** The probability that the model gave to its own answer. */
  confidence: number;
}
