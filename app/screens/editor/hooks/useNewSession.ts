import { useEffect, useState } from 'react';
import type { Timeline } from '@core/timeline/timeline.schema';
import { usePlayback } from '@features/player/usePlayback';
import { useAppNavigation } from '@features/routing/routes';
import { createCommands } from '../commands';
import type { EditorSession } from '../editorContext';
import { createEditorStore } from '../stores/editorStore';
import { createViewport } from '../timeline/viewport';

export function useNewSession(
  projectId: string,
  first: Timeline,
  readOnly: boolean,
  startMs: number,
): EditorSession {
  const navigation = useAppNavigation();
  const playback = usePlayback();
  const [session] = useState(() => {
    const store = createEditorStore(first);
    return {
      projectId,
      readOnly,
      store,
      playback,
      viewport: createViewport(),
      commands: createCommands(store, playback),
    };
  });

  useEffect(() => playback.seek(startMs), [playback, startMs]);
  useEffect(() => navigation.addListener('blur', playback.pause), [navigation, playback]);
  return session;
}
