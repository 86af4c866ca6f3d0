/** Fetches the streaming library ahead of the player, which asks again and reports any failure. iPhones need none. */
export function preloadPlayer(): void {
  if ('MediaSource' in globalThis) import('hls.js').catch(() => undefined);
}
