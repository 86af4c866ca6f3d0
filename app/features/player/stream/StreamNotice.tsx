import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '@components/Button';
import { Icon } from '@components/Icon';
import { Text } from '@components/Text';
import { useOnline } from '@data/connectivity';
import { themedStyles } from '@design/theme';
import { radius, space } from '@design/tokens';
import { BufferingSign } from '../BufferingSign';
import type { PlaybackState } from '../playback';
import { usePlaybackValue, type Playback } from '../usePlayback';

interface Props {
  playback: Playback;
  onRetry: () => void;
}

const isAtRest = ({ playing, frame }: PlaybackState) => !playing && frame === 0;

/** What stands over a stream that is waiting or has failed. */
export function StreamNotice({ playback, onRetry }: Props) {
  const { t } = useTranslation('player');
  const styles = useStyles();
  const online = useOnline();
  const failed = usePlaybackValue(playback, ({ status }) => status === 'failed');
  // An iPhone loads nothing before the first tap, and a spinner would tell the viewer to wait for ever.
  const untouched = usePlaybackValue(playback, isAtRest);

  if (!failed) return untouched ? null : <BufferingSign playback={playback} />;
  return (
    <View role="alert" style={styles.card}>
      <Text color="onStage" center>
        {t(online ? 'failed' : 'failedOffline')}
      </Text>
      <Button label={t('retry')} icon="refresh" onPress={onRetry} />
    </View>
  );
}

/** Says, until the player is first used, that the still is a video. It lies under the caller's overlay, and the picture takes the tap. */
export function PlayInvitation({ playback }: { playback: Playback }) {
  const styles = useStyles();
  const failed = usePlaybackValue(playback, ({ status }) => status === 'failed');
  const atRest = usePlaybackValue(playback, isAtRest);
  const [used, setUsed] = useState(false);
  if (!atRest && !used) setUsed(true);
  if (used || failed) return null;
  return (
    <View style={styles.disc}>
      <Icon name="play" size={22} color="onStage" />
    </View>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  card: {
    maxWidth: 300,
    alignItems: 'center',
    gap: space.md,
    padding: space.lg,
    borderRadius: radius.base,
    backgroundColor: colors.stage,
  },
  // In a corner, since the middle is where a title stands.
  disc: {
    position: 'absolute',
    left: space.sm,
    bottom: space.sm,
    width: 44,
    height: 44,
    alignItems: 'center',
    justifyContent: 'center',
    paddingLeft: space.xs,
    borderRadius: radius.pill,
    backgroundColor: colors.overlay,
  },
}));
