import type { SpeechItem } from '../../timeline/timeline.schema';
import type { Intent } from '../intent';
import { gapTo, type Scene } from '../scene';
import { fold, terms } from '../words/terms';
import { theEnd, theStart } from '../words/times';
import { mentionWeight } from './mentions';
import { best, momentOf } from './moment';

/** Speech has no end in a timeline, so this guesses one from ordinary speaking rates. */
export const spokenRange = ({ text, startMs }: SpeechItem) => ({
  startMs,
  endMs: startMs + 500 + text.length * (/[ぁ-ヿ]/.test(text) ? 160 : 70),
});

export function findSpeech(intent: Intent, scene: Scene): SpeechItem[] {
  const { speech } = scene.timeline;
  const words = fold(intent.named);
  if (intent.change !== 'reword' && terms('all|both|altogether', '全部|すべて|全て').test(words))
    return speech;
  const old = intent.change === 'reword' ? fold(intent.old) : '';
  const timeMs = momentOf(intent, scene);
  return best(speech, (item) => {
    const atItsEnd =
      (theStart.test(words) && item === speech[0]) || (theEnd.test(words) && item === speech.at(-1));
    const quoted = mentionWeight(item.text, words) * 2 + (old && fold(item.text).includes(old) ? 10 : 0);
    return quoted + Number(atItsEnd) * 2 + 3 / (1 + gapTo(spokenRange(item), timeMs) / 3000);
  });
}
