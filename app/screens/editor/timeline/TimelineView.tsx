import { memo, useEffect, useLayoutEffect, useMemo, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type LayoutChangeEvent } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import { useEditor, useEditorSession, useSources } from '../editorContext';
import { AddVideoButton } from './AddVideoButton';
import { Bars } from './Bars';
import { CarriedClips } from './CarriedClips';
import { CommentPins, type PinProps } from './CommentPins';
import { EmptyLanes } from './EmptyLanes';
import { isSelected, layOutTimeline, rulerHeight } from './layout';
import { LaneScrollBar, Playhead, Scrolled, SelectionFrame, SnapLine } from './markers';
import { Ruler } from './Ruler';
import { createTimelineControl } from './timelineControl';
import { useMouseExtras } from './useMouseExtras';
import { useTimelineGestures } from './useTimelineGestures';
import { clamp, openingScale } from './viewport';

interface Props extends PinProps {
  /** The playhead stays in the middle, as on a phone. */
  centred: boolean;
  height: number;
  onAddVideo: () => void;
}

export const TimelineView = memo(function TimelineView({ centred, height, onAddVideo, ...pinProps }: Props) {
  const { t } = useTranslation('editor');
  const session = useEditorSession();
  const { viewport, playback, readOnly } = session;
  const { assets, speech } = useSources();
  const timeline = useEditor((state) => state.timeline);
  const selection = useEditor((state) => state.selection);
  const panel = useEditor((state) => state.panel);
  const layout = useMemo(() => {
    const trackMs = timeline.music && assets.get(timeline.music.assetId)?.durationMs;
    return layOutTimeline(timeline, (id) => speech.get(id)?.durationMs ?? undefined, trackMs ?? undefined);
  }, [timeline, assets, speech]);

  const latest = useRef({ layout, assets, ...pinProps });
  useLayoutEffect(() => {
    latest.current = { layout, assets, ...pinProps };
  });
  const [control] = useState(() =>
    createTimelineControl({
      ...session,
      layout: () => latest.current.layout,
      pins: () => latest.current,
      sourceMs: (assetId) => latest.current.assets.get(assetId)?.durationMs ?? undefined,
    }),
  );
  const surface = useRef<View>(null);
  const gestures = useTimelineGestures(control);
  useMouseExtras(surface, control);

  useEffect(() => playback.subscribe(control.followPlayhead), [playback, control]);
  useEffect(() => control.stop, [control]);

  // When not every lane fits, the selected bar, or else the open tool's lane, is brought into view.
  const focus =
    layout.bars.find((bar) => isSelected(bar, selection)) ?? layout.bars.find(({ kind }) => kind === panel);
  const lane = layout.lanes.find(
    ({ kind }) => kind === (panel === 'cut' || panel === 'color' ? 'clip' : panel),
  );
  const [top, bottom] = focus ? [focus.top - 5, focus.top + focus.height + 5] : [lane?.top, lane?.bottom];
  useEffect(() => {
    const { scrollY, held } = viewport.getState();
    const room = height - rulerHeight;
    const showing =
      top === undefined || bottom === undefined || held ? scrollY : clamp(scrollY, bottom - room, top);
    viewport.setState({ height, scrollY: clamp(showing, 0, Math.max(0, layout.height - room)) });
  }, [viewport, height, top, bottom, layout.height]);

  function measure({ nativeEvent }: LayoutChangeEvent) {
    const { width } = nativeEvent.layout;
    // A screen that another one covers measures nothing.
    if (width === 0) return;
    const state = viewport.getState();
    const fresh = state.width === 0 || state.centred !== centred;
    const opening = { scale: openingScale({ ...state, width, centred }, layout.durationMs), scrollX: -width };
    viewport.setState({ width, centred, ...(fresh && opening) });
    control.followPlayhead();
  }

  return (
    <View>
      <GestureDetector gesture={gestures}>
        <View
          ref={surface}
          role="group"
          aria-label={t('timeline.name')}
          onLayout={measure}
          style={[styles.surface, { height }]}
        >
          {/* Bars come and go during a drag, so the surface alone takes the pointer. */}
          <View style={styles.content} pointerEvents="none">
            <View style={styles.lanes}>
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
            <Scrolled x>
              <Ruler durationMs={layout.durationMs} />
              <CommentPins {...pinProps} />
            </Scrolled>
            <SnapLine />
            <Playhead />
            <CarriedClips />
          </View>
        </View>
      </GestureDetector>
      {!readOnly && height > rulerHeight && (
        <AddVideoButton durationMs={layout.durationMs} onPress={onAddVideo} />
      )}
    </View>
  );
});

const styles = StyleSheet.create({
  surface: { overflow: 'hidden' },
  content: { flex: 1 },
  lanes: { flex: 1, marginTop: rulerHeight, overflow: 'hidden' },
});
