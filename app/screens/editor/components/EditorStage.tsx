import { memo, useRef } from 'react';
import { StyleSheet, View } from 'react-native';
import { changeText } from '@core/editing/items';
import type { TeamComment } from '@core/review/comment.schema';
import type { TextItem } from '@core/timeline/timeline.schema';
import { palettes } from '@design/tokens';
import { CommentDrawing } from '@features/comments/CommentLayer';
import { PreviewPlayer } from '@features/player/PreviewPlayer';
import { TitleHandles } from '@features/stage/TitleHandles';
import { useEditor, useEditorSession } from '../editorContext';
import { usePlayables } from '../hooks/usePlayables';

interface Props {
  baseId: string;
  comment: TeamComment | undefined;
}

export const EditorStage = memo(function EditorStage({ baseId, comment }: Props) {
  const { projectId, store, playback, readOnly } = useEditorSession();
  const timeline = useEditor((state) => state.timeline);
  const selectedId = useEditor(({ selection }) => (selection?.kind === 'text' ? selection.id : undefined));
  const comparingColor = useEditor((state) => state.comparingColor);
  const { media, voices } = usePlayables(baseId);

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
      <View style={styles.canvasEdge} />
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
      <CommentDrawing playback={playback} comment={comment} />
    </PreviewPlayer>
  );
});

const styles = StyleSheet.create({
  stage: { flex: 1 },
  // Without it, black bars inside the canvas could not be told from the stage around it.
  canvasEdge: {
    position: 'absolute',
    inset: -1,
    borderWidth: 1,
    borderColor: palettes.dark.divider,
    pointerEvents: 'none',
  },
});
