import { textsInView } from '../scene';
import { colorDistance, colorsIn } from '../words/colors';
import { alike } from '../words/likeness';
import { fold, terms } from '../words/terms';
import { asking } from '../words/tone';
import { plainness, requested, type Reading, type Statement } from './statement';

const blendsIn = terms(
  'blends?|disappears into|(?:gets?|is) lost|faint|washed out|invisible',
  '溶け込|同化|埋もれ|馴染|なじん|沈ん|薄(?:い|く|すぎ)',
);
const anotherColor = /(?:different|another|change the|other) colou?r|contrast|色を変え|別の色|違う色/;
const recoloring = terms('change|turn|switch|swap|use|go|do|put|set|recolou?r|paint|better|in|look');

/** The color that is asked for, as against one that picks out a text or is complained of. */
function wantedColor({ cue, scene }: Statement): string | undefined {
  if (/black (?:and|&) white/.test(cue)) return undefined;
  const wanted = colorsIn(cue).filter(({ start, end, text, hex }) => {
    const [before, after] = [cue.slice(0, start), cue.slice(end)];
    if (/[#\d]/.test(text)) return true;
    if (/[ぁ-鿿]/.test(text))
      return /^(?:系|っぽい色|い色|の?文字|字|抜き)?(?:に|へ|で(?!す|は)|く(?!て)|が[い良]|の(?:方|ほう)|とか|など|は(?:どう|いかが)|$)/.test(
        after,
      );
    const complainedOf =
      /\b(?:from|not|of|than|on|against|over|too|keep (?:it|the [a-z]+)|(?:is|are|(?:is|are)n'?t|it'?s|looks?|seems?)(?: (?!be|in|to)[a-z]+)?)(?: the| that)? $/.test(
        before,
      ) && !/\bbrand\b/.test(before);
    const describes =
      after.startsWith("'s") ||
      /^ (?:on|is|reads|disappears|isn'?t|doesn'?t|background|box|outline|border|looks|feels)\b(?! better)/.test(
        after,
      );
    const isShown = textsInView(scene).some(({ color }) => colorDistance(color, hex) < 0.15);
    const picksOut =
      isShown &&
      (/\b(?:the|that|this) $/.test(before) ||
        /^ (?!instead|please|would|like|to|too|so|as|for)[a-z§]/.test(after)) &&
      !/\b(?:to|use|try|match)\b/.test(before);
    return (
      !complainedOf &&
      !describes &&
      !picksOut &&
      (asking.test(cue) || recoloring.test(cue) || cue.split(' ').length <= 4)
    );
  });
  const color = wanted.find(({ text }) => text.startsWith('#')) ?? wanted.at(-1);
  return (
    color &&
    (/(?:dark|deep|light|pale)(?:er)? $|(?:濃い|薄い|淡い)$/.exec(cue.slice(0, color.start))?.[0] ?? '') +
      (/\d/.test(color.text) ? color.hex : color.text)
  );
}

/** A request about a text's color. An empty `to` leaves the choice to the later steps. */
export function readColor(statement: Statement): Reading | undefined {
  const { cue, subject, scene } = statement;
  const color = wantedColor(statement);
  if (color) return requested({ about: 'text', change: 'color', to: color });
  const ask = { about: 'text', change: 'color', to: '' } as const;
  if (
    alike.test(cue) &&
    (/colou?r|色/.test(cue) ||
      (colorsIn(fold(scene.text)).length > 0 && !/size|time|サイズ|大きさ/.test(cue)))
  )
    return requested(ask);
  if (subject !== 'text') return undefined;
  if (anotherColor.test(cue)) return { ask, plainness: plainness.complaint };
  return blendsIn.test(cue) ? { ask, plainness: plainness.symptom } : undefined;
}
