import { captionGroup } from './captions';

interface TimeSpan {
  id?: string;
  startMs: number;
  endMs: number;
}

/** Spans in the order of their starts. Captions that follow one another count as one, so that they share a row. */
function runsOf(spans: TimeSpan[]) {
  const runs: { startMs: number; endMs: number; indexes: number[] }[] = [];
  const openRuns = new Map<string, (typeof runs)[number]>();
  for (const [index, { id = '', startMs, endMs }] of [...spans.entries()].sort(
    ([, a], [, b]) => a.startMs - b.startMs,
  )) {
    const group = captionGroup(id);
    let run = group === undefined ? undefined : openRuns.get(group);
    if (!run || run.endMs > startMs) runs.push((run = { startMs, endMs, indexes: [] }));
    run.endMs = endMs;
    run.indexes.push(index);
    if (group !== undefined) openRuns.set(group, run);
  }
  return runs;
}

/** Gives each span the first row in which it overlaps no other. The rows come in the spans' order. */
export function packRows(spans: TimeSpan[]): number[] {
  const rowEnds: number[] = [];
  const rows = spans.map(() => 0);
  for (const { startMs, endMs, indexes } of runsOf(spans)) {
    const free = rowEnds.findIndex((rowEnd) => rowEnd <= startMs);
    const row = free === -1 ? rowEnds.length : free;
    rowEnds[row] = endMs;
    for (const index of indexes) rows[index] = row;
  }
  return rows;
}
