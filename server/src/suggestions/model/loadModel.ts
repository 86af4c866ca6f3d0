import { getLlama, LlamaLogLevel } from 'node-llama-cpp';

export async function loadModel(modelPath: string, maxThreads: number) {
  const llama = await getLlama({ gpu: false, build: 'never', maxThreads, logLevel: LlamaLogLevel.error });
  return llama.loadModel({ modelPath });
}
