import { piecesOf } from '../targets/mentions';
import { editDistance, fold, type Span } from '../words/terms';
import { correctedValue } from '../words/values';

const difference = (a: string, b: string) => editDistance(fold(a), fold(b)) / Math.max(a.length, b.length);

/** The stretch of `content` that `words` look like a respelling of. */
function lookalikeIn(content: string, words: string): Span | undefined {
  const pieces = piecesOf(fold(content));
  const count = piecesOf(fold(words)).length;
  const spans = pieces.flatMap(({ start }, index) => {
    const end = pieces[index + count - 1]?.end;
    return end ? [{ start, end, off: difference(content.slice(start, end), words) }] : [];
  });
  const japanese = /[ぁ-鿿]/.test(words);
  return spans
    .filter(({ off }) => off > 0 && off <= (japanese ? 0.5 : 0.34))
    .sort((a, b) => a.off - b.off)[0];
}

/** A correction typed in lower case takes the capitals of the words that it replaces. */
function inCaseOf(old: string, words: string): string {
  if (words !== words.toLowerCase()) return words;
  if (/^[^a-z]*[A-Z]{2}[^a-z]*$/.test(old)) return words.toUpperCase();
  return /^[A-Z]/.test(old) ? words.charAt(0).toUpperCase() + words.slice(1) : words;
}

function findOld(content: string, old: string): Span | undefined {
  const folded = fold(content);
  const whole = piecesOf(folded).find(({ start }) => folded.startsWith(fold(old), start));
  const start = whole?.start ?? folded.indexOf(fold(old));
  return old && start >= 0 ? { start, end: start + old.length } : undefined;
}

/** A title or a spoken line with the correction made, and as little else changed as the words allow. */
export function reword(
  content: string,
  { old, new: words, appends }: { old: string; new: string; appends?: boolean },
): string {
  if (appends) return /[ぁ-鿿]/.test(words) ? content + words : `${content} ${words}`;
  const replace = ({ start, end }: Span, given: string) =>
    (content.slice(0, start) + inCaseOf(content.slice(start, end), given) + content.slice(end))
      .replace(/ {2,}/g, ' ')
      .trim();

  const value = correctedValue(content, words);
  const valueSpan = value && words.length <= value.new.length + 3 && findOld(content, value.old);
  const named = findOld(content, old);
  // A new date replaces the whole of the old one, though the comment repeats only its 日.
  if (value && valueSpan && (!named || !/\d/.test(old))) return replace(valueSpan, value.new);
  if (named) {
    // "9時ではなく10時から" corrects the hour, and the rest is the sentence's own grammar.
    const fact = correctedValue(old, words);
    if (fact && /^[ぁ-ゟ]+$/.test(words.slice(fact.end)) && fact.start === 0 && fact.old === old)
      return replace(named, fact.new);
    // "'Lemonaid' should be 'Summer Lemonade'" repeats a neighbour, which must not end up there twice.
    const [before, after] = [content.slice(0, named.start), content.slice(named.end)];
    const repeated = (lengths: number, fits: (length: number) => boolean) =>
      Array.from({ length: lengths }, (_, index) => lengths - index).find(
        (length) => fits(length) && (length > 2 || /[^a-z ]/i.test(words)),
      ) ?? 0;
    const start =
      named.start - repeated(before.length, (length) => fold(words).startsWith(fold(before.slice(-length))));
    const end =
      named.end + repeated(after.length, (length) => fold(words).endsWith(fold(after.slice(0, length))));
    return replace({ start, end }, words);
  }
  const lookalike = words.length < content.length * 0.8 ? lookalikeIn(content, words) : undefined;
  return lookalike ? replace(lookalike, words) : words;
}
