import { createContext, useContext } from 'react';
import { useStore } from 'zustand';
import type { MediaAsset } from '@core/api/media.routes';
import type { SpeechAudio } from '@core/api/speech.routes';
import type { SpeechItem } from '@core/timeline/timeline.schema';
import type { Playback } from '@features/player/usePlayback';
import type { Commands } from './commands';
import type { EditorState, EditorStore } from './stores/editorStore';
import type { Viewport } from './timeline/viewport';

/** The Editor's parts share these. Nothing in here changes with an edit or with the playhead. */
export interface EditorSession {
  projectId: string;
  store: EditorStore;
  viewport: Viewport;
  playback: Playback;
  commands: Commands;
  readOnly: boolean;
}

/** What the server knows of the timeline's sources, by asset id and by speech item id. */
interface Sources {
  assets: Map<string, MediaAsset>;
  speech: Map<string, SpeechAudio>;
  /** The speech items that `speech` was asked for. They trail behind typing. */
  spoken: SpeechItem[];
}

export const SessionContext = createContext<EditorSession | undefined>(undefined);
export const SourcesContext = createContext<Sources>({ assets: new Map(), speech: new Map(), spoken: [] });

export function useEditorSession(): EditorSession {
  const session = useContext(SessionContext);
  if (!session) throw new Error('This component belongs inside the Editor');
  return session;
}

export const useSources = () => useContext(SourcesContext);

export const useEditor = <Value>(pick: (state: EditorState) => Value): Value =>
  useStore(useEditorSession().store, pick);
