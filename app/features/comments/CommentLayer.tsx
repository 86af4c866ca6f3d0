import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { showToast } from '@components/toast';
import type { Comment } from '@core/review/comment.schema';
import { frameAt } from '@core/timeline/frames';
import { DrawingOverlay } from '@features/drawing/DrawingOverlay';
import { DrawingSurface } from '@features/drawing/DrawingSurface';
import { usePlaybackValue, type Playback } from '@features/player/usePlayback';
import type { Composer } from './useComposer';

type Span = { timeMs: number; endMs?: number | null };

/** A drawing is true only of its own frame, or of its range. */
function useIsShowing(playback: Playback, span: Span | undefined): boolean {
  return usePlaybackValue(playback, ({ frame, frameCount, fps, status }) => {
    // While it loads, the player still shows the frame that it came from.
    if (!span || status !== 'ready') return false;
    const first = Math.min(frameAt(span.timeMs, fps), frameCount - 1);
    return frame === first || (frame > first && frame < frameAt(span.endMs ?? 0, fps));
  });
}

/** A comment's drawing, over a stage's picture, while the player is on its frame. */
export function CommentDrawing({ playback, comment }: { playback: Playback; comment: Comment | undefined }) {
  const showing = useIsShowing(playback, comment?.shown.cut ? undefined : comment?.shown);
  return comment && showing && <DrawingOverlay annotation={comment.annotation} ratio={comment.frameRatio} />;
}

interface Props {
  composer: Composer;
  selected: Comment | undefined;
  ratio: number;
}

/** Over a stage's picture: the selected comment's drawing, or the one being made. */
export function CommentLayer({ composer, selected, ratio }: Props) {
  const { t } = useTranslation('review');
  const { comment, pen, drawing } = useStore(composer.store);
  const { strokes, moment } = comment;
  const onOwnFrame = useIsShowing(
    composer.playback,
    moment?.versionId === composer.versionId ? moment : undefined,
  );
  const frameIsThere = usePlaybackValue(composer.playback, ({ status }) => status === 'ready');
  if (!drawing && !(onOwnFrame && strokes.length > 0))
    return <CommentDrawing playback={composer.playback} comment={selected} />;
  return (
    <>
      <DrawingOverlay annotation={{ strokes }} ratio={ratio} />
      {drawing && frameIsThere && (
        <DrawingSurface
          pen={pen}
          ratio={ratio}
          onStroke={(stroke) => composer.addStroke(stroke) || showToast(t('draw.full'), { tone: 'error' })}
        />
      )}
    </>
  );
}
