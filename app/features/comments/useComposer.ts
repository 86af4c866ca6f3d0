import { useEffect, useMemo } from 'react';
import { showToast } from '@components/toast';
import type { Stroke } from '@core/review/annotation.schema';
import type { Comment } from '@core/review/comment.schema';
import { reviewLimits } from '@core/review/reviewLimits';
import { pointCount } from '@core/review/strokes';
import type { Playback } from '@features/player/usePlayback';
import { i18n } from '@i18n/i18n';
import { newId } from '@utils/newId';
import {
  createComposerStore,
  emptyComment,
  type CommentDraft,
  type Moment,
  type ReplyDraft,
} from './composerStore';

// Two screens that are open at once must write the same draft.
const stores = new Map<string, ReturnType<typeof createComposerStore>>();

function createComposer(name: string, playback: Playback, versionId: string, versionNumber: number) {
  const store = stores.get(name) ?? createComposerStore(name);
  stores.set(name, store);
  const { getState, setState } = store;

  const here = (): Moment => ({ versionId, versionNumber, timeMs: playback.getState().timeMs });
  const change = (changes: Partial<CommentDraft>) =>
    setState({ comment: { ...getState().comment, ...changes } });

  function write(changes: Partial<CommentDraft>) {
    const { text, strokes, moment } = { ...getState().comment, ...changes };
    const isBlank = !text && strokes.length === 0 && moment?.endMs === undefined;
    if (!moment) playback.pause();
    change({ ...changes, moment: isBlank ? undefined : (moment ?? here()) });
  }

  /** A range keeps its end while that still lies ahead. */
  function moveHere() {
    const [now, before] = [here(), getState().comment.moment];
    const keepsEnd = before?.versionId === versionId && (before.endMs ?? 0) > now.timeMs;
    change({ moment: { ...now, endMs: keepsEnd ? before.endMs : undefined } });
  }

  return {
    store,
    playback,
    versionId,
    here,
    moveHere,
    setMoment: (span: Pick<Moment, 'timeMs' | 'endMs'>) => change({ moment: { ...here(), ...span } }),
    discard: () => setState({ comment: emptyComment(), drawing: false }),
    type(text: string) {
      const { reply } = getState();
      if (reply) setState({ reply: { ...reply, text } });
      else write({ text });
    },
    /** False if the drawing would grow past what the server takes. */
    addStroke(stroke: Stroke): boolean {
      const strokes = [...getState().comment.strokes, stroke];
      const fits =
        strokes.length <= reviewLimits.strokes && pointCount(strokes) <= reviewLimits.pointsPerDrawing;
      if (fits) write({ strokes });
      return fits;
    },
    undoStroke: () => write({ strokes: getState().comment.strokes.slice(0, -1) }),
    toggleDrawing() {
      const { drawing, comment } = getState();
      const { moment, strokes } = comment;
      playback.pause();
      if (moment?.versionId === versionId) playback.seek(moment.timeMs);
      else if (moment && !drawing) {
        if (strokes.length > 0)
          return showToast(i18n.t('review:draw.elsewhere', { number: moment.versionNumber }));
        moveHere();
      }
      setState({ drawing: !drawing });
    },
    /** A reply with no words yet ends on leaving its thread, lest the next note go to that thread's reviewers. */
    turnTo(threadId?: string) {
      const { reply } = getState();
      if (reply && !reply.text && reply.parentId !== threadId) setState({ reply: undefined });
    },
    replyTo({ id: parentId, versionId, authorName, text: quote }: Comment, atFirst?: ReplyDraft['teamOnly']) {
      const { reply } = getState();
      if (reply?.parentId === parentId) return;
      const text = reply?.text ?? '';
      // Words that were written for the team stay so in another thread.
      const teamOnly = atFirst === undefined ? undefined : atFirst || (!!text && reply?.teamOnly !== false);
      setState({
        drawing: false,
        reply: { id: newId(), text, parentId, versionId, toName: authorName, quote, teamOnly },
      });
    },
  };
}

export type Composer = ReturnType<typeof createComposer>;

/** The comment being written on a player. It is kept on the device under `name`, and re-renders nothing. */
export function useComposer(
  name: string,
  playback: Playback,
  { id, number }: { id: string; number: number },
) {
  const composer = useMemo(() => createComposer(name, playback, id, number), [name, playback, id, number]);

  // What is drawn belongs to the frame under it: stepping takes the drawing along, and playing ends it.
  useEffect(() => {
    const { store, moveHere, turnTo } = composer;
    const stop = playback.subscribe((now, before) => {
      const { drawing, comment } = store.getState();
      if (drawing && now.playing) store.setState({ drawing: false });
      else if (drawing && comment.moment && now.frame !== before.frame) moveHere();
    });
    return () => {
      stop();
      turnTo();
      if (store.getState().drawing) store.setState({ drawing: false });
    };
  }, [composer, playback]);

  // After a reload, an unsent comment is shown on its frame again.
  useEffect(() => {
    function resume() {
      const { moment } = composer.store.getState().comment;
      const { frame, playing } = playback.getState();
      if (moment?.versionId === composer.versionId && frame === 0 && !playing) playback.seek(moment.timeMs);
    }
    resume();
    return composer.store.persist.onFinishHydration(resume);
  }, [composer, playback]);

  return composer;
}
