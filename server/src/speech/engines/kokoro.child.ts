import { join } from 'node:path';
import { getEachMessage, sendMessage } from 'execa';
import { KokoroTTS, TextSplitterStream, type GenerateOptions } from 'kokoro-js';
import { halve, phrasesOf } from '../phrases';
import type { Utterance } from './engine';

const longestPhrase = 250;
/** The model drops what comes after this, and a short text of numbers can reach it. */
const mostPhonemes = 509;

const messages = getEachMessage();
const loading = KokoroTTS.from_pretrained(process.argv[2] ?? '', { dtype: 'fp32', device: 'cpu' });

async function say(
  phrase: string,
  { voice, folder }: Omit<Utterance, 'signal'>,
  files: string[],
): Promise<void> {
  const sentences = new TextSplitterStream();
  sentences.push(phrase);
  sentences.close();
  for await (const { text, phonemes, audio } of (await loading).stream(sentences, {
    voice,
  } as GenerateOptions)) {
    if (phonemes.length > mostPhonemes) {
      for (const half of halve(text)) await say(half, { text, voice, folder }, files);
      continue;
    }
    const file = join(folder, `${files.length}.wav`);
    await audio.save(file);
    files.push(file);
  }
}

// The loop, and with it this process, ends when the server does.
for await (const message of messages) {
  const utterance = message as Omit<Utterance, 'signal'>;
  const files: string[] = [];
  for (const phrase of phrasesOf(utterance.text, longestPhrase)) await say(phrase, utterance, files);
  await sendMessage(files);
}
