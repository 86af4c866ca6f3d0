import { memo, useEffect, useLayoutEffect, useMemo, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type LayoutChangeEvent } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import { durationOf } from '@core/timeline/placement';
import { useEditorSession, useSources } from '../editorContext';
import { AddVideoButton } from './AddVideoButton';
import { CarriedClips } from './CarriedClips';
import { CommentPins, type PinProps } from './CommentPins';
import { Lanes } from './Lanes';
import { layoutCache, rulerHeight } from './layout';
import { Playhead, Scrolled, SnapLine } from './markers';
import { Ruler } from './Ruler';
import { createTimelineControl } from './timelineControl';
import { useMouseExtras } from './useMouseExtras';
import { useTimelineGestures } from './useTimelineGestures';
import { openingScale } from './viewport';

interface Props extends PinProps {
  /** The playhead stays in the middle, as on a phone. */
  centred: boolean;
  height: number;
  onAddVideo: () => void;
}

/** It does not render with an edit: the parts that show the timeline follow it themselves. */
export const TimelineView = memo(function TimelineView({ centred, height, onAddVideo, ...pinProps }: Props) {
  const { t } = useTranslation('editor');
  const session = useEditorSession();
  const { store, viewport, playback, readOnly } = session;
  const { assets, speech } = useSources();
  const layoutOf = useMemo(() => layoutCache(assets, speech), [assets, speech]);

  const latest = useRef({ layoutOf, assets, ...pinProps });
  useLayoutEffect(() => {
    latest.current = { layoutOf, assets, ...pinProps };
  });
  const [control] = useState(() =>
    createTimelineControl({
      ...session,
      layout: () => latest.current.layoutOf(store.getState().timeline),
      pins: () => latest.current,
      sourceMs: (assetId) => latest.current.assets.get(assetId)?.durationMs ?? undefined,
    }),
  );
  const surface = useRef<View>(null);
  const gestures = useTimelineGestures(control);
  useMouseExtras(surface, control);

  useEffect(() => playback.subscribe(control.followPlayhead), [playback, control]);
  useEffect(() => control.stop, [control]);

  function measure({ nativeEvent }: LayoutChangeEvent) {
    const { width } = nativeEvent.layout;
    // A screen that another one covers measures nothing.
    if (width === 0) return;
    const state = viewport.getState();
    const fresh = state.width === 0 || state.centred !== centred;
    const opening = {
      scale: openingScale({ ...state, width, centred }, durationOf(store.getState().timeline)),
      scrollX: -width,
    };
    viewport.setState({ width, centred, ...(fresh && opening) });
    control.followPlayhead();
  }

  return (
    <View>
      <GestureDetector gesture={gestures}>
        <View
          ref={surface}
          {...{ dataSet: { clipped: true } }}
          role="group"
          aria-label={t('timeline.name')}
          onLayout={measure}
          style={[styles.surface, { height }]}
        >
          {/* Bars come and go during a drag, so the surface alone takes the pointer. */}
          <View style={styles.content} pointerEvents="none">
            <Lanes layoutOf={layoutOf} height={height} />
            <Scrolled x>
              <Ruler />
              <CommentPins {...pinProps} />
            </Scrolled>
            <SnapLine />
            <Playhead />
            <CarriedClips />
          </View>
        </View>
      </GestureDetector>
      {!readOnly && height > rulerHeight && <AddVideoButton onPress={onAddVideo} />}
    </View>
  );
});

const styles = StyleSheet.create({
  surface: { overflow: 'hidden' },
  content: { flex: 1 },
});
