import { memo, useMemo, useRef } from 'react';
import { sameData } from '@core/drafts/sameData';
import type { Span } from '@core/sound/gain';
import type { Timeline } from '@core/timeline/timeline.schema';
import { useEditor, useSources } from '../editorContext';
import { ClipBar } from './ClipBar';
import { MusicBar, SpeechBar, TextBar } from './ItemBars';
import { isSelected, type TimelineLayout } from './layout';
import { useDrawnRange } from './useDrawnRange';

/** Keeps its identity until speech moves, which spares the music's waveform a redraw on every other edit. */
function useSpeechSpans({ bars }: TimelineLayout): Span[] {
  const last = useRef<Span[]>([]);
  return useMemo(() => {
    const spans = bars
      .filter(({ kind }) => kind === 'speech')
      .map(({ startMs, endMs }) => ({ startMs, endMs }));
    if (!sameData(spans, last.current)) last.current = spans;
    return last.current;
  }, [bars]);
}

/** Draws only the bars near the view. */
export const Bars = memo(function Bars({ timeline, layout }: { timeline: Timeline; layout: TimelineLayout }) {
  const { from, to, scale } = useDrawnRange();
  const selection = useEditor((state) => state.selection);
  const { assets, speech } = useSources();
  const speechSpans = useSpeechSpans(layout);

  return layout.bars.map((bar) => {
    const { kind, id, index, startMs, endMs, top, height } = bar;
    // On whole points, or seams show between the filmstrip's tiles.
    const left = Math.round(startMs * scale);
    const width = Math.round((endMs - startMs) * scale);
    if (left > to || left + width < from) return null;
    const place = { left, top, width, height, startMs, selected: isSelected(bar, selection) };
    const window = { from: Math.max(0, from - left), to: Math.min(width, to - left), scale };

    const clip = kind === 'clip' && timeline.clips[index];
    if (clip)
      return (
        <ClipBar
          key={id}
          clip={clip}
          number={index + 1}
          asset={assets.get(clip.assetId)}
          {...place}
          {...window}
        />
      );

    const text = kind === 'text' && timeline.texts[index];
    if (text) return <TextBar key={id} text={text} {...place} />;

    const item = kind === 'speech' && timeline.speech[index];
    if (item) {
      const status = speech.get(id)?.status ?? 'pending';
      const overrun = status === 'ready' && endMs > layout.durationMs;
      return <SpeechBar key={id} item={item} status={overrun ? 'overrun' : status} {...place} />;
    }

    const { music } = timeline;
    if (!music) return null;
    const sound = {
      music,
      asset: assets.get(music.assetId),
      videoMs: layout.durationMs,
      speech: speechSpans,
    };
    return <MusicBar key={`lane:${kind}`} {...sound} {...place} {...window} />;
  });
});
