import { memo, useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { Filmstrip, MediaAsset } from '@core/api/media.routes';
import { clipGain } from '@core/sound/gain';
import type { Clip } from '@core/timeline/timeline.schema';
import { preciseTime } from '../preciseTime';
import { BarFrame, type BarBox, type BarWindow } from './BarFrame';
import { BarLabel, labelledWidth } from './BarLabel';
import { FilmTile } from './FilmTile';
import { labelBacking } from './laneLooks';
import { useWaveform } from './useWaveform';
import { WaveformStrip } from './WaveformStrip';

const soundHeight = 14;

const lengthOf = ({ inMs, outMs }: Clip) => preciseTime(outMs - inMs);

interface Props extends BarBox, BarWindow {
  clip: Clip;
  number: number;
  asset: MediaAsset | undefined;
}

/** Tiles lie on a grid in source time, so that trimming uncovers the strip and does not slide it. */
function tilesOf(filmstrip: Filmstrip, clip: Clip, { from, to, scale }: BarWindow, height: number) {
  const width = Math.round(height * Math.max(0.75, filmstrip.tileWidth / filmstrip.tileHeight));
  const offset = Math.round(clip.inMs * scale);
  const tiles = [];
  for (let cell = Math.floor((offset + from) / width); cell * width < offset + to; cell++) {
    const sourceMs = Math.min(clip.outMs, Math.max(clip.inMs, ((cell + 0.5) * width) / scale));
    tiles.push(
      <FilmTile key={cell} {...{ filmstrip, sourceMs, width, height }} left={cell * width - offset} />,
    );
  }
  return tiles;
}

function ClipSound({ clip, asset, ...window }: BarWindow & Pick<Props, 'clip' | 'asset'>) {
  const waveform = useWaveform(asset);
  const [{ inMs }, gain] = [clip, clipGain(clip)];
  const soundAt = useCallback((offsetMs: number) => ({ sourceMs: inMs + offsetMs, gain }), [inMs, gain]);
  if (!waveform || gain === 0) return null;
  return (
    <View style={styles.sound}>
      <WaveformStrip waveform={waveform} height={soundHeight - 1} soundAt={soundAt} {...window} />
    </View>
  );
}

/** Apart from the frame, whose name changes whenever an earlier clip comes or goes. */
const ClipFace = memo(function ClipFace({
  clip,
  asset,
  width,
  height,
  selected,
  cutLeft,
  ...window
}: Omit<Props, 'number'>) {
  const roomy = width >= labelledWidth;
  const words = selected ? lengthOf(clip) : asset && !asset.filmstrip ? asset.fileName : '';
  const mark = clip.muted ? 'volume-mute' : clip.color ? 'color-filter-outline' : undefined;
  return (
    <>
      {asset?.filmstrip && tilesOf(asset.filmstrip, clip, window, height)}
      {roomy && asset?.hasAudio && <ClipSound clip={clip} asset={asset} {...window} />}
      {roomy && !!(words || mark) && <BarLabel plate icon={mark} text={words} cutLeft={cutLeft} />}
    </>
  );
});

export const ClipBar = memo(function ClipBar({ number, ...face }: Props) {
  const { t } = useTranslation('editor');
  const { clip, width, height, selected } = face;
  const label = t('timeline.clip', { number, length: lengthOf(clip) });
  return (
    <BarFrame kind="clip" id={clip.id} {...{ label, width, height, selected }}>
      <ClipFace {...face} />
    </BarFrame>
  );
});

const styles = StyleSheet.create({
  sound: {
    position: 'absolute',
    left: 0,
    right: 0,
    bottom: 0,
    height: soundHeight,
    backgroundColor: labelBacking,
  },
});
