import { speechCaptionedBy } from '../editing/captions';
import { musicDefaults, speechDefaults, textDefaults } from '../timeline/options';
import { durationOf } from '../timeline/placement';
import type { SpeechItem, TextItem, Timeline } from '../timeline/timeline.schema';
import { spanCarrier, wasRetimed } from './carrySpan';
import { excerpt, type TimelineChange } from './change';
import { colorFields, diffFootage, direction } from './diffFootage';

type Difference = [kind: string, ...fields: string[]];

const textStyleFields = ['font', 'align', 'backing', 'backingColor', 'wrapWidth', 'fadeMs'] as const;

const when = (changed: boolean, ...difference: Difference): Difference[] => (changed ? [difference] : []);

function textDifferences(old: TextItem, text: TextItem, retimed: boolean): Difference[] {
  const [was, is] = [
    { ...textDefaults, ...old },
    { ...textDefaults, ...text },
  ];
  const [across, down] = [is.x - was.x, is.y - was.y];
  const way = Math.abs(down) >= Math.abs(across) ? (down > 0 ? 'down' : 'up') : across > 0 ? 'right' : 'left';
  const restyled = textStyleFields.filter((field) => was[field] !== is[field]);
  return [
    ...when(was.content !== is.content, 'text_reworded', 'content'),
    ...when(across !== 0 || down !== 0, `text_moved_${way}`, 'x', 'y'),
    ...when(was.sizePt !== is.sizePt, `text_size_${direction(was.sizePt, is.sizePt)}`, 'sizePt'),
    ...when(was.color.toLowerCase() !== is.color.toLowerCase(), 'text_recolored', 'color'),
    ...when(restyled.length > 0, 'text_restyled', ...restyled),
    ...when(retimed, 'text_retimed', 'startMs', 'endMs'),
  ];
}

function speechDifferences(old: SpeechItem, item: SpeechItem, retimed: boolean): Difference[] {
  const [was, is] = [old.volume ?? speechDefaults.volume, item.volume ?? speechDefaults.volume];
  return [
    ...when(old.text !== item.text, 'speech_reworded', 'text'),
    ...when(old.voice !== item.voice, 'speech_revoiced', 'voice'),
    ...when(was !== is, `speech_volume_${direction(was, is)}`, 'volume'),
    ...when(retimed, 'speech_retimed', 'startMs'),
  ];
}

function musicDifferences({ music: old }: Timeline, { music }: Timeline): Difference[] {
  if (!old || !music) return when(old !== music, music ? 'music_added' : 'music_removed');
  const [was, is] = [
    { ...musicDefaults, ...old },
    { ...musicDefaults, ...music },
  ];
  const adjusted = (Object.keys(musicDefaults) as (keyof typeof musicDefaults)[]).filter(
    (field) => was[field] !== is[field],
  );
  return [
    ...when(was.assetId !== is.assetId, 'music_replaced', 'assetId'),
    ...when(was.volume !== is.volume, `music_volume_${direction(was.volume, is.volume)}`, 'volume'),
    ...when(adjusted.length > 0, 'music_adjusted', ...adjusted),
  ];
}

function wholeVideoChanges(before: Timeline, after: Timeline): TimelineChange[] {
  const [was, is] = [before.canvas, after.canvas];
  const differences = {
    canvas: [
      ...when(
        was.aspect !== is.aspect,
        is.aspect === 'source' ? 'canvas_original' : 'canvas_aspect',
        'aspect',
      ),
      ...when(was.fit !== is.fit, `canvas_${is.fit}`, 'fit'),
      ...when(was.fps !== is.fps, 'canvas_rate', 'fps'),
    ],
    color: colorFields.flatMap((field) =>
      when(
        before.color[field] !== after.color[field],
        `${field}_${direction(before.color[field], after.color[field])}`,
        field,
      ),
    ),
    music: musicDifferences(before, after),
  };
  const values = { aspect: is.aspect, fps: is.fps };
  return Object.entries(differences).flatMap(([targetId, list]) =>
    list.map(([kind, ...fields]) => ({ kind, values, targetId, fields, startMs: null, endMs: null })),
  );
}

/** What a viewer would notice, whole-video changes first and then by time. What only followed a cut or its speech is left out. */
export function diffTimelines(before: Timeline, after: Timeline): TimelineChange[] {
  const carry = spanCarrier(before, after);
  const durationMs = durationOf(after);

  function itemChanges<Item extends { id: string; startMs: number; endMs?: number }>(
    name: 'text' | 'speech',
    [oldItems, items]: [Item[], Item[]],
    wordsOf: (item: Item) => string,
    differences: (old: Item, item: Item, retimed: boolean) => Difference[],
  ): TimelineChange[] {
    const spanOf = ({ startMs, endMs = startMs }: Item) => ({ startMs, endMs });
    const carried = (old: Item) => carry({ id: old.id, ...spanOf(old) });
    const oldById = new Map(oldItems.map((old) => [old.id, old]));
    const kept = new Set(items.map(({ id }) => id));
    const removed = oldItems.filter(({ id }) => !kept.has(id));
    return [
      ...removed.map((old) => {
        const at = Math.min(carried(old).startMs, durationMs);
        return {
          kind: `${name}_removed`,
          values: { words: excerpt(wordsOf(old)) },
          targetId: old.id,
          fields: [],
          startMs: at,
          endMs: at,
        };
      }),
      ...items.flatMap((item) => {
        const old = oldById.get(item.id);
        const common = {
          targetId: item.id,
          ...spanOf(item),
          values: { words: excerpt(wordsOf(item)), old: excerpt(wordsOf(old ?? item)) },
        };
        if (!old) return [{ ...common, kind: `${name}_added`, fields: [] }];
        const [was, along, is] = [spanOf(old), carried(old), spanOf(item)];
        const retimed =
          wasRetimed(was.startMs, along.startMs, is.startMs, after) ||
          (name === 'text' &&
            wasRetimed(was.endMs, Math.min(along.endMs, Math.max(durationMs, is.endMs)), is.endMs, after));
        return differences(old, item, retimed).map(([kind, ...fields]) => ({ ...common, kind, fields }));
      }),
    ];
  }

  const spoken = itemChanges('speech', [before.speech, after.speech], ({ text }) => text, speechDifferences);
  const isOfWordsOrTime = ({ kind }: TimelineChange) => /_(?:added|removed|reworded|retimed)$/.test(kind);
  const allSpeech = [...before.speech, ...after.speech];
  function followsSpeech(change: TimelineChange) {
    const speechId = speechCaptionedBy(change.targetId, allSpeech)?.id;
    return isOfWordsOrTime(change) && spoken.some((own) => own.targetId === speechId && isOfWordsOrTime(own));
  }
  const written = itemChanges('text', [before.texts, after.texts], ({ content }) => content, textDifferences);
  return [
    ...wholeVideoChanges(before, after),
    ...diffFootage(before, after),
    ...written.filter((change) => !followsSpeech(change)),
    ...spoken,
  ].sort((a, b) => (a.startMs ?? -1) - (b.startMs ?? -1));
}
