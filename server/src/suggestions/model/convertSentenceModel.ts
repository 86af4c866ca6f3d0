import { readFile } from 'node:fs/promises';
import { join } from 'node:path';
import { z } from 'zod';
import { ggufValue, readSafetensors, writeGguf } from './writeGguf';

export const publishedFiles = ['config.json', 'tokenizer.json', 'model.safetensors'];

const configSchema = z.object({
  model_type: z.literal('bert'),
  hidden_size: z.int(),
  intermediate_size: z.int(),
  max_position_embeddings: z.int(),
  num_attention_heads: z.int(),
  num_hidden_layers: z.int(),
  layer_norm_eps: z.number(),
  type_vocab_size: z.int(),
  vocab_size: z.int(),
});
const tokenizerSchema = z.object({
  model: z.object({ type: z.literal('Unigram'), vocab: z.array(z.tuple([z.string(), z.number()])) }),
});

const tensorNames = {
  'embeddings.word_embeddings': 'token_embd',
  'embeddings.position_embeddings': 'position_embd',
  'embeddings.token_type_embeddings': 'token_types',
  'embeddings.LayerNorm': 'token_embd_norm',
  'encoder.layer': 'blk',
  'attention.self.query': 'attn_q',
  'attention.self.key': 'attn_k',
  'attention.self.value': 'attn_v',
  'attention.output.dense': 'attn_output',
  'attention.output.LayerNorm': 'attn_output_norm',
  'intermediate.dense': 'ffn_up',
  'output.dense': 'ffn_down',
  'output.LayerNorm': 'layer_output_norm',
};

const specialTokens = { bos: 0, padding: 1, eos: 2, unknown: 3 };
const tokenTypes = { normal: 1, unknown: 2, control: 3, unused: 5 };
const meanPooling = 1;

/** Repacks a multilingual sentence-transformers model for llama.cpp, since its publisher ships no GGUF file. */
export async function convertSentenceModel(folder: string, target: string): Promise<void> {
  const json = async (name: string): Promise<unknown> =>
    JSON.parse(await readFile(join(folder, name), 'utf8'));
  const config = configSchema.parse(await json('config.json'));
  const { vocab } = tokenizerSchema.parse(await json('tokenizer.json')).model;
  // The embedding matrix has more rows than the tokenizer has tokens.
  const ids = Array.from({ length: config.vocab_size }, (_, id) => id);
  const typeOf = (id: number) =>
    id === specialTokens.unknown
      ? 'unknown'
      : id < specialTokens.unknown
        ? 'control'
        : id < vocab.length
          ? 'normal'
          : 'unused';

  const { count, float, flag, text, texts, integers, floats } = ggufValue;
  const metadata = {
    'general.architecture': text('bert'),
    'bert.block_count': count(config.num_hidden_layers),
    'bert.context_length': count(config.max_position_embeddings),
    'bert.embedding_length': count(config.hidden_size),
    'bert.feed_forward_length': count(config.intermediate_size),
    'bert.attention.head_count': count(config.num_attention_heads),
    'bert.attention.layer_norm_epsilon': float(config.layer_norm_eps),
    'bert.attention.causal': flag(false),
    'bert.pooling_type': count(meanPooling),
    'tokenizer.ggml.model': text('t5'),
    'tokenizer.ggml.tokens': texts(ids.map((id) => vocab[id]?.[0] ?? `[unused${id}]`)),
    'tokenizer.ggml.scores': floats(ids.map((id) => vocab[id]?.[1] ?? -1000)),
    'tokenizer.ggml.token_type': integers(ids.map((id) => tokenTypes[typeOf(id)])),
    'tokenizer.ggml.token_type_count': count(config.type_vocab_size),
    'tokenizer.ggml.add_space_prefix': flag(true),
    'tokenizer.ggml.remove_extra_whitespaces': flag(true),
    'tokenizer.ggml.add_bos_token': flag(true),
    'tokenizer.ggml.add_eos_token': flag(true),
    ...Object.fromEntries(
      Object.entries(specialTokens).map(([name, id]) => [`tokenizer.ggml.${name}_token_id`, count(id)]),
    ),
  };
  await writeGguf(
    target,
    metadata,
    readSafetensors(await readFile(join(folder, 'model.safetensors')), tensorNames),
  );
}
