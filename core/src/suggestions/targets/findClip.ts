import { frameAt } from '../../timeline/frames';
import { clipAtFrame, placeClips, type PlacedClip } from '../../timeline/placement';
import type { Intent } from '../intent';
import type { Scene } from '../scene';
import { fold, terms } from '../words/terms';
import { momentOf } from './moment';

const ordinals = ['first|1st|opening', 'second|2nd', 'third|3rd', 'fourth|4th', 'fifth|5th'];
const shot = '(?:shot|clip|scene)';
const japaneseShot = 'の(?:シーン|カット|クリップ|場面|映像)';

/** The clip that the words name, as in "the last shot", or else the one that was playing. */
export function findClip(intent: Intent, scene: Scene): PlacedClip | undefined {
  const placed = placeClips(scene.timeline);
  const words = fold(`${intent.named} ${intent.said}`).replace(
    /\b(?:than|match(?:es)?|compared|like the|as the)\b.*|^.*(?:より|比べ|合わせ)/,
    '',
  );
  const playing = clipAtFrame(placed, frameAt(momentOf(intent, scene), scene.timeline.canvas.fps));
  const names = (english: string, japanese: string) =>
    terms(`the (?:${english}) ${shot}`, `(?:${japanese})${japaneseShot}`).test(words);
  if (names('last|final|closing', '最後|ラスト')) return placed.at(-1);
  if (names('next', '次')) return placed[(playing?.index ?? 0) + 1];
  const index = ordinals.findIndex((ordinal, at) =>
    names(ordinal, `${at + 1}(?:つ|番)目${at === 0 ? '|最初|冒頭' : ''}`),
  );
  return index >= 0 ? placed[index] : playing;
}
