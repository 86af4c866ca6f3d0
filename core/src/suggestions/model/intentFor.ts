import type { Ask, Intent, Place } from '../intent';
import { labelOf } from '../labels';
import type { PhraseReading } from '../reading/readPhrases';
import { textsInView, type Scene } from '../scene';
import { readDrawing } from '../targets/drawing';
import { colorDistance, colorsIn } from '../words/colors';
import { alike } from '../words/likeness';
import { fold } from '../words/terms';
import type { Request } from './chooseLabels';
import type { Models } from './models.types';
import { wordedIntent } from './wordedIntent';

const isOnScreen = (hex: string | undefined, scene: Scene) =>
  hex !== undefined && textsInView(scene).some(({ color }) => colorDistance(color, hex) < 0.15);

/** The last color named that is not on screen already, since one that is names the text or the complaint. */
function wishedColor(scene: Scene): string {
  const words = fold(scene.text);
  const named = colorsIn(words).filter(({ start }) => !/\b(?:not|than|of) $/.test(words.slice(0, start)));
  const fresh = named.filter(({ hex }) => !isOnScreen(hex, scene));
  const color = fresh.at(-1) ?? (alike.test(words) ? undefined : named.at(-1));
  return color && /\d/.test(color.text) ? color.hex : (color?.text ?? '');
}

/** No label names a corner, so "left" and "bottom" both agree with "bottom left". */
const isCornerOn = (intent: Intent, label: string) =>
  intent.change === 'move' && intent.to.split(' ').some((side) => label === `text move ${side}`);

/** Fills a label in. There may be none, if it needs words that cannot be had, and several, for several targets. */
export async function intentFor(
  { label, ...words }: Request,
  scene: Scene,
  phrases: PhraseReading,
  models: Models,
): Promise<Intent[]> {
  const read = phrases.intents.filter((intent) => labelOf(intent) === label || isCornerOn(intent, label));
  const [about, change] = label.split(/ (.*)/);
  if (change === 'reword' || change === 'add')
    return wordedIntent({ about: about as 'text', change, ...words }, scene, phrases, models);
  if (label === 'text color') {
    const usable = read.filter((intent) => 'to' in intent && !isOnScreen(colorsIn(intent.to)[0]?.hex, scene));
    return usable.length > 0
      ? usable
      : [{ about: 'text', change: 'color', to: wishedColor(scene), ...words }];
  }
  if (read.length > 0) return read;
  if (!change?.startsWith('move')) return [{ ...({ about, change } as Ask), ...words }];
  const { destination, marked } = readDrawing(scene);
  const to = destination && marked.length > 0 ? 'as drawn' : (change.slice('move '.length) as Place);
  return [{ about: 'text', change: 'move', to, ...words }];
}
