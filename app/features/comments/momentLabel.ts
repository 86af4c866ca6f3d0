import { formatTimecode } from '@core/timeline/timecode';

/** "00:12", or "00:12–00:15" for a range. */
export const momentLabel = ({ timeMs, endMs }: { timeMs: number; endMs?: number | null }): string =>
  endMs == null ? formatTimecode(timeMs) : `${formatTimecode(timeMs)}–${formatTimecode(endMs)}`;
