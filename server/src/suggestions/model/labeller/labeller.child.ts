import { readFile } from 'node:fs/promises';
import type { LabellerQuestion } from '../languageModel.types';
import { serveModel } from '../serveModel';
import { classify, weightsPath, type Weights } from './classify';
import { openEmbedder } from './embedder';

await serveModel(async (file) => {
  const weights = JSON.parse(await readFile(weightsPath, 'utf8')) as Weights;
  const embed = await openEmbedder(file);
  return async ({ text, features }: LabellerQuestion) => classify(weights, features, await embed(text));
});
