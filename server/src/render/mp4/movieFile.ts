import type { FileHandle } from 'node:fs/promises';
import { box, longWord, movieHeader, movieTimescale, trackBox, words, type Track } from './boxes';
import type { Packets } from './packets';

interface Chunk extends Omit<Packets, 'data'> {
  offset: number;
}

export interface TrackLayout {
  track: Track;
  packetCount: number;
  chunkCount: number;
  /** Packets at the start that only warm the decoder up. */
  warmUpPackets: number;
}

const fileType = box('ftyp', 'isom', 0x200, 'isom', 'iso2', 'avc1', 'mp41');
const dataHeaderBytes = 16;

/**
 * Writes a fast-start MP4 in one pass and without ffmpeg, whose own join reads and writes everything twice.
 * The index's size follows from the counts, so its room at the front is left open and filled last.
 */
export class MovieFile {
  private readonly chunks = new Map<Track, Chunk[]>();
  private readonly dataStart: number;
  private end: number;

  constructor(
    private readonly file: FileHandle,
    private readonly layouts: TrackLayout[],
    private readonly seconds: number,
  ) {
    const tableBytes = ({ track, packetCount, chunkCount }: TrackLayout) =>
      1024 + packetCount * (track.size ? 12 : 4) + chunkCount * 24;
    this.dataStart = layouts.reduce((sum, layout) => sum + tableBytes(layout), 256);
    this.end = this.dataStart + dataHeaderBytes;
  }

  async append(track: Track, { data, ...description }: Packets): Promise<void> {
    const chunks = this.chunks.get(track) ?? [];
    this.chunks.set(track, chunks);
    if (chunks[0] && !chunks[0].config.equals(description.config))
      throw new Error('Two parts of one track need different decoder settings');
    chunks.push({ ...description, offset: this.end });
    await this.write(data, this.end);
    this.end += data.length;
  }

  /** Returns the file's size. */
  async finish(): Promise<number> {
    const duration = Math.round(this.seconds * movieTimescale);
    const index = box(
      'moov',
      movieHeader(duration),
      ...this.layouts.map((each) => this.index(each, duration)),
    );
    const spare = box('free', Buffer.alloc(this.dataStart - fileType.length - index.length - 8));
    const dataHeader = [words([1]), Buffer.from('mdat'), words(longWord(this.end - this.dataStart))];
    await this.write(Buffer.concat([fileType, index, spare, ...dataHeader]), 0);
    return this.end;
  }

  /** On a full disk a write can stop short without an error; the next one then reports it. */
  private async write(bytes: Buffer, position: number): Promise<void> {
    for (let done = 0; done < bytes.length;)
      done += (await this.file.write(bytes, done, bytes.length - done, position + done)).bytesWritten;
  }

  private index({ track, packetCount, warmUpPackets }: TrackLayout, duration: number): Buffer {
    const chunks = this.chunks.get(track) ?? [];
    const sizes = chunks.flatMap((chunk) => chunk.sizes);
    if (!chunks[0] || sizes.length !== packetCount) throw new Error('A track is incomplete');
    const table = (type: string, rows: number[][]) => box(type, 0, rows.length, words(rows.flat()));

    const delays = chunks.flatMap((chunk) => chunk.delays);
    const { raise } = track;
    let packetNumber = 1;
    const keyframes = chunks.map((chunk) => [(packetNumber += chunk.sizes.length) - chunk.sizes.length]);
    const pictureTables = () => [
      table('stss', keyframes),
      table(
        'ctts',
        delays.map((delay) => [1, (delay + raise) * track.packetTicks]),
      ),
    ];
    return trackBox(track, {
      config: chunks[0].config,
      packetCount,
      edit: { start: (raise + warmUpPackets) * track.packetTicks, duration },
      tables: [
        table('stts', [[packetCount, track.packetTicks]]),
        ...(track.size ? pictureTables() : []),
        table(
          'stsc',
          chunks.map((chunk, index) => [index + 1, chunk.sizes.length, 1]),
        ),
        box('stsz', 0, 0, packetCount, words(sizes)),
        this.end < 2 ** 32
          ? table(
              'stco',
              chunks.map(({ offset }) => [offset]),
            )
          : table(
              'co64',
              chunks.map(({ offset }) => longWord(offset)),
            ),
      ],
    });
  }
}
