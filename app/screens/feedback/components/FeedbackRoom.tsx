import { useCallback, useEffect, useEffectEvent, useMemo, useState } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { useStore } from 'zustand';
import type { Version } from '@core/api/projects.routes';
import { canvasRatio } from '@core/timeline/canvas';
import { themedStyles } from '@design/theme';
import { size } from '@design/tokens';
import { useApproverWatching } from '@features/approvals/useApproverWatching';
import { CommentLayer } from '@features/comments/CommentLayer';
import { pinsOf, showComment, thumbnailsOf } from '@features/comments/marks';
import { useSideBySide } from '@design/useSideBySide';
import { FeedbackPanel } from '@features/feedback/FeedbackPanel';
import { useComments } from '@features/feedback/useComments';
import { useNoteComposer } from '@features/feedback/useNoteComposer';
import { StreamPlayer, transportHeight } from '@features/player/StreamPlayer';
import type { Playback } from '@features/player/usePlayback';

interface Props {
  version: Version;
  playback: Playback;
  /** From a notification. It may be a reply. */
  firstCommentId: string | undefined;
}

const largestStageShare = 0.5;
/** Below this the keyboard is open, and only the stage and the input bar fit. */
const crampedHeight = 400;

/** The newest version, with every comment so far on it. */
export function FeedbackRoom({ version, playback, firstCommentId }: Props) {
  const styles = useStyles();
  const window = useWindowDimensions();
  const [height, setHeight] = useState(window.height);
  const { id, projectId, streamUrl, durationMs, timeline } = version;
  const ratio = canvasRatio(timeline.canvas);
  const { comments, threads } = useComments(id);
  useApproverWatching(projectId, id, playback);
  const composer = useNoteComposer(projectId, playback, version);
  const drawing = useStore(composer.store, (state) => state.drawing);

  const [selectedId, setSelectedId] = useState<string>();
  const select = useCallback((comment: { id: string }) => setSelectedId(comment.id), []);
  const pins = useMemo(() => pinsOf(threads, selectedId), [threads, selectedId]);
  const thumbnailAt = useMemo(() => thumbnailsOf(streamUrl), [streamUrl]);

  const first = comments.find((comment) => comment.id === firstCommentId);
  const showFirst = useEffectEvent(() => {
    if (!first) return;
    showComment(playback, first);
    setSelectedId(first.parentId ?? first.id);
  });
  useEffect(() => showFirst(), [first?.id]);

  const sideBySide = useSideBySide();
  const stageOnly = !sideBySide && (drawing || height < crampedHeight);
  const stageHeight = Math.min(window.width / ratio + transportHeight, height * largestStageShare);

  return (
    <View
      style={[styles.fill, sideBySide && styles.row]}
      onLayout={({ nativeEvent }) => setHeight(nativeEvent.layout.height)}
    >
      <StreamPlayer
        playback={playback}
        source={{ streamUrl, durationMs, ratio, fps: timeline.canvas.fps, posterUrl: version.thumbnailUrl }}
        inviting={!drawing && !selectedId}
        pins={pins}
        onPinPress={setSelectedId}
        thumbnailAt={thumbnailAt}
        style={sideBySide || stageOnly ? styles.fill : { height: stageHeight }}
      >
        <CommentLayer
          composer={composer}
          selected={comments.find((comment) => comment.id === selectedId)}
          ratio={ratio}
        />
      </StreamPlayer>
      <View style={sideBySide ? styles.side : !stageOnly && styles.fill}>
        <FeedbackPanel
          canDraw
          projectId={projectId}
          versionId={id}
          playback={playback}
          selectedId={selectedId}
          onSelect={select}
          listHidden={stageOnly}
        />
      </View>
    </View>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  fill: { flex: 1 },
  row: { flexDirection: 'row' },
  side: { width: size.sidePanel, borderLeftWidth: 1, borderLeftColor: colors.divider },
}));
