import { memo, useMemo, useRef } from 'react';
import { Platform, StyleSheet } from 'react-native';
import { changeText } from '@core/editing/items';
import type { TeamComment } from '@core/review/comment.schema';
import { frameAt } from '@core/timeline/frames';
import type { TextItem } from '@core/timeline/timeline.schema';
import { DrawingOverlay } from '@features/drawing/DrawingOverlay';
import { PreviewPlayer } from '@features/player/PreviewPlayer';
import { usePlaybackValue } from '@features/player/usePlayback';
import { TitleHandles } from '@features/stage/TitleHandles';
import { useEditor, useEditorSession, useSources } from '../editorContext';
import type { Pin } from '../timeline/CommentPins';

// Phones decode HEVC and HDR, so they need not wait for the proxy.
const playsOriginals = Platform.OS !== 'web';

/** A reviewer's drawing belongs to one frame, and shows only there. */
function PinnedDrawing({ comment, timeMs }: { comment: TeamComment; timeMs: number }) {
  const there = usePlaybackValue(
    useEditorSession().playback,
    ({ frame, fps, playing }) => !playing && Math.abs(frame - frameAt(timeMs, fps)) <= 1,
  );
  return there && comment.annotation ? (
    <DrawingOverlay annotation={comment.annotation} ratio={comment.frameRatio} />
  ) : null;
}

export const EditorStage = memo(function EditorStage({ pin }: { pin: Pin | undefined }) {
  const { projectId, store, playback, readOnly } = useEditorSession();
  const timeline = useEditor((state) => state.timeline);
  const selectedId = useEditor(({ selection }) => (selection?.kind === 'text' ? selection.id : undefined));
  const comparingColor = useEditor((state) => state.comparingColor);
  const { assets, speech } = useSources();

  const media = useMemo(
    () =>
      Object.fromEntries(
        [...assets].map(([id, { playUrl, originalUrl, durationMs }]) => [
          id,
          { url: playUrl ?? (playsOriginals ? originalUrl : null) ?? undefined, durationMs: durationMs ?? 0 },
        ]),
      ),
    [assets],
  );
  const voices = useMemo(
    () =>
      Object.fromEntries(
        [...speech].flatMap(([id, { url, durationMs }]) =>
          url && durationMs ? [[id, { url, durationMs }]] : [],
        ),
      ),
    [speech],
  );

  const { select, edit, endRun, tryEdit, settle } = store.getState();
  const dragged = useRef<Partial<TextItem>>({});

  function changeTitle(id: string, change: Partial<TextItem>) {
    // Typing can go on for long, so each key reaches the draft at once.
    if ('content' in change) return edit((current) => changeText(current, id, change), `stage:${id}`);
    const sum = (dragged.current = { ...dragged.current, ...change });
    tryEdit((current) => changeText(current, id, sum));
  }

  function endGesture() {
    dragged.current = {};
    settle();
    endRun();
  }

  return (
    <PreviewPlayer
      projectId={projectId}
      playback={playback}
      timeline={timeline}
      media={media}
      speech={voices}
      showOriginalColor={comparingColor}
      style={styles.stage}
    >
      {!readOnly && (
        <TitleHandles
          playback={playback}
          timeline={timeline}
          selectedId={selectedId}
          onSelect={(id) => select(id === undefined ? undefined : { kind: 'text', id })}
          onGestureBegin={endGesture}
          onChange={changeTitle}
          onGestureEnd={endGesture}
        />
      )}
      {pin && <PinnedDrawing {...pin} />}
    </PreviewPlayer>
  );
});

const styles = StyleSheet.create({ stage: { flex: 1, minHeight: 120 } });
