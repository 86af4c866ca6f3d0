import { existsSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { readSettings } from '../../src/core/settings';
import { fetchFiles } from '../../src/suggestions/model/modelFile';
import { ggufValue, readSafetensors, writeGguf } from '../../src/suggestions/model/writeGguf';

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

/** llama.cpp wants vectors in float32, and the two halves of each rotated head interleaved. */
function repacked(tensor, headRows) {
  const { name, shape, bytes } = tensor;
  if (shape.length === 1) {
    const widened = Uint32Array.from({ length: shape[0] }, (_, index) => bytes.readUInt16LE(2 * index) << 16);
    return { ...tensor, dtype: 'F32', bytes: Buffer.from(widened.buffer) };
  }
  if (!/attn_[qk]\./.test(name)) return tensor;
  const rowBytes = 2 * shape[1];
  const rows = Array.from({ length: shape[0] }, (_, row) => {
    const within = row % headRows;
    const from = (row - within + (within % 2) * (headRows / 2) + Math.floor(within / 2)) * rowBytes;
    return bytes.subarray(from, from + rowBytes);
  });
  return { ...tensor, bytes: Buffer.concat(rows) };
}

/** A real instruct model that is small enough for tests, as a GGUF file made from its publisher's weights. */
export async function smolLm() {
  const folder = join(readSettings({ MODEL_DIR: process.env.MODEL_DIR }).MODEL_DIR, `SmolLM2-135M-Instruct`);
  const path = `${folder}.gguf`;
  if (existsSync(path)) return path;
  const names = ['config.json', 'tokenizer.json', 'tokenizer_config.json'];
  await fetchFiles(`HuggingFaceTB/SmolLM2-135M-Instruct`, [...names, 'model.safetensors'], folder);
  const [config, tokenizer, chat] = names.map((name) => JSON.parse(readFileSync(join(folder, name), 'utf8')));
  const tokens = Object.entries(tokenizer.model.vocab).sort(([, a], [, b]) => a - b);
  const { count, float, flag, text, texts, integers } = ggufValue;
  const metadata = {
    'general.architecture': text('llama'),
    'llama.block_count': count(config.num_hidden_layers),
    'llama.context_length': count(config.max_position_embeddings),
    'llama.embedding_length': count(config.hidden_size),
    'llama.feed_forward_length': count(config.intermediate_size),
    'llama.attention.head_count': count(config.num_attention_heads),
    'llama.attention.head_count_kv': count(config.num_key_value_heads),
    'llama.attention.layer_norm_rms_epsilon': float(config.rms_norm_eps),
    'llama.rope.freq_base': float(config.rope_theta),
    'tokenizer.ggml.model': text('gpt2'),
    'tokenizer.ggml.pre': text('smollm'),
    'tokenizer.ggml.tokens': texts(tokens.map(([token]) => token)),
    'tokenizer.ggml.token_type': integers(
      tokens.map(([, id]) => (id < tokenizer.added_tokens.length ? 3 : 1)),
    ),
    'tokenizer.ggml.merges': texts(tokenizer.model.merges),
    'tokenizer.ggml.bos_token_id': count(config.bos_token_id),
    'tokenizer.ggml.eos_token_id': count(config.eos_token_id),
    'tokenizer.ggml.add_bos_token': flag(false),
    'tokenizer.chat_template': text(chat.chat_template),
  };
  const tensors = readSafetensors(readFileSync(join(folder, 'model.safetensors')), tensorNames);
  await writeGguf(
    path,
    metadata,
    tensors.map((tensor) => repacked(tensor, config.hidden_size / config.num_attention_heads)),
  );
  return path;
}
