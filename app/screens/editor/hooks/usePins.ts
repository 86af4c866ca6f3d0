import { useCallback, useMemo, useState } from 'react';
import type { BaseVersion } from '@core/drafts/draft';
import { sameData } from '@core/sameData';
import { useComments } from '@features/feedback/useComments';
import { useEditor, useEditorSession } from '../editorContext';
import type { Pin } from '../timeline/CommentPins';

/** The open comments, each moved to where its frame now is in the draft. */
export function usePins(base: BaseVersion) {
  const { store, playback } = useEditorSession();
  const clips = useEditor(({ settled }) => settled.clips);
  const canvas = useEditor(({ settled }) => settled.canvas);
  const settled = useEditor((state) => state.settled);
  const edited = useMemo(() => !sameData(settled, base.timeline), [settled, base.timeline]);
  const draft = useMemo(() => (edited ? { canvas, clips } : undefined), [edited, canvas, clips]);
  const { comments } = useComments(base.id, draft);
  const [selectedId, setSelectedId] = useState<string>();

  const all = useMemo(
    () =>
      comments
        .filter(({ parentId, deleted }) => !parentId && !deleted)
        .map((comment) => ({ comment, timeMs: comment.shown.timeMs }))
        .sort((a, b) => a.timeMs - b.timeMs),
    [comments],
  );
  const pins = useMemo(() => all.filter(({ comment }) => !comment.resolved), [all]);
  const onSelect = useCallback(({ id }: { id: string }) => setSelectedId(id), []);

  const onPinPress = useCallback(
    ({ comment, timeMs }: Pin) => {
      playback.pause();
      playback.seek(timeMs);
      setSelectedId(comment.id);
      store.getState().showPanel('feedback');
    },
    [store, playback],
  );

  function showComment(savedMs: number, commentId: string) {
    playback.pause();
    playback.seek(all.find(({ comment }) => comment.id === commentId)?.timeMs ?? savedMs);
    setSelectedId(commentId);
  }

  const selected = all.find(({ comment }) => comment.id === selectedId)?.comment;
  return { pins, selectedId, selected, onSelect, onPinPress, showComment, draft };
}
