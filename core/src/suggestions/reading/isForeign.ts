import type { Scene } from '../scene';
import { findAll } from '../words/terms';
import type { Clause } from './clauses';

const otherScript = /(?![\p{sc=Latin}\p{sc=Han}\p{sc=Hiragana}\p{sc=Katakana}ー])\p{L}/gu;

/** In a language other than English or Japanese, a model gets the subject right and the direction wrong. */
export function isForeign(clauses: Clause[], { spelling }: Scene): boolean {
  const cue = clauses.map((clause) => clause.cue).join(' ');
  if (/[ぁ-ヿ]/.test(cue)) return false;
  const words = findAll(/[a-zà-ÿ']{2,}/, cue).map(({ text }) => text);
  const unknown = words.filter((word) => !spelling.isWord(word));
  return (
    (cue.match(otherScript)?.length ?? 0) > 3 || (unknown.length >= 3 && unknown.length > words.length * 0.6)
  );
}
