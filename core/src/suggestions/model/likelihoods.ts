import { labelOf, labels } from '../labels';
import { readPhrases, type PhraseReading } from '../reading/readPhrases';
import { speechIsPlaying } from '../reading/subjects';
import { textsInView, type Scene } from '../scene';
import { readDrawing } from '../targets/drawing';
import { featuresOf } from './features';
import { remedies } from './labelPrompt';
import type { Labelling, Models, Shares } from './models.types';
import { reweighed } from './shares';
import { readAnswer } from './tasks';

/** How many times likelier a label becomes when the instruct model is sure of it. */
const voteWeight = 4;
/** Real comments are plainer than the training ones, so the phrase reader is right more often than the labeller learned. */
const readerTrust = 3;
const longestQuestion = 300;

/** The labeller knows only the words. The video and the drawing make some labels less likely, or impossible. */
function fitToScene(scene: Scene): (label: string) => number {
  const { music, speech, texts } = scene.timeline;
  const { marked, destination, crossedOut } = readDrawing(scene);
  const present: Record<string, number> = {
    music: music ? 1 : 0.3,
    voiceover: speech.length === 0 ? 0.05 : speechIsPlaying(scene) ? 2 : 0.5,
    text: texts.length === 0 ? 0.05 : marked.length > 0 ? 5 : textsInView(scene).length > 0 ? 1 : 0.5,
  };
  return (label) => {
    if (label.endsWith(' add')) return 1;
    const drawn = (destination && label.startsWith('text move')) || (crossedOut && label === 'text remove');
    return (present[label.split(' ')[0] ?? ''] ?? 1) * (drawn ? 6 : 1);
  };
}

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
  const [fit, read] = [fitToScene(scene), phrases.intents.map(labelOf)];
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
