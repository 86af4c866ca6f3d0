import type { Intent } from '../intent';
import { axisOf, labelOf } from '../labels';
import type { Scene } from '../scene';
import { findTexts } from '../targets/findTexts';
import { colorsIn } from '../words/colors';
import { isHeard, plainness } from './statement';

export interface Candidate {
  intent: Intent;
  plainness: number;
}

/** "Too early, give it a second": a time is read best with the direction that another clause gives. A named color beats "darker". */
const rankOf = ({ intent, plainness: plain }: Candidate) =>
  intent.change === 'retime'
    ? -1
    : intent.change === 'color' && colorsIn(intent.to).length > 0
      ? plain + 0.5
      : plain;

/** "Too dark, brighten it" is one request, and so is "I can't read it, make it white". */
export function plainest(candidates: Candidate[], scene: Scene): Intent[] {
  const distinct = new Map(candidates.map((candidate) => [JSON.stringify(candidate), candidate]));
  const withTargets = [...distinct.values()].map((candidate) => {
    const { intent } = candidate;
    const target =
      intent.change === 'add'
        ? intent.new
        : intent.about === 'text'
          ? findTexts(intent, scene)[0]?.id
          : intent.about;
    return { ...candidate, target };
  });
  type Aimed = (typeof withTargets)[number];

  function overrules({ intent: winner, target }: Aimed, { intent, plainness: plain, target: own }: Aimed) {
    const sameTarget = target === own;
    if (sameTarget && axisOf(labelOf(winner)) === axisOf(labelOf(intent))) return true;
    // A complaint beside a removal is the reason for it.
    const isReason =
      winner.change === 'cut'
        ? intent.about !== 'text' && intent.about !== 'music'
        : sameTarget && winner.change === 'remove';
    if (plain < plainness.request && isReason) return true;
    if (plain > plainness.symptom) return false;
    const ofSight = !isHeard(intent.about) && !isHeard(winner.about) && /see|見え/.test(intent.said);
    return (
      sameTarget ||
      winner.said === intent.said ||
      (winner.change === intent.change && intent.change === 'move') ||
      ofSight ||
      (isHeard(winner.about) && (isHeard(intent.about) || winner.change === 'remove'))
    );
  }

  const kept: Aimed[] = [];
  for (const candidate of [...withTargets].sort((a, b) => rankOf(b) - rankOf(a)))
    if (!kept.some((winner) => overrules(winner, candidate))) kept.push(candidate);
  return withTargets.filter((candidate) => kept.includes(candidate)).map(({ intent }) => intent);
}
