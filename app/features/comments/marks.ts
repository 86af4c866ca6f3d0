import type { Comment } from '@core/review/comment.schema';
import type { Thread } from '@core/review/threads';
import type { Pin } from '@features/player/transport/marks';
import type { Playback } from '@features/player/usePlayback';
import { momentLabel } from './momentLabel';

export const pinsOf = (threads: Thread[], selectedId: string | undefined): Pin[] =>
  threads.map(({ comment: { id, shown, authorName, resolved } }) => ({
    id,
    timeMs: shown.timeMs,
    endMs: shown.endMs,
    label: `${authorName} · ${momentLabel(shown)}`,
    selected: id === selectedId,
    done: resolved,
  }));

/** Scrubbing pictures lie beside a stream's playlist, one for each second. */
export const thumbnailsOf = (streamUrl: string) => (ms: number) =>
  streamUrl.replace(/[^/]+$/, `thumbnail.jpg?timeMs=${Math.round(ms / 1000) * 1000}`);

export function showComment(playback: Playback, { shown }: Comment): void {
  playback.pause();
  playback.seek(shown.timeMs);
}
