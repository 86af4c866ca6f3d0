import { stat } from 'node:fs/promises';
import { join } from 'node:path';
import type { JobRun } from '../data/jobs';
import { inScratchFolder } from '../media/assetFiles';
import { findAsset, serverFailure, settleAsset } from '../media/assetRecords';
import { probeMedia } from '../media/probe';
import type { Services } from '../services';
import { SpeechRefusal, type Speak } from './engines/engine';
import { espeakVoiceFor } from './engines/espeak';
import { joinSpeech } from './joinSpeech';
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
      await joinSpeech(await speak({ text, voice: name, folder, signal }), output, signal);
      const { size: sizeBytes } = await stat(output);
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
    if (refused || run.givesUpOn(error))
      await settleAsset(services, db, assetId, { status: 'failed', failure });
    if (!refused) throw error;
  }
}
