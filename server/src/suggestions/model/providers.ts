import type { Settings } from '../../core/settings';
import type { InstructProvider, LabellerProvider } from './languageModel.types';
import { localProvider } from './localProvider';
import { instructModel, sentenceModel } from './modelNames';
import { serverProvider } from './serverProvider';

export function instructProvider(settings: Settings): InstructProvider | undefined {
  const { LANGUAGE_MODEL: name, LANGUAGE_SERVER_URL: address, LANGUAGE_SERVER_KEY: key } = settings;
  if (name === 'off') return undefined;
  return address
    ? serverProvider(address, key, name)
    : localProvider('language', name ?? instructModel, settings.MODEL_DIR);
}

export function labellerProvider(settings: Settings): LabellerProvider | undefined {
  // Turning the language model off turns both off, unless this one is named.
  const name = settings.SENTENCE_MODEL ?? (settings.LANGUAGE_MODEL === 'off' ? 'off' : sentenceModel);
  return name === 'off' ? undefined : localProvider('labeller', name, settings.MODEL_DIR);
}
