import { useEffect, type RefObject } from 'react';
import { Platform } from 'react-native';

/** With a keyboard, C goes to the comment field. */
export function useCommentKey(bar: RefObject<{ focus: () => void } | null>): void {
  useEffect(() => {
    if (Platform.OS !== 'web') return;
    function onKeyDown(event: KeyboardEvent) {
      const isTaken =
        event.target instanceof Element && event.target.closest('input, textarea, [aria-modal]');
      if (event.key.toLowerCase() !== 'c' || event.ctrlKey || event.metaKey || event.altKey || isTaken)
        return;
      event.preventDefault();
      bar.current?.focus();
    }
    document.addEventListener('keydown', onKeyDown);
    return () => document.removeEventListener('keydown', onKeyDown);
  }, [bar]);
}
