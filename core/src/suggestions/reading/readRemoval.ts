import type { Ask } from '../intent';
import { textsInView } from '../scene';
import { qualities } from '../words/scales';
import { fold, terms } from '../words/terms';
import { namesStretch, rangeIn, rightHere, timesIn } from '../words/times';
import { cutting, muting, removing } from '../words/verbs';
import { isHeard, type Statement } from './statement';

const cut: Ask = { about: 'footage', change: 'cut' };
const bounding = terms(
  '(?:start|begin|end|finish|stop)(?: (?:it|the video|things))? (?:right )?(?:here|at|from|on this)',
  '(?:から|で)(?:始め|はじめ|スタート|開始|終わ[りらっ]|終了|終え)',
);
const byDegrees = terms(
  String.raw`a (?:bit|little|touch|notch)|slightly|down(?!$)|back|lower|half|\d+ ?%|volume|level|size|to the`,
  '少し|ちょっと',
);
const noise = terms('noises?|hum|hiss|wind|echo', 'ノイズ|雑音');

/** A request to take something out. `adjusts` means that the clause also asks for more or less, as "drop it down" does. */
export function readRemoval({ cue, subject, lent, scene }: Statement, adjusts: boolean): Ask | undefined {
  const takesOut = removing.test(cue) || cutting.test(cue);
  const stretch = namesStretch(fold(scene.text)) || rangeIn(cue, true) !== undefined;
  if (takesOut && stretch && (lent || subject === undefined || subject === 'shot' || subject === 'unknown')) {
    if (!(subject === 'text' && /\bit\b/.test(cue) && timesIn(cue).length > 0)) return cut;
  }

  if (isHeard(subject)) {
    // Noise cannot be taken out of a recording, only the whole sound.
    const denoises = subject === 'sound' && !lent && noise.test(cue) && !/audio|sound/.test(cue);
    const lowers = byDegrees.test(cue) || (adjusts && /\b(?:under|behind|when|while|so)\b|down$/.test(cue));
    return muting.test(cue) || (takesOut && !lowers && !denoises)
      ? { about: subject, change: 'remove' }
      : undefined;
  }
  if (muting.test(cue) && subject !== 'text' && !terms('colou?rs?|looks?|tones?|is|why').test(cue))
    return { about: 'sound', change: 'remove' };

  const ofText =
    subject === 'text' || (subject === 'hint' && !terms('part|bit|where', 'ところ|部分').test(cue));
  if (
    bounding.test(cue) &&
    !ofText &&
    subject !== 'foreign' &&
    (rightHere.test(cue) || timesIn(cue).length > 0)
  )
    return cut;
  if (!takesOut) return undefined;
  if (ofText) return adjusts || timesIn(cue).length > 0 ? undefined : { about: 'text', change: 'remove' };
  if (adjusts && (byDegrees.test(cue) || qualities.some(([, nouns]) => nouns.test(cue)))) return undefined;
  if (subject === 'foreign' || subject === 'unknown') return lent && cutting.test(cue) ? cut : undefined;
  if (subject !== undefined || cutting.test(cue)) return cut;
  if (textsInView(scene).length > 0) return { about: 'text', change: 'remove' };
  return terms('this|here', 'ここ|これ').test(cue) ? cut : undefined;
}
