import { memo, useCallback, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import type { MediaAsset } from '@core/api/media.routes';
import type { SpeechAudio } from '@core/api/speech.routes';
import { gainAt, musicCurves, musicPositionMs, type Span } from '@core/sound/gain';
import type { Music, SpeechItem, TextItem } from '@core/timeline/timeline.schema';
import { BarFrame, type BarBox, type BarWindow } from './BarFrame';
import { BarLabel, labelledWidth } from './BarLabel';
import { laneLooks } from './laneLooks';
import { useWaveform } from './useWaveform';
import { WaveformStrip } from './WaveformStrip';

const oneLine = (words: string) => words.replace(/\s+/g, ' ');

export const TextBar = memo(function TextBar({
  id,
  content,
  ...box
}: BarBox & Pick<TextItem, 'id' | 'content'>) {
  const { t } = useTranslation('editor');
  const words = oneLine(content);
  return (
    <BarFrame kind="text" id={id} label={t('timeline.text', { words })} {...box}>
      {box.width >= labelledWidth && <BarLabel text={words} cutLeft={box.cutLeft} />}
    </BarFrame>
  );
});

const speechIcons = {
  pending: 'hourglass-outline',
  ready: laneLooks.speech.icon,
  failed: 'alert-circle',
  overrun: 'warning',
} as const;

interface SpeechProps extends BarBox, Pick<SpeechItem, 'id' | 'text'> {
  status: SpeechAudio['status'] | 'overrun';
}

export const SpeechBar = memo(function SpeechBar({ id, text, status, ...box }: SpeechProps) {
  const { t } = useTranslation('editor');
  const words = oneLine(text);
  const shown = status === 'failed' ? t('timeline.speechFailed', { words }) : words;
  return (
    <BarFrame kind="speech" id={id} label={t('timeline.speech', { words: shown })} {...box}>
      {box.width >= labelledWidth && (
        <BarLabel icon={speechIcons[status]} text={shown} cutLeft={box.cutLeft} />
      )}
    </BarFrame>
  );
});

interface MusicProps extends BarBox, BarWindow {
  music: Music;
  asset: MediaAsset | undefined;
  videoMs: number;
  speech: Span[];
}

/** Its waveform is drawn as it will sound: looped, faded, and lowered under speech. */
export function MusicBar({ music, asset, videoMs, speech, from, to, scale, ...box }: MusicProps) {
  const { t } = useTranslation('editor');
  const waveform = useWaveform(asset);
  const trackMs = asset?.durationMs ?? 0;
  const curves = useMemo(
    () => musicCurves(music, trackMs, videoMs, speech),
    [music, trackMs, videoMs, speech],
  );
  const soundAt = useCallback(
    (timeMs: number) => ({
      sourceMs: musicPositionMs(music, trackMs, timeMs) ?? trackMs,
      gain: gainAt(curves, timeMs),
    }),
    [music, trackMs, curves],
  );
  const name = asset?.fileName ?? t('tool.music');
  return (
    <BarFrame kind="music" id="music" label={t('timeline.music', { name })} {...box}>
      {waveform && <WaveformStrip {...{ waveform, from, to, scale, soundAt }} height={box.height - 2} />}
      {box.width >= labelledWidth && (
        <BarLabel plate icon={laneLooks.music.icon} text={name} cutLeft={box.cutLeft} />
      )}
    </BarFrame>
  );
}
