import { piecesOf } from '../targets/mentions';
import { colorsIn } from '../words/colors';
import { findAll, fold, quotationsIn, type Found, type Span } from '../words/terms';
import { timesIn } from '../words/times';
import { leaningsOf } from './leanings';
import { placeIn } from './placeIn';
import { plainness } from './statement';

/** A title or a spoken line. */
export interface Line {
  about: 'text' | 'voiceover';
  content: string;
}

const holds = (content: string, words: string) => {
  const escaped = words.replace(/[.*+?^${}()|[\]\\]/g, '\\$&');
  const alike = /^\d+$/.test(words) ? '\\d' : '[a-z]';
  return new RegExp(`(?<!${alike})${escaped}(?!${alike})`).test(fold(content));
};

/** The words that the new ones replace: quoted, or next to "not", "instead of", "to" or ではなく. */
export function oldWords(folded: string, span: Span, lines: Line[]): { line: Line; old: string } | undefined {
  const quoted = quotationsIn(folded)
    .filter(({ start, end }) => end <= span.start || start >= span.end)
    .map(({ text }) => text.slice(1, -1));
  const runs = (part = '', fromStart: boolean) => {
    const pieces = fromStart ? piecesOf(part).slice(0, 30) : piecesOf(part).slice(-30);
    return pieces.map((_, skip) =>
      part.slice(pieces[fromStart ? 0 : skip]?.start, pieces.at(fromStart ? -1 - skip : -1)?.end),
    );
  };
  const before = folded.slice(0, span.start);
  const candidates = [
    ...quoted,
    ...runs(/\b(?:not|instead of|in place of|rather than|says) (?:the |on |a )?(.+)/.exec(folded)?.[1], true),
    ...runs(
      /^(.*?)(?: (?:to|with|for|into|should (?:be|say|read))|\s*(?:→|->|=>)|ではなく|じゃなくて?|でなく|を|は)、? ?["'「]?$/.exec(
        before,
      )?.[1],
      false,
    ),
    ...runs(/^(.*?)(?:[にと]なって|って|と言)/.exec(before)?.[1], false),
  ].filter(
    (old) =>
      /[^ぁ-ゟ]/.test(old) &&
      (old.length > 1 || /[\d一-鿿]/.test(old)) &&
      !/^(?:it|this|that|is|here|the|to|a|and|for|on|of|in|us|we)$/.test(old),
  );
  for (const old of candidates) {
    const line = lines.find(({ content }) => holds(content, old));
    if (line) return { line, old };
  }
  return undefined;
}

/** The last quotation that gives new words. Others name a text, or are scare quotes. */
function quotedWords(folded: string, lines: Line[]): Span | undefined {
  const fresh = quotationsIn(folded).filter(({ text, start, end }) => {
    const [before, after] = [folded.slice(0, start), folded.slice(end)];
    const shown = /screen|text|caption|テロップ/.test(folded)
      ? lines.filter(({ about }) => about === 'text')
      : lines;
    if (shown.some(({ content }) => fold(content).includes(text.slice(1, -1))))
      return (
        /(?:should|just|only|and) (?:say|read|be) $|(?:shorten|change|cut|trim)\b.* to (?:just )?$/.test(
          before,
        ) || /^だけ(?:に|で)/.test(after)
      );
    const names =
      /\b(?:not|instead of|than|it says) $/.test(before) ||
      /^(?:ではなく|じゃなく|になって|の(?:文字|テロップ|部分)[がはを](?!追加|入れ|足|加え|出|ほし|欲し|あると))/.test(
        after,
      ) ||
      (/\b(?:the|that) $/.test(before) && /^ [a-z]+ (?:is|should|needs|looks|[a-z]+er)\b/.test(after));
    const scares =
      (/\b(?:more|make it|feels?|looks?|too|so|very|bit|less) $/.test(before) &&
        !text.includes(' ') &&
        !/\d/.test(text)) ||
      /\b(?:reads as|screams|feels like|looks like|sounds like) $/.test(before);
    return !names && !scares && !/(?:感|っぽさ)」$/.test(text);
  });
  const last = fresh.at(-1);
  return last && { start: last.start + 1, end: last.end - 1 };
}

/**
 * Frames around words that have no quotation marks. What a `sure` frame holds is wording, what a `plain` one holds is
 * unless it asks for an adjustment, and what a `loose` one holds only if it has a capital or replaces words of the video.
 */
const frames: [RegExp, 'sure' | 'plain' | 'loose'][] = [
  [
    /(?:\b(?:should|must|could|can|needs? to|meant to|supposed to|make|have)(?: (?:it|this|that|her|him|just|actually|the [a-z -]{2,20}|§+))*|^(?:just|please)) (?:say|read(?! (?:it|the|this|that|out|aloud|as|like|more|better)\b))(?: that)?:? (?<words>.+)/,
    'sure',
  ],
  [
    /\b(?:text|caption|line|title|card|voice[ -]?over|narration|something|super)(?: [a-z]+){0,4} (?:saying|that says|that reads|which says|reading)(?: that)?:? (?<words>.+)/,
    'sure',
  ],
  [/\b(?:spelled|spelt)(?: as)?:? (?<words>(?!wrong|incorrect|right|correct|with).+)/, 'plain'],
  [
    /\b(?:add|put|insert|include|needs?|needed|want|new|some text|a caption|(?:text|caption) here)\b[^:]*?(?:: | - )(?<words>.+)/,
    'plain',
  ],
  [
    /\b(?:change|replace|swap|switch|update|correct|rename|reword|rewrite|shorten|fix)\b.*? (?:to|with|for|into|as):? (?<words>.+)/,
    'loose',
  ],
  [
    /\b(?:add|put|insert|write|say|show)(?: the| a| some)?(?: text| caption| title| words)? (?<words>.+?)(?: as (?:a |an )?(?:text|caption|title)| on[ -]?screen| here| at the| to the|$)/,
    'loose',
  ],
  [/(?:\b(?:should|must|meant to|supposed to|needs to) be|is called|→|->|=>):? ?(?<words>.+)/, 'loose'],
  [
    /\bsays .*(?:,| but| when) (?:it'?s|it is|we'?re|we are)(?: actually)?(?: on| in| at| called| the)? (?<words>.+)/,
    'loose',
  ],
  [
    /(?:^|[,:] |\b(?:it'?s|is|are|we'?re|so|use|say|put|try) )(?:the |on |a )?(?<words>(?:(?!\b(?:it'?s|is|are|we'?re|so|use|say|put|try) )[^,:])+?)(?: we'?re [a-z ]+)?,? (?:not(?! to )|instead of|in place of|rather than) /,
    'loose',
  ],
  [
    /(?:ではなく|じゃなくて?|でなく|正しくは)[、 ]?(?<words>.+?) ?(?:です|でした|でござ|に(?:し|変|修|直|訂|なり)|でお願|が正|だ(?:と|よ)|$)/,
    'plain',
  ],
  [/[をは]、?(?<words>[^をは、]+?)(?:[にへ](?:変更|変え|修正|訂正|直し|差し替)|の(?:間違|誤))/, 'plain'],
  [/(?:追加|入れ|テロップ)[^:]*: ?(?<words>.+)/, 'plain'],
  [/(?:^| )(?<words>[^ ]+) (?:の|と|って|を)/, 'plain'],
  [/(?:^|[に、])(?<words>[^に、]+?)(?:という|っていう|って|と)(?:テロップ|文字|一言|入れ)/, 'plain'],
];
const respelledInJapanese = /(?:^|[ 、]|は)(?<words>[一-鿿゠-ヿ]+)(?:のみ|だけ)?(?:です|かと|では|だと|なん)/;
const afterthought =
  /,? (?:instead|not |rather than|please|thanks|(?<!book |order |shop |call |apply |buy |join )now\b|here\b|though|at the (?:end|start|top|bottom))|,(?!\d)| \d\) | -+ | and (?:make|move|turn|also|then|the|it|can|put)\b| (?:because|so |since (?!\d))| ?[にへ](?:変更|修正|訂正|変え|直し)| ?でお願い|(?:です)?\s?\p{Extended_Pictographic}/u;
const placeholder =
  /^(?:something|some|anything|what|more|less|an? |the (?:same|other)|match|it\b|this\b|that\b|him|her\b|them|else|fine|ok)|何か|ミス$|^誤[字変]|もの$|感じ|同じ/;

const adjusts = (words: string) =>
  leaningsOf(words).some((leaning) => leaning.plainness > plainness.symptom) ||
  colorsIn(words).length > 0 ||
  placeIn(`to ${words}`, true) !== undefined ||
  timesIn(words).length > 0 ||
  /\d ?(?:pt|px|%$)/.test(words);

function framedWords(sentence: string, lines: Line[], faultFound: boolean): Span | undefined {
  const folded = fold(sentence);
  const usable: typeof frames = faultFound ? [...frames, [respelledInJapanese, 'plain']] : frames;
  for (const [frame, trust] of usable) {
    const [start, limit] = new RegExp(frame, 'd').exec(folded)?.indices?.groups?.words ?? [];
    if (start === undefined) continue;
    const words = folded.slice(start, limit).split(afterthought)[0]?.trimEnd() ?? '';
    if (!words || placeholder.test(words) || quotationsIn(words).length > 0) continue;
    const span = { start, end: start + words.length };
    const typed = sentence.slice(span.start, span.end);
    const capitalized = start > 0 && /^[A-Z]/.test(typed) && sentence !== sentence.toUpperCase();
    if (trust === 'sure' || (capitalized && (typed.includes(' ') || !adjusts(words)))) return span;
    if (!adjusts(words) && (trust === 'plain' || oldWords(folded, span, lines))) return span;
  }
  return undefined;
}

const offering = /\b(?:write|add|put|stick|show|display|mention|need|prefer|go with|how about|what about)\b/;
const properPhrase = /(?<=[a-z,:-] )(?:(?:\d+ )?[A-Z][\w'-]+(?: [A-Z\d][\w'-]*)+|[A-Z]{3,}\d+)/;

/** A code or a name with capitals, which the video does not have yet, in a comment that offers something. */
function capitalizedWords(sentence: string, lines: Line[]): Span | undefined {
  const isNew = ({ text }: Found) =>
    !lines.some(({ content }) => holds(content, fold(text))) &&
    (/\d/.test(text) || text !== text.toUpperCase());
  return offering.test(fold(sentence))
    ? findAll(properPhrase, sentence).find(
        (words) =>
          isNew(words) &&
          !/\b(?:for|from|by|like|with|of|to|on|in) $/.test(
            sentence.slice(0, words.start).replace(/go with $/, ''),
          ),
      )
    : undefined;
}

/** Where a sentence gives new words. `faultFound` means that the comment says that something is misspelled. */
export const newWords = (sentence: string, lines: Line[], faultFound: boolean): Span | undefined =>
  quotedWords(fold(sentence), lines) ??
  framedWords(sentence, lines, faultFound) ??
  capitalizedWords(sentence, lines);
