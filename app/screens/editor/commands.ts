import { showToast } from '@components/toast';
import { clipRefusal, duplicateClip } from '@core/editing/arrange';
import { deleteClip, splitAt } from '@core/editing/cuts';
import { addSpeech, addTitle, duplicateText, removeItem, splitText } from '@core/editing/items';
import { limits } from '@core/limits';
import { frameAt } from '@core/timeline/frames';
import { clipAtFrame, placeClips } from '@core/timeline/placement';
import type { Playback } from '@features/player/usePlayback';
import { i18n } from '@i18n/i18n';
import { newId } from '@utils/newId';
import type { Edit, EditorStore, Selection } from './stores/editorStore';

const limitValues = {
  clips: limits.clips,
  texts: limits.texts,
  speech: limits.speechItems,
  minutes: limits.videoMs / 60_000,
};

type Refusal = 'too_many_clips' | 'too_long' | 'too_many_texts' | 'too_many_speech' | 'last_clip' | 'at_cut';

const explainRefusal = (refusal: Refusal) =>
  showToast(i18n.t(`editor:refusal.${refusal}`, limitValues), { tone: 'error' });

/** Short, yet random enough that two people's drafts never use the same one. */
export const newItemId = () => newId().replaceAll('-', '').slice(0, 12);

/** What buttons and keys ask for. A command that cannot be carried out says why. */
export function createCommands(store: EditorStore, playback: Playback) {
  const playheadMs = () => playback.getState().timeMs;

  function attempt(change: Edit, refusal: Refusal, thenSelect?: Selection): boolean {
    const { settled, edit, select } = store.getState();
    playback.pause();
    if (change(settled) === settled) {
      explainRefusal(refusal);
      return false;
    }
    edit(change);
    if (thenSelect) select(thenSelect);
    return true;
  }

  /** Moves the playhead, if need be, to where the text is fully faded in. */
  function showText(id: string) {
    const text = store.getState().settled.texts.find((candidate) => candidate.id === id);
    if (!text) return;
    const fadeMs = Math.min(text.fadeMs ?? 0, (text.endMs - text.startMs) / 2);
    if (playheadMs() < text.startMs + fadeMs || playheadMs() >= text.endMs - fadeMs)
      playback.seek(text.startMs + fadeMs);
  }

  function showClip(id: string) {
    const placed = placeClips(store.getState().settled).find(({ clip }) => clip.id === id);
    if (placed) playback.seek(placed.startMs);
  }

  return {
    attempt,
    showText,
    showClip,
    showSpeech(id: string) {
      const item = store.getState().settled.speech.find((candidate) => candidate.id === id);
      if (item) playback.seek(item.startMs);
    },

    split() {
      playback.pause();
      const { settled, selection, edit } = store.getState();
      const withTextSplit = splitText(settled, selection?.id ?? '', playheadMs(), newItemId());
      if (withTextSplit !== settled) return edit(() => withTextSplit);
      const id = clipAtFrame(placeClips(settled), frameAt(playheadMs(), settled.canvas.fps))?.clip.id ?? '';
      const refusal = settled.clips.length >= limits.clips ? 'too_many_clips' : 'at_cut';
      // The earlier piece is selected, so that two splits and Delete remove what lies between them.
      attempt((timeline) => splitAt(timeline, playheadMs()), refusal, { kind: 'clip', id });
    },

    remove(target = store.getState().selection) {
      if (!target) return;
      const { edit, settled } = store.getState();
      if (target.kind === 'music') return edit(({ music, ...timeline }) => timeline);
      if (target.kind !== 'clip') return edit((timeline) => removeItem(timeline, target.id));

      const placed = placeClips(settled).find(({ clip }) => clip.id === target.id);
      const wasAtMs = playheadMs();
      if (!placed || !attempt((timeline) => deleteClip(timeline, target.id), 'last_clip')) return;
      if (wasAtMs > placed.startMs)
        playback.seek(Math.max(placed.startMs, wasAtMs - (placed.endMs - placed.startMs)));
      const count = settled.texts.length - store.getState().settled.texts.length;
      const action = { label: i18n.t('editor:undo'), onPress: store.getState().undo };
      if (count > 0) showToast(i18n.t('editor:cut.textsWent', { count }), { action });
    },

    duplicate(target = store.getState().selection) {
      const { settled } = store.getState();
      const id = newItemId();
      const clip = settled.clips.find((candidate) => candidate.id === target?.id);
      if (clip) {
        attempt(
          (timeline) => duplicateClip(timeline, clip.id, id),
          clipRefusal(settled, clip) ?? 'too_long',
          { kind: 'clip', id },
        );
        showClip(id);
      } else if (target?.kind === 'text') {
        attempt((timeline) => duplicateText(timeline, target.id, id), 'too_many_texts', { kind: 'text', id });
        showText(id);
      }
    },

    addText() {
      const id = newItemId();
      store.setState({ typeInto: id, panel: 'text' });
      const content = i18n.t('editor:text.placeholder');
      attempt((timeline) => addTitle(timeline, id, content, playheadMs()), 'too_many_texts', {
        kind: 'text',
        id,
      });
      showText(id);
    },

    addSpeech(text: string) {
      const id = newItemId();
      const { frame, frameCount } = playback.getState();
      // Playback rests on the last frame, where nothing of it would be heard.
      if (frame === frameCount - 1) playback.seek(0);
      const item = { id, text, voice: 'default', startMs: playheadMs() };
      return attempt((timeline) => addSpeech(timeline, item), 'too_many_speech', { kind: 'speech', id });
    },
  };
}

export type Commands = ReturnType<typeof createCommands>;
