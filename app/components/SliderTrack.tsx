import { useRef } from 'react';
import { Platform, View, type GestureResponderEvent } from 'react-native';
import { themedStyles } from '@design/theme';
import { opacity, radius, size } from '@design/tokens';

export interface SliderTrackProps {
  label: string;
  value: number;
  min: number;
  max: number;
  step: number;
  /** What a double tap, or the Delete key, goes back to. */
  defaultValue?: number;
  /** Every value on the way. */
  onChange: (value: number) => void;
  /** Once, when a drag, a key press or typing ends. */
  onCommit?: (value: number) => void;
  disabled?: boolean;
}

const thumbSize = 22;
const doubleTapMs = 300;
const tapSlop = 6;
const keySteps: Record<string, number> = {
  ArrowLeft: -1,
  ArrowDown: -1,
  ArrowRight: 1,
  ArrowUp: 1,
  PageDown: -10,
  PageUp: 10,
  Home: -Infinity,
  End: Infinity,
};

export function SliderTrack({
  label,
  value,
  valueText,
  min,
  max,
  step,
  defaultValue,
  onChange,
  onCommit,
  disabled,
}: SliderTrackProps & { valueText: string }) {
  const styles = useStyles();
  const width = useRef(1);
  const drag = useRef({ left: 0, startX: 0, moved: false, value, tappedAt: 0 });

  const snap = (raw: number) =>
    Math.min(max, Math.max(min, Number((Math.round(raw / step) * step).toFixed(6))));
  const share = (of: number) => (max > min ? Math.min(1, Math.max(0, (of - min) / (max - min))) : 0);
  const settle = (next: number) => {
    onChange(next);
    onCommit?.(next);
  };
  const follow = ({ nativeEvent: { pageX } }: GestureResponderEvent) => {
    const { current } = drag;
    current.moved ||= Math.abs(pageX - current.startX) > tapSlop;
    const next = snap(
      min + ((pageX - current.left - thumbSize / 2) / (width.current - thumbSize)) * (max - min),
    );
    if (next !== current.value) onChange(next);
    current.value = next;
  };
  const grab = (event: GestureResponderEvent) => {
    const { pageX, locationX } = event.nativeEvent;
    Object.assign(drag.current, { left: pageX - locationX, startX: pageX, moved: false, value });
    follow(event);
    // Keeps a native scroll view from taking the drag.
    return true;
  };
  const release = () => {
    const { current } = drag;
    const doubleTap = !current.moved && Date.now() - current.tappedAt < doubleTapMs;
    current.tappedAt = current.moved ? 0 : Date.now();
    if (doubleTap && defaultValue !== undefined) settle(defaultValue);
    else onCommit?.(current.value);
  };
  const onKeyDown = (event: KeyboardEvent) => {
    const steps = keySteps[event.key];
    const resetTo = event.key === 'Delete' || event.key === 'Backspace' ? defaultValue : undefined;
    const next = steps ? snap(value + steps * step * (event.shiftKey ? 10 : 1)) : resetTo;
    if (next === undefined || disabled) return;
    event.preventDefault();
    event.stopPropagation();
    settle(next);
  };

  // A range that spans zero fills from its middle.
  const [from, to] = [Math.min(share(0), share(value)), Math.max(share(0), share(value))];
  return (
    <View
      accessible
      role="slider"
      tabIndex={disabled ? -1 : 0}
      aria-label={label}
      aria-disabled={disabled}
      aria-valuemin={min}
      aria-valuemax={max}
      aria-valuenow={value}
      aria-valuetext={valueText}
      accessibilityActions={[{ name: 'increment' }, { name: 'decrement' }]}
      onAccessibilityAction={({ nativeEvent }) =>
        settle(
          snap(value + (nativeEvent.actionName === 'increment' ? 1 : -1) * Math.max(step, (max - min) / 20)),
        )
      }
      onLayout={({ nativeEvent }) => (width.current = nativeEvent.layout.width)}
      onStartShouldSetResponder={() => !disabled}
      onResponderTerminationRequest={() => false}
      onResponderGrant={grab}
      onResponderMove={follow}
      onResponderRelease={release}
      onResponderTerminate={() => onCommit?.(drag.current.value)}
      style={[styles.target, disabled && styles.disabled]}
      {...(Platform.OS === 'web' && ({ onKeyDown, dataSet: { drag: true } } as object))}
    >
      <View style={styles.rail}>
        <View style={[styles.filled, { left: `${from * 100}%`, width: `${(to - from) * 100}%` }]} />
        <View style={[styles.thumb, { left: `${share(value) * 100}%` }]} />
      </View>
    </View>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  target: {
    flex: 1,
    height: size.target,
    justifyContent: 'center',
    paddingHorizontal: thumbSize / 2,
    cursor: 'pointer',
  },
  disabled: { opacity: opacity.disabled },
  rail: {
    height: 4,
    justifyContent: 'center',
    borderRadius: 2,
    backgroundColor: colors.divider,
    pointerEvents: 'none',
  },
  filled: { position: 'absolute', height: 4, borderRadius: 2, backgroundColor: colors.accent },
  thumb: {
    position: 'absolute',
    width: thumbSize,
    height: thumbSize,
    marginLeft: -thumbSize / 2,
    borderRadius: radius.pill,
    borderWidth: 2,
    borderColor: colors.accent,
    backgroundColor: colors.onFill,
  },
}));
