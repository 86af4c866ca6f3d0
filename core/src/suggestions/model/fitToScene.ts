import type { TextItem } from '../../timeline/timeline.schema';
import { speechIsPlaying } from '../reading/subjects';
import { textsInView, type Scene } from '../scene';
import { readDrawing } from '../targets/drawing';
import { findTexts } from '../targets/findTexts';

/** Where a text is already, a word for that place says which text is meant, or what is wrong. */
const isThere: Record<string, (text: TextItem) => boolean> = {
  'text move top': ({ y }) => y < 0.16,
  'text move up': ({ y }) => y < 0.13,
  'text move bottom': ({ y }) => y > 0.86,
  'text move down': ({ y }) => y > 0.92,
  'text move left': ({ x }) => x < 0.29,
  'text move right': ({ x }) => x > 0.71,
  'text move center': ({ x, y }) => x === 0.5 && Math.abs(y - 0.5) < 0.03,
};

/** The labeller knows only the words. This gives the factor by which the video and the drawing make a label likelier. */
export function fitToScene(scene: Scene): (label: string) => number {
  const { music, speech, texts } = scene.timeline;
  const { marked, destination, crossedOut } = readDrawing(scene);
  const [meant] = findTexts({ about: 'text', change: 'remove', said: scene.text, named: scene.text }, scene);
  const present: Record<string, number> = {
    music: music ? 1 : 0.3,
    voiceover: speech.length === 0 ? 0.05 : speechIsPlaying(scene) ? 1.5 : 0.5,
    text: texts.length === 0 ? 0.05 : marked.length > 0 ? 5 : textsInView(scene).length > 0 ? 1 : 0.5,
  };
  return (label) => {
    if (label.endsWith(' add')) return 1;
    const drawn = (destination && label.startsWith('text move')) || (crossedOut && label === 'text remove');
    const pointless = meant && isThere[label]?.(meant);
    return (present[label.split(' ')[0] ?? ''] ?? 1) * (drawn ? 6 : pointless ? 0.1 : 1);
  };
}
