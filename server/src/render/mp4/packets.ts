/** A run of encoded frames with no container and no place in time, which is how the cache holds them. */
export interface Packets {
  /** What a decoder needs first: H.264's avcC record, or AAC's AudioSpecificConfig. */
  config: Buffer;
  sizes: number[];
  /** How many frames later than its turn in decoding each picture is shown; empty for sound. */
  delays: number[];
  data: Buffer;
}

export function packPackets({ config, sizes, delays, data }: Packets): Buffer {
  const header = JSON.stringify({ config: config.toString('base64'), sizes, delays });
  return Buffer.concat([Buffer.from(`${header}\n`), data]);
}

export function unpackPackets(bytes: Buffer): Packets {
  const headerEnd = bytes.indexOf('\n');
  const header = JSON.parse(bytes.toString('utf8', 0, headerEnd)) as Omit<Packets, 'config'> & {
    config: string;
  };
  return { ...header, config: Buffer.from(header.config, 'base64'), data: bytes.subarray(headerEnd + 1) };
}
