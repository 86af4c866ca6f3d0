import { useMemo } from 'react';
import { clipAtFrame, placeClips, type PlacedClip } from '@core/timeline/placement';
import { usePlaybackValue } from '@features/player/usePlayback';
import { useEditor, useEditorSession } from '../editorContext';

/** The clip that the Cut and Color tools work on: the selected one, or else the one under the playhead. */
export function useCurrentClip(): PlacedClip | undefined {
  const { playback } = useEditorSession();
  const clips = useEditor(({ inTools }) => inTools.clips);
  const canvas = useEditor(({ inTools }) => inTools.canvas);
  const selectedId = useEditor(({ selection }) => selection?.id);
  const placed = useMemo(() => placeClips({ canvas, clips }), [canvas, clips]);
  const selected = placed.find(({ clip }) => clip.id === selectedId);
  const index = usePlaybackValue(
    playback,
    ({ frame }) => (selected ?? clipAtFrame(placed, frame))?.index ?? 0,
  );
  return selected ?? placed[index];
}
