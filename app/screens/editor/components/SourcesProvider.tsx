import { useEffect, useMemo, useState, type ReactNode } from 'react';
import { useApi } from '@features/api/hooks';
import { useSpeechAudio } from '@features/speech/useSpeechAudio';
import { SourcesContext, useEditor, useEditorSession } from '../editorContext';

const typingPauseMs = 900;

/** Every wording asked for is synthesized, so a change of words waits for a pause in the typing. */
function useSpokenItems() {
  const items = useEditor(({ settled }) => settled.speech);
  const [spoken, setSpoken] = useState(items);
  useEffect(() => {
    const earlier = new Map(spoken.map((item) => [item.id, item]));
    const reworded = items.some(({ id, text }) => text !== (earlier.get(id)?.text ?? text));
    const onlyMoved =
      items.length === spoken.length && items.every(({ id, voice }) => voice === earlier.get(id)?.voice);
    if (onlyMoved && !reworded) return;
    const timer = setTimeout(() => setSpoken(items), reworded ? typingPauseMs : 0);
    return () => clearTimeout(timer);
  }, [items, spoken]);
  return spoken;
}

export function SourcesProvider({ children }: { children: ReactNode }) {
  const { projectId } = useEditorSession();
  const media = useApi('GET /projects/:id/media', { params: { id: projectId } }).data;
  const assets = useMemo(() => new Map(media?.items.map((asset) => [asset.id, asset])), [media]);
  const spoken = useSpokenItems();
  const speech = useSpeechAudio(projectId, spoken);
  const sources = useMemo(() => ({ assets, speech, spoken }), [assets, speech, spoken]);
  return <SourcesContext value={sources}>{children}</SourcesContext>;
}
