import { availableParallelism } from 'node:os';
import { getEachMessage, sendMessage } from 'execa';
import type { ChildMessage } from './languageModel.types';
import { loadEngine } from './loadEngine';
import { modelFile } from './modelFile';

const [name = '', directory = ''] = process.argv.slice(2);
const tell = (message: ChildMessage) => sendMessage(message as never);
// Also ends a download, which would otherwise outlive a killed server.
process.on('disconnect', () => process.exit());
const questions = getEachMessage();

// llama.cpp's threads wait for each other by spinning, so it crawls once ffmpeg takes a core that it counted on.
const threads = Math.min(8, Math.max(2, Math.floor(availableParallelism() / 2)), availableParallelism());

let toldPercent = -1;
const file = await modelFile(name, directory, (share) => {
  const percent = Math.floor(share * 100);
  if (percent !== toldPercent) void tell({ progress: percent / 100 });
  toldPercent = percent;
});
await tell({ progress: null });
const answer = await loadEngine(file, threads);
await tell({ ready: true });
for await (const question of questions) await tell({ tokens: await answer(question as string) });
