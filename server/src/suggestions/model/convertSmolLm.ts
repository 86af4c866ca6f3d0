import { open, readFile, rename, type FileHandle } from 'node:fs/promises';
import { join } from 'node:path';
import { z } from 'zod';
import { ggufHeader, ggufTensor, ggufValue, padded } from './ggufFormat';

export const publishedFiles = ['config.json', 'tokenizer.json', 'tokenizer_config.json', 'model.safetensors'];

const configSchema = z.object({
  model_type: z.literal('llama'),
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
});
type Config = z.infer<typeof configSchema>;

const tokenizerSchema = z.object({
  added_tokens: z.array(z.object({ id: z.int() })),
  model: z.object({ vocab: z.record(z.string(), z.int()), merges: z.array(z.string()) }),
});
const tensorSchema = z.object({
  dtype: z.literal('BF16'),
  shape: z.array(z.int()),
  data_offsets: z.tuple([z.int(), z.int()]),
});

const renamedParts = Object.entries({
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
});

async function readMetadata(folder: string) {
  const json = async (name: string): Promise<unknown> =>
    JSON.parse(await readFile(join(folder, name), 'utf8'));
  const config = configSchema.parse(await json('config.json'));
  const { model, added_tokens: special } = tokenizerSchema.parse(await json('tokenizer.json'));
  const chat = z.object({ chat_template: z.string() }).parse(await json('tokenizer_config.json'));
  const tokens = Object.entries(model.vocab).sort(([, a], [, b]) => a - b);
  const [normal, control] = [1, 3];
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
      tokens.map(([, id]) => (special.some((token) => token.id === id) ? control : normal)),
    ),
    'tokenizer.ggml.merges': texts(model.merges),
    'tokenizer.ggml.bos_token_id': count(config.bos_token_id),
    'tokenizer.ggml.eos_token_id': count(config.eos_token_id),
    'tokenizer.ggml.add_bos_token': flag(false),
    'tokenizer.chat_template': text(chat.chat_template),
  };
  return { config, metadata };
}

async function readBytes(file: FileHandle, start: number, end: number) {
  const bytes = Buffer.alloc(end - start);
  const { bytesRead } = await file.read(bytes, 0, bytes.length, start);
  if (bytesRead < bytes.length) throw new Error('model.safetensors is incomplete');
  return bytes;
}

/** Transformers keeps the two halves of a rotated head apart; llama.cpp interleaves their rows. */
function sourceRow(row: number, name: string, config: Config) {
  if (!/attn_[qk]\./.test(name)) return row;
  const headRows = config.hidden_size / config.num_attention_heads;
  const within = row % headRows;
  return row - within + (within % 2) * (headRows / 2) + Math.floor(within / 2);
}

/** Turns the weights that SmolLM2's publisher ships into a file that llama.cpp runs, without Python. */
export async function convertSmolLm(folder: string, target: string): Promise<void> {
  const { config, metadata } = await readMetadata(folder);
  const partial = `${target}.${process.pid}.partial`;
  const [source, output] = [await open(join(folder, 'model.safetensors')), await open(partial, 'w')];
  try {
    const dataStart = 8 + Number((await readBytes(source, 0, 8)).readBigUInt64LE());
    const index: unknown = JSON.parse((await readBytes(source, 8, dataStart)).toString());
    const tensors = Object.entries(z.record(z.string(), z.unknown()).parse(index))
      .filter(([name]) => name !== '__metadata__')
      .map(([name, tensor]) => ({
        ...tensorSchema.parse(tensor),
        name: renamedParts.reduce((renamed, [from, to]) => renamed.replace(from, to), name),
      }));
    await output.appendFile(ggufHeader(metadata, tensors));
    for (const { name, shape, data_offsets: offsets } of tensors) {
      const halves = new Uint16Array(
        (await readBytes(source, dataStart + offsets[0], dataStart + offsets[1])).buffer,
      );
      // A bfloat16 is the upper half of a float32.
      const bits = new Uint32Array(halves.length);
      const width = shape.at(-1) ?? 1;
      for (let row = 0; row * width < bits.length; row++) {
        const from = sourceRow(row, name, config) * width;
        for (let i = 0; i < width; i++) bits[row * width + i] = (halves[from + i] ?? 0) << 16;
      }
      await output.appendFile(padded(ggufTensor(new Float32Array(bits.buffer), shape)));
    }
    await output.sync();
  } finally {
    await Promise.all([source.close(), output.close()]);
  }
  await rename(partial, target);
}
