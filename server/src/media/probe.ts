import { limits } from '@core/limits';
import { longestSourceSide, type MediaFacts } from '@core/render/mediaFacts';
import { measureRate } from '@core/render/sourceRate';
import { frameAt, secondsOfFrame } from '@core/timeline/frames';
import { formatTimecode } from '@core/timeline/timecode';
import { guardedInput } from './ffmpeg';
import { inputFrom } from './picture';
import { decodePictures, decodes, decodeSoundLength, firstAudible, hasFalseClock } from './probeDecoding';
import { choosePicture, colorOf, decodableSounds, liesOnItsSide, readHeader } from './probeHeader';
import type { StreamHeader } from './probeHeader';
import { scanPackets, type Track } from './probePackets';
import { MediaRefusal } from './probeRefusal';

const timeLimitMs = 120_000;
/** Encoders pad a track a little, so a recording of exactly the limit measures slightly more. */
const longestMs = limits.videoMs + 500;
/** A picture that starts this soon after the sound is late only by the recorder's start-up. */
const startUpSeconds = 0.1;
const keyframeSpacingSeconds = 0.5;

const microseconds = (seconds: number) => Math.round(seconds * 1e6);

/** Finds out what an upload holds, or throws a `MediaRefusal` that says why it cannot be used. */
export async function probeMedia(
  path: string,
  kind: 'video' | 'audio',
  signal?: AbortSignal,
): Promise<MediaFacts> {
  const options = { timeLimitMs, signal };
  const { streams, container, declaredSeconds } = await readHeader(path, options);
  const video = kind === 'video' ? choosePicture(streams) : undefined;
  const audio = await firstAudible(path, decodableSounds(streams), options);
  if (kind === 'audio' && !audio) throw new MediaRefusal('noSound');
  if (kind === 'video' && !video) throw new MediaRefusal(audio ? 'noPicture' : 'damaged');
  if (video) checkPicture(video);
  // Other containers only estimate their length.
  const indexed = container === 'mov' || container === 'matroska';
  if (container === 'mov') checkLength((video ?? audio)?.duration ?? 0);

  const [{ tracks, hadErrors }, first, soundDecodes] = await Promise.all([
    scanPackets(path, options),
    video && decodePictures(['-copyts', ...guardedInput(path)], video, 1, options),
    audio && decodes(path, audio, options),
  ]);
  const soundTrack = audio && tracks.get(audio.index);
  const pictureTrack = video && tracks.get(video.index);
  const lastPacket = Math.max(soundTrack?.end ?? 0, pictureTrack?.end ?? 0);
  if (indexed && hadErrors && lastPacket < declaredSeconds - 0.25) throw new MediaRefusal('incomplete');

  const soundStart = soundTrack?.times[0];
  const unlabelled = audio && audio.channels > 2 && audio.channel_layout === 'unknown';
  const sound =
    audio && soundStart !== undefined
      ? { stream: audio.index, codec: audio.codec_name, channels: audio.channels, unlabelled }
      : undefined;
  const common = { container, hasAudio: sound !== undefined, sound };

  if (!video || !first) {
    if (video || !audio || !soundDecodes || !soundTrack || soundStart === undefined)
      throw new MediaRefusal('damaged');
    if (clockRestarts(soundTrack)) throw new MediaRefusal('joined');
    // Packets before the stream's start hold the encoder's warm-up.
    const zero = Math.max(soundStart, audio.start_time);
    let seconds = soundTrack.end - zero;
    if (hasFalseClock(container)) {
      const counted = await decodeSoundLength(path, audio, longestMs / 1000, options);
      // Past the limit the count is cut short, and the refusal names the better estimate.
      seconds = counted * 1000 > longestMs ? Math.max(counted, seconds) : counted;
    }
    const durationMs = checkLength(seconds);
    return { ...common, durationMs, width: 0, height: 0, fps: 30, zeroUs: microseconds(zero) };
  }

  if (sound && !soundDecodes) throw new MediaRefusal('damaged');
  const times = pictureTrack?.times ?? [];
  if (!pictureTrack || times.length === 0) throw new MediaRefusal('damaged');
  if (times.length === 1 && !sound) throw new MediaRefusal('stillImage');
  if (clockRestarts(pictureTrack)) throw new MediaRefusal('joined');
  const { rate, fps } = measureRate(times, video.r_frame_rate);

  // Time 0 is a whole number of frames before the first picture, so that no picture falls between two frames.
  const soundLead = first.seconds - Math.max(soundStart ?? Infinity, audio?.start_time ?? 0);
  const leadFrames = soundLead > startUpSeconds ? frameAt(soundLead * 1000, fps) : 0;
  const zero = first.seconds - secondsOfFrame(leadFrames, fps);
  // AVI's packets have only decoding times, which run ahead of the pictures'.
  const delay = container === 'avi' ? first.seconds - (times[0] ?? 0) : 0;
  const lastStart = times.at(-1) ?? 0;
  // The last packet's own length is often missing or a guess.
  const pictureEnd =
    container === 'mov' && video.start_time + video.duration > lastStart
      ? video.start_time + video.duration
      : delay + Math.max(pictureTrack.end, lastStart + 1 / rate);
  const soundEnd = soundTrack?.end ?? -Infinity;
  const end = soundEnd > pictureEnd + secondsOfFrame(1, fps) ? soundEnd : pictureEnd;

  const pixelRatio = video.sample_aspect_ratio || 1;
  const onItsSide = liesOnItsSide(video);
  const stretchedWidth = Math.round(video.width * pixelRatio);
  const facts = {
    ...common,
    durationMs: checkLength(Math.max(end - zero, secondsOfFrame(1, fps))),
    width: onItsSide ? video.height : stretchedWidth,
    height: onItsSide ? stretchedWidth : video.height,
    fps,
    zeroUs: microseconds(zero),
    picture: {
      stream: video.index,
      codec: video.codec_name,
      pixelFormat: video.pix_fmt,
      rate,
      startUs: microseconds(first.seconds - zero),
      interlaced: first.interlaced,
      transparent: container !== 'gif' && /^yuva|^ya|^gbrap|rgba|bgra|argb|abgr/.test(video.pix_fmt),
      color: colorOf(video),
      keyframesUs: spacedKeyframes(pictureTrack, zero - delay),
      seekLeadUs: indexed ? 0 : microseconds(longestDecodingLead(pictureTrack) + delay + 0.1),
    },
  };

  // An interrupted download can have its full size, and nothing but zeros from some point on.
  const lastKeyframeUs = facts.picture.keyframesUs.at(-1) ?? 0;
  if (lastKeyframeUs === 0 && !hadErrors) return facts;
  const input = inputFrom(path, facts, lastKeyframeUs);
  const last = await decodePictures(input, video, hadErrors ? times.length : 1, options);
  // With intra refresh, a keyframe only begins a picture that is whole by the next one.
  if (!hadErrors && (!last || last.seconds - zero > lastKeyframeUs / 1e6 + 0.5 / rate)) {
    const gaps = facts.picture.keyframesUs.map((time, index, all) => time - (all[index - 1] ?? 0));
    facts.picture.seekLeadUs += Math.max(...gaps);
    if (await decodePictures(inputFrom(path, facts, lastKeyframeUs), video, 1, options)) return facts;
  }
  if (!last || (hadErrors && last.seconds < lastStart - 1)) throw new MediaRefusal('damaged');
  return facts;
}

function checkLength(seconds: number): number {
  const ms = Math.round(seconds * 1000);
  if (ms > longestMs)
    throw new MediaRefusal('tooLong', { length: formatTimecode(ms + 500), minutes: limits.videoMs / 60_000 });
  return ms;
}

function checkPicture({ codec_name, codec_tag_string, width, height, side_data_list }: StreamHeader) {
  if (codec_name === 'unknown') throw new MediaRefusal('codec', { codec: codec_tag_string });
  if (Math.max(width, height) > longestSourceSide)
    throw new MediaRefusal('tooLarge', { width, height, side: longestSourceSide });
  // Profile 5 has no HDR10 or HLG picture beneath it, and decodes in purple and green.
  if (side_data_list.some(({ dv_profile }) => dv_profile === 5)) throw new MediaRefusal('dolbyVision');
}

const clockRestarts = ({ keyframes }: Track) =>
  keyframes.some(({ shown }, index) => shown < (keyframes[index - 1]?.shown ?? -Infinity) - 0.5);

function spacedKeyframes({ keyframes }: Track, zero: number): number[] {
  const kept: number[] = [];
  for (const { shown } of keyframes)
    if (shown - zero >= (kept.at(-1) ?? 0) + keyframeSpacingSeconds) kept.push(shown - zero);
  return kept.map(microseconds);
}

const longestDecodingLead = ({ keyframes }: Track) =>
  keyframes.reduce((longest, { shown, decoded }) => Math.max(longest, shown - decoded), 0);
