import { scales, type Pole, type Scale } from '../words/scales';
import { findAll, type Found } from '../words/terms';
import { plainness } from './statement';

export interface Leaning {
  scale: Scale;
  /** Toward the scale's upper end. */
  more: boolean;
  plainness: number;
  words: Found;
}

const hedges =
  '(?:(?:a|bit|little|lot|touch|tad|much|way|very|really|quite|super|nice|and|slightly|just|even|as|that|so|far|noticeably|turned|cranked) )*';

const attributive =
  /^ (?:(?:red|orange|yellow|green|blue|purple|pink|gr[ae]y)\b|(?:text|title|head|caption|price|letter|word))/;

/** Whether an adjective is asked for ("make it big"), or complained of ("so big"). */
function readState(cue: string, { start, end, text }: Found): { wanted: boolean; plainness: number } {
  const [before, after] = [cue.slice(0, start), cue.slice(end)];
  const follows = (words: string) => new RegExp(`\\b(?:${words}) ${hedges}$`).test(before);
  if (
    follows('too|overly|less') ||
    /すぎ|過ぎ|なくて/.test(text) ||
    (text.endsWith('くない') && /^(?:ですか|でしょう|$)/.test(after)) ||
    /n'?t (?:need|have) to be /.test(before) ||
    /(?:not|n'?t) .*\b(?:so|as|that|this) $/.test(before)
  )
    return { wanted: false, plainness: plainness.complaint };
  if (after.startsWith(' enough') || follows("not|[a-z]+n't|isnt") || /く(?:ない|ありません)$/.test(text))
    return { wanted: /not|n'?t|な|せん/.test(before + text), plainness: plainness.complaint };
  if (
    follows('more|be|go|nice and') ||
    (/\b(?:make|want|need|keep) (?!.*\b(?:is|are|looks?|it'?s)\b)/.test(before) &&
      /^(?: please)?$/.test(after))
  )
    return { wanted: true, plainness: plainness.request };
  return { wanted: false, plainness: plainness.description };
}

function readPole(cue: string, scale: Scale, more: boolean, { wish, state, symptom }: Pole): Leaning[] {
  const wishes = findAll(wish, cue)
    .filter(({ start }) => !/\bnot (?:any )?$/.test(cue.slice(0, start)))
    .map((words) => {
      // "The music is louder than her voice" describes, and "is louder possible?" asks.
      const before = cue.slice(0, words.start);
      const compares =
        cue.startsWith(' than', words.end) && !/\b(?:it|be|go|make|want|needs?)\b/.test(before);
      const describes =
        compares ||
        (/(?:er|^up|^down)$/.test(words.text) &&
          new RegExp(`.(?:\\b(?:is|are|was|looks?|seems?|feels?|sounds?|gets?)|'s) ${hedges}$`).test(
            before,
          ) &&
          !/\b(?:if|so (?:it|that|the)|until|sure|make)\b/.test(cue));
      return {
        scale,
        words,
        more: more !== describes,
        plainness: describes ? plainness.description : plainness.request,
      };
    });
  const states = (state ? findAll(state, cue) : []).flatMap((words) => {
    const [before, after] = [cue.slice(0, words.start), cue.slice(words.end)];
    if (/\bas $/.test(before) && after.startsWith(' as')) return [];
    // In "the small text" and "小さい文字", the adjective only says which one is meant.
    const picksOut =
      (attributive.test(after) && !/\b(?:too|so|want|need|make|use|more|less)\b/.test(before)) ||
      (/\b(?:the|that|this|those|a) $/.test(before) &&
        /^ (?!here|on|in|to|for|side|and)[a-z§]/.test(after)) ||
      (words.text.endsWith('い') && /^[一-鿿゠-ヿ](?<![気感印笑])/.test(after));
    const satisfied = after.startsWith(' enough') && !/not|n'?t/.test(before);
    if (picksOut || satisfied) return [];
    const read = readState(cue, words);
    return [{ scale, words, more: more === read.wanted, plainness: read.plainness }];
  });
  const symptoms = (symptom ? findAll(symptom, cue) : []).map((words) => ({
    scale,
    words,
    more,
    plainness: plainness.symptom,
  }));
  return [...wishes, ...states, ...symptoms];
}

/** Every scale that a clause's words could be about. The subject decides later which of them are meant. */
export function leaningsOf(cue: string): Leaning[] {
  const all = (Object.keys(scales) as Scale[]).flatMap((scale) => [
    ...readPole(cue, scale, true, scales[scale][0]),
    ...readPole(cue, scale, false, scales[scale][1]),
  ]);
  // "Up" means nothing of its own in "size it up", nor "more" in "more vivid".
  const belongsTo = ({ words }: Leaning, other: Leaning) =>
    other.scale !== 'level' &&
    other.words.start <= words.end + 1 &&
    other.words.end > words.start &&
    other.plainness > plainness.symptom;
  return all
    .filter(
      (leaning) =>
        leaning.scale !== 'level' ||
        !all.some(
          (other) =>
            belongsTo(leaning, other) &&
            (other.words.start <= leaning.words.start || /more|less/.test(leaning.words.text)),
        ),
    )
    .sort((a, b) => b.plainness - a.plainness);
}
