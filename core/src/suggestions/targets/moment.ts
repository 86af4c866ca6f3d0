import { durationOf } from '../../timeline/placement';
import { isAboutTiming, type Intent } from '../intent';
import type { Scene } from '../scene';
import { fold } from '../words/terms';
import { timesIn } from '../words/times';

/** The moment that the words are about: one that they name, or else the comment's own. */
export function momentOf(intent: Intent, scene: Scene): number {
  const words = fold(`${intent.named} ${intent.said}`);
  const named = timesIn(words).find(
    ({ clock, start, end }) =>
      clock ||
      words.slice(0, start).endsWith(' at ') ||
      /^(?:あたり|付近|の|目|頃| mark| in)/.test(words.slice(end)),
  );
  return named && !isAboutTiming(intent) && named.ms <= durationOf(scene.timeline) ? named.ms : scene.timeMs;
}

/** The item with the highest score above 0, as a list of one or none. */
export const best = <Item>(items: Item[], score: (item: Item) => number): Item[] =>
  items
    .map((item) => ({ item, points: score(item) }))
    .filter(({ points }) => points > 0)
    .sort((a, b) => b.points - a.points)
    .slice(0, 1)
    .map(({ item }) => item);
