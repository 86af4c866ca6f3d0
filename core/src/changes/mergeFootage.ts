import { limits } from '../limits';
import { frameAt, msOfFrame, type FrameRate } from '../timeline/frames';
import { neutralColor } from '../timeline/options';
import type { Clip } from '../timeline/timeline.schema';
import { sameData } from '../sameData';
import { mapSides, mergeFields, type OnClash, type Sides } from './mergeFields';
import { byKey, movedPieces, pieceCutter, runsOf, type Piece } from './pieces';

/** The order of `leading`, with the pieces that only `other` has put after the piece that they follow there. */
function interleave(leading: Piece[], other: Piece[], survives: (piece: Piece) => boolean): Piece[] {
  const inLeading = byKey(leading);
  const followers = new Map<string, Piece[]>();
  let anchor = '';
  for (const piece of other) {
    if (inLeading.has(piece.key)) anchor = piece.key;
    else followers.set(anchor, [...(followers.get(anchor) ?? []), piece]);
  }
  const after = (key: string) => followers.get(key) ?? [];
  return [...after(''), ...leading.flatMap((piece) => [piece, ...after(piece.key)])].filter(survives);
}

const lookOf = ({ volume, muted, color = neutralColor }: Clip) => ({ volume, muted, ...color });

function joinIntoClips(
  pieces: Piece[],
  sides: Sides<Map<string, Piece>>,
  fps: FrameRate,
  onClash: OnClash,
): Clip[] {
  const merged = pieces.map((piece) => {
    const clips = mapSides(sides, (side) => side.get(piece.key)?.clip ?? piece.clip);
    const { volume, muted, ...color } = mergeFields(mapSides(clips, lookOf), 'footage', onClash);
    const look = {
      ...(volume !== undefined && { volume }),
      ...(muted && { muted }),
      ...(!sameData(color, neutralColor) && { color }),
    };
    const id = clips.draft.id === clips.base.id ? clips.theirs.id : clips.draft.id;
    // A split by either side stays a split.
    const origins = [sides.theirs, sides.draft].map((side) => side.get(piece.key)?.clip);
    return { piece, id, look, origins };
  });
  const runs = runsOf(
    merged,
    (previous, next) =>
      previous.piece.clip.assetId === next.piece.clip.assetId &&
      previous.piece.toFrame === next.piece.fromFrame &&
      sameData(previous.look, next.look) &&
      previous.origins.every((clip, side) => !clip || !next.origins[side] || clip === next.origins[side]),
  );
  const taken = new Set<string>();
  return runs.map(({ first, last }) => {
    let id = first.id;
    for (let copy = 2; taken.has(id); copy++) id = `${[...first.id].slice(0, 56).join('')}+${copy}`;
    taken.add(id);
    const [inMs, outMs] = [msOfFrame(first.piece.fromFrame, fps), msOfFrame(last.piece.toFrame, fps)];
    return { id, assetId: first.piece.clip.assetId, inMs, outMs, ...first.look };
  });
}

/** Footage that either side cut is gone, and footage that either added stays. The draft's order wins. */
export function mergeFootage(sides: Sides<Clip[]>, fps: FrameRate, onClash: OnClash): Clip[] {
  if (sameData(sides.draft, sides.base)) return sides.theirs;
  if (sameData(sides.theirs, sides.base) || sameData(sides.theirs, sides.draft)) return sides.draft;

  const lists = mapSides(sides, pieceCutter(Object.values(sides), fps));
  const { base, theirs, draft } = lists;
  const keyed = mapSides(lists, byKey);
  const draftReordered = movedPieces(base, draft).length > 0;
  if (draftReordered && movedPieces(base, theirs).length > 0 && movedPieces(theirs, draft).length > 0)
    onClash('footage', 'order');

  const survives = ({ key }: Piece) =>
    !keyed.base.has(key) || (keyed.theirs.has(key) && keyed.draft.has(key));
  const pieces = draftReordered ? interleave(draft, theirs, survives) : interleave(theirs, draft, survives);
  const clips = joinIntoClips(pieces, keyed, fps, onClash);

  const frames = pieces.reduce((sum, { fromFrame, toFrame }) => sum + toFrame - fromFrame, 0);
  const bothReplacedIt = [theirs, draft].every((side) => side.every(({ key }) => !keyed.base.has(key)));
  if (frames > 0 && frames <= frameAt(limits.videoMs, fps) && clips.length <= limits.clips && !bothReplacedIt)
    return clips;
  onClash('footage');
  return sides.draft;
}
