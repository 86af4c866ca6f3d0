import type { Intent } from './intent';
import { chooseLabels } from './model/chooseLabels';
import { intentFor } from './model/intentFor';
import type { Models } from './model/models.types';
import { propose } from './proposing/propose';
import { readableScene, readPhrases } from './reading/readPhrases';
import type { Scene } from './scene';

export interface CommentReading {
  intents: Intent[];
  /** The comment asks for something that no card can do, perhaps beside things that one can. */
  beyondTools: boolean;
  /** Answers that broke their schema, and requests whose words could not be had. */
  droppedCount?: number;
}

/** The models decide what is asked for. The phrase reader is their first witness, and knows the details of what it found. */
export async function readComment(given: Scene, models: Models): Promise<CommentReading> {
  const phrases = readPhrases(given);
  if (phrases.refused) return phrases;
  const scene = readableScene(given);
  const { requests, runnerUp, beyondTools, isInvalid } = await chooseLabels(scene, phrases, models);
  const intents: Intent[] = [];
  let droppedCount = isInvalid ? 1 : 0;
  for (const request of requests) {
    const filled = await intentFor(request, scene, phrases, models);
    intents.push(...filled);
    if (filled.length === 0) droppedCount++;
  }
  const givesCards = (tried: Intent[]) =>
    propose(tried, scene, scene.timeline, () => 'new').proposals.length > 0;
  if (runnerUp && !givesCards(intents)) {
    const second = await intentFor(runnerUp, scene, phrases, models);
    if (givesCards(second)) return { intents: second, beyondTools };
  }
  // The models see only words, and beside an arrow those may be no more than "like so".
  const drawn = phrases.intents.filter((intent) => intent.change === 'move' && intent.to === 'as drawn');
  return { intents: requests.length === 0 && !beyondTools ? drawn : intents, beyondTools, droppedCount };
}
