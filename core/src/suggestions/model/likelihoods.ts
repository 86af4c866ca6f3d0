import { labelOf, labels, noEditLabels } from '../labels';
import { readPhrases, type PhraseReading } from '../reading/readPhrases';
import type { Scene } from '../scene';
import { featuresOf } from './features';
import { fitToScene } from './fitToScene';
import { remedies } from './labelPrompt';
import type { Labelling, Models, Shares } from './models.types';
import { reweighed } from './shares';
import { readAnswer } from './tasks';

/** How many times likelier a label becomes when the instruct model is sure of it. */
const voteWeight = 4;
/** Real comments are plainer than the training ones, so the phrase reader is right more often than the labeller learned. */
const readerTrust = 3;
const longestQuestion = 300;

/** Without the labeller, the phrase reader is believed, and what it could not read is open. */
function readerAlone({ intents, unread }: PhraseReading): Labelling {
  const found = intents.length > 0 ? intents.map(labelOf) : ['none question'];
  const even = Object.fromEntries(labels.map((label) => [label, 1]));
  return {
    shares: reweighed(even, (label) => (unread ? 1 : Number(found.includes(label)))),
    several: Number(intents.length > 1),
  };
}

export async function likelihoods(scene: Scene, { label }: Models): Promise<Labelling> {
  const phrases = readPhrases(scene);
  if (!label) return readerAlone(phrases);
  const { shares, several } = await label(scene.text, featuresOf(scene, phrases));
  const [fit, read] = [fitToScene(scene), phrases.isContent ? noEditLabels : phrases.intents.map(labelOf)];
  return {
    shares: reweighed(shares, (each) => fit(each) * (read.includes(each) ? readerTrust : 1)),
    several,
  };
}

/** The shares after the instruct model's vote, or nothing if its answer broke the schema. */
export async function withVote(shares: Shares, scene: Scene, { ask, label: labeller }: Models) {
  if (!ask) return shares;
  const vote = readAnswer('label', await ask('label', [...scene.text].slice(0, longestQuestion).join('')));
  if (!vote) return undefined;
  const voted = remedies[vote.answer] ?? vote.answer;
  const agrees = (label: string) => label === voted || (label.startsWith('none') && voted.startsWith('none'));
  // Alone, it must outweigh all the other labels together.
  const weight = labeller ? voteWeight : labels.length * 1.5;
  return reweighed(shares, (label) => (agrees(label) ? 1 + weight * vote.confidence : 1));
}
