import type { Ask } from '../intent';
import type { Scene } from '../scene';
import type { Subject } from './subjects';

/** A clause with its subject, which another clause may have lent it. */
export interface Statement {
  cue: string;
  subject: Subject | undefined;
  lent: boolean;
  scene: Scene;
}

/** How plainly a clause asks. A plainer request overrules a vaguer one on the same thing. */
export const plainness = { symptom: 0, description: 1, complaint: 2, request: 3 };

export interface Reading {
  ask: Ask;
  plainness: number;
}

export const requested = (ask: Ask): Reading => ({ ask, plainness: plainness.request });

export const isHeard = (subject: string | undefined): subject is 'music' | 'sound' | 'voiceover' =>
  subject === 'music' || subject === 'sound' || subject === 'voiceover';
