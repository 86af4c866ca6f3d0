import { Image, View } from 'react-native';
import { Text } from '@components/Text';
import { formatTimecode } from '@core/timeline/timecode';
import { themedStyles } from '@design/theme';
import { palettes, radius, size, space } from '@design/tokens';

interface Props {
  ms: number;
  /** Of the pointer, from the left of the scrubber. */
  x: number;
  scrubberWidth: number;
  ratio: number;
  thumbnailUrl?: string;
  label?: string;
}

const width = 150;
const stillLongSide = 128;

/** The still, the time and the comment at the place that the pointer is on. */
export function ScrubberPeek({ ms, x, scrubberWidth, ratio, thumbnailUrl, label }: Props) {
  const styles = useStyles();
  const still = { width: stillLongSide * Math.min(1, ratio), height: stillLongSide / Math.max(1, ratio) };
  const left = Math.max(0, Math.min(scrubberWidth - width, x - width / 2));
  return (
    <View aria-hidden testID="scrubber-peek" style={[styles.peek, { left }]}>
      {thumbnailUrl && (
        <Image source={{ uri: thumbnailUrl }} fadeDuration={0} style={[styles.still, still]} />
      )}
      <Text variant="caption" color="onStage" tabular center numberOfLines={2} style={styles.words}>
        {label ?? formatTimecode(ms)}
      </Text>
    </View>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  peek: {
    position: 'absolute',
    bottom: size.target + space.xs,
    width,
    alignItems: 'center',
    gap: space.xs,
    pointerEvents: 'none',
  },
  still: {
    borderWidth: 1,
    borderColor: colors.onStage,
    borderRadius: radius.tag,
    backgroundColor: palettes.dark.surface,
  },
  words: {
    maxWidth: width,
    overflow: 'hidden',
    paddingHorizontal: space.sm,
    paddingVertical: 2,
    borderRadius: radius.tag,
    backgroundColor: palettes.dark.surface,
  },
}));
