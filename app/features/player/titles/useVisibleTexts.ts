import { useMemo } from 'react';
import { textFrames } from '@core/text/textTiming';
import type { FrameRate } from '@core/timeline/frames';
import type { TextItem } from '@core/timeline/timeline.schema';
import { usePlaybackValue, type Playback } from '../usePlayback';

/** The texts under the playhead, bottom first. Re-renders when one comes or goes. */
export function useVisibleTexts(playback: Playback, texts: TextItem[], fps: FrameRate): TextItem[] {
  const spans = useMemo(() => texts.map((text) => textFrames(text, fps)), [texts, fps]);
  const flags = usePlaybackValue(playback, ({ frame }) =>
    spans.map(({ startFrame, endFrame }) => (frame >= startFrame && frame < endFrame ? 1 : 0)).join(''),
  );
  return texts.filter((_, index) => flags[index] === '1');
}
