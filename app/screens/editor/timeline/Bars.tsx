import { isValidElement, memo, useMemo, useRef, type ReactNode } from 'react';
import { shallow } from 'zustand/shallow';
import { sameData } from '@core/sameData';
import type { Span } from '@core/sound/gain';
import type { Timeline } from '@core/timeline/timeline.schema';
import { useEditor, useSources } from '../editorContext';
import { labelledWidth } from './BarLabel';
import { BarGroup, BarPlace } from './barParts';
import { ClipBar } from './ClipBar';
import { MusicBar, SpeechBar, TextBar } from './ItemBars';
import { isSelected, type Bar, type TimelineLayout } from './layout';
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

const propsOf = (node: ReactNode) => (isValidElement(node) ? node.props : node);

/** A bar that has only moved with its group is not visited again. */
const SteadyPlace = memo(
  BarPlace,
  (a, b) => a.left === b.left && a.top === b.top && shallow(propsOf(a.children), propsOf(b.children)),
);

const groupSize = 25;

/** A trim shifts every later bar. In groups, that moves a few layers and repaints nothing. */
function groupsOf(bars: Bar[]) {
  const groups: { key: string; startMs: number; bars: Bar[] }[] = [];
  for (const bar of bars) {
    const { kind, index, startMs } = bar;
    if (index % groupSize === 0)
      groups.push({ key: `${kind} ${index}`, startMs: index && startMs, bars: [] });
    groups.at(-1)?.bars.push(bar);
  }
  return groups;
}

/** Draws only the bars near the view. */
export const Bars = memo(function Bars({ timeline, layout }: { timeline: Timeline; layout: TimelineLayout }) {
  const { from, to, edgeBefore, scale } = useDrawnRange();
  const selection = useEditor((state) => state.selection);
  const { assets, speech } = useSources();
  const speechSpans = useSpeechSpans(layout);

  function draw(bar: Bar, left: number, width: number) {
    const { kind, id, index, endMs, height } = bar;
    const cutLeft = left < edgeBefore && width >= 2 * labelledWidth ? left : undefined;
    const box = { width, height, selected: isSelected(bar, selection), cutLeft };
    const window = { from: Math.max(0, from - left), to: Math.min(width, to - left), scale };

    const clip = kind === 'clip' && timeline.clips[index];
    if (clip)
      return <ClipBar clip={clip} number={index + 1} asset={assets.get(clip.assetId)} {...box} {...window} />;

    const text = kind === 'text' && timeline.texts[index];
    if (text) return <TextBar id={id} content={text.content} {...box} />;

    const item = kind === 'speech' && timeline.speech[index];
    if (item) {
      const status = speech.get(id)?.status ?? 'pending';
      const overrun = status === 'ready' && endMs > layout.durationMs;
      return <SpeechBar id={id} text={item.text} status={overrun ? 'overrun' : status} {...box} />;
    }

    const { music } = timeline;
    const sound = { videoMs: layout.durationMs, speech: speechSpans };
    return (
      music && <MusicBar music={music} asset={assets.get(music.assetId)} {...sound} {...box} {...window} />
    );
  }

  return groupsOf(layout.bars).map(({ key, startMs, bars }) => {
    // On whole points, or seams show between the filmstrip's tiles.
    const groupLeft = Math.round(startMs * scale);
    const drawn = bars.flatMap((bar) => {
      const left = Math.round((bar.startMs - startMs) * scale);
      const width = Math.round((bar.endMs - bar.startMs) * scale);
      if (groupLeft + left > to || groupLeft + left + width < from) return [];
      return (
        <SteadyPlace key={bar.id} left={left} top={bar.top}>
          {draw(bar, groupLeft + left, width)}
        </SteadyPlace>
      );
    });
    return (
      drawn.length > 0 && (
        <BarGroup key={key} left={groupLeft}>
          {drawn}
        </BarGroup>
      )
    );
  });
});
