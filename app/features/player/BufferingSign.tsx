import { memo, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, View } from 'react-native';
import { themedStyles, useTheme } from '@design/theme';
import { radius, space } from '@design/tokens';
import { usePlaybackValue, type Playback } from './usePlayback';

/** Most seeks end sooner, and a spinner for those would only flicker. */
const patienceMs = 500;

export const BufferingSign = memo(function BufferingSign({ playback }: { playback: Playback }) {
  const { t } = useTranslation('player');
  const { colors } = useTheme();
  const styles = useStyles();
  // Keyed by the frame, so that scrubbing, which is always loading something, restarts the wait.
  const awaitedFrame = usePlaybackValue(playback, ({ status, frame }) => (status === 'loading' ? frame : -1));
  const [overdueFrame, setOverdueFrame] = useState<number>();
  useEffect(() => {
    if (awaitedFrame < 0) return;
    const timer = setTimeout(() => setOverdueFrame(awaitedFrame), patienceMs);
    return () => {
      clearTimeout(timer);
      setOverdueFrame(undefined);
    };
  }, [awaitedFrame]);

  if (overdueFrame !== awaitedFrame) return null;
  return (
    <View style={styles.disc}>
      <ActivityIndicator aria-label={t('loading')} size="large" color={colors.onStage} />
    </View>
  );
});

const useStyles = themedStyles(({ colors }) => ({
  disc: {
    padding: space.lg,
    borderRadius: radius.pill,
    backgroundColor: colors.overlay,
    pointerEvents: 'none',
  },
}));
