import type { CommentInBar } from '@features/approvals/useDecision';
import type { Composer } from '@features/comments/useComposer';
import { useSending, type Outgoing } from '@features/comments/useSending';

/** What a decision needs of the input bar, so that nothing typed there is left behind. */
export function useCommentInBar(
  composer: Composer,
  post: (comment: Outgoing) => Promise<unknown>,
): CommentInBar {
  return {
    pause: composer.playback.pause,
    read() {
      const { comment, reply } = composer.store.getState();
      return {
        texts: [comment.text, reply?.text ?? ''].map((text) => text.trim()).filter(Boolean),
        hasWordlessDrawing: comment.strokes.length > 0 && !comment.text.trim(),
      };
    },
    append(text) {
      const { comment, reply } = composer.store.getState();
      composer.type([(reply ?? comment).text, text].filter(Boolean).join('\n'));
    },
    send: useSending(composer, post).sendAll,
  };
}
