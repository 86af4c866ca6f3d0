import { join } from 'node:path';
import { execa } from 'execa';
import { phrasesOf } from '../phrases';
import type { Speak, VoiceEntry } from './engine';

/** Where the wanted accent is not the one that carries the language's plain code. */
const accents: Record<string, string> = {
  'en-us': 'en-US',
  'en-gb': 'en-GB',
  'fr-fr': 'fr',
  'pt-br': 'pt-BR',
  cmn: 'zh',
};

/** The id that a language's voice has, or would have if it were installed. */
export const espeakVoiceFor = (language: string): string =>
  `espeak:${Object.keys(accents).find((code) => accents[code]?.split('-')[0] === language) ?? language}`;

/** One voice for each language of the installed eSpeak NG, American English first; none if it is missing. */
export async function espeakVoices(): Promise<VoiceEntry[]> {
  const { stdout = '' } = await execa('espeak-ng', ['--voices'], { reject: false });
  const codes = new Set([...stdout.matchAll(/^ *\d+ +(\S+)/gm)].map(([, code = '']) => code));
  // Its Japanese voice cannot read kanji.
  codes.delete('ja');
  return [...codes]
    .filter((code) => code in accents || code.length === 2)
    .sort((a, b) => Number(b === 'en-us') - Number(a === 'en-us'))
    .map((code) => ({ id: `espeak:${code}`, language: accents[code] ?? code }));
}

export const speakWithEspeak: Speak = async ({ text, voice, folder, signal }) => {
  const file = join(folder, 'espeak.wav');
  await execa('espeak-ng', ['-v', voice, '-s', '160', '-b', '1', '-w', file, '--stdin'], {
    // An empty line is a pause.
    input: phrasesOf(text, Infinity).join('\n\n'),
    cancelSignal: signal,
  });
  return [file];
};
