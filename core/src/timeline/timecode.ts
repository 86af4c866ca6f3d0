const twoDigits = (value: number) => String(value).padStart(2, '0');

/** mm:ss, rounded down, as players show it. */
export function formatTimecode(ms: number): string {
  const seconds = Math.floor(Math.max(0, ms) / 1000);
  return `${twoDigits(Math.floor(seconds / 60))}:${twoDigits(seconds % 60)}`;
}

/** Reads "12", "0:12", "00:12.5", "0:00:12" and their full-width forms. Anything else is `undefined`. */
export function parseTimecode(typed: string): number | undefined {
  const match = /^(?:(?:(\d+):)?(\d+):)?(\d+(?:[.,]\d+)?)$/.exec(typed.normalize('NFKC').replace(/\s/g, ''));
  if (!match) return undefined;
  const [, hours = '0', minutes, secondsText = ''] = match;
  const seconds = Number(secondsText.replace(',', '.'));
  if (minutes !== undefined && seconds >= 60) return undefined;
  return Math.round(((Number(hours) * 60 + Number(minutes ?? 0)) * 60 + seconds) * 1000);
}
