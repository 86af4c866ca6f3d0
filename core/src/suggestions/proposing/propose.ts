import { spanCarrier } from '../../changes/carrySpan';
import { sameData } from '../../sameData';
import { speechCaptionedBy } from '../../editing/captions';
import type { TextItem, Timeline } from '../../timeline/timeline.schema';
import type { Proposal } from '../agreement';
import { carryPatch } from '../carryPatch';
import type { Intent, IntentAbout } from '../intent';
import { patchSchema } from '../patch.schema';
import type { Scene } from '../scene';
import { findSpeech, spokenRange } from '../targets/findSpeech';
import { findTexts } from '../targets/findTexts';
import { proposeCut } from './proposeCut';
import { proposeForMusic, proposeForPicture, proposeForSound, proposeSpeechVolume } from './proposeLevels';
import { proposeForText, proposeNewText, startOfAddition } from './proposeText';
import { retime, type Retiming } from './retime';
import { reword } from './reword';
import { wordsOf } from './wordsOf';

function proposeForSpeech(intent: IntentAbout<'voiceover'>, scene: Scene, newId: () => string): Proposal[] {
  const said = wordsOf(intent);
  if (intent.change === 'add') {
    const voice =
      scene.timeline.speech.find(({ text }) => /[ぁ-鿿]/.test(text) === /[ぁ-鿿]/.test(intent.new))?.voice ??
      'default';
    const value = { id: newId(), text: intent.new, voice, startMs: startOfAddition(said, scene) };
    return [{ patch: { op: 'add', targetId: value.id, field: 'speech', value }, exact: true }];
  }
  return findSpeech(intent, scene).flatMap((item): Proposal[] => {
    const targetId = item.id;
    if (intent.change === 'remove')
      return [{ patch: { op: 'remove', targetId, field: 'speech', value: null }, exact: true }];
    if (intent.change === 'reword')
      return [
        {
          patch: { op: 'set', targetId, field: 'text', value: reword(item.text, intent) },
          exact: true,
        },
      ];
    if (intent.change === 'louder' || intent.change === 'quieter')
      return proposeSpeechVolume(intent, item, scene.timeline);
    const timed = (change: Retiming['change']) => retime({ change, now: spokenRange(item), said }, scene);
    // Speech has no length to set, so "give it a second" is a wait.
    const { startMs = item.startMs, exact } = timed(
      timed(intent.change).startMs === undefined ? 'later' : intent.change,
    );
    return [{ patch: { op: 'set', targetId, field: 'startMs', value: startMs }, exact }];
  });
}

/** A caption's words are corrected in its speech, which then corrects the caption. */
function throughSpeech(proposal: Proposal, { id, content }: TextItem, { speech }: Timeline): Proposal {
  const { patch } = proposal;
  const spoken = speechCaptionedBy(id, speech);
  if (patch.field !== 'content' || !spoken?.text.includes(content)) return proposal;
  const value = spoken.text.replace(content, () => patch.value);
  return { ...proposal, patch: { op: 'set', targetId: spoken.id, field: 'text', value } };
}

function proposeOnScene(intent: Intent, seen: Scene, scene: Scene, newId: () => string): Proposal[] {
  switch (intent.about) {
    case 'footage':
      return proposeCut(intent, scene);
    case 'picture':
      return proposeForPicture(intent, scene);
    case 'music':
      return proposeForMusic(intent, scene.timeline);
    case 'sound':
      return proposeForSound(intent, scene);
    case 'voiceover':
      return proposeForSpeech(intent, scene, newId);
    case 'text':
      if (intent.change === 'add') return proposeNewText(intent, scene, newId());
      return findTexts(intent, seen)
        .flatMap(({ id }) => scene.timeline.texts.filter((text) => text.id === id))
        .flatMap((text) =>
          proposeForText(intent, text, scene).map((each) => throughSpeech(each, text, scene.timeline)),
        );
  }
}

/** The footage that the comment's author saw, with today's values, so that "bigger" means bigger than it is now. */
function withNewestValues(seen: Timeline, newest: Timeline): Timeline {
  if (sameData(seen.clips, newest.clips)) return { ...newest, canvas: seen.canvas };
  const back = spanCarrier(newest, seen);
  const byId = <Item extends { id: string }>(items: Item[], { id }: Item) =>
    items.find((item) => item.id === id);
  return {
    ...newest,
    canvas: seen.canvas,
    clips: seen.clips.map((clip) => ({
      ...(byId(newest.clips, clip) ?? clip),
      assetId: clip.assetId,
      inMs: clip.inMs,
      outMs: clip.outMs,
    })),
    texts: newest.texts.map((text) => ({ ...text, ...back(text) })),
    speech: newest.speech.map((item) => ({ ...item, startMs: back(spokenRange(item)).startMs })),
  };
}

/** Patches for `newest`. A request that yields no valid one is counted as dropped. */
export function propose(intents: Intent[], seen: Scene, newest: Timeline, newId: () => string) {
  const scene = { ...seen, timeline: withNewestValues(seen.timeline, newest) };
  const perIntent = intents.map((intent) =>
    proposeOnScene(intent, seen, scene, newId).flatMap(({ patch, exact }) => {
      const parsed = patchSchema.safeParse(patch);
      const { patches } = parsed.success ? carryPatch(parsed.data, scene.timeline, newest) : { patches: [] };
      return patches.map((carried): Proposal => ({ patch: carried, exact }));
    }),
  );
  return { proposals: perIntent.flat(), droppedCount: perIntent.filter(({ length }) => length === 0).length };
}
