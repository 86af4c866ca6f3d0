import type { AssetFailure } from '../../data/schema/media';

export interface VoiceEntry {
  /** The engine's name, a colon, and the engine's own name for the voice. Versions store it, so it never changes. */
  id: string;
  /** A BCP 47 tag. */
  language: string;
  /** A voice without a name goes by its language's. */
  name?: string;
  register?: 'female' | 'male';
}

export interface Utterance {
  text: string;
  /** The engine's own name for the voice. */
  voice: string;
  folder: string;
  signal: AbortSignal;
}

/** Writes WAV files into the folder, and gives their paths in the order in which they are said. */
export type Speak = (utterance: Utterance) => Promise<string[]>;

/** A failure that trying again at once would not mend, and whose words say what would. */
export class SpeechRefusal extends Error implements AssetFailure {
  constructor(
    readonly key: `speech:${string}`,
    readonly values: AssetFailure['values'] = {},
  ) {
    super(key);
  }
}
