const twoDigits = (value: number) => String(value).padStart(2, '0');

/** mm:ss, rounded down, as players show it. */
export function formatTimecode(ms: number): string {
  const seconds = Math.floor(Math.max(0, ms) / 1000);
  return `${twoDigits(Math.floor(seconds / 60))}:${twoDigits(seconds % 60)}`;
}

/** Reads "12", "0:12", "00:12.5", "0:00:12", "12s", "1m 12s", "1分12秒" and their full-width forms. Else `undefined`. */
export function parseTimecode(typed: string): number | undefined {
  const clock = typed
    .normalize('NFKC')
    .replace(/\s/g, '')
    .replace(/(?<=\d)(?:s|secs?|seconds?|秒)$/i, '')
    .replace(/(?<=\d)(?:mins?|m|分)(\d?)/i, (_, digit: string) => `:${digit || '0'}`);
  const match = /^(?:(?:(\d+):)?(\d*):)?(\d+(?:[.,]\d+)?|[.,]\d+)$/.exec(clock);
  if (!match) return undefined;
  const [, hours = '0', minutes, secondsText = ''] = match;
  const seconds = Number(secondsText.replace(',', '.'));
  if (minutes !== undefined && seconds >= 60) return undefined;
  return Math.round(((Number(hours) * 60 + Number(minutes ?? 0)) * 60 + seconds) * 1000);
}
