import type { FrameRate } from '../timeline/frames';

/** The longer side of the largest picture that is accepted: 8K. */
export const longestSourceSide = 8192;

export interface SourceColor {
  matrix: 'bt709' | 'bt601' | 'bt2020';
  range: 'limited' | 'full';
  primaries: 'bt709' | 'bt2020' | 'p3';
  transfer: 'sdr' | 'hlg' | 'pq';
}

export interface PictureFacts {
  /** The stream's index in the file. */
  stream: number;
  codec: string;
  pixelFormat: string;
  /** Pictures a second as stored, which need not be a standard rate or a steady one. */
  rate: number;
  /** The source time, in microseconds, of the first picture. Sound may begin before it. */
  startUs: number;
  interlaced: boolean;
  transparent: boolean;
  color: SourceColor;
  /** Source times in microseconds where decoding can start, at least half a second apart. */
  keyframesUs: number[];
  /** How long before a keyframe a seek must aim, in a container that seeks by decoding time. */
  seekLeadUs: number;
}

export interface SoundFacts {
  /** The stream's index in the file. */
  stream: number;
  codec: string;
  channels: number;
  /** More than two channels, and no word on which loudspeaker each is for. */
  unlabelled?: boolean;
}

/** What probing learns of an upload. For music there is no `picture`, and the size is 0 by 0. */
export interface MediaFacts {
  durationMs: number;
  /** As displayed: upright, with square pixels. */
  width: number;
  height: number;
  fps: FrameRate;
  hasAudio: boolean;
  /** ffmpeg's name for the container's reader. */
  container: string;
  /** The file's own timestamp, in microseconds, that is source time 0 for picture and sound alike. */
  zeroUs: number;
  picture?: PictureFacts;
  sound?: SoundFacts;
}
