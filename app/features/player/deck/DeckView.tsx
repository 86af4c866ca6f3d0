import { VideoView } from 'expo-video';
import { StyleSheet } from 'react-native';
import type { PlatformDeck } from './createDeck';
import type { DeckViewProps } from './deck.types';

export function DeckView({ deck, fit }: DeckViewProps<PlatformDeck>) {
  return (
    <VideoView
      player={deck.player}
      contentFit={fit}
      nativeControls={false}
      allowsVideoFrameAnalysis={false}
      // Android's default surface ignores opacity, filters and overlap.
      surfaceType="textureView"
      pointerEvents="none"
      style={StyleSheet.absoluteFill}
    />
  );
}
