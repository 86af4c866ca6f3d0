import { instructModel, sentenceModel, tinyModel } from '../modelNames';
import { repackDecoder } from './decoder';
import { repackEncoder } from './encoder';

export interface PublishedModel {
  files: string[];
  repack: (folder: string, target: string) => Promise<void>;
}

const described = ['config.json', 'tokenizer.json', 'tokenizer_config.json'];
const decoder = (weights: string[], preTokenizer: string): PublishedModel => ({
  files: [...described, ...weights],
  repack: (folder, target) => repackDecoder(folder, weights, preTokenizer, target),
});

/** Models that are taken as their publishers' original weights, and repacked here at 8 bits for llama.cpp. */
export const publishedModels = new Map<string, PublishedModel>([
  [
    instructModel,
    decoder(['model-00001-of-00002.safetensors', 'model-00002-of-00002.safetensors'], 'refact'),
  ],
  [tinyModel, decoder(['model.safetensors'], 'smollm')],
  [sentenceModel, { files: [...described, 'model.safetensors'], repack: repackEncoder }],
]);
