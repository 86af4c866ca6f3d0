/** File systems allow 255 bytes in a name. */
const longestTitleBytes = 200;

const utf8Length = (text: string) => encodeURIComponent(text).replace(/%../g, '.').length;

/** Keeps the title's own script, and leaves out only what Windows, macOS or Android refuse in a name. */
export function exportFileName(title: string, versionNumber: number, resolution: string): string {
  const letters = [
    ...title
      .normalize('NFC')
      .replace(/[\\/:*?"<>|\p{Cc}\p{Bidi_Control}\p{Surrogate}\s]+/gu, ' ')
      .replace(/^[ .]+/, ''),
  ];
  while (utf8Length(letters.join('')) > longestTitleBytes) letters.pop();
  return `${letters.join('').trim()} v${versionNumber} ${resolution}.mp4`.trim();
}
