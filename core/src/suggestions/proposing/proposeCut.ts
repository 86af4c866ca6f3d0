import type { Span } from '../../changes/carrySpan';
import { durationOf, placeClips } from '../../timeline/placement';
import type { Proposal } from '../agreement';
import type { Intent } from '../intent';
import type { Scene } from '../scene';
import { findClip } from '../targets/findClip';
import { momentOf } from '../targets/moment';
import { fold, terms } from '../words/terms';
import { isMoment, rangeIn, rightHere, theEnd, theStart, timesIn } from '../words/times';

const upTo = terms(
  '(?:everything|all|anything|nothing|part|bit) (?:[a-z]+ )?(?:before|up to|until)|up to|up until|(?:start|begin|open)s?(?: (?:it|the [a-z]+|things))? (?:right )?(?:here|at|from|on)',
  'まで|より前|以前|から(?:始|はじ|スタート|開始)',
);
const onward = terms(
  '(?:everything|all|anything|nothing|part|bit) (?:[a-z]+ )?(?:after|from|past)|onwards?|the rest|to the end|after this|(?:end|finish|stop)s?(?: (?:it|the [a-z]+|things))? (?:right )?(?:here|at|on)',
  '以降|から(?:先|後|最後|ラスト|終わり)|より後|この後|で終',
);
const justBefore = terms('previous|before|leading up|up to', '直前|手前');
const aShot = terms('shot|clip|scene', 'シーン|クリップ|場面|のカット');

function statedRange(words: string, intent: Intent, scene: Scene): Span | undefined {
  const durationMs = durationOf(scene.timeline);
  const range = rangeIn(words, true);
  if (range) return range;
  const times = timesIn(words);
  const moment = times.find((each) => isMoment(each, words) || / to $/.test(words.slice(0, each.start)));
  const length = times.find((each) => each !== moment && !isMoment(each, words));
  // "Three seconds from 0:18".
  if (moment && length && !theEnd.test(words) && !theStart.test(words))
    return justBefore.test(words)
      ? { startMs: moment.ms - length.ms, endMs: moment.ms }
      : { startMs: moment.ms, endMs: moment.ms + length.ms };
  const [time] = times;
  const here = scene.timeMs;

  if (time && time !== moment) {
    const clip = aShot.test(words) ? findClip(intent, scene) : undefined;
    const { startMs, endMs } = clip ?? { startMs: 0, endMs: durationMs };
    if (terms('max(?:imum)?|at most|down to|no longer than|limit', '以内|に収め').test(fold(scene.text)))
      return { startMs: time.ms, endMs: durationMs };
    if (terms('(?:either|each) side', '前後').test(words))
      return { startMs: here - time.ms, endMs: here + time.ms };
    if (theEnd.test(words)) return { startMs: endMs - time.ms, endMs };
    if (theStart.test(words)) return { startMs, endMs: startMs + time.ms };
    if (justBefore.test(words)) return { startMs: here - time.ms, endMs: here };
    return clip && !/next|here|ここ/.test(words)
      ? { startMs: endMs - time.ms, endMs }
      : { startMs: here, endMs: here + time.ms };
  }
  if (
    time &&
    rightHere.test(words) &&
    time.ms > here + 300 &&
    /\b(?:to|until|till|through)\b|まで/.test(words)
  )
    return { startMs: here, endMs: time.ms };
  if (terms('(?:to|until|till) the next (?:shot|clip|scene|cut)', '次の(?:カット|シーン)まで').test(words))
    return placeClips(scene.timeline).flatMap(({ endMs }) =>
      endMs > here ? { startMs: here, endMs } : [],
    )[0];
  if (aShot.test(words) && !/everything|全部/.test(words)) {
    const clip = findClip(intent, scene);
    if (clip && onward.test(words)) return { startMs: time?.ms ?? here, endMs: clip.endMs };
    return clip && upTo.test(words) ? { startMs: clip.startMs, endMs: time?.ms ?? here } : undefined;
  }
  if (onward.test(words)) return { startMs: time?.ms ?? here, endMs: durationMs };
  return upTo.test(words) ? { startMs: 0, endMs: time?.ms ?? here } : undefined;
}

/** In the times of the version that the comment is on. */
export function proposeCut(intent: Intent, scene: Scene): Proposal[] {
  const words = fold(scene.text);
  const marked = scene.endMs ? { startMs: scene.timeMs, endMs: scene.endMs } : undefined;
  const stated = statedRange(fold(intent.said), intent, scene) ?? marked ?? statedRange(words, intent, scene);
  const clip = findClip(intent, scene);
  const durationMs = durationOf(scene.timeline);
  const brief =
    terms(
      'pause|silence|gap|dead air|u+m+|stumble|cough|breath|blink|moment|hesitation|glitch|flash',
      '無音|沈黙|言い間違|噛ん|の間',
    ).test(words) && !aShot.test(words);
  const tightens = terms(
    'a (?:little|bit|touch)|slightly|tighten|down|shorter|shorten',
    '少し|ちょっと|短く',
  ).test(fold(intent.said));
  const momentMs = momentOf(intent, scene);
  const guess =
    clip &&
    (brief
      ? {
          startMs: Math.max(clip.startMs, momentMs - 500),
          endMs: Math.min(clip.endMs, momentMs + 1000),
        }
      : tightens
        ? {
            startMs: clip.endMs - Math.min(1500, Math.round((clip.endMs - clip.startMs) / 3)),
            endMs: clip.endMs,
          }
        : clip);
  const span = stated ?? guess;
  if (!span) return [];
  const value = { startMs: Math.max(0, span.startMs), endMs: Math.min(durationMs, span.endMs) };
  return [{ patch: { op: 'cut', targetId: 'clips', field: 'clips', value }, exact: stated !== undefined }];
}
