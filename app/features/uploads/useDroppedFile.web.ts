import { useIsFocused } from '@react-navigation/native';
import { useEffect, useEffectEvent, useState } from 'react';
import { fromBrowserFile } from './browserFile';
import type * as Phone from './useDroppedFile';

const asDropped = async (file: File): Promise<Phone.DroppedFile> => ({
  file: await fromBrowserFile(file),
  kind: file.type.startsWith('audio/') ? 'audio' : 'video',
});

export const useDroppedFile: typeof Phone.useDroppedFile = (onDrop, enabled = true) => {
  const focused = useIsFocused();
  const [hovering, setHovering] = useState(false);

  const hear = useEffectEvent(async (event: DragEvent) => {
    if (!event.dataTransfer?.types.includes('Files')) return;
    // Otherwise the browser leaves the app to show the file.
    event.preventDefault();
    setHovering(enabled && event.type === 'dragover');
    if (!enabled || event.type !== 'drop') return;
    const [first, ...others] = await Promise.all([...event.dataTransfer.files].map(asDropped));
    if (first) onDrop(first, ...others);
  });

  useEffect(() => {
    if (!focused) return;
    const listening = new AbortController();
    for (const type of ['dragover', 'dragleave', 'drop'] as const)
      addEventListener(type, (event) => hear(event), { signal: listening.signal });
    return () => listening.abort();
  }, [focused]);

  return hovering;
};
