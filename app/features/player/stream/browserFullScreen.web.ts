import { useEffect, useEffectEvent } from 'react';

/** Also hides the browser's own bars, where a page may do that. An iPhone's may not, and keeps the modal only. */
export function useBrowserFullScreen(wanted: boolean, onLeave: () => void): void {
  const onChange = useEffectEvent(() => document.fullscreenElement || onLeave());
  useEffect(() => {
    if (!wanted || !document.fullscreenEnabled) return;
    document.documentElement.requestFullscreen().catch(() => {});
    document.addEventListener('fullscreenchange', onChange);
    return () => {
      document.removeEventListener('fullscreenchange', onChange);
      if (document.fullscreenElement) void document.exitFullscreen();
    };
  }, [wanted]);
}
