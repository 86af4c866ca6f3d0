import type { Scene } from '../scene';
import { certainMention, mentionsOf } from '../targets/mentions';
import { blank, findAll, fold, quotationsIn, type Span } from '../words/terms';
import { approving, asking, askingPolitely, declining, denying, inquiring } from '../words/tone';

/** Stand-ins, so that the words of a title called "Go bigger" are never read as a request. */
export const fillers = { text: '§', speech: '¶', quotation: '¤' };

export interface Sentence extends Span {
  cue: string;
  question: boolean;
}

export interface Clause extends Span {
  /** As typed. */
  said: string;
  /** Folded, with fillers over quotations and over the video's own words. */
  cue: string;
  sentence: Sentence;
  /** The conjunction or comma before it. */
  joint: string;
  praise: boolean;
}

export const asksNothing = ({ praise, sentence, cue }: Clause): boolean =>
  praise || sentence.question || declining.test(cue);

const sentenceBreak = /(?<![ap]\.m|\be\.g|\bi\.e|\bvs|\bst|(?:^|\s)\d)\.+(?=\s|$)|[!?。]+|\n/;
const clauseBreak = new RegExp(
  [
    String.raw`(?:,(?!\d{3})|;|:(?= )|\s-+\s|—|、|(?<!e\.g)\.{2,}|…)\s*(?:(?:and|but|also|plus|then|so|though)\s)*`,
    String.raw`(?<!black|nice|\d|\ds|seconds?|here|each|between [a-z-]+) (?:and|&|\+) (?!a half)(?:(?:also|then) )?`,
    String.raw`(?:^| )\(?\d[).] | \(|\) ?|(?:ついでに|それと|それから)、?`,
    String.raw` (?:but|because|since|although|otherwise) `,
    String.raw` so (?=that|it|i |we |you |people|they|the |please|can |could|let|maybe)`,
    String.raw`(?<=けど|けれど|ですが|ますが|ので|のと|[いるすだ]から)`,
    String.raw`(?<=[しげせめっきぎく]て)(?![下欲頂見良貰]|大丈夫|結構|ok|正解)(?=[一-鿿゠-ヿa-z§¶¤]|もう|もっと)`,
    String.raw`(?<=[ぁ-ヿ一-鿿]) (?=[ぁ-ヿ一-鿿])`,
  ].join('|'),
);

function splitAt(breaks: RegExp, text: string, { start, end }: Span) {
  const part = text.slice(start, end);
  const cuts = [{ text: '', start: 0, end: 0 }, ...findAll(breaks, part)];
  return cuts
    .map((cut, index) => ({
      joint: cut.text.trim(),
      start: start + cut.end,
      end: start + (cuts[index + 1]?.start ?? part.length),
      closer: cuts[index + 1]?.text ?? '',
    }))
    .filter((piece) => text.slice(piece.start, piece.end).trim());
}

function withFillers({ text, timeline }: Scene): string {
  const folded = fold(text);
  const quotations = quotationsIn(folded);
  let cue = blank(folded, quotations, fillers.quotation);
  const contents = [
    ...timeline.speech.map((item) => [item.text, fillers.speech] as const),
    ...timeline.texts.map((item) => [item.content, fillers.text] as const),
  ];
  for (const [content, filler] of contents) {
    const mentions = mentionsOf(content, folded);
    const quoted = quotations.filter(
      ({ start, end, text: words }) =>
        fold(content).includes(words.slice(1, -1)) ||
        mentions.some(
          (mention) => mention.start > start && mention.end < end && mention.weight >= certainMention,
        ),
    );
    cue = blank(cue, [...quoted, ...mentions.filter(({ weight }) => weight >= certainMention)], filler);
  }
  return cue;
}

export function clausesOf(scene: Scene): Clause[] {
  const cue = withFillers(scene);
  return splitAt(sentenceBreak, cue, { start: 0, end: cue.length }).flatMap(({ start, end, closer }) => {
    const whole = (cue.slice(start, end) + closer).trim();
    const question = inquiring.test(whole) && !askingPolitely.test(whole);
    const sentence = { start, end, question, cue: whole };
    return splitAt(clauseBreak, cue, sentence).map(({ start: from, end: to, joint }) => {
      const words = cue.slice(from, to).trim();
      const praise = approving.test(words) && !asking.test(words) && !denying.test(words);
      return {
        start: from,
        end: to,
        joint,
        sentence,
        praise,
        cue: words,
        said: scene.text.slice(from, to).trim(),
      };
    });
  });
}
