interface TimeSpan {
  startMs: number;
  endMs: number;
}

/** Gives each span the first row in which it overlaps no other. The rows come in the spans' order. */
export function packRows(spans: TimeSpan[]): number[] {
  const rowEnds: number[] = [];
  const rows = spans.map(() => 0);
  const byStart = spans.map((span, index) => ({ ...span, index })).sort((a, b) => a.startMs - b.startMs);
  for (const { startMs, endMs, index } of byStart) {
    const free = rowEnds.findIndex((rowEnd) => rowEnd <= startMs);
    const row = free === -1 ? rowEnds.length : free;
    rowEnds[row] = endMs;
    rows[index] = row;
  }
  return rows;
}
