import { frameAt, type FrameRate } from '../timeline/frames';
import type { Clip } from '../timeline/timeline.schema';

/** A stretch of source frames that no compared timeline cuts into. Equal keys mean the same footage. */
export interface Piece {
  key: string;
  clip: Clip;
  fromFrame: number;
  toFrame: number;
  outputFrame: number;
}

/**
 * Returns a function that divides any of these clip lists at every cut that any of them makes. Footage then
 * compares as plain lists of keys, however it was split and whatever its clips are called.
 */
export function pieceCutter(clipLists: Clip[][], fps: FrameRate): (clips: Clip[]) => Piece[] {
  const cutsByAsset = new Map<string, Set<number>>();
  for (const { assetId, inMs, outMs } of clipLists.flat())
    cutsByAsset.set(
      assetId,
      (cutsByAsset.get(assetId) ?? new Set<number>()).add(frameAt(inMs, fps)).add(frameAt(outMs, fps)),
    );
  const sortedCuts = new Map(
    [...cutsByAsset].map(([assetId, cuts]) => [assetId, [...cuts].sort((a, b) => a - b)]),
  );

  return (clips) => {
    const uses = new Map<string, number>();
    const pieces: Piece[] = [];
    let outputFrame = 0;
    for (const clip of clips) {
      let fromFrame = frameAt(clip.inMs, fps);
      const endFrame = frameAt(clip.outMs, fps);
      for (const toFrame of sortedCuts.get(clip.assetId) ?? []) {
        if (toFrame <= fromFrame || toFrame > endFrame) continue;
        const footage = `${clip.assetId} ${fromFrame}`;
        const use = (uses.get(footage) ?? 0) + 1;
        uses.set(footage, use);
        pieces.push({ key: `${footage} ${use}`, clip, fromFrame, toFrame, outputFrame });
        outputFrame += toFrame - fromFrame;
        fromFrame = toFrame;
      }
    }
    return pieces;
  };
}

export const byKey = (pieces: Piece[]): Map<string, Piece> =>
  new Map(pieces.map((piece) => [piece.key, piece]));

export const endOf = (piece: Piece): number => piece.outputFrame + piece.toFrame - piece.fromFrame;

/** The pieces of `after` that `before` also has, but at another place among those that they share. */
export function movedPieces(before: Piece[], after: Piece[]): Piece[] {
  const [inBefore, inAfter] = [byKey(before), byKey(after)];
  const oldOrder = before.filter(({ key }) => inAfter.has(key));
  return after
    .filter(({ key }) => inBefore.has(key))
    .filter(({ key }, index) => oldOrder[index]?.key !== key);
}

/** Groups neighbours for as long as `continues` holds. */
export function runsOf<Item>(items: Item[], continues: (previous: Item, next: Item) => boolean) {
  const runs: { first: Item; last: Item }[] = [];
  for (const item of items) {
    const run = runs.at(-1);
    if (run && continues(run.last, item)) run.last = item;
    else runs.push({ first: item, last: item });
  }
  return runs;
}
