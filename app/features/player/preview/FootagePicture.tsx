import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { combinedColor } from '@core/render/colorMath';
import type { ColorAdjustment, Timeline } from '@core/timeline/timeline.schema';
import { DeckView } from '../deck/DeckView';
import type { PreviewEngine } from './previewEngine';

interface Props {
  engine: PreviewEngine;
  timeline: Pick<Timeline, 'canvas' | 'clips' | 'color'>;
  /** False shows the decks' pictures as they are. */
  colored: boolean;
}

const filterOf = ({ brightness, contrast, saturation }: ColorAdjustment) =>
  brightness || contrast || saturation
    ? `brightness(${1 + brightness}) contrast(${1 + contrast}) saturate(${1 + saturation})`
    : undefined;

interface LayerProps {
  deck: PreviewEngine['pictureDecks'][number];
  shown: boolean;
  filter: string | undefined;
  fills: boolean;
}

const DeckLayer = memo(function DeckLayer({ deck, shown, filter, fills }: LayerProps) {
  return (
    <View
      testID={shown ? 'shown-footage' : undefined}
      style={[StyleSheet.absoluteFill, { filter, opacity: shown ? 1 : 0 }]}
    >
      <DeckView deck={deck} fit={fills ? 'cover' : 'contain'} />
    </View>
  );
});

/** Both decks stay mounted, so a cut only changes which is opaque. It re-renders at cuts, not at frames. */
export function FootagePicture({ engine, timeline: { canvas, clips, color }, colored }: Props) {
  const { shown, clipIndex } = useStore(engine.view);
  const filter = colored ? filterOf(combinedColor(color, clips[clipIndex]?.color)) : undefined;
  return engine.pictureDecks.map((deck, index) => (
    <DeckLayer key={index} deck={deck} shown={deck === shown} filter={filter} fills={canvas.fit === 'fill'} />
  ));
}
