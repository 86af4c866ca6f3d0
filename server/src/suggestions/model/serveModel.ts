import { getEachMessage, sendMessage } from 'execa';
import type { ChildMessage } from './languageModel.types';
import { modelFile } from './modelFile';

const tell = (message: ChildMessage) => sendMessage(message as never);

/** The child's side of `localProvider`: gets the model that the arguments name, opens it, and answers questions. */
export async function serveModel<Question>(
  open: (file: string) => Promise<(question: Question) => Promise<unknown>>,
): Promise<void> {
  const [name = '', directory = ''] = process.argv.slice(2);
  // Also ends a download, which would otherwise outlive a killed server.
  process.on('disconnect', () => process.exit());
  const questions = getEachMessage();

  let toldPercent = -1;
  const file = await modelFile(name, directory, (share) => {
    const percent = Math.floor(share * 100);
    if (percent !== toldPercent) void tell({ progress: percent < 100 ? percent / 100 : null });
    toldPercent = percent;
  });
  await tell({ progress: null });
  const answer = await open(file);
  await tell({ ready: true });
  for await (const question of questions) await tell({ answer: await answer(question as Question) });
}
