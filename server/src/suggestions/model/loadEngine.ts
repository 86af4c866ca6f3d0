import { getLlama, LlamaLogLevel } from 'node-llama-cpp';
import { instructEngine } from './instructEngine';
import { sentenceEngine } from './sentenceEngine';

/** Loads a GGUF file, and gives the function that answers one question at a time. */
export async function loadEngine(modelPath: string, threads: number) {
  const llama = await getLlama({
    gpu: false,
    build: 'never',
    maxThreads: threads,
    logLevel: LlamaLogLevel.error,
  });
  const model = await llama.loadModel({ modelPath });
  const onlyEmbeds = String(model.fileInfo.metadata.general.architecture) === 'bert';
  return onlyEmbeds ? sentenceEngine(model) : instructEngine(model, threads);
}
