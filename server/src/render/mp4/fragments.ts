import { box, longWord, movieHeader, trackBox, words, type Track } from './boxes';
import type { Packets } from './packets';

const sampleFlags = { standsAlone: 0x0200_0000, needsOthers: 0x0101_0000 };

/** What HLS calls the initialization section of a track. */
export function initSection(track: Track, config: Buffer): Buffer {
  const edit = track.raise > 0 ? { start: track.raise * track.packetTicks, duration: 0 } : undefined;
  const tables = [box('stts', 0, 0), box('stsc', 0, 0), box('stsz', 0, 0, 0), box('stco', 0, 0)];
  return Buffer.concat([
    box('ftyp', 'iso6', 0, 'iso6', 'iso5', 'mp41'),
    box(
      'moov',
      movieHeader(0),
      trackBox(track, { config, packetCount: 0, edit, tables }),
      box('mvex', box('trex', 0, track.id, 1, 0, 0, 0)),
    ),
  ]);
}

/** Gives cached packets their place in a stream: they are its fragment number `index`, from `firstPacket` on. */
export function fragment(track: Track, { sizes, delays, data }: Packets, index: number, firstPacket: number) {
  const { id, packetTicks } = track;
  const rows = sizes.flatMap((size, packet) => [
    packetTicks,
    size,
    track.size && packet > 0 ? sampleFlags.needsOthers : sampleFlags.standsAlone,
    ((delays[packet] ?? 0) + track.raise) * packetTicks,
  ]);
  const version1 = 0x0100_0000;
  const offsetsCountFromMoof = 0x02_0000;
  const hasOffsetAndFullRows = 0x0f01;
  const header = (dataOffset: number) =>
    box(
      'moof',
      box('mfhd', 0, index + 1),
      box(
        'traf',
        box('tfhd', offsetsCountFromMoof, id),
        box('tfdt', version1, ...longWord(firstPacket * packetTicks)),
        box('trun', version1 | hasOffsetAndFullRows, sizes.length, dataOffset, words(rows)),
      ),
    );
  return Buffer.concat([header(header(0).length + 8), words([data.length + 8]), Buffer.from('mdat'), data]);
}
