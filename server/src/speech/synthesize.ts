import { stat } from 'node:fs/promises';
import { join } from 'node:path';
import type { JobRun } from '../data/jobs';
import { inScratchFolder } from '../media/assetFiles';
import { findAsset, serverFailure, settleAsset } from '../media/assetRecords';
import { guardedInput, runFfmpeg } from '../media/ffmpeg';
import { probeMedia } from '../media/probe';
import type { Services } from '../services';
import { SpeechRefusal, type Speak } from './engines/engine';
import { espeakVoiceFor } from './engines/espeak';
import { phrasesOf } from './phrases';
import type { Script } from './speechAssets';
import { canRead, languageOfText } from './textLanguage';
import { knownVoices } from './voices';

/** By the first part of a voice's id. */
type Engines = Record<string, Speak>;

async function engineFor(engines: Engines, { text, voice }: Script) {
  const [engine = '', name = ''] = voice.split(':');
  const entry = (await knownVoices()).find(({ id }) => id === voice);
  const speak = engines[engine];
  const language = languageOfText(text);
  if (!entry || !speak)
    throw voice === espeakVoiceFor(language)
      ? new SpeechRefusal('speech:language_missing', { language })
      : new SpeechRefusal('speech:voice_unknown', { voice });
  if (phrasesOf(text, Infinity).length === 0) throw new SpeechRefusal('speech:nothing_to_say');
  if (!canRead(entry.language, language)) throw new SpeechRefusal('speech:wrong_voice', { language });
  return { speak, name };
}

/** Joins the parts, cuts the engines' silence so that the voice starts on time, and evens out loudness among voices. */
function finish(parts: string[], output: string, signal: AbortSignal) {
  const trimStart = (seconds: number) =>
    `silenceremove=start_periods=1:start_threshold=-55dB:start_silence=${seconds}`;
  const trimmed = parts.map(
    (_, n) =>
      `[${n}]${trimStart(0.03)},areverse,${trimStart(0.08)},areverse${n < parts.length - 1 ? ',apad=pad_dur=0.3' : ''}[p${n}];`,
  );
  const joined = `${parts.map((_, n) => `[p${n}]`).join('')}concat=n=${parts.length}:v=0:a=1`;
  return runFfmpeg(
    [
      ...parts.flatMap(guardedInput),
      ...['-filter_complex', `${trimmed.join('')}${joined},loudnorm=I=-16:TP=-1.5:dual_mono=true`],
      ...['-ar', '48000', '-ac', '1', '-bitexact', output],
    ],
    { signal },
  );
}

export async function synthesize(
  services: Services,
  engines: Engines,
  assetId: string,
  run: JobRun,
): Promise<void> {
  const { db, storage } = services;
  const { signal } = run;
  const asset = await findAsset(db, assetId);
  if (!asset?.script || asset.status !== 'uploading') return;
  const { text } = asset.script;
  try {
    const { speak, name } = await engineFor(engines, asset.script);
    await inScratchFolder(services, async (folder) => {
      const output = join(folder, 'speech.wav');
      await finish(await speak({ text, voice: name, folder, signal }), output, signal);
      const { size: sizeBytes } = await stat(output);
      if (sizeBytes < 1000) throw new SpeechRefusal('speech:nothing_to_say');
      const facts = await probeMedia(output, 'audio', signal);
      await storage.moveIn(asset.storageKey, output);
      const { durationMs } = facts;
      await settleAsset(services, db, assetId, {
        status: 'ready',
        proxyStatus: 'ready',
        facts,
        durationMs,
        sizeBytes,
      });
    });
  } catch (error) {
    const refused = error instanceof SpeechRefusal;
    const failure = refused
      ? { key: error.key, values: error.values }
      : serverFailure(error, 'speech:not_made');
    if (refused || run.isLastAttempt) await settleAsset(services, db, assetId, { status: 'failed', failure });
    if (!refused) throw error;
  }
}
