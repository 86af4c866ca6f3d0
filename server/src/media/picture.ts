import { longestSourceSide, type MediaFacts, type PictureFacts } from '@core/render/mediaFacts';
import type { Size } from '@core/timeline/canvas';
import { exactRate, secondsOfFrame, type FrameRate } from '@core/timeline/frames';
import { guardedInput, type RunOptions } from './ffmpeg';
import { sdrTable } from './pictureLut';

export interface PictureRequest {
  size: Size;
  fit: 'fit' | 'fill';
  fps: FrameRate;
  /** Frames count at `fps` from source time 0. Past the picture's end, its last frame is held. */
  fromFrame: number;
  frameCount: number;
  /** Scales more quickly and less sharply. */
  quick?: boolean;
  /** Filters for the picture alone, which leave the bars around it black. */
  adjustments?: string[];
}

export interface PictureReading {
  /** Input arguments, `-i` included. Timestamps stay the file's own: see `soundFromZero`. */
  input: string[];
  /** The stream to filter, as `-map` names it. */
  stream: string;
  /** Gives upright, square-pixel, limited-range BT.709 yuv420p frames, numbered from 0 at the rate asked for. */
  filter: string;
  /** For `runFfmpeg`. */
  files: NonNullable<RunOptions['files']>;
}

/** Output arguments for what a `PictureReading` gives: its tags, and nothing of the source's metadata. */
export const pictureOutput = (fps: FrameRate, frameCount: number): string[] => [
  ...['-r', rateOf(fps), '-fps_mode', 'cfr', '-frames:v', String(frameCount)],
  ...['-colorspace', 'bt709', '-color_primaries', 'bt709', '-color_trc', 'bt709', '-color_range', 'tv'],
  ...['-map_metadata', '-1', '-map_chapters', '-1'],
  // A damaged stretch shows as a player would show it, and does not fail the whole video.
  ...['-max_error_rate', '1'],
];

/** With `-copyts` among the input arguments, puts sound on the picture's clock: gaps are filled, a lead is cut. */
export function soundFromZero({ zeroUs, container }: MediaFacts): string {
  // Browsers stamp a recording's packets as they arrive, and that jitter is no gap.
  const leastGapSeconds = container === 'matroska' ? 0.04 : 0.02;
  return `asetpts=PTS-(${zeroUs / 1e6})/TB,aresample=async=1:min_hard_comp=${leastGapSeconds}:first_pts=0`;
}

/** Input arguments that start decoding at the last keyframe up to a source time. */
export function inputFrom(path: string, { picture, zeroUs }: MediaFacts, sourceUs: number): string[] {
  const keyframeUs = picture?.keyframesUs.findLast((time) => time <= sourceUs);
  // A little past the keyframe, whose time was rounded.
  const seekUs = picture && keyframeUs ? zeroUs + keyframeUs - picture.seekLeadUs + 100 : 0;
  return [
    ...['-copyts', '-max_pixels', String(longestSourceSide ** 2)],
    // The filters choose the frames: ffmpeg's own accurate seek would drop a picture that is still showing.
    ...(seekUs > 0 ? ['-noaccurate_seek', '-seek_timestamp', '1', '-ss', `${seekUs}us`] : []),
    ...guardedInput(path),
  ];
}

export function readPicture(path: string, facts: MediaFacts, request: PictureRequest): PictureReading {
  const { picture } = facts;
  if (!picture) throw new Error('This file has no picture');
  const { fps, fromFrame, frameCount } = request;

  // A frame shows the last picture that begins before its own start plus this much, which absorbs the
  // rounding and jitter of the source's timestamps.
  const sourceRate = picture.rate * (picture.interlaced ? 2 : 1);
  const slackUs = Math.round(0.45e6 * Math.min(1 / sourceRate, secondsOfFrame(1, fps)));
  const startUs = secondsOfFrame(fromFrame, fps) * 1e6 + slackUs;

  const mapsGamut = picture.color.transfer !== 'sdr' || picture.color.primaries !== 'bt709';
  const byItsTags = `scale=in_color_matrix=${picture.color.matrix}:in_range=${picture.color.range}`;
  const filters = [
    ...(picture.interlaced ? ['bwdif=mode=send_field:deint=interlaced'] : []),
    `settb=AVTB,setpts=PTS-(${facts.zeroUs + slackUs})`,
    `fps=${rateOf(fps)}:round=up:eof_action=pass,tpad=stop=-1:stop_mode=clone`,
    `trim=start_pts=${fromFrame},setpts=PTS-${fromFrame}`,
    ...(picture.transparent ? [`${byItsTags},format=gbrap,premultiply=inplace=1`] : []),
    ...shapeAndColor(picture, request, mapsGamut),
    'sidedata=delete,setsar=1',
    'setparams=field_mode=prog:range=tv:colorspace=bt709:color_primaries=bt709:color_trc=bt709',
    // Holds a first picture that starts late. Only then, because the filters restart where the picture's size
    // changes, and this one would fill in all the time before that again.
    ...(picture.startUs > startUs ? [`fps=${rateOf(fps)}:start_time=0`] : []),
    `trim=end_pts=${frameCount}`,
  ];
  return {
    input: inputFrom(path, facts, startUs),
    stream: `0:${picture.stream}`,
    filter: filters.join(','),
    files: mapsGamut ? { 'sdr.cube': sdrTable(picture.color) } : {},
  };
}

function shapeAndColor(
  { color }: PictureFacts,
  { size: { width, height }, fit, quick, adjustments = [] }: PictureRequest,
  mapsGamut: boolean,
): string[] {
  // How much wider than the canvas the picture is. ffmpeg works it out, as the size can change within a file.
  const wider = `(dar*${height}/${width})`;
  // Rounding a canvas to even sides must not leave a hairline of black.
  const differs = `gt(abs(${wider}-1),0.01)`;
  const even = (side: number, factor: string) => `'max(2,2*round(${side}*if(${differs},${factor},1)/2))'`;
  const [scaledWidth, scaledHeight] =
    fit === 'fit' ? [even(width, `min(1,${wider})`), even(height, `min(1,1/${wider})`)] : [width, height];

  const flags = `flags=${quick ? 'bilinear' : 'bicubic'}`;
  const scale = `scale=${scaledWidth}:${scaledHeight}:${flags}:in_color_matrix=${color.matrix}:in_range=${color.range}`;
  const toBt709 = 'out_color_matrix=bt709:out_range=limited,format=yuv420p';
  return [
    ...(fit === 'fill' ? [`crop='min(iw,ceil(iw/${wider}))':'min(ih,ceil(ih*${wider}))'`] : []),
    // lut3d has fast code for 16 bits, and none for 10.
    mapsGamut ? `${scale},format=gbrp16le,lut3d=sdr.cube,scale=${flags}:${toBt709}` : `${scale}:${toBt709}`,
    ...adjustments,
    ...(fit === 'fit' ? [`pad=${width}:${height}:-1:-1`] : []),
  ];
}

function rateOf(fps: FrameRate): string {
  const { frames, seconds } = exactRate(fps);
  return `${frames}/${seconds}`;
}
