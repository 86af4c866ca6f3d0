import type { Ask, Intent } from '../intent';
import { subjectOf } from '../reading/subjects';
import type { Scene } from '../scene';
import { editDistance, fold } from '../words/terms';
import { answerSchema, labelledAsks, remedies, type Answer } from './answer.schema';

/** A piece of a model's answer, and the probability that the model gave it. */
export interface AnswerToken {
  text: string;
  probability: number;
}

/** Below this, a small model is guessing, and a wrong card costs more than a missing one. */
const leastConfidence = { onTopic: 0.3, unprompted: 0.55, offTopic: 0.9 };

/** A guess needs less confidence where the comment names the thing that it would change. */
function neededFor(ask: Ask | undefined, scene: Scene): number {
  const subject = subjectOf(fold(scene.text), scene);
  const topic = subject === 'hint' ? 'text' : subject === 'shot' ? 'picture' : subject;
  if (!ask || topic === undefined || topic === 'unknown') return leastConfidence.unprompted;
  if (topic === ask.about) return leastConfidence.onTopic;
  const related = topic === 'picture' || (topic === 'voiceover' && ask.about === 'music');
  return related ? leastConfidence.unprompted : leastConfidence.offTopic;
}

/** How sure the model was of each entry of its list, the choice to add the entry included. */
function confidences(tokens: AnswerToken[]): number[] {
  const entries = [1];
  let json = '';
  for (const { text, probability } of tokens) {
    json += text;
    const outsideStrings = json.replace(/"(?:[^"\\]|\\.)*(?:"|$)/g, '').replace(/\{[^}]*(?:\}|$)/g, '');
    const index = outsideStrings.split(',').length - 1;
    if (!/^["}\s]*\]/.test(text)) entries[index] = (entries[index] ?? 1) * probability;
  }
  return entries;
}

/** New words must be the comment's own, or a respelling of the video's. A model may invent none. */
function wordedAsk(
  { in: about, old, new: words }: Exclude<Answer[number], string>,
  scene: Scene,
): Ask | undefined {
  const quoted = words.trim() !== '' && fold(scene.text).includes(fold(words));
  if (!old) return quoted ? { about, change: 'add', new: words } : undefined;
  const { texts, speech } = scene.timeline;
  const contents = about === 'text' ? texts.map(({ content }) => content) : speech.map(({ text }) => text);
  const exists = contents.some((content) => fold(content).includes(fold(old)));
  return exists && (quoted || editDistance(old, words) <= 2)
    ? { about, change: 'reword', old, new: words }
    : undefined;
}

const askOf = (label: string) => labelledAsks.get(remedies[label] ?? label);

function parseAnswer(tokens: AnswerToken[]): Answer | undefined {
  try {
    return answerSchema.parse(JSON.parse(tokens.map(({ text }) => text).join('')));
  } catch {
    return undefined;
  }
}

/** The intents that a model's answer gives. Entries that break the schema or invent words are dropped and counted. */
export function readAnswer(tokens: AnswerToken[], scene: Scene): { intents: Intent[]; droppedCount: number } {
  const answer = parseAnswer(tokens);
  if (!answer) return { intents: [], droppedCount: 1 };
  const sureOf = confidences(tokens);
  const asks = answer.flatMap((entry, index) => {
    const ask = typeof entry === 'string' ? askOf(entry) : wordedAsk(entry, scene);
    const asksNothing = typeof entry === 'string' && !ask;
    return asksNothing || (sureOf[index] ?? 1) < neededFor(ask, scene) ? [] : [ask];
  });
  const intents = asks.flatMap((ask) => (ask ? [{ ...ask, said: scene.text, named: scene.text }] : []));
  return { intents, droppedCount: asks.length - intents.length };
}
