import { useMemo, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Text } from '@components/Text';
import type { Comment } from '@core/review/comment.schema';
import type { SentVersion } from '@core/review/link.schema';
import { olderTimeAt, type SharedSpan } from '@core/review/sharedFootage';
import { themedStyles } from '@design/theme';
import { radius, space } from '@design/tokens';
import { CommentDrawing } from '@features/comments/CommentLayer';
import { thumbnailsOf } from '@features/comments/marks';
import { StreamPlayer } from '@features/player/StreamPlayer';
import type { ScrubberMarks } from '@features/player/transport/marks';
import { TransportBar } from '@features/player/transport/TransportBar';
import { usePlaybackValue, type Playback } from '@features/player/usePlayback';
import { useFollowingPlayback } from '../hooks/useFollowingPlayback';

interface Comparison {
  version: SentVersion;
  spans: SharedSpan[];
}

interface Props extends Omit<ScrubberMarks, 'thumbnailAt'> {
  playback: Playback;
  version: SentVersion;
  /** An older version to play beside it. */
  compared?: Comparison;
  selected: Comment | undefined;
  inviting: boolean;
  children: ReactNode;
}

function VersionTag({ number }: { number: number }) {
  const { t } = useTranslation();
  return (
    <Text variant="caption" color="onStage" style={useStyles().tag}>
      {t('versionShort', { number })}
    </Text>
  );
}

function OlderPlayer({
  leader,
  version,
  spans,
  selected,
}: Comparison & Pick<Props, 'selected'> & { leader: Playback }) {
  const { t } = useTranslation('review');
  const styles = useStyles();
  const playback = useFollowingPlayback(leader, spans);
  const isNewFootage = usePlaybackValue(leader, ({ timeMs }) => olderTimeAt(spans, timeMs) === undefined);
  return (
    <StreamPlayer playback={playback} source={version} controls={false}>
      {selected?.versionId === version.id && <CommentDrawing playback={leader} comment={selected} />}
      {isNewFootage && (
        <View style={[StyleSheet.absoluteFill, styles.missing]}>
          <Text color="onStage" center>
            {t('changes.newFootage', { number: version.number })}
          </Text>
        </View>
      )}
      <VersionTag number={version.number} />
    </StreamPlayer>
  );
}

/** The player, or two in step under one bar, arranged whichever way gives the larger pictures. */
export function ReviewStage({ playback, version, compared, selected, inviting, children, ...marks }: Props) {
  const styles = useStyles();
  const [roomRatio, setRoomRatio] = useState(1);
  const thumbnailAt = useMemo(() => thumbnailsOf(version.streamUrl), [version.streamUrl]);
  return (
    <View style={styles.stage}>
      <View
        style={[styles.pair, roomRatio > version.ratio && styles.sideBySide]}
        onLayout={({ nativeEvent: { layout } }) => setRoomRatio(layout.width / layout.height)}
      >
        {compared && <OlderPlayer leader={playback} selected={selected} {...compared} />}
        <StreamPlayer
          playback={playback}
          source={version}
          controls={!compared}
          inviting={inviting}
          thumbnailAt={thumbnailAt}
          {...marks}
        >
          {children}
          {compared && <VersionTag number={version.number} />}
        </StreamPlayer>
      </View>
      {compared && (
        <TransportBar playback={playback} ratio={version.ratio} thumbnailAt={thumbnailAt} {...marks} />
      )}
    </View>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  stage: { flex: 1, backgroundColor: colors.stage },
  pair: { flex: 1, gap: 2 },
  sideBySide: { flexDirection: 'row' },
  missing: { justifyContent: 'center', padding: space.md, backgroundColor: colors.stage },
  tag: {
    position: 'absolute',
    top: space.xs,
    left: space.xs,
    paddingHorizontal: space.sm,
    overflow: 'hidden',
    fontWeight: '600',
    borderRadius: radius.tag,
    backgroundColor: colors.stage,
    pointerEvents: 'none',
  },
}));
