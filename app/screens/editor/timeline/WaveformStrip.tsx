import { memo } from 'react';
import Svg, { Path } from 'react-native-svg';
import type { Waveform } from '@core/api/media.routes';

const pitch = 3;

function peakBetween({ msPerPeak, peaks }: Waveform, fromMs: number, toMs: number) {
  let peak = 0;
  const last = Math.min(peaks.length - 1, Math.floor(toMs / msPerPeak));
  for (let index = Math.floor(fromMs / msPerPeak); index <= last; index++)
    peak = Math.max(peak, peaks[index] ?? 0);
  return peak / 255;
}

interface Props {
  waveform: Waveform;
  /** The stretch of the bar to draw, in points from its start. */
  from: number;
  to: number;
  height: number;
  scale: number;
  /** Where in the source the bar is, and how loud, a number of milliseconds after its start. */
  soundAt: (offsetMs: number) => { sourceMs: number; gain: number };
}

export const WaveformStrip = memo(function WaveformStrip({
  waveform,
  from,
  to,
  height,
  scale,
  soundAt,
}: Props) {
  let path = '';
  for (let x = Math.ceil(from / pitch) * pitch; x < to; x += pitch) {
    const { sourceMs, gain } = soundAt(x / scale);
    // The square root is nearer to loudness as heard, and keeps quiet sound visible.
    const level = Math.sqrt(Math.min(1, gain * peakBetween(waveform, sourceMs, sourceMs + pitch / scale)));
    path += `M${Math.round(x - from + 1)} ${height}v${-Math.max(1, Math.round(level * height))}`;
  }
  return (
    <Svg width={to - from} height={height} style={{ position: 'absolute', left: from, bottom: 0 }}>
      <Path d={path} stroke="#FFFFFF" strokeOpacity={0.55} strokeWidth={2} />
    </Svg>
  );
});
