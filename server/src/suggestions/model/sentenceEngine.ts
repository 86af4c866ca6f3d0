import type { AnswerToken } from '@core/suggestions/model/readAnswer';
import { commentIn } from '@core/suggestions/model/prompt';
import type { LlamaModel } from 'node-llama-cpp';
import { fitClassifier, type Sentence } from './classifier';
import labelledComments from './labelledComments.json';

/** The model was trained on no longer texts. */
const longestTokens = 126;

/** Answers as an instruct model would, with the label of the examples that are closest in meaning. */
export async function sentenceEngine(model: LlamaModel) {
  // A sentence is too little work to share between threads.
  const context = await model.createEmbeddingContext({ contextSize: 512, threads: 1 });
  async function embed(typed: string): Promise<Sentence> {
    const text = typed.normalize('NFKC').toLowerCase().replace(/\s+/g, ' ');
    // node-llama-cpp adds this vocabulary's closing token, but not its opening one.
    const opening = model.tokens.bos === null ? [] : [model.tokens.bos];
    const { vector } = await context.getEmbeddingFor([
      ...opening,
      ...model.tokenize(text).slice(0, longestTokens),
    ]);
    return { text, vector };
  }

  const examples = [];
  for (const [label, comments] of Object.entries(labelledComments))
    for (const comment of comments) examples.push({ label, ...(await embed(comment)) });
  const classify = fitClassifier(examples);

  return async (question: string): Promise<AnswerToken[]> => {
    const { label, probability } = classify(await embed(commentIn(question)));
    return [{ text: JSON.stringify([label]), probability }];
  };
}
