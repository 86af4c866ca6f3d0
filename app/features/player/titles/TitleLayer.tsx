import { memo, useEffect, useMemo } from 'react';
import { StyleSheet, Text, View } from 'react-native';
import { letteringOf, type Lettering } from '@core/text/textLook';
import { textOpacity } from '@core/text/textTiming';
import { referenceShortSide } from '@core/timeline/canvas';
import { fontIds, textDefaults } from '@core/timeline/options';
import type { Canvas, TextItem } from '@core/timeline/timeline.schema';
import { usePictureSize } from '../Stage';
import { usePlaybackValue, type Playback } from '../usePlayback';
import { TitleShapes } from './TitleShapes';
import { prepareTitle, useTitleDrawing } from './useTitleDrawing';
import { useVisibleTexts } from './useVisibleTexts';

/** Keeps a title readable, in the system's font, while its own is on the way or out of reach. */
function RoughTitle({ lettering, scale }: { lettering: Lettering; scale: number }) {
  const { content, sizePt, color, align, maxWidth, backingColor } = lettering;
  const style = {
    maxWidth: maxWidth * scale,
    fontSize: sizePt * scale,
    color,
    textAlign: align,
    textShadowColor: backingColor,
  };
  return (
    <Text allowFontScaling={false} style={[styles.rough, style]}>
      {content}
    </Text>
  );
}

const Title = memo(function Title({
  playback,
  text,
  canvas,
}: {
  playback: Playback;
  text: TextItem;
  canvas: Canvas;
}) {
  const { width, height } = usePictureSize();
  const scale = Math.min(width, height) / referenceShortSide;
  const lettering = letteringOf(text, canvas);
  const drawing = useTitleDrawing(lettering);
  const opacity = usePlaybackValue(playback, ({ frame }) => textOpacity(text, frame, canvas.fps));
  const transform = [{ translateX: (text.x - 0.5) * width }, { translateY: (text.y - 0.5) * height }];
  if (scale === 0) return null;
  return (
    <View
      testID={drawing ? 'title' : 'rough-title'}
      needsOffscreenAlphaCompositing
      style={[StyleSheet.absoluteFill, styles.centred, { opacity, transform }]}
    >
      {drawing ? (
        <TitleShapes drawing={drawing} scale={scale} />
      ) : (
        <RoughTitle lettering={lettering} scale={scale} />
      )}
    </View>
  );
});

/** Lets typing, and the first picture, go first. */
const prefetchAfterMs = 500;

/** Fetches the faces of all titles ahead, so that none is late when its turn comes. */
function usePreparedFaces(texts: TextItem[]) {
  const inUse = useMemo(() => {
    const contentIn = (id: Lettering['font']) =>
      texts.flatMap(({ font = textDefaults.font, content }) => (font === id ? content : []));
    return fontIds.map((id) => contentIn(id).join('\n')).join('\0');
  }, [texts]);
  useEffect(() => {
    const timer = setTimeout(() => {
      const contents = inUse.split('\0');
      fontIds.forEach((font, index) => {
        const content = contents[index] ?? '';
        if (content || font === textDefaults.font) void prepareTitle({ content, font });
      });
    }, prefetchAfterMs);
    return () => clearTimeout(timer);
  }, [inUse]);
}

interface Props {
  playback: Playback;
  texts: TextItem[];
  canvas: Canvas;
}

export const TitleLayer = memo(function TitleLayer({ playback, texts, canvas }: Props) {
  const visible = useVisibleTexts(playback, texts, canvas.fps);
  usePreparedFaces(texts);
  return (
    <View aria-hidden style={[StyleSheet.absoluteFill, styles.layer]}>
      {visible.map((text) => (
        <Title key={text.id} playback={playback} text={text} canvas={canvas} />
      ))}
    </View>
  );
});

const styles = StyleSheet.create({
  layer: { pointerEvents: 'none' },
  centred: { alignItems: 'center', justifyContent: 'center' },
  rough: { fontWeight: '700', textShadowRadius: 3 },
});
