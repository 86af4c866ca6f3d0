/** FLV is the simplest container that ffmpeg writes packet by packet for both H.264 and AAC. */
export const flvOutput = [
  '-f',
  'flv',
  '-flvflags',
  'no_duration_filesize+no_metadata+no_sequence_end',
  'pipe:1',
];

export interface FlvPacket {
  config: Buffer;
  data: Buffer;
  shownAtMs: number;
  isKeyframe: boolean;
}

const fileHeaderBytes = 13;
const tagHeaderBytes = 11;
const tagTrailerBytes = 4;
const tagTypes = { sound: 8, picture: 9 };
const packetTypes = { config: 0, frame: 1 };

/** Reads an FLV that holds one track. */
export async function* readFlv(chunks: AsyncIterable<Buffer>): AsyncGenerator<FlvPacket> {
  let pending: Buffer = Buffer.alloc(0);
  let position = fileHeaderBytes;
  let config: Buffer = Buffer.alloc(0);
  for await (const chunk of chunks) {
    pending = Buffer.concat([pending, chunk]);
    while (position + tagHeaderBytes <= pending.length) {
      const tag = pending.subarray(position);
      const bodyEnd = tagHeaderBytes + tag.readUIntBE(1, 3);
      if (bodyEnd > tag.length) break;
      position += bodyEnd + tagTrailerBytes;
      const isPicture = tag[0] === tagTypes.picture;
      if (!isPicture && tag[0] !== tagTypes.sound) continue;

      const body = tag.subarray(tagHeaderBytes, bodyEnd);
      const data = body.subarray(isPicture ? 5 : 2);
      if (body[1] === packetTypes.config) config = Buffer.from(data);
      if (body[1] !== packetTypes.frame) continue;
      const shownAtMs = tag.readUIntBE(4, 3) + (isPicture ? body.readIntBE(2, 3) : 0);
      yield { config, data, shownAtMs, isKeyframe: body.readUInt8(0) >> 4 === 1 };
    }
    const consumed = Math.min(position, pending.length);
    [pending, position] = [pending.subarray(consumed), position - consumed];
  }
}
