import { join } from 'node:path';
import { z } from 'zod';
import { publishedTensors } from './publishedTensors';
import { readJson } from './readJson';
import { ggufValue, writeGguf, type Tensor } from './writeGguf';

const configSchema = z.object({
  model_type: z.literal('xlm-roberta'),
  hidden_size: z.int(),
  intermediate_size: z.int(),
  max_position_embeddings: z.int(),
  num_attention_heads: z.int(),
  num_hidden_layers: z.int(),
  layer_norm_eps: z.number(),
  type_vocab_size: z.int(),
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
const tokenTypes = { normal: 1, unknown: 2, control: 3 };
const meanPooling = 1;

/** RoBERTa counts positions from 2, and llama.cpp from 0. */
const unusedPositions = 2;

/** llama.cpp adds the two small tables to its input as they are, so they stay in float32. */
function asInputTable(tensor: Tensor): Tensor {
  const [rows = 0, width = 0] = tensor.shape;
  const skipped = tensor.name.startsWith('position') ? unusedPositions : 0;
  const read = async () => (await tensor.read()).slice(skipped * width);
  return { ...tensor, type: 'F32', shape: [rows - skipped, width], read };
}

/** Repacks a sentence model of the XLM-RoBERTa layout. */
export async function repackEncoder(folder: string, target: string): Promise<void> {
  const config = await readJson(folder, 'config.json', configSchema);
  const { vocab } = (await readJson(folder, 'tokenizer.json', tokenizerSchema)).model;
  const typeOf = (id: number) =>
    id === specialTokens.unknown ? 'unknown' : id < specialTokens.unknown ? 'control' : 'normal';

  const { count, float, flag, text, texts, integers, floats } = ggufValue;
  const metadata = {
    'general.architecture': text('bert'),
    'bert.block_count': count(config.num_hidden_layers),
    'bert.context_length': count(config.max_position_embeddings - unusedPositions),
    'bert.embedding_length': count(config.hidden_size),
    'bert.feed_forward_length': count(config.intermediate_size),
    'bert.attention.head_count': count(config.num_attention_heads),
    'bert.attention.layer_norm_epsilon': float(config.layer_norm_eps),
    'bert.attention.causal': flag(false),
    'bert.pooling_type': count(meanPooling),
    'tokenizer.ggml.model': text('t5'),
    'tokenizer.ggml.tokens': texts(vocab.map(([token]) => token)),
    'tokenizer.ggml.scores': floats(vocab.map(([, score]) => score)),
    'tokenizer.ggml.token_type': integers(vocab.map((_, id) => tokenTypes[typeOf(id)])),
    'tokenizer.ggml.token_type_count': count(config.type_vocab_size),
    'tokenizer.ggml.add_space_prefix': flag(true),
    'tokenizer.ggml.remove_extra_whitespaces': flag(true),
    'tokenizer.ggml.add_bos_token': flag(true),
    'tokenizer.ggml.add_eos_token': flag(true),
    ...Object.fromEntries(
      Object.entries(specialTokens).map(([name, id]) => [`tokenizer.ggml.${name}_token_id`, count(id)]),
    ),
  };
  const tensors = await publishedTensors(join(folder, 'model.safetensors'), tensorNames);
  await writeGguf(
    target,
    metadata,
    tensors.map((tensor) =>
      /^(?:position_embd|token_types)/.test(tensor.name) ? asInputTable(tensor) : tensor,
    ),
  );
}
