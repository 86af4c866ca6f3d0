import { formatTimecode } from '@core/timeline/timecode';

/** mm:ss.cc, which tells frames apart at any rate and which `parseTimecode` reads back. */
export function preciseTime(ms: number): string {
  const hundredths = Math.round(Math.max(0, ms) / 10);
  return `${formatTimecode(hundredths * 10)}.${String(hundredths % 100).padStart(2, '0')}`;
}
