import { memo, useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import { clamp } from '@core/clamp';
import type { Timeline } from '@core/timeline/timeline.schema';
import { useEditor, useEditorSession } from '../editorContext';
import { Bars } from './Bars';
import { EmptyLanes } from './EmptyLanes';
import { isSelected, rulerHeight, type TimelineLayout } from './layout';
import { LaneScrollBar, Scrolled, SelectionFrame } from './markers';

interface Props {
  layoutOf: (timeline: Timeline) => TimelineLayout;
  /** With the ruler. */
  height: number;
}

export const Lanes = memo(function Lanes({ layoutOf, height }: Props) {
  const { viewport, readOnly } = useEditorSession();
  const timeline = useEditor((state) => state.timeline);
  const selection = useEditor((state) => state.selection);
  const panel = useEditor((state) => state.panel);
  const layout = layoutOf(timeline);

  // When not every lane fits, the selected bar, or else the open tool's lane, is brought into view.
  const focus =
    layout.bars.find((bar) => isSelected(bar, selection)) ?? layout.bars.find(({ kind }) => kind === panel);
  const lane = layout.lanes.find(
    ({ kind }) => kind === (panel === 'cut' || panel === 'color' ? 'clip' : panel),
  );
  const [top, bottom] = focus ? [focus.top - 5, focus.top + focus.height + 5] : [lane?.top, lane?.bottom];
  useEffect(() => {
    const { held, ...before } = viewport.getState();
    // When a tool's panel gives the room back, the clips come into view again.
    const scrollY = height > before.height ? 0 : before.scrollY;
    const room = height - rulerHeight;
    const showing =
      top === undefined || bottom === undefined || held ? scrollY : clamp(scrollY, bottom - room, top);
    viewport.setState({ height, scrollY: clamp(showing, 0, Math.max(0, layout.height - room)) });
  }, [viewport, height, top, bottom, layout.height]);

  return (
    <View {...{ dataSet: { clipped: true } }} style={styles.lanes}>
      {!readOnly && (
        <Scrolled y>
          <EmptyLanes layout={layout} />
        </Scrolled>
      )}
      <Scrolled x y>
        <Bars timeline={timeline} layout={layout} />
        <SelectionFrame layout={layout} />
      </Scrolled>
      <LaneScrollBar contentHeight={layout.height} room={height - rulerHeight} />
    </View>
  );
});

const styles = StyleSheet.create({ lanes: { flex: 1, marginTop: rulerHeight, overflow: 'hidden' } });
