import type { Voice } from '@core/api/speech.routes';
import type { Language } from '@core/languages';
import { translator } from '../core/i18n';
import type { Database } from '../data/database';
import { readModelStates } from '../data/modelStates';
import type { Services } from '../services';
import type { VoiceEntry } from './engines/engine';
import { espeakVoiceFor, espeakVoices } from './engines/espeak';
import { kokoroVoices, obstacleTo } from './engines/kokoro';
import { findOpenJtalk, openJtalkVoice } from './engines/openJtalk';
import { languageOfText } from './textLanguage';

let systemVoices: VoiceEntry[] = [];

/** Every voice that is known, installed or not, best first. */
export async function knownVoices(): Promise<VoiceEntry[]> {
  if (systemVoices.length === 0) systemVoices = await espeakVoices();
  return [...kokoroVoices, openJtalkVoice, ...systemVoices];
}

export const isNatural = (voiceId: string): boolean => voiceId.startsWith('kokoro:');

/** Gives the function that turns `default` into the best installed voice for a text, and leaves other voices be. */
export async function voiceChooser(db: Database): Promise<(text: string, voice: string) => string> {
  const hasNatural = (await readModelStates(db)).speech.status === 'ready';
  const voices = (await knownVoices()).filter(({ id }) => hasNatural || !isNatural(id));
  return (text, voice) => {
    if (voice !== 'default') return voice;
    const wanted = languageOfText(text);
    // Naming the voice that is missing lets Retry succeed once it is installed.
    return voices.find(({ language }) => language.split('-')[0] === wanted)?.id ?? espeakVoiceFor(wanted);
  };
}

const languageName = (tag: string, inLanguage: string): string =>
  new Intl.DisplayNames(inLanguage, { type: 'language' }).of(tag) ?? tag;

function sampleText({ language, name }: VoiceEntry): string {
  if (name) return translator('en')('speech:sample_named', { name });
  if (language === 'ja') return translator('ja')('speech:sample');
  if (language.startsWith('en')) return translator('en')('speech:sample');
  return `${languageName(language, language)}: 1, 2, 3, 4, 5.`;
}

export async function listVoices({ db, settings }: Services, language: Language): Promise<Voice[]> {
  const t = translator(language);
  const model = (await readModelStates(db)).speech;
  const naturalHelp = obstacleTo(settings) ?? 'speech:natural_missing';

  return (await knownVoices()).map((voice) => {
    const natural = isNatural(voice.id);
    const isMissing = voice === openJtalkVoice && !findOpenJtalk();
    const status = natural ? model.status : isMissing ? 'unavailable' : 'ready';
    const spoken = languageName(voice.language, language);
    return {
      id: voice.id,
      name: voice.name ?? spoken,
      language: voice.language,
      description: [
        voice.name ? spoken : t('speech:system_voice'),
        voice.register && t(`speech:${voice.register}`),
      ]
        .filter(Boolean)
        .join(' · '),
      quality: natural ? 'natural' : 'basic',
      status,
      progress: status === 'loading' ? model.progress : null,
      help: status === 'unavailable' ? t(natural ? naturalHelp : 'speech:japanese_missing') : null,
      sampleText: sampleText(voice),
    };
  });
}
