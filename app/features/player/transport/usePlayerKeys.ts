import { useEffect, useEffectEvent, type RefObject } from 'react';
import { Platform, type View } from 'react-native';
import type { Playback } from '../usePlayback';

const takesTyping = 'input, textarea, select, [contenteditable]';
const takesSpace = 'button, a, [role=button], [role=checkbox], [role=radio], [role=switch], [role=tab]';

/** Screens beneath the current one, and pages beneath a dialog, stay in the document. */
function isInFront(player: HTMLElement): boolean {
  const dialog = [...document.querySelectorAll('[aria-modal=true]')].at(-1);
  return (
    player.offsetParent !== null &&
    !player.closest('[aria-hidden=true]') &&
    (dialog?.contains(player) ?? true)
  );
}

/** The keys of a desktop player, anywhere on the page where they mean nothing else. */
export function usePlayerKeys(playback: Playback, bar: RefObject<View | null>, onFullScreen?: () => void) {
  const onKeyDown = useEffectEvent((event: KeyboardEvent) => {
    const { key, target, shiftKey } = event;
    if (event.defaultPrevented || event.ctrlKey || event.metaKey || event.altKey) return;
    if (!(bar.current instanceof HTMLElement) || !isInFront(bar.current)) return;
    if (
      target instanceof Element &&
      (target.closest(takesTyping) || (key === ' ' && target.closest(takesSpace)))
    )
      return;
    const { fps, muted } = playback.getState();
    const stride = shiftKey ? Math.round(fps) : 1;
    const commands: Record<string, (() => void) | undefined> = {
      ' ': playback.toggle,
      k: playback.toggle,
      j: () => playback.shuttle(-1),
      l: () => playback.shuttle(1),
      arrowleft: () => playback.step(-stride),
      arrowright: () => playback.step(stride),
      m: () => playback.setMuted(!muted),
      f: onFullScreen,
    };
    const command = commands[key.toLowerCase()];
    if (!command) return;
    event.preventDefault();
    if (!event.repeat || key.startsWith('Arrow')) command();
  });

  useEffect(() => {
    if (Platform.OS !== 'web') return;
    document.addEventListener('keydown', onKeyDown);
    return () => document.removeEventListener('keydown', onKeyDown);
  }, []);
}
