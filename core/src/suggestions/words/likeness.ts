import { terms } from './terms';

/** Words that set one text against another. The other is a landmark, and never the target. */
const english = String.raw`\b(?:than|under(?:neath)?|below|above|beneath|next to|beside|match(?:es|ing)?|same [a-z ]{0,12}?as|same (?:moment|time)(?= the)|(?:lag|trail)s? behind|when the|whatever|as [a-z]+ as|(?<!'d |would |i |we |n't |really )like the|with the|(?<=be the )(?:size|colou?r) of|away from|closer to|after the|before the)\b(?<after>[^,.;]*)`;
const japanese =
  '(?<before>[^、。をはも]*)(?:より|と(?:同じ|おん?なじ|同時|一緒|お?揃|お?そろ|合わせ)|に(?:合わせ|揃|そろ)|の(?:すぐ|真)?[上下]に(?!あ))';
const comparison = new RegExp(`${english}|${japanese}`);

export function splitLandmark(folded: string): { own: string; landmark: string } {
  const { after, before } = comparison.exec(folded)?.groups ?? {};
  return { own: folded.replace(comparison, ' '), landmark: after ?? before ?? '' };
}

/** Asks for one text to be like another. */
export const alike = terms(
  'same|whatever|match(?:es|ing)?|as [a-z]+ as|together|(?:in|up|it|along|sync) with the|sync|consistent|be the (?:size|colou?r) of',
  '同じ|おん?なじ|同時|一緒|揃|そろ[えっい]|合わせ|統一',
);
