import type { MediaFacts } from '@core/render/mediaFacts';
import { shortSides, type Rendition } from '@core/render/renditions';
import type { Shot, ShotTitle } from '@core/render/shots';
import { canvasSize } from '@core/timeline/canvas';
import { exactRate, secondsOfFrame, type FrameRate } from '@core/timeline/frames';
import type { Canvas } from '@core/timeline/timeline.schema';
import { readPicture } from '../../media/picture';
import { drawText } from '../../text/drawText';
import { colorFilters } from './colorFilters';

export interface ShotRequest {
  shot: Shot;
  canvas: Canvas;
  rendition: Rendition;
  source: { path: string; facts: MediaFacts };
}

/** The ffmpeg input and filters that give a shot's finished pictures. Titles go in as pictures, never as text. */
export async function shotGraph({ shot, canvas, rendition, source }: ShotRequest) {
  const { fps, fit } = canvas;
  const size = canvasSize(canvas, shortSides[rendition]);
  const reading = readPicture(source.path, source.facts, {
    ...{ size, fit, fps, fromFrame: shot.sourceFrame, frameCount: shot.frameCount },
    quick: rendition === '540p',
    adjustments: colorFilters(shot.color),
  });

  const before = (frame: number) => secondsOfFrame(frame - 0.5, fps).toFixed(6);
  const files = { ...reading.files };
  let graph = `[${reading.stream}]${reading.filter}`;
  for (const [index, title] of shot.titles.entries()) {
    const drawn = await drawText(title.look, size);
    if (!drawn) continue;
    files[`title${index}.png`] = drawn.png;
    // A source inside the graph, unlike a second input, survives the restart that a change of picture size causes.
    graph +=
      `[under${index}];movie=title${index}.png,scale=out_color_matrix=bt709:out_range=limited,format=yuva420p` +
      `${fades(title, fps)}[title${index}];[under${index}][title${index}]overlay=${drawn.left}:${drawn.top}` +
      `:enable='between(t,${before(title.startFrame)},${before(title.endFrame)})'`;
  }
  return { input: reading.input, graph, files };
}

function fades({ startFrame, endFrame, fadeInFrames, fadeOutFrames }: ShotTitle, fps: FrameRate): string {
  if (fadeInFrames + fadeOutFrames === 0) return '';
  const { frames, seconds } = exactRate(fps);
  const time = (frame: number) => secondsOfFrame(frame, fps).toFixed(6);
  // The filter knows no negative times, so the title gets a clock of its own that starts with its first fade.
  const origin = Math.min(startFrame, endFrame - fadeOutFrames);
  const length = endFrame - origin;
  return [
    `,loop=${length - 1}:1,settb=${seconds}/${frames},setpts=N,trim=start_pts=${Math.max(0, -origin)}`,
    ...(fadeInFrames ? [`fade=in:alpha=1:d=${time(fadeInFrames)}`] : []),
    ...(fadeOutFrames
      ? [`fade=out:alpha=1:st=${time(length - fadeOutFrames)}:d=${time(fadeOutFrames)}`]
      : []),
    `setpts=PTS+(${origin})`,
  ].join(',');
}
