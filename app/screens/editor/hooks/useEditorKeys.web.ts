import { useIsFocused } from '@react-navigation/native';
import { useEffect, useEffectEvent } from 'react';
import { placeClips } from '@core/timeline/placement';
import type { EditorSession } from '../editorContext';
import { zoomBy, zoomToFit } from '../timeline/viewport';

type Bindings = Record<string, (() => void) | undefined>;

function viewingKeys({ store, playback, viewport }: EditorSession): Bindings {
  const { timeMs, durationMs, fps } = playback.getState();
  const cuts = () => [0, ...placeClips(store.getState().timeline).map(({ endMs }) => endMs)];
  return {
    ' ': playback.toggle,
    arrowleft: () => playback.step(-1),
    arrowright: () => playback.step(1),
    'shift+arrowleft': () => playback.step(-Math.round(fps)),
    'shift+arrowright': () => playback.step(Math.round(fps)),
    arrowup: () => playback.seek(cuts().findLast((ms) => ms < timeMs) ?? 0),
    arrowdown: () => playback.seek(cuts().find((ms) => ms > timeMs) ?? durationMs),
    home: () => playback.seek(0),
    end: () => playback.seek(durationMs),
    j: () => playback.shuttle(-1),
    k: playback.pause,
    l: () => playback.shuttle(1),
    '=': () => zoomBy(viewport, 1.5, timeMs, durationMs),
    '+': () => zoomBy(viewport, 1.5, timeMs, durationMs),
    'shift++': () => zoomBy(viewport, 1.5, timeMs, durationMs),
    '-': () => zoomBy(viewport, 1 / 1.5, timeMs, durationMs),
    '0': () => zoomToFit(viewport, durationMs),
    escape: () => store.getState().select(undefined),
  };
}

function editingKeys({ store, commands }: EditorSession): Bindings {
  const { undo, redo } = store.getState();
  return {
    s: commands.split,
    t: commands.addText,
    delete: commands.remove,
    backspace: commands.remove,
    'mod+d': commands.duplicate,
    'mod+z': undo,
    'mod+shift+z': redo,
    'mod+y': redo,
  };
}

function nameOf({ key, code, ctrlKey, metaKey, shiftKey }: KeyboardEvent) {
  // With a Japanese input method or a Cyrillic layout, the key's place names it.
  const letter = /^[a-z]$/i.test(key) ? key : (/^Key([A-Z])$/.exec(code)?.[1] ?? key);
  return `${ctrlKey || metaKey ? 'mod+' : ''}${shiftKey ? 'shift+' : ''}${letter.toLowerCase()}`;
}

const repeating = /arrow|^mod\+(shift\+)?[zy]$|[-=+]$/;
const sliderKeys = /arrow|home|end|delete|backspace/;

export function useEditorKeys(session: EditorSession, onSave: () => void): void {
  const focused = useIsFocused();

  const hear = useEffectEvent((event: KeyboardEvent, reachedByTab: boolean) => {
    const { target } = event;
    if (
      !(target instanceof HTMLElement) ||
      event.altKey ||
      event.isComposing ||
      target.closest('[aria-modal]')
    )
      return;
    const name = nameOf(event);
    const typing = target.matches('input, textarea');

    if (name === 'mod+s' && !session.readOnly) {
      event.preventDefault();
      // Some fields hand over their value when they are left.
      if (typing) target.blur();
      return onSave();
    }
    if (typing && name === 'escape') target.blur();
    if (typing || (target.role === 'slider' && sliderKeys.test(name))) return;
    if (name.includes('arrow') && target.closest('[data-takes-arrows]')) return;
    // Space presses a button that was reached with Tab. After a click, people expect it to play.
    if (name === ' ' && reachedByTab && target !== document.body) return;

    const action = viewingKeys(session)[name] ?? (session.readOnly ? undefined : editingKeys(session)[name]);
    if (!action) return;
    event.preventDefault();
    event.stopPropagation();
    if (name === ' ') target.blur();
    if (!event.repeat || repeating.test(name)) action();
  });

  useEffect(() => {
    if (!focused) return;
    const listening = new AbortController();
    const options = { signal: listening.signal, capture: true };
    let reachedByTab = false;
    addEventListener('pointerdown', () => (reachedByTab = false), options);
    addEventListener(
      'keydown',
      (event) => {
        reachedByTab ||= event.key === 'Tab';
        hear(event, reachedByTab);
      },
      options,
    );
    return () => listening.abort();
  }, [focused]);
}
