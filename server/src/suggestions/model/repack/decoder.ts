import { join } from 'node:path';
import { z } from 'zod';
import { publishedTensors } from './publishedTensors';
import { readJson } from './readJson';
import { ggufValue, writeGguf, type Tensor } from './writeGguf';

const configSchema = z.object({
  model_type: z.enum(['granite', 'llama']),
  hidden_size: z.int(),
  intermediate_size: z.int(),
  max_position_embeddings: z.int(),
  num_attention_heads: z.int(),
  num_key_value_heads: z.int(),
  num_hidden_layers: z.int(),
  rms_norm_eps: z.number(),
  rope_theta: z.number(),
  bos_token_id: z.int(),
  eos_token_id: z.int(),
  attention_multiplier: z.number().optional(),
  embedding_multiplier: z.number().optional(),
  residual_multiplier: z.number().optional(),
  logits_scaling: z.number().optional(),
});
const tokenizerSchema = z.object({
  added_tokens: z.array(z.object({ id: z.int(), content: z.string() })),
  model: z.object({
    vocab: z.record(z.string(), z.int()),
    merges: z.array(z.string().or(z.array(z.string()).transform((pair) => pair.join(' ')))),
  }),
});

const tensorNames = {
  'model.embed_tokens': 'token_embd',
  'model.norm': 'output_norm',
  'model.layers': 'blk',
  input_layernorm: 'attn_norm',
  post_attention_layernorm: 'ffn_norm',
  'self_attn.q_proj': 'attn_q',
  'self_attn.k_proj': 'attn_k',
  'self_attn.v_proj': 'attn_v',
  'self_attn.o_proj': 'attn_output',
  'mlp.gate_proj': 'ffn_gate',
  'mlp.up_proj': 'ffn_up',
  'mlp.down_proj': 'ffn_down',
};
const tokenTypes = { normal: 1, control: 3 };

/** llama.cpp wants the two halves of each rotated head interleaved. */
function interleaved(tensor: Tensor, headRows: number): Tensor {
  const [rows = 0, width = 0] = tensor.shape;
  async function read() {
    const values = await tensor.read();
    const result = new Float32Array(values.length);
    for (let row = 0; row < rows; row++) {
      const within = row % headRows;
      const from = (row - within + (within % 2) * (headRows / 2) + Math.floor(within / 2)) * width;
      result.set(values.subarray(from, from + width), row * width);
    }
    return result;
  }
  return { ...tensor, read };
}

/** Repacks a chat model of the Llama or Granite layout. `preTokenizer` is llama.cpp's name for how it splits text. */
export async function repackDecoder(folder: string, weights: string[], preTokenizer: string, target: string) {
  const config = await readJson(folder, 'config.json', configSchema);
  const tokenizer = await readJson(folder, 'tokenizer.json', tokenizerSchema);
  const chat = await readJson(folder, 'tokenizer_config.json', z.object({ chat_template: z.string() }));
  const tokens: string[] = [];
  for (const [token, id] of Object.entries(tokenizer.model.vocab)) tokens[id] = token;
  for (const { id, content } of tokenizer.added_tokens) tokens[id] = content;
  const added = new Set(tokenizer.added_tokens.map(({ id }) => id));

  const { count, float, flag, text, texts, integers } = ggufValue;
  const scale = (value: number | undefined) => (value === undefined ? undefined : float(value));
  const layout = Object.entries({
    block_count: count(config.num_hidden_layers),
    context_length: count(config.max_position_embeddings),
    embedding_length: count(config.hidden_size),
    feed_forward_length: count(config.intermediate_size),
    'attention.head_count': count(config.num_attention_heads),
    'attention.head_count_kv': count(config.num_key_value_heads),
    'attention.layer_norm_rms_epsilon': float(config.rms_norm_eps),
    'rope.freq_base': float(config.rope_theta),
    'attention.scale': scale(config.attention_multiplier),
    embedding_scale: scale(config.embedding_multiplier),
    residual_scale: scale(config.residual_multiplier),
    logit_scale: scale(config.logits_scaling),
  }).flatMap(([key, value]) => (value ? [[`${config.model_type}.${key}`, value] as const] : []));
  const metadata = {
    'general.architecture': text(config.model_type),
    ...Object.fromEntries(layout),
    'tokenizer.ggml.model': text('gpt2'),
    'tokenizer.ggml.pre': text(preTokenizer),
    'tokenizer.ggml.tokens': texts(tokens),
    'tokenizer.ggml.token_type': integers(
      tokens.map((_, id) => tokenTypes[added.has(id) ? 'control' : 'normal']),
    ),
    'tokenizer.ggml.merges': texts(tokenizer.model.merges),
    'tokenizer.ggml.bos_token_id': count(config.bos_token_id),
    'tokenizer.ggml.eos_token_id': count(config.eos_token_id),
    'tokenizer.ggml.add_bos_token': flag(false),
    'tokenizer.chat_template': text(chat.chat_template),
  };
  const shards = await Promise.all(weights.map((file) => publishedTensors(join(folder, file), tensorNames)));
  const headRows = config.hidden_size / config.num_attention_heads;
  await writeGguf(
    target,
    metadata,
    shards.flat().map((tensor) => (/attn_[qk]\./.test(tensor.name) ? interleaved(tensor, headRows) : tensor)),
  );
}
