import { clamp } from '../../clamp';
import { limits } from '../../limits';
import { speechDefaults } from '../../timeline/options';
import type { SpeechItem, Timeline } from '../../timeline/timeline.schema';
import type { Proposal } from '../agreement';
import type { Intent, IntentAbout } from '../intent';
import { targetOf } from '../patch';
import type { Scene } from '../scene';
import { findClip } from '../targets/findClip';
import { bareLevelIn, decibelsIn, factorIn, percentIn, stepsIn } from '../words/amounts';
import { wordsOf } from './wordsOf';
import { fold, terms } from '../words/terms';
import { theStart } from '../words/times';
import { tidy } from './numbers';

const everywhere = terms(
  `(?:whole|entire|full)(?! (?:shot|clip|scene|section|part|bit))|overall|throughout|everywhere|all (?:the way|of it|over|through|(?:the |of the )?(?:shots|clips|scenes|footage))|
   every (?:shot|clip|scene)|across the board|in general|generally|(?:the|this) video|start to finish|globally`,
  '(?<!(?:シーン|カット)の?)全体|全編|全部|すべて|全て|通して|全般|どのシーン|最初から最後',
);
const justHere = terms(
  'this (?:shot|clip|scene|part|bit|section|one)|here',
  'この(?:シーン|カット|場面|部分|クリップ)|ここ',
);

/** The id of the clip that is meant, or `whole` for all of the video. */
function scopeOf(intent: Intent, scene: Scene, whole: string): string | undefined {
  const [own, all] = [fold(`${intent.named} ${intent.said}`), fold(scene.text)];
  const words = everywhere.test(own) || justHere.test(own) ? own : all;
  // A remark on the whole video, such as the note of a decision, stands at its very start.
  const general =
    whole === 'color' &&
    scene.timeMs === 0 &&
    !scene.annotation &&
    !theStart.test(all) &&
    !/shot|clip|scene|シーン|カット|\d/.test(all);
  return (general || everywhere.test(words)) && !justHere.test(words)
    ? whole
    : findClip(intent, scene)?.clip.id;
}

const colorSteps = { brightness: 0.18, contrast: 0.18, saturation: 0.28 };

export function proposeForPicture(intent: IntentAbout<'picture'>, scene: Scene): Proposal[] {
  const targetId = scopeOf(intent, scene, 'color');
  if (!targetId) return [];
  const said = fold(intent.said);
  const field = intent.change.endsWith('contrast')
    ? 'contrast'
    : intent.change.endsWith('color')
      ? 'saturation'
      : 'brightness';
  const patch = { op: 'set', targetId, field, value: 0 } as const;
  const { color } = scene.timeline;
  if (
    field === 'saturation' &&
    terms(
      'black (?:and|&) white|b ?[&/] ?w|monochrome|gr[ae]yscale|(?:all (?:of )?the|every bit of) colou?r (?:out|from)',
      '白黒|モノクロ|モノトーン',
    ).test(said)
  )
    return [
      {
        patch: { ...patch, value: targetId === 'color' ? -1 : clamp(-1 - color.saturation, -1, 1) },
        exact: true,
      },
    ];
  const percent = percentIn(said);
  const by = percent?.share ?? colorSteps[field] * stepsIn(said);
  const now = Number(targetOf(scene.timeline, patch)?.values[field]);
  const value = tidy(clamp(now + (/brighter|more/.test(intent.change) ? by : -by), -1, 1));
  return [{ patch: { ...patch, value }, exact: percent !== undefined }];
}

function proposeVolume(targetId: string, intent: Intent, timeline: Timeline, max: number): Proposal[] {
  const said = wordsOf(intent);
  const patch = { op: 'set', targetId, field: 'volume', value: 0 } as const;
  if (intent.change === 'remove') return [{ patch, exact: true }];
  const now = Number(targetOf(timeline, patch)?.values.volume);
  const louder = intent.change === 'louder';
  const [percent, factor] = [percentIn(said) ?? bareLevelIn(said), factorIn(said)];
  // One step is 4 dB, which everyone hears.
  const decibels = decibelsIn(said);
  const ratio = 10 ** (((louder ? 1 : -1) * (decibels ?? 4 * stepsIn(said))) / 20);
  const byPercent =
    percent && (percent.level ? percent.share : now * (1 + (louder ? percent.share : -percent.share)));
  const value = tidy(clamp(byPercent ?? (now === 0 && louder ? max / 2 : now * (factor ?? ratio)), 0, max));
  return [{ patch: { ...patch, value }, exact: (percent ?? factor ?? decibels) !== undefined }];
}

export function proposeForMusic(intent: Intent, timeline: Timeline): Proposal[] {
  if (!timeline.music) return [];
  return intent.change === 'remove' && !terms('muted?', 'ミュート').test(fold(intent.said))
    ? [{ patch: { op: 'remove', targetId: 'music', field: 'music', value: null }, exact: true }]
    : proposeVolume('music', intent, timeline, 1);
}

export function proposeForSound(intent: IntentAbout<'sound'>, scene: Scene): Proposal[] {
  const targetId = scopeOf(intent, scene, 'clips');
  return targetId ? proposeVolume(targetId, intent, scene.timeline, limits.clipVolume) : [];
}

/** Speech at its full volume is made easier to hear by lowering the music. */
export const proposeSpeechVolume = (intent: Intent, item: SpeechItem, timeline: Timeline): Proposal[] =>
  intent.change === 'louder' && (item.volume ?? speechDefaults.volume) === 1
    ? proposeForMusic({ about: 'music', change: 'quieter', said: '', named: '' }, timeline)
    : proposeVolume(item.id, intent, timeline, 1);
