import { msOfFrame } from '../timeline/frames';
import { clipDefaults, neutralColor } from '../timeline/options';
import type { Footage } from '../timeline/placement';
import type { Clip } from '../timeline/timeline.schema';
import type { TimelineChange } from './change';
import { byKey, endOf, movedPieces, pieceCutter, runsOf, type Piece } from './pieces';

export const colorFields = ['brightness', 'contrast', 'saturation'] as const;

export const direction = (before: number, after: number) => (after > before ? 'up' : 'down');

const loudness = (clip: Clip) => (clip.muted ? 0 : (clip.volume ?? clipDefaults.volume));

const neighbours = (previous: Piece, next: Piece) => endOf(previous) === next.outputFrame;

export function diffFootage(before: Footage, after: Footage): TimelineChange[] {
  const { fps } = after.canvas;
  const cut = pieceCutter([before.clips, after.clips], fps);
  const [old, current] = [cut(before.clips), cut(after.clips)];
  const [inOld, inCurrent] = [byKey(old), byKey(current)];
  const whole = { targetId: 'footage', fields: [], startMs: null, endMs: null };
  const oldAssets = new Set(before.clips.map(({ assetId }) => assetId));
  if (!after.clips.some(({ assetId }) => oldAssets.has(assetId)))
    return [{ ...whole, kind: 'footage_replaced' }];

  const change = (
    kind: string,
    startFrame: number,
    endFrame: number,
    frames: number,
    fields: string[] = [],
  ) => ({
    ...whole,
    kind,
    fields,
    values: { seconds: Number((msOfFrame(frames, fps) / 1000).toFixed(frames < fps / 10 ? 2 : 1)) },
    startMs: msOfFrame(startFrame, fps),
    endMs: msOfFrame(endFrame, fps),
  });
  const over = (pieces: Piece[], kind: string, fields?: string[]) =>
    runsOf(pieces, neighbours).map(({ first, last }) =>
      change(kind, first.outputFrame, endOf(last), endOf(last) - first.outputFrame, fields),
    );

  const cuts = runsOf(
    old.filter(({ key }) => !inCurrent.has(key)),
    neighbours,
  ).map(({ first, last }) => {
    const survivor = inCurrent.get(old[old.indexOf(first) - 1]?.key ?? '');
    const at = survivor ? endOf(survivor) : 0;
    return change('footage_cut', at, at, endOf(last) - first.outputFrame);
  });

  const adjusted = (name: string, read: (clip: Clip) => number, fields: string[]) =>
    (['up', 'down'] as const).flatMap((way) => {
      const pieces = current.filter(({ key, clip }) => {
        const was = read(inOld.get(key)?.clip ?? clip);
        return was !== read(clip) && direction(was, read(clip)) === way;
      });
      return over(pieces, `clip_${name}_${way}`, fields);
    });

  const moved = movedPieces(old, current);
  const [firstMoved, lastMoved] = [moved[0], moved.at(-1)];
  return [
    ...cuts,
    ...over(
      current.filter(({ key }) => !inOld.has(key)),
      'footage_added',
    ),
    ...(firstMoved && lastMoved
      ? [change('footage_reordered', firstMoved.outputFrame, endOf(lastMoved), 0, ['order'])]
      : []),
    ...adjusted('volume', loudness, ['volume', 'muted']),
    ...colorFields.flatMap((field) =>
      adjusted(field, (clip) => (clip.color ?? neutralColor)[field], [field]),
    ),
  ];
}
