import { existsSync, mkdirSync, writeFileSync } from 'node:fs';
import { homedir } from 'node:os';
import { dirname, join } from 'node:path';
import { createInterface } from 'node:readline/promises';
import { packageManager } from './packageManagers.js';
import { findChromium, onPath, postgresFolders } from './programs.js';
import { fail } from './run.js';

export const programs = {
  ffmpeg: { isThere: () => onPath('ffmpeg') && onPath('ffprobe'), apt: ['ffmpeg'], brew: ['ffmpeg'] },
  postgres: { isThere: () => postgresFolders().length > 0, apt: ['postgresql'], brew: ['postgresql@17'] },
  espeak: { isThere: () => onPath('espeak-ng'), apt: ['espeak-ng'], brew: ['espeak-ng'] },
  chromium: {
    isThere: findChromium,
    apt: ['chromium', 'fonts-liberation', 'fonts-noto-cjk'],
    brew: ['google-chrome'],
  },
};

const japaneseVoice = {
  isThere: () =>
    onPath('open_jtalk') && (packageManager?.name !== 'apt' || existsSync('/usr/share/hts-voice')),
  apt: ['open-jtalk', 'open-jtalk-mecab-naist-jdic', 'hts-voice-nitech-jp-atr503-m001'],
  brew: ['open-jtalk'],
  contrib: true,
};

async function agrees(question) {
  if (!process.stdin.isTTY) return true;
  const terminal = createInterface({ input: process.stdin, output: process.stdout });
  const answer = await terminal.question(`${question} [Y/n] `);
  terminal.close();
  return !/^n/i.test(answer.trim());
}

/** Returns what the user must do by hand, if anything. */
async function install(wanted, purpose, options = {}) {
  const packages = wanted
    .filter(({ isThere }) => !isThere())
    .flatMap((program) => program[packageManager?.name ?? 'apt']);
  if (packages.length === 0) return undefined;
  if (!packageManager) return `Install these with your system's package manager: ${packages.join(', ')}`;
  console.log(`${purpose} needs these system packages, from ${packageManager.name}: ${packages.join(', ')}`);
  if ((await agrees('Install them now?')) && packageManager.install(packages, options)) return undefined;
  return `To install them yourself, run:\n\n  ${packageManager.command(packages)}\n`;
}

export async function installPrograms(wanted) {
  const byHand = await install(wanted, 'Video Review Editing');
  if (byHand) fail(byHand);
}

/** The server runs without it, so a refusal or a failure is remembered and does not slow down later starts. */
export async function offerJapaneseVoice() {
  const offered = join(
    process.env.XDG_CACHE_HOME ?? join(homedir(), '.cache'),
    'video-review-editing/japanese-voice-offered',
  );
  if (existsSync(offered)) return;
  const byHand = await install([japaneseVoice], 'Reading Japanese aloud', japaneseVoice);
  if (!byHand) return;
  console.log(`${byHand}\nOn Debian the voice is in "contrib". Everything else works without it.`);
  mkdirSync(dirname(offered), { recursive: true });
  writeFileSync(offered, '');
}
