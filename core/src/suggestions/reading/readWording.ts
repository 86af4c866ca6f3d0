import type { Ask } from '../intent';
import { textsInView, type Scene } from '../scene';
import { mentionWeight, piecesOf } from '../targets/mentions';
import { colorsIn } from '../words/colors';
import { foreignNouns, subjectNouns, textRoles } from '../words/nouns';
import { editDistance, findAll, fold, quotationsIn, terms, type Span } from '../words/terms';
import { timesIn } from '../words/times';
import { correctedValue, valueKinds } from '../words/values';
import { leaningsOf, plainness } from './leanings';
import { placeIn } from './placeIn';

export interface Wording {
  ask: Ask;
  /** Where the new words stand in the sentence. */
  span: Span;
}

const adding = terms(
  `add(?:ed|ing)?|insert|include|put|throw|stick|slap|overlay|append|mention|missing|(?:need|want|use|have|get|like) (?:an?|some|another)|(?:how|what) about an?`,
  '追加|入れ(?!替)|足し|加え|載せ|のせ|付け|つけ|出して|表示して|欲しい|ほしい(?<=がほしい)',
);
const replacing = terms(
  `change|replace|swap|switch|update|correct(?:ion|ed)?|fix|reword|rename|rewrite|rephrase|shorten|instead|rather than|should|meant|supposed|
   actually|wrong|incorrect|typo|mistake|(?:mis)?spel[a-z]+`,
  '変更|変え|修正|訂正|直し|差し替|正し|間違|誤|ではなく|じゃなく|→|->|=>',
);
const misspelling = terms(
  "typos?|(?:mis)?spel[a-z]+|missing an?|extra|two [a-z]'?s|double|letter|should (?:be|say|read)|it's|not",
  '\\*',
);

const beforeNewWords =
  /(?:\b(?:say|saying|reads?|reading|to|into|be|with|for|use|try|put|write|it'?s|is|spelled|spelt|called|about|maybe|like|just|simply|prefer|mean|meant|wording|(?:that|which) says|make it)|[:→=]|->|=>|正しくは|ではなく|じゃなくて?|[をは、])[,:]? ?$/;
const afterNewWords =
  /^,? ?(?:instead|not\b|rather|would|please|に|へ|で|が正|の(?:間違|誤|方|ほう)|と|だけ|$)/;

/** Frames around words that have no quotation marks. */
const frames = [
  /\b(?:should|must|to|could|can|it|please|instead|just|needs? to)(?: [a-z§]+){0,4}? (?:say|read(?! it| the| this| that| out| aloud))(?: that)?:? (?<words>.+)/,
  /\b(?:saying|that says|that reads|which says|reading|the words|spelled|spelt)(?: that)?:? (?<words>.+)/,
  /\b(?:change|replace|swap|switch|update|correct|rename|reword|rewrite|shorten|fix)\b.*? (?:to|with|for|into|as):? (?<words>.+)/,
  /\b(?:add|put|insert|include)\b.*?: (?<words>.+)/,
  /\b(?:add|put|insert|write)(?: the| a| some)?(?: text| caption| title)? (?<words>.+?)(?: as (?:a |an )?(?:text|caption|title)| on[ -]?screen| here| at the| to the|$)/,
  /(?:\b(?:should|must|meant to|supposed to|needs to) be|it'?s|it is|is called|[→]|->|=>):? ?(?<words>.+)/,
  /(?:^|[,:] )(?<words>[^,:]+),? (?:not|instead of|rather than) /,
  /(?:ではなく|じゃなくて?|でなく|正しくは)、?(?<words>.+?)(?:です|でした|に(?:し|変|修|直|訂)|でお願|が正|だ(?:と|よ)|$)/,
  /[をは]、?(?<words>[^をは、]+?)(?:[にへ](?:変更|変え|修正|訂正|直し|差し替)|の(?:間違|誤))/,
];
const afterthought =
  /,? (?:instead|not |rather than|please|pls|thanks|now\b|here\b|at the (?:end|start|top|bottom))|,| -+ | and (?:make|move|turn|also|then|the|it|can|put)\b| (?:because|so |since )/;

interface Item {
  about: 'text' | 'voiceover';
  content: string;
}

/** The items that a comment could be correcting, the likeliest first. */
function itemsOf(scene: Scene, spoken: boolean): Item[] {
  const { texts, speech } = scene.timeline;
  const heard = [...speech]
    .sort((a, b) => Math.abs(a.startMs - scene.timeMs) - Math.abs(b.startMs - scene.timeMs))
    .map(({ text }): Item => ({ about: 'voiceover', content: text }));
  const seen = [...new Set([...textsInView(scene), ...texts])].map(({ content }): Item => ({
    about: 'text',
    content,
  }));
  return spoken ? heard : [...seen, ...heard];
}

function quotedWords(folded: string, items: Item[]): Span | undefined {
  const fresh = quotationsIn(folded).filter(({ text, start, end }) => {
    const [before, after] = [folded.slice(0, start), folded.slice(end)];
    const known = items.some(({ content }) => fold(content).includes(text.slice(1, -1)));
    if (known)
      return (
        /(?:should|just|only) (?:say|read|be) $|(?:shorten|change|cut|trim)\b.* to (?:just )?$/.test(
          before,
        ) || /^だけ(?:に|で)/.test(after)
      );
    if (
      /(?:not|instead of|than) $/.test(before) ||
      /^(?:ではなく|じゃなく|の(?:文字|テロップ|部分)(?![をも]?(?:追加|入れ|足|加え|出)))/.test(after)
    )
      return false;
    return (
      adding.test(folded) ||
      beforeNewWords.test(before) ||
      (afterNewWords.test(after) && after !== '') ||
      (start === 0 && after === '')
    );
  });
  const last = fresh.at(-1);
  return last && { start: last.start + 1, end: last.end - 1 };
}

function framedWords(sentence: string, folded: string, items: Item[]): Span | undefined {
  for (const [index, frame] of frames.entries()) {
    const [start, limit] = new RegExp(frame, 'd').exec(folded)?.indices?.groups?.words ?? [];
    if (start === undefined) continue;
    const words = folded.slice(start, limit).split(afterthought)[0]?.trimEnd() ?? '';
    const typed = sentence.slice(start, start + words.length);
    const adjusts =
      leaningsOf(words).some((leaning) => leaning.plainness > plainness.symptom) ||
      colorsIn(words).length > 0 ||
      placeIn(`to ${words}`, true) !== undefined ||
      timesIn(words).length > 0;
    const vague =
      /^(?:something|some|anything|what|more|less|an? |the (?:same|other)|match|it\b|this\b|that\b|him|her\b|them|else|fine|ok)|何か|もの$/.test(
        words,
      ) || quotationsIn(words).length > 0;
    const named = /^[A-Z0-9]/.test(typed) && !(start === 0 && index > 1);
    const contrasts = oldWords(folded, { start, end: start + words.length }, items) !== undefined && !adjusts;
    if (
      words &&
      !vague &&
      (index < 2 ||
        index === 3 ||
        contrasts ||
        (named &&
          (!adjusts || /^\S+ [A-Z]/.test(typed)) &&
          (index < 5 || /should|must|meant|supposed|needs|>|→|called/.test(folded))) ||
        (index >= 7 && !adjusts) ||
        (index === 2 && !adjusts && /text|word|title|caption|line/.test(folded)))
    )
      return { start, end: start + words.length };
  }
  return undefined;
}

/** The words that the new ones replace: quoted, or next to "not", "instead of", "to" or ではなく. */
function oldWords(folded: string, span: Span, items: Item[]): { item: Item; old: string } | undefined {
  const outside = (part: Span) => part.end <= span.start || part.start >= span.end;
  const quoted = quotationsIn(folded)
    .filter((part) => outside({ start: part.start + 1, end: part.end - 1 }))
    .map(({ text }) => text.slice(1, -1));
  const runs = (part: string | undefined, fromStart: boolean) => {
    const pieces = piecesOf(part ?? '').slice(...(fromStart ? [0, 30] : [-30]));
    return pieces.map(
      (_, skip) =>
        part?.slice(pieces[fromStart ? 0 : skip]?.start, pieces.at(fromStart ? -1 - skip : -1)?.end) ?? '',
    );
  };
  const following = /\b(?:not|instead of|rather than) (?:the |on |a )?(.+)/.exec(folded)?.[1];
  const leading =
    /^(.*?)(?: (?:to|with|for|into|should (?:be|say|read))|\s*(?:→|->|=>)|ではなく|じゃなくて?|でなく|を|は|になって.*)、? ?["'「]?$/.exec(
      folded.slice(0, span.start),
    )?.[1];
  const candidates = [...quoted, ...runs(following, true), ...runs(leading, false)].filter(
    (old) =>
      /[^ぁ-ゟ]/.test(old) &&
      (old.length > 1 || /[\d一-鿿]/.test(old)) &&
      !/^(?:it|this|that|is|here|the)$/.test(old),
  );
  for (const old of candidates) {
    const item = items.find(({ content }) =>
      new RegExp(
        `(?<![a-z])${old.replace(/[^\p{L}\d]/gu, (mark) => `\\u{${mark.codePointAt(0)?.toString(16)}}`)}(?![a-z])`,
        'u',
      ).test(fold(content)),
    );
    if (item) return { item, old };
  }
  return undefined;
}

/** A word of the comment that is one or two letters from a word of a title. */
function respelling(sentence: string, folded: string, items: Item[]): Wording | undefined {
  for (const { about, content } of items) {
    const shown = findAll(/[a-z]{4,}/, fold(content)).map(({ text }) => text);
    for (const word of findAll(/[a-z]{4,}/, folded).filter(({ text }) => !shown.includes(text))) {
      const old = shown.find(
        (other) =>
          other[0] === word.text[0] &&
          editDistance(other, word.text) <= (other.length > 6 ? 2 : 1) &&
          other.replace(/(?:s|e?d)$/, '') !== word.text.replace(/(?:s|e?d)$/, ''),
      );
      if (old)
        return {
          ask: { about, change: 'reword', old, new: sentence.slice(word.start, word.end) },
          span: word,
        };
    }
  }
  return undefined;
}

/** New or corrected words that one sentence of a comment gives. */
export function readWording(sentence: string, scene: Scene): Wording | undefined {
  const [folded, whole] = [fold(sentence), fold(scene.text)];
  const unquoted = folded.replace(/"[^"]*"|「[^」]*」/g, '""');
  const voiced = (words: string) =>
    subjectNouns.voiceover.test(words) ||
    terms('voice|narrate|out loud|aloud|spoken', '音声で|声で|言って|言わせ|読ませ|読んで').test(words);
  const spoken = voiced(unquoted) || (voiced(whole) && !/text|title|caption|テロップ|文字/.test(unquoted));
  const items = itemsOf(scene, spoken);
  const span = quotedWords(folded, items) ?? framedWords(sentence, folded, items);

  if (span) {
    const words = sentence.slice(span.start, span.end).trim();
    const around = folded.slice(0, span.start) + folded.slice(span.end);
    const replaced =
      oldWords(folded, span, items) ??
      (replacing.test(whole)
        ? oldWords(
            whole,
            { start: whole.indexOf(fold(words)), end: whole.indexOf(fold(words)) + words.length },
            items,
          )
        : undefined);
    const about = spoken ? 'voiceover' : 'text';
    const corrects = replacing.test(around.replace(/should/, '')) || /\bput it\b/.test(around);
    const nothingThere = spoken
      ? !scene.timeline.speech.some(
          ({ startMs }) => scene.timeMs > startMs - 2000 && scene.timeMs < startMs + 5000,
        )
      : textsInView(scene).length === 0;
    if (foreignNouns.test(around) && !/text|caption|title|say|テロップ|文字/.test(around)) return undefined;
    if (
      !corrects &&
      (adding.test(around) ||
        (nothingThere && !replaced && !Object.values(textRoles).some((role) => role.test(around))))
    )
      return { ask: { about, change: 'add', new: words }, span };
    const valued = items.find(
      ({ content }) => !replaced && words.length < 16 && correctedValue(content, words),
    );
    return {
      ask: {
        about: (replaced?.item ?? valued)?.about ?? about,
        change: 'reword',
        old: replaced?.old ?? '',
        new: words,
      },
      span,
    };
  }

  const [contact] = findAll(valueKinds.contact, folded).filter(({ text }) => colorsIn(text).length === 0);
  if (contact && adding.test(folded) && !replacing.test(folded))
    return {
      ask: {
        about: spoken ? 'voiceover' : 'text',
        change: 'add',
        new: sentence.slice(contact.start, contact.end),
      },
      span: contact,
    };
  const near = (item: Item) =>
    replacing.test(whole) || item.about === 'voiceover'
      ? replacing.test(whole) || spoken || mentionWeight(item.content, whole) > 0
      : textsInView(scene).some(({ content }) => content === item.content);
  for (const item of adding.test(folded) && !replacing.test(whole) ? [] : items.filter(near)) {
    const value = correctedValue(item.content, sentence);
    const start = value ? sentence.indexOf(value.new) : 0;
    if (value)
      return {
        ask: { about: item.about, change: 'reword', ...value },
        span: { start, end: start + value.new.length },
      };
  }
  return misspelling.test(whole) ? respelling(sentence, folded, items) : undefined;
}
