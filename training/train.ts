import { appendFileSync, existsSync, readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { featuresOf } from '../core/src/suggestions/model/features';
import { readableScene, readPhrases } from '../core/src/suggestions/reading/readPhrases';
import { readSettings } from '../server/src/core/settings';
import { weightsPath } from '../server/src/suggestions/model/labeller/classify';
import { openEmbedder } from '../server/src/suggestions/model/labeller/embedder';
import { modelFile } from '../server/src/suggestions/model/modelFile';
import { sentenceModel } from '../server/src/suggestions/model/modelNames';
import { fitWeights, type Example } from './fitWeights';
import { labelledComments } from './labelledComments';

const { MODEL_DIR } = readSettings(process.env);
const embed = await openEmbedder(await modelFile(sentenceModel, MODEL_DIR));

// Embedding takes nearly all the time, so the results are kept beside the model.
const keptPath = join(MODEL_DIR, 'training-embeddings.jsonl');
const keptLines = existsSync(keptPath) ? readFileSync(keptPath, 'utf8').trim().split('\n') : [];
const kept = new Map(keptLines.map((line) => JSON.parse(line) as [string, number[]]));

const examples: Example[] = [];
for (const { labels, scene } of labelledComments()) {
  const embedding = kept.get(scene.text) ?? (await embed(scene.text));
  if (!kept.has(scene.text)) appendFileSync(keptPath, `${JSON.stringify([scene.text, embedding])}\n`);
  examples.push({ labels, embedding, features: featuresOf(readableScene(scene), readPhrases(scene)) });
}
writeFileSync(weightsPath, JSON.stringify(fitWeights(examples)));
console.log(`Fitted ${weightsPath} to ${examples.length} comments.`);
