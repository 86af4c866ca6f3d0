import type { Settings } from '../../core/settings';
import type { Provider } from './languageModel.types';
import { localProvider } from './localProvider';
import { serverProvider } from './serverProvider';

/** In order of merit; the first that can be had is used. Both are under Apache-2.0, and read English and Japanese. */
const defaultModels =
  'hf:Qwen/Qwen3-4B-GGUF/Qwen3-4B-Q4_K_M.gguf,hf:sentence-transformers/paraphrase-multilingual-MiniLM-L12-v2';

export function providersOf(settings: Settings): Provider[] {
  const { LANGUAGE_MODEL: names, LANGUAGE_SERVER_URL: address, LANGUAGE_SERVER_KEY: key } = settings;
  if (names === 'off') return [];
  if (address) return [serverProvider(address, key, names)];
  return (names ?? defaultModels).split(/,(?=hf:)/).map((name) => localProvider(name, settings.MODEL_DIR));
}
