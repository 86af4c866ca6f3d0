import { loadModel } from '../loadModel';

const longestTokens = 126;

export async function openEmbedder(modelPath: string) {
  // A sentence is too little work to share between threads.
  const model = await loadModel(modelPath, 1);
  const context = await model.createEmbeddingContext({ contextSize: 256, batchSize: 256, threads: 1 });
  // node-llama-cpp adds this vocabulary's closing token, but not its opening one.
  const opening = model.tokens.bos === null ? [] : [model.tokens.bos];
  return async (text: string): Promise<readonly number[]> => {
    // E5 was trained with this prefix.
    const tokens = model.tokenize(`query: ${text.normalize('NFKC').toLowerCase()}`);
    return (await context.getEmbeddingFor([...opening, ...tokens.slice(0, longestTokens)])).vector;
  };
}
