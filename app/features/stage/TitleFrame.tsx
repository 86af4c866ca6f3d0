import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, View } from 'react-native';
import { Text } from '@components/Text';
import { nudgeTitle, rewrapTitle, scaleTitle, snapTitle } from '@core/text/placing';
import { letteringOf } from '@core/text/textLook';
import { referenceShortSide } from '@core/timeline/canvas';
import type { Canvas, TextItem } from '@core/timeline/timeline.schema';
import { themedStyles } from '@design/theme';
import { radius, size, space } from '@design/tokens';
import { usePictureSize } from '../player/Stage';
import { useTitleDrawing } from '../player/titles/useTitleDrawing';
import { Grip } from './Grip';
import type { Snapped } from './Guides';
import type { TitleGesture } from './titleEdits';
import { useDrag, type Drag, type DragMove } from './useDrag';

interface Props {
  text: TextItem;
  canvas: Canvas;
  selected: boolean;
  /** At a press, which selects the title. */
  grab: () => TitleGesture;
  onType: () => void;
  /** `undefined` when the drag is over. */
  onSnap: (snapped: Snapped | undefined) => void;
}

const snapPoints = 6;
const frameGap = 4;
const nudgeShare = 0.005;
const nudges: Record<string, [number, number]> = {
  ArrowLeft: [-1, 0],
  ArrowRight: [1, 0],
  ArrowUp: [0, -1],
  ArrowDown: [0, 1],
};

/** The touchable box over one title, and its grips when it is selected. */
export function TitleFrame({ text, canvas, selected, grab, onType, onSnap }: Props) {
  const { t } = useTranslation('player');
  const styles = useStyles();
  const picture = usePictureSize();
  const box = useRef<View>(null);
  const lettering = letteringOf(text, canvas);
  const drawing = useTitleDrawing(lettering);
  const scale = Math.min(picture.width, picture.height) / referenceShortSide;
  const width = (drawing?.width ?? lettering.maxWidth) * scale;
  const height = (drawing?.height ?? 2 * text.sizePt) * scale;
  const [centreX, centreY] = [text.x * picture.width, text.y * picture.height];
  const wraps = (drawing?.lines.length ?? 0) > text.content.split('\n').length;
  const asShares = (across: number, down: number) => ({
    width: across / picture.width,
    height: down / picture.height,
  });

  function dragging(changesOf: (move: DragMove) => Partial<TextItem>, onTap?: () => void): Drag {
    const gesture = grab();
    return {
      move: (move) => gesture.change(changesOf(move)),
      end(moved) {
        gesture.end();
        onSnap(undefined);
        // A press on a grip takes the focus away, and the arrow keys with it.
        if (Platform.OS === 'web' && moved) box.current?.focus();
        if (!moved) onTap?.();
      },
    };
  }
  function moveOrPinch({ dx, dy, spread }: DragMove) {
    if (spread !== undefined) return scaleTitle(text, spread, wraps);
    const wanted = { x: text.x + dx / picture.width, y: text.y + dy / picture.height };
    const { place, guides } = snapTitle(
      wanted,
      asShares(width, height),
      asShares(snapPoints, snapPoints),
      canvas,
    );
    onSnap(guides);
    return place;
  }
  // How far the corner has gone along the box's diagonal.
  const resize = ({ dx, dy }: DragMove) =>
    scaleTitle(text, 1 + (2 * (dx * width + dy * height)) / (width ** 2 + height ** 2), wraps);
  const rewrap = ({ dx }: DragMove) => rewrapTitle((width - 2 * dx) / picture.width);
  const body = useDrag(() => dragging(moveOrPinch, selected ? onType : undefined));

  const activate = () => (selected ? onType() : grab());
  function onKeyDown(event: KeyboardEvent) {
    const nudge = selected ? nudges[event.key] : undefined;
    if (!nudge && event.key !== 'Enter') return;
    event.preventDefault();
    event.stopPropagation();
    if (!nudge) return void activate();
    const stride = nudgeShare * (event.shiftKey ? 10 : 1);
    const gesture = grab();
    gesture.change(nudgeTitle(text, { x: nudge[0] * stride, y: nudge[1] * stride }));
    gesture.end();
  }
  const webProps: object = {
    onKeyDown,
    'aria-pressed': selected,
    dataSet: { drag: true, takesArrows: selected || undefined },
  };

  const frame = { width: width + 2 * frameGap, height: height + 2 * frameGap };
  const target = { width: Math.max(size.target, frame.width), height: Math.max(size.target, frame.height) };
  const place = { left: centreX - target.width / 2, top: centreY - target.height / 2 };
  return (
    <>
      <View
        ref={box}
        {...body}
        {...(Platform.OS === 'web' && webProps)}
        accessible
        role="button"
        tabIndex={0}
        aria-label={t('title.label', { content: text.content })}
        accessibilityState={{ selected }}
        accessibilityActions={[{ name: 'activate' }]}
        onAccessibilityAction={activate}
        style={[styles.target, target, place]}
      >
        {selected && <View testID="title-frame" style={[styles.frame, frame]} />}
      </View>
      {selected && (
        <>
          <Grip kind="side" x={centreX - frame.width / 2} y={centreY} start={() => dragging(rewrap)} />
          <Grip
            kind="corner"
            x={centreX + frame.width / 2}
            y={centreY + frame.height / 2}
            start={() => dragging(resize)}
          />
        </>
      )}
      {selected && drawing && drawing.missing.length > 0 && (
        <Text role="alert" variant="caption" center style={styles.warning}>
          {t('title.missing', { characters: drawing.missing.slice(0, 8).join(' ') })}
        </Text>
      )}
    </>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  target: { position: 'absolute', alignItems: 'center', justifyContent: 'center', cursor: 'pointer' },
  frame: {
    borderWidth: 1.5,
    borderColor: colors.onStage,
    borderRadius: radius.tag,
    boxShadow: `0 0 0 1px ${colors.overlay}`,
    pointerEvents: 'none',
  },
  warning: {
    position: 'absolute',
    left: 0,
    right: 0,
    bottom: 0,
    padding: space.xs,
    backgroundColor: colors.warningTint,
    pointerEvents: 'none',
  },
}));
