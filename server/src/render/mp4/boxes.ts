/** The parts of an MP4 (ISO/IEC 14496-12) that the stream and the export share. */
import type { Size } from '@core/timeline/canvas';
import { sampleRate } from '@core/sound/planSoundtrack';
import { exactRate, type FrameRate } from '@core/timeline/frames';

export interface Track {
  id: number;
  timescale: number;
  /** The length of every packet, in units of the timescale. */
  packetTicks: number;
  /** Frames added to every picture's delay so that none is negative. An edit list takes them back. */
  raise: number;
  /** Missing for sound. */
  size?: Size;
}

export function pictureTrack(size: Size, fps: FrameRate): Track {
  const { frames, seconds } = exactRate(fps);
  const scale = seconds === 1 ? 1000 : 1;
  return { id: 1, timescale: frames * scale, packetTicks: seconds * scale, raise: 0, size };
}

export const soundTrack: Track = { id: 2, timescale: sampleRate, packetTicks: 1024, raise: 0 };

/** With two layers of B-frames, no picture is shown more than two frames before its turn in decoding. */
export const withoutNegativeDelays = (track: Track): Track => ({ ...track, raise: track.size ? 2 : 0 });

/** A frame at every standard rate, and a sample of sound, is a whole number of these. */
export const movieTimescale = 240_000;

/** 32-bit integers, signed or not. */
export function words(values: number[]): Buffer {
  const bytes = Buffer.allocUnsafe(values.length * 4);
  values.forEach((value, index) => bytes.writeUInt32BE(value >>> 0, index * 4));
  return bytes;
}

export const longWord = (value: number): number[] => [Math.floor(value / 2 ** 32), value % 2 ** 32];

type Field = number | string | Buffer;

/** A number among the fields is a 32-bit word. Most boxes start with one that holds their version and flags. */
export function box(type: string, ...fields: Field[]): Buffer {
  const parts = fields.map((field) =>
    typeof field === 'number' ? words([field]) : typeof field === 'string' ? Buffer.from(field) : field,
  );
  const size = parts.reduce((sum, part) => sum + part.length, 8);
  return Buffer.concat([words([size]), Buffer.from(type), ...parts]);
}

const zeros = (count: number) => Buffer.alloc(count);
const hex = (digits: string) => Buffer.from(digits.replaceAll(' ', ''), 'hex');
const fixedOne = 0x1_0000;
const upright = words([fixedOne, 0, 0, 0, fixedOne, 0, 0, 0, 0x4000_0000]);

export const movieHeader = (duration: number): Buffer =>
  box('mvhd', 0, 0, 0, movieTimescale, duration, fixedOne, hex('0100'), zeros(10), upright, zeros(24), 3);

function pictureEntry({ width, height }: Size, config: Buffer): Buffer {
  const dotsPerInch = 72 * fixedOne;
  return box(
    'avc1',
    ...[0, 1, zeros(16), width * fixedOne + height, dotsPerInch, dotsPerInch, 0, hex('0001'), zeros(32)],
    hex('0018 ffff'),
    box('avcC', config),
    // BT.709 primaries, transfer and matrix, in limited range.
    box('colr', 'nclx', hex('0001 0001 0001 00')),
    box('pasp', 1, 1),
  );
}

function soundEntry(config: Buffer): Buffer {
  const descriptor = (tag: number, ...parts: Buffer[]) => {
    const content = Buffer.concat(parts);
    return Buffer.concat([Buffer.from([tag, content.length]), content]);
  };
  // MPEG-4 audio, with no stated bit rate.
  const decoder = descriptor(4, hex('40 15'), zeros(11), descriptor(5, config));
  const stream = descriptor(3, hex('0002 00'), decoder, descriptor(6, hex('02')));
  return box('mp4a', 0, 1, zeros(8), hex('0002 0010'), 0, sampleRate * fixedOne, box('esds', 0, stream));
}

interface TrackContents {
  config: Buffer;
  packetCount: number;
  /** The part that plays: where it starts in the track's timescale, and its length in the movie's. */
  edit?: { start: number; duration: number };
  tables: Buffer[];
}

export function trackBox(track: Track, { config, packetCount, edit, tables }: TrackContents): Buffer {
  const { id, timescale, packetTicks, size } = track;
  const enabled = 3;
  const undeterminedLanguage = hex('55c4 0000');
  return box(
    'trak',
    box(
      'tkhd',
      ...[enabled, 0, 0, id, 0, edit?.duration ?? 0, zeros(12), size ? 0 : 0x0100_0000, upright],
      ...[(size?.width ?? 0) * fixedOne, (size?.height ?? 0) * fixedOne],
    ),
    edit ? box('edts', box('elst', 0, 1, edit.duration, edit.start, fixedOne)) : '',
    box(
      'mdia',
      box('mdhd', 0, 0, 0, timescale, packetCount * packetTicks, undeterminedLanguage),
      box('hdlr', 0, 0, size ? 'vide' : 'soun', zeros(12), size ? 'VideoHandler\0' : 'SoundHandler\0'),
      box(
        'minf',
        size ? box('vmhd', 1, zeros(8)) : box('smhd', 0, 0),
        box('dinf', box('dref', 0, 1, box('url ', 1))),
        box('stbl', box('stsd', 0, 1, size ? pictureEntry(size, config) : soundEntry(config)), ...tables),
      ),
    ),
  );
}
