import { frameAt, type FrameRate } from '../timeline/frames';

/** A thread, placed on the version that is exported. */
export interface Marker {
  timeMs: number;
  endMs: number | null;
  name: string;
  text: string;
  resolved: boolean;
}

export interface MarkerSheet {
  title: string;
  fps: FrameRate;
  frameCount: number;
  width: number;
  height: number;
  markers: Marker[];
}

/** Both editors start a timeline at 01:00:00:00. */
const startSeconds = 3600;
const pad = (value: number, digits = 2) => String(value).padStart(digits, '0');

/** Non-drop-frame timecode, which counts 29.97 as 30. */
function timecode(frame: number, fps: FrameRate): string {
  const timebase = Math.round(fps);
  const seconds = startSeconds + Math.floor(frame / timebase);
  const parts = [Math.floor(seconds / 3600), Math.floor(seconds / 60) % 60, seconds % 60, frame % timebase];
  return parts.map((part) => pad(part)).join(':');
}

/** An editor keeps one marker per frame, so the threads of a frame are joined. */
function markersByFrame({ markers, fps, frameCount }: MarkerSheet) {
  const groups = new Map<number, Marker[]>();
  for (const marker of markers) {
    const frame = Math.min(frameAt(marker.timeMs, fps), frameCount - 1);
    groups.set(frame, [...(groups.get(frame) ?? []), marker]);
  }
  return [...groups]
    .sort(([a], [b]) => a - b)
    .map(([frame, group]) => ({
      frame,
      frames: Math.max(1, ...group.map(({ endMs }) => frameAt(endMs ?? 0, fps) - frame)),
      name: [...new Set(group.map(({ name }) => name))].join(', '),
      text: group.map(({ name, text }) => (group.length > 1 ? `${name}: ${text}` : text)).join('\n'),
      resolved: group.every(({ resolved }) => resolved),
    }));
}

const edlText = (text: string) => text.replace(/\s*[\p{Cc}\u2028\u2029]+\s*/gu, ' / ').replaceAll('|', '¦');

/** For Timelines > Import > Timeline Markers from EDL. */
export function resolveMarkers(sheet: MarkerSheet): string {
  const events = markersByFrame(sheet).map(({ frame, frames, name, text, resolved }, index) => {
    const span = `${timecode(frame, sheet.fps)} ${timecode(frame + 1, sheet.fps)}`;
    const color = resolved ? 'ResolveColorGreen' : 'ResolveColorBlue';
    // A line that begins with a digit would be read as the next event.
    const note = edlText(text).replace(/^\d/, '- $&');
    return `${pad(index + 1, 3)}  001      V     C        ${span} ${span}\r\n${note} |C:${color} |M:${edlText(name)} |D:${frames}`;
  });
  return `${[`TITLE: ${edlText(sheet.title)}\r\nFCM: NON-DROP FRAME`, ...events].join('\r\n\r\n')}\r\n`;
}

const xmlText = (text: string) =>
  text
    .replace(/(?![\t\n])[\p{Cc}\ufffe\uffff]/gu, '')
    .replace(/[&<>]/g, (sign) => `&#${sign.charCodeAt(0)};`);

/** Final Cut Pro 7 XML, which Premiere imports as an empty sequence that carries the markers. */
export function premiereMarkers(sheet: MarkerSheet): string {
  const { fps, width, height } = sheet;
  const rate = `<rate><timebase>${Math.round(fps)}</timebase><ntsc>${Number.isInteger(fps) ? 'FALSE' : 'TRUE'}</ntsc></rate>`;
  const markers = markersByFrame(sheet).map(
    ({ frame, frames, name, text }) =>
      `    <marker><comment>${xmlText(text)}</comment><name>${xmlText(name)}</name><in>${frame}</in><out>${frames > 1 ? frame + frames : -1}</out></marker>`,
  );
  return [
    '<?xml version="1.0" encoding="UTF-8"?>',
    '<!DOCTYPE xmeml>',
    '<xmeml version="4">',
    '  <sequence id="sequence-1">',
    `    <duration>${sheet.frameCount}</duration>`,
    `    ${rate}`,
    `    <name>${xmlText(sheet.title)}</name>`,
    `    <media><video><format><samplecharacteristics>${rate}<width>${width}</width><height>${height}</height><pixelaspectratio>square</pixelaspectratio></samplecharacteristics></format><track/></video></media>`,
    `    <timecode>${rate}<string>${timecode(0, fps)}</string><frame>${startSeconds * Math.round(fps)}</frame><displayformat>NDF</displayformat></timecode>`,
    ...markers,
    '  </sequence>',
    '</xmeml>',
    '',
  ].join('\n');
}
