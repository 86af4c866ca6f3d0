/** The thin parts that move often. Each follows its own value, so that the bars do not render with them. */
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useStore } from 'zustand';
import { themedStyles } from '@design/theme';
import { radius } from '@design/tokens';
import { usePlaybackValue } from '@features/player/usePlayback';
import { useEditor, useEditorSession } from '../editorContext';
import { handleWidth, hasHandles, isSelected, type TimelineLayout } from './layout';

export function Scrolled({ children, x, y }: { children: ReactNode; x?: boolean; y?: boolean }) {
  const { viewport } = useEditorSession();
  const scrollX = useStore(viewport, (state) => (x ? Math.round(state.scrollX) : 0));
  const scrollY = useStore(viewport, (state) => (y ? Math.round(state.scrollY) : 0));
  return (
    <View
      {...{ dataSet: { moving: true } }}
      style={{
        position: 'absolute',
        left: 0,
        top: 0,
        transform: [{ translateX: -scrollX }, { translateY: -scrollY }],
      }}
    >
      {children}
    </View>
  );
}

export function Playhead() {
  const styles = useStyles();
  const { viewport, playback } = useEditorSession();
  const centred = useStore(viewport, (state) => state.centred);
  const timeMs = usePlaybackValue(playback, (state) => (centred ? 0 : state.timeMs));
  const x = useStore(viewport, ({ width, scale, scrollX }) =>
    Math.round(centred ? width / 2 : timeMs * scale - scrollX),
  );
  return (
    <View testID="playhead" style={[styles.playhead, { transform: [{ translateX: x }] }]}>
      <View style={styles.playheadCap} />
    </View>
  );
}

export function SnapLine() {
  const styles = useStyles();
  const x = useStore(useEditorSession().viewport, ({ snapMs, scale, scrollX }) =>
    snapMs === undefined ? undefined : Math.round(snapMs * scale - scrollX),
  );
  return x === undefined ? null : <View style={[styles.snapLine, { left: x - 1 }]} />;
}

/** Shows that there are more lanes above or below. */
export function LaneScrollBar({ contentHeight, room }: { contentHeight: number; room: number }) {
  const styles = useStyles();
  const scrollY = useStore(useEditorSession().viewport, (state) => state.scrollY);
  const share = room / contentHeight;
  return share < 1 && <View style={[styles.scrollBar, { top: scrollY * share, height: room * share }]} />;
}

export function SelectionFrame({ layout }: { layout: TimelineLayout }) {
  const styles = useStyles();
  const { viewport, readOnly } = useEditorSession();
  const scale = useStore(viewport, (state) => state.scale);
  const selection = useEditor((state) => state.selection);
  const bar = layout.bars.find((candidate) => isSelected(candidate, selection));
  if (!bar) return null;
  const [left, right] = [bar.startMs * scale, bar.endMs * scale];
  const across = { top: bar.top - 3, height: bar.height + 6 };
  const handles = hasHandles(bar) && !readOnly;
  return (
    <>
      <View
        style={[
          styles.frame,
          !handles && styles.rounded,
          across,
          { left: left - 3, width: right - left + 4 },
        ]}
      />
      {handles && (
        <>
          <View
            testID="start-handle"
            style={[styles.handle, styles.startHandle, across, { left: left - handleWidth }]}
          >
            <View style={styles.grip} />
          </View>
          <View testID="end-handle" style={[styles.handle, styles.endHandle, across, { left: right - 2 }]}>
            <View style={styles.grip} />
          </View>
        </>
      )}
    </>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  playhead: {
    position: 'absolute',
    left: -2,
    top: 4,
    bottom: 0,
    width: 4,
    borderLeftWidth: 1,
    borderRightWidth: 1,
    borderColor: colors.background,
    backgroundColor: colors.text,
  },
  playheadCap: {
    position: 'absolute',
    left: -4,
    top: -2,
    width: 10,
    height: 8,
    borderRadius: 2,
    borderBottomLeftRadius: 5,
    borderBottomRightRadius: 5,
    backgroundColor: colors.text,
  },
  scrollBar: { position: 'absolute', right: 2, width: 3, borderRadius: 2, backgroundColor: colors.outline },
  snapLine: { position: 'absolute', top: 0, bottom: 0, width: 2, backgroundColor: colors.highlight },
  frame: { position: 'absolute', borderWidth: 2, borderColor: colors.accent },
  rounded: { borderRadius: radius.option },
  handle: {
    position: 'absolute',
    width: handleWidth,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.accent,
  },
  startHandle: { borderTopLeftRadius: radius.option, borderBottomLeftRadius: radius.option },
  endHandle: { borderTopRightRadius: radius.option, borderBottomRightRadius: radius.option },
  grip: { width: 2, height: 14, borderRadius: 1, backgroundColor: colors.onFill },
}));
