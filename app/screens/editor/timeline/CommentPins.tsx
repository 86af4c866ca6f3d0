import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';
import { Text } from '@components/Text';
import type { TeamComment } from '@core/review/comment.schema';
import { formatTimecode } from '@core/timeline/timecode';
import { themedStyles } from '@design/theme';
import { radius } from '@design/tokens';
import { useDrawnRange } from './useDrawnRange';

/** A comment, at its time in the draft. */
export interface Pin {
  comment: TeamComment;
  timeMs: number;
}

export interface PinProps {
  pins: Pin[];
  selectedId: string | undefined;
  onPinPress: (pin: Pin) => void;
}

const pinSize = 20;

/** Pins that would cover each other share one, which shows their number. `pins` are in time order. */
export function groupPins(pins: Pin[], scale: number): { first: Pin; members: Pin[] }[] {
  const groups: { first: Pin; members: Pin[] }[] = [];
  for (const pin of pins) {
    const last = groups.at(-1);
    if (last && (pin.timeMs - last.first.timeMs) * scale < pinSize) last.members.push(pin);
    else groups.push({ first: pin, members: [pin] });
  }
  return groups;
}

export const CommentPins = memo(function CommentPins({ pins, selectedId, onPinPress }: PinProps) {
  const { t } = useTranslation('editor');
  const styles = useStyles();
  const { from, to, scale } = useDrawnRange();
  return groupPins(pins, scale).map(({ first, members }) => {
    const x = first.timeMs * scale;
    if (x < from || x > to) return null;
    const { id, authorName, text } = first.comment;
    const selected = members.some(({ comment }) => comment.id === selectedId);
    return (
      <Pressable
        key={id}
        role="button"
        aria-label={t('timeline.pin', { name: authorName, time: formatTimecode(first.timeMs), text })}
        onPress={() => onPinPress(first)}
        style={[styles.target, { left: x - pinSize / 2 }]}
      >
        <View style={[styles.tip, selected && styles.selected]} />
        <Text allowFontScaling={false} center style={styles.initial}>
          {members.length > 1 ? members.length : [...authorName][0]?.toUpperCase()}
        </Text>
      </Pressable>
    );
  });
});

const useStyles = themedStyles(({ colors }) => ({
  target: { position: 'absolute', top: 5, width: pinSize, height: pinSize },
  tip: {
    position: 'absolute',
    width: pinSize,
    height: pinSize,
    borderRadius: radius.input,
    borderBottomRightRadius: 1,
    transform: [{ rotate: '45deg' }],
    backgroundColor: colors.highlight,
  },
  selected: { borderWidth: 2, borderColor: colors.text },
  initial: { color: colors.stage, fontSize: 11, lineHeight: pinSize, fontWeight: '700' },
}));
