import { useEffect } from 'react';
import { changeDraft, draftOf, useDrafts } from '@features/drafts/draftStore';
import { notePlayhead, syncDraft, syncDraftSoon } from '@features/drafts/draftSync';
import type { EditorSession } from '../editorContext';

const restMs = 400;

/** Writes each finished edit to the draft, and shows what reaches the draft from elsewhere. */
export function useDraftLink({ projectId, store, playback }: EditorSession): void {
  useEffect(() => {
    let known = draftOf(projectId);
    let resting: ReturnType<typeof setTimeout> | undefined;
    let noting = false;

    function noteNow() {
      clearTimeout(resting);
      resting = undefined;
      noting = true;
      notePlayhead(projectId, playback.getState().timeMs);
      noting = false;
    }

    function takeDraft() {
      const [before, draft] = [known, (known = draftOf(projectId))];
      if (!draft || !before) return;
      const { settled, receive } = store.getState();
      if (draft.timeline !== settled)
        receive(draft.timeline, { forgetHistory: draft.arrivals !== before.arrivals });
      const busy = noting || resting !== undefined || playback.getState().playing;
      if (draft.playheadMs !== before.playheadMs && !busy) playback.seek(draft.playheadMs);
    }

    let lastMs = known?.playheadMs;
    const stops = [
      useDrafts.subscribe(takeDraft),
      store.subscribe(({ settled }, before) => {
        if (settled === before.settled || settled === draftOf(projectId)?.timeline) return;
        void changeDraft(projectId, (draft) => ({ ...draft, timeline: settled }));
        syncDraftSoon(projectId);
      }),
      playback.subscribe(() => {
        const { timeMs } = playback.getState();
        if (timeMs === lastMs) return;
        lastMs = timeMs;
        clearTimeout(resting);
        resting = setTimeout(noteNow, restMs);
      }),
    ];
    takeDraft();

    return () => {
      store.getState().settle();
      stops.forEach((stop) => stop());
      if (resting !== undefined) noteNow();
      void syncDraft(projectId);
    };
  }, [projectId, store, playback]);
}
