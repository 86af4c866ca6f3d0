import { useMemo, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, StyleSheet, View, type GestureResponderEvent } from 'react-native';
import { formatTimecode } from '@core/timeline/timecode';
import { size } from '@design/tokens';
import { usePlaybackValue, type Playback } from '../usePlayback';
import { nearestPin, thinPins, type ScrubberMarks } from './marks';
import { ScrubberPeek } from './ScrubberPeek';
import { ScrubberRail } from './ScrubberRail';

const inset = 14;
const pinSpacing = 8;
const pinReach = 14;
const tapSlop = 6;
const strideMs = 5000;
/** The server makes each still when asked, so a video has only this many. */
const mostThumbnails = 60;

type Props = ScrubberMarks & { playback: Playback; ratio: number };

export function Scrubber({ playback, ratio, pins, bands, onPinPress, thumbnailAt }: Props) {
  const { t } = useTranslation('player');
  const durationMs = usePlaybackValue(playback, (state) => state.durationMs);
  const second = usePlaybackValue(playback, ({ timeMs }) => Math.floor(timeMs / 1000));
  const [width, setWidth] = useState(0);
  const [pointerX, setPointerX] = useState<number>();
  const drag = useRef({ left: 0, startX: 0, moved: false, wasPlaying: false });

  const msPerPoint = Math.max(1, durationMs) / Math.max(1, width - 2 * inset);
  const shownPins = useMemo(() => thinPins(pins ?? [], pinSpacing * msPerPoint), [pins, msPerPoint]);
  const msAt = (x: number) => Math.max(0, Math.min(durationMs, (x - inset) * msPerPoint));
  const pinAt = (x: number) => nearestPin(shownPins, msAt(x), pinReach * msPerPoint);

  const follow = ({ nativeEvent: { pageX } }: GestureResponderEvent) => {
    const x = pageX - drag.current.left;
    drag.current.moved ||= Math.abs(pageX - drag.current.startX) > tapSlop;
    setPointerX(x);
    playback.seek((drag.current.moved ? undefined : pinAt(x)?.timeMs) ?? msAt(x));
  };
  const grab = (event: GestureResponderEvent) => {
    const { pageX, locationX } = event.nativeEvent;
    drag.current = {
      left: pageX - locationX,
      startX: pageX,
      moved: false,
      wasPlaying: playback.getState().playing,
    };
    playback.pause();
    follow(event);
    // Keeps a native scroll view from taking the drag.
    return true;
  };
  const release = () => {
    const { left, startX, moved, wasPlaying } = drag.current;
    const { frame, frameCount } = playback.getState();
    const pin = moved ? undefined : pinAt(startX - left);
    setPointerX(undefined);
    if (pin) onPinPress?.(pin.id);
    else if (wasPlaying && frame < frameCount - 1) playback.play();
  };

  const skip = (byMs: number) => playback.seek(playback.getState().timeMs + byMs);
  const onKeyDown = (event: KeyboardEvent) => {
    const skips: Record<string, number> = {
      ArrowUp: 1000,
      ArrowDown: -1000,
      PageUp: strideMs,
      PageDown: -strideMs,
      Home: -durationMs,
      End: durationMs,
    };
    const byMs = skips[event.key];
    if (byMs === undefined) return;
    event.preventDefault();
    skip(byMs);
  };
  const webProps: object = {
    onKeyDown,
    onPointerMove: ({ nativeEvent }: { nativeEvent: PointerEvent }) =>
      nativeEvent.pointerType === 'mouse' && nativeEvent.buttons === 0 && setPointerX(nativeEvent.offsetX),
    onPointerLeave: () => setPointerX(undefined),
    dataSet: { drag: true },
  };

  function peekAt(x: number) {
    const everyMs = 1000 * Math.ceil(durationMs / 1000 / mostThumbnails);
    const stillMs = Math.floor(Math.min(msAt(x), durationMs - 1) / everyMs) * everyMs;
    return (
      <ScrubberPeek
        ms={msAt(x)}
        x={x}
        scrubberWidth={width}
        ratio={ratio}
        thumbnailUrl={thumbnailAt?.(stillMs)}
        label={pinAt(x)?.label}
      />
    );
  }

  return (
    <View
      accessible
      role="slider"
      tabIndex={0}
      aria-label={t('position')}
      aria-valuemin={0}
      aria-valuemax={Math.ceil(durationMs / 1000)}
      aria-valuenow={second}
      aria-valuetext={t('timeOf', {
        time: formatTimecode(second * 1000),
        length: formatTimecode(durationMs),
      })}
      accessibilityActions={[{ name: 'increment' }, { name: 'decrement' }]}
      onAccessibilityAction={({ nativeEvent }) => skip(nativeEvent.actionName === 'increment' ? 1000 : -1000)}
      onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
      onStartShouldSetResponder={() => true}
      onResponderTerminationRequest={() => false}
      onResponderGrant={grab}
      onResponderMove={follow}
      onResponderRelease={release}
      onResponderTerminate={() => setPointerX(undefined)}
      style={styles.target}
      {...(Platform.OS === 'web' && webProps)}
    >
      <ScrubberRail playback={playback} durationMs={durationMs} pins={shownPins} bands={bands} />
      {pointerX !== undefined && durationMs > 0 && peekAt(pointerX)}
    </View>
  );
}

const styles = StyleSheet.create({
  target: {
    flex: 1,
    height: size.target,
    justifyContent: 'center',
    paddingHorizontal: inset,
    cursor: 'pointer',
  },
});
