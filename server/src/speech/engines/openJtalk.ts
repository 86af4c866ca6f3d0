import { existsSync } from 'node:fs';
import { join } from 'node:path';
import { execa } from 'execa';
import { phrasesOf } from '../phrases';
import { SpeechRefusal, type Speak, type VoiceEntry } from './engine';

export const openJtalkVoice: VoiceEntry = { id: 'open-jtalk:m001', language: 'ja', register: 'male' };

const voiceFile = 'nitech_jp_atr503_m001.htsvoice';
const installations = [
  {
    dictionary: '/var/lib/mecab/dic/open-jtalk/naist-jdic',
    voice: `/usr/share/hts-voice/nitech-jp-atr503-m001/${voiceFile}`,
  },
  ...['/opt/homebrew', '/usr/local', '/home/linuxbrew/.linuxbrew'].map((homebrew) => ({
    dictionary: `${homebrew}/opt/open-jtalk/dic`,
    voice: `${homebrew}/opt/open-jtalk/voice/m100/${voiceFile}`,
  })),
];

/** It reads one line, into a buffer of 1,024 bytes in which every character takes three. */
const longestPhrase = 200;

/** Looks each time, so that Retry works after installing it, without a restart. */
export const findOpenJtalk = () =>
  installations.find(({ dictionary, voice }) => existsSync(dictionary) && existsSync(voice));

export const speakWithOpenJtalk: Speak = async ({ text, folder, signal }) => {
  const installed = findOpenJtalk();
  if (!installed) throw new SpeechRefusal('speech:japanese_missing');
  const files: string[] = [];
  for (const input of phrasesOf(text, longestPhrase)) {
    const file = join(folder, `${files.length}.wav`);
    const { failed, code, stderr } = await execa(
      'open_jtalk',
      // Its peaks clip at the default gain.
      ['-x', installed.dictionary, '-m', installed.voice, '-g', '-6', '-ow', file],
      { input, cancelSignal: signal, reject: false },
    );
    if (code === 'ENOENT') throw new SpeechRefusal('speech:japanese_missing');
    if (failed && stderr.includes('No phoneme'))
      throw new SpeechRefusal('speech:unreadable_phrase', { phrase: input });
    if (failed) throw new Error(`open_jtalk failed: ${stderr}`);
    files.push(file);
  }
  return files;
};
