import { createJSONStorage, persist, type StateStorage } from 'zustand/middleware';
import { createStore } from 'zustand/vanilla';
import type { Stroke } from '@core/review/annotation.schema';
import { deviceStorage } from '@data/deviceStorage';
import { penColors, type Pen } from '@features/drawing/pen';
import { newId } from '@utils/newId';

export interface Moment {
  versionId: string;
  versionNumber: number;
  timeMs: number;
  endMs?: number;
}

/** Its `id` becomes the comment's, so sending it again after a lost answer never makes a second one. */
export interface CommentDraft {
  id: string;
  text: string;
  strokes: Stroke[];
  /** Fixed by the first letter or stroke. Until then the comment follows the playhead. */
  moment?: Moment;
}

export interface ReplyDraft {
  id: string;
  text: string;
  parentId: string;
  versionId: string;
  toName: string;
  quote: string;
  /** Undefined where there is no choice: for reviewers, and under a team note. */
  teamOnly?: boolean;
}

interface ComposerState {
  comment: CommentDraft;
  /** While there is one, it has the bar, and the comment waits. */
  reply?: ReplyDraft;
  pen: Pen;
  drawing: boolean;
}

export const emptyComment = (): CommentDraft => ({ id: newId(), text: '', strokes: [] });

/** What someone is writing, kept on the device under `name` until it is sent. */
export const createComposerStore = (name: string) =>
  createStore<ComposerState>()(
    persist(
      (): ComposerState => ({
        comment: emptyComment(),
        pen: { tool: 'pen', color: penColors.red },
        drawing: false,
      }),
      {
        name,
        storage: createJSONStorage((): StateStorage => deviceStorage),
        partialize: ({ comment, reply, pen }) => ({ comment, reply: reply?.text ? reply : undefined, pen }),
      },
    ),
  );
