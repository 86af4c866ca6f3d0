import { availableParallelism } from 'node:os';
import { openInstructModel } from './instructEngine';
import type { InstructQuestion } from './languageModel.types';
import { serveModel } from './serveModel';

// llama.cpp's threads wait for each other by spinning, so it crawls once ffmpeg takes a core that it counted on.
const threads = Math.min(8, Math.max(2, Math.floor(availableParallelism() / 2)), availableParallelism());

await serveModel(async (file) => {
  const answerTo = await openInstructModel(file, threads);
  return ({ task, question }: InstructQuestion) => answerTo[task](question);
});
