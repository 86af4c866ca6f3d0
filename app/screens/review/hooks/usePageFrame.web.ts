import { useEffect } from 'react';

/** Names the tab, and keeps the page as tall as what can be seen: iOS lays its keyboard over the page. */
export function usePageFrame(title: string | undefined): void {
  useEffect(() => {
    if (!title) return;
    const before = document.title;
    document.title = title;
    return () => void (document.title = before);
  }, [title]);

  useEffect(() => {
    const viewport = window.visualViewport;
    if (!viewport) return;
    const fit = () => {
      // Pinching shrinks the visual viewport too, and must not lay the page out again.
      if (viewport.scale > 1.01) return;
      document.body.style.height = `${viewport.height}px`;
      window.scrollTo(0, 0);
    };
    viewport.addEventListener('resize', fit);
    return () => viewport.removeEventListener('resize', fit);
  }, []);
}
