export const instructModel = 'hf:ibm-granite/granite-3.3-2b-instruct';

/** The labeller's weights were fitted to this model's embeddings, and to no other's. */
export const sentenceModel = 'hf:intfloat/multilingual-e5-base';

/** Too small to be of use, but enough to try a set-up with. */
export const tinyModel = 'hf:HuggingFaceTB/SmolLM2-135M-Instruct';
