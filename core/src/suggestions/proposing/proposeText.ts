import { clamp } from '../../clamp';
import { addTitle } from '../../editing/items';
import { limits } from '../../limits';
import { durationOf } from '../../timeline/placement';
import type { TextItem } from '../../timeline/timeline.schema';
import type { Proposal } from '../agreement';
import type { IntentAbout } from '../intent';
import type { Patch } from '../patch.schema';
import { placeIn } from '../reading/placeIn';
import type { Scene } from '../scene';
import { readDrawing } from '../targets/drawing';
import { findLandmark } from '../targets/findTexts';
import { alike } from '../words/likeness';
import { wordsOf } from './wordsOf';
import { factorIn, percentIn, pointSizeIn, stepsIn } from '../words/amounts';
import { colorDistance, colorsIn, mixColors } from '../words/colors';
import { fold } from '../words/terms';
import { rangeIn, timesIn } from '../words/times';
import { placeText } from './placeText';
import { retime } from './retime';
import { reword } from './reword';

type TextIntent = IntentAbout<'text'>;

const [white, black, yellow] = ['#FFFFFF', '#000000', '#FFD60A'];

function resized(text: TextItem, bigger: boolean, said: string) {
  const [points, factor, percent] = [pointSizeIn(said, text.sizePt), factorIn(said), percentIn(said)];
  const growth = 1 + 0.28 * stepsIn(said);
  const byPercent =
    percent && (percent.level ? percent.share : 1 + (bigger ? percent.share : -percent.share));
  // In "10pt bigger" and "knock 10pt off", the points are a difference.
  const isStep = /(?:\bby |[+-])\d+ ?p|\d ?(?:pt|px|points?) (?:off|[a-z]+er|more|less)\b/.test(said);
  const stated = points && isStep ? text.sizePt + (bigger ? points : -points) : points;
  const sizePt = stated ?? text.sizePt * (byPercent ?? factor ?? (bigger ? growth : 1 / growth));
  const { min, max } = limits.textSizePt;
  return { value: clamp(Math.round(sizePt), min, max), exact: (points ?? factor ?? percent) !== undefined };
}

function recolored({ color }: TextItem, wanted: string) {
  const [named] = colorsIn(wanted);
  const shade = /dark|deep|濃/.test(wanted) ? black : /light|pale|薄|淡/.test(wanted) ? white : undefined;
  if (named) return { value: shade ? mixColors(named.hex, shade, 0.35) : named.hex, exact: true };
  if (shade === black) return { value: mixColors(color, black, 0.7), exact: false };
  return { value: colorDistance(color, white) < 0.1 ? yellow : white, exact: false };
}

export function proposeForText(intent: TextIntent, text: TextItem, scene: Scene): Proposal[] {
  const said = wordsOf(intent);
  const landmark = findLandmark(said, text, scene);
  const model = alike.test(said) ? landmark : undefined;
  const set = { op: 'set', targetId: text.id } as const;
  const one = (patch: Patch, exact: boolean) => [{ patch, exact }];
  switch (intent.change) {
    case 'add':
      return [];
    case 'remove':
      return one({ op: 'remove', targetId: text.id, field: 'texts', value: null }, true);
    case 'reword':
      return one({ ...set, field: 'content', value: reword(text.content, intent) }, true);
    case 'bigger':
    case 'smaller': {
      const { value, exact } = model
        ? { value: model.sizePt, exact: true }
        : resized(text, intent.change === 'bigger', said);
      return one({ ...set, field: 'sizePt', value }, exact);
    }
    case 'color': {
      const { value, exact } =
        model && !intent.to ? { value: model.color, exact: true } : recolored(text, fold(intent.to));
      return one({ ...set, field: 'color', value }, exact);
    }
    case 'move': {
      const { x = text.x, y = text.y } = placeText(intent.to, text, said, scene, landmark);
      const exact = !['up', 'down', 'left', 'right', 'inward', 'away'].includes(intent.to);
      if (x !== text.x && y !== text.y) return one({ ...set, field: 'position', value: { x, y } }, exact);
      return one(x === text.x ? { ...set, field: 'y', value: y } : { ...set, field: 'x', value: x }, exact);
    }
    default: {
      const {
        startMs = text.startMs,
        endMs = text.endMs,
        exact,
      } = retime(
        { change: intent.change, now: text, said, landmark: /than|より/.test(said) ? undefined : landmark },
        scene,
      );
      if (startMs !== text.startMs && endMs !== text.endMs)
        return one({ ...set, field: 'timing', value: { startMs, endMs } }, exact);
      return one(
        endMs === text.endMs
          ? { ...set, field: 'startMs', value: startMs }
          : { ...set, field: 'endMs', value: endMs },
        exact,
      );
    }
  }
}

/** When something new should begin: at a time that the words name, or else at the comment's own. */
export function startOfAddition(said: string, scene: Scene): number {
  const durationMs = durationOf(scene.timeline);
  const named = rangeIn(said)?.startMs ?? timesIn(said).find(({ clock }) => clock)?.ms;
  if (named !== undefined) return Math.min(named, durationMs - 200);
  if (/at the (?:very )?end|最後に|ラストに/.test(said) && scene.timeMs < durationMs - 6000)
    return Math.max(0, durationMs - 3000);
  return /at the (?:very )?(?:start|beginning)|最初に|冒頭に/.test(said) && scene.timeMs > 4000
    ? 0
    : Math.min(scene.timeMs, Math.max(0, durationMs - 1000));
}

export function proposeNewText(
  intent: Extract<TextIntent, { change: 'add' }>,
  scene: Scene,
  id: string,
): Proposal[] {
  const said = fold(intent.said);
  const plain = addTitle(scene.timeline, id, intent.new, startOfAddition(said, scene)).texts.find(
    (text) => text.id === id,
  );
  if (!plain) return [];
  const sized = {
    ...plain,
    sizePt: /small|tiny|小さ/.test(said) ? 48 : plain.content.length > 18 ? 64 : plain.sizePt,
  };
  const to = readDrawing(scene).destination
    ? 'as drawn'
    : placeIn(`put ${said.replace(/["'「」]|\s+(?=\s)/g, '').trim()}`, true)?.to;
  const span = rangeIn(said) ?? (scene.endMs ? { startMs: scene.timeMs, endMs: scene.endMs } : undefined);
  const value = {
    ...sized,
    ...span,
    ...(to && placeText(to, { ...sized, y: 0.5 }, said, scene, findLandmark(said, sized, scene))),
    color: colorsIn(said).at(-1)?.hex ?? plain.color,
  };
  return [{ patch: { op: 'add', targetId: id, field: 'texts', value }, exact: true }];
}
