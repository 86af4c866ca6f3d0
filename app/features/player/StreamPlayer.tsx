import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, Modal, Pressable, StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { SafeAreaProvider, SafeAreaView } from 'react-native-safe-area-context';
import { themedStyles } from '@design/theme';
import { DeckView } from './deck/DeckView';
import { Stage } from './Stage';
import { useBrowserFullScreen } from './stream/browserFullScreen';
import { Poster } from './stream/Poster';
import { PlayInvitation, StreamNotice } from './stream/StreamNotice';
import { useStreamDeck, type Stream } from './stream/useStreamDeck';
import type { ScrubberMarks } from './transport/marks';
import { TransportBar } from './transport/TransportBar';
import type { Playback } from './usePlayback';

/** What a narrow player needs beneath its picture. */
export const transportHeight = 80;

interface Props extends ScrubberMarks {
  playback: Playback;
  /** `ratio` is the canvas's width over its height. */
  source: Stream & { ratio: number; posterUrl?: string | null };
  /** False leaves only the picture: no bar, no keys, no tap. */
  controls?: boolean;
  /** False keeps the play sign off a picture that is being drawn on or looked at. */
  inviting?: boolean;
  /** Lies exactly over the picture. */
  children?: ReactNode;
  style?: StyleProp<ViewStyle>;
}

/** A saved version, as the server renders it. */
export function StreamPlayer({
  playback,
  source,
  controls = true,
  inviting = true,
  children,
  style,
  ...marks
}: Props) {
  const { t } = useTranslation('player');
  const styles = useStyles();
  const { deck, retry } = useStreamDeck(playback, source);
  const [fullScreen, setFullScreen] = useState(false);
  const leaveFullScreen = () => setFullScreen(false);
  useBrowserFullScreen(fullScreen, leaveFullScreen);

  const picture = (
    <>
      {deck && <DeckView deck={deck} fit="fill" />}
      {source.posterUrl && <Poster key={source.streamUrl} playback={playback} url={source.posterUrl} />}
      {controls && (
        // The bar's Play button is the same command for keyboards and screen readers.
        <Pressable
          accessible={false}
          tabIndex={-1}
          onPress={() => (Keyboard.isVisible() ? Keyboard.dismiss() : playback.toggle())}
          style={[StyleSheet.absoluteFill, styles.tapArea]}
        >
          {inviting && <PlayInvitation playback={playback} />}
        </Pressable>
      )}
    </>
  );
  const player = (
    <>
      <Stage
        ratio={source.ratio}
        picture={picture}
        notice={<StreamNotice playback={playback} onRetry={retry} />}
      >
        {children}
      </Stage>
      {controls && (
        <TransportBar
          {...marks}
          playback={playback}
          ratio={source.ratio}
          fullScreen={fullScreen}
          onFullScreen={() => setFullScreen(!fullScreen)}
        />
      )}
    </>
  );

  // Not the system's full screen, which would drop the drawings and the pins.
  return (
    <View role="group" aria-label={t('player')} style={[styles.player, !style && styles.filling, style]}>
      {fullScreen ? (
        <Modal
          aria-label={t('player')}
          onRequestClose={leaveFullScreen}
          supportedOrientations={['portrait', 'landscape']}
        >
          {/* A modal has a window of its own, which the app's provider does not measure. */}
          <SafeAreaProvider>
            <SafeAreaView style={[styles.player, styles.filling]}>{player}</SafeAreaView>
          </SafeAreaProvider>
        </Modal>
      ) : (
        player
      )}
    </View>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  player: { backgroundColor: colors.stage },
  filling: { flex: 1 },
  tapArea: { outlineWidth: 0 },
}));
