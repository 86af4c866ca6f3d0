import { Image } from 'expo-image';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';
import { Icon } from '@components/Icon';
import { Text } from '@components/Text';
import type { Suggestion } from '@core/api/suggestions.routes';
import { themedStyles } from '@design/theme';
import { opacity, radius, space } from '@design/tokens';

interface Props {
  preview: NonNullable<Suggestion['preview']>;
  ratio: number;
  /** A cut shows the first frame that goes, and the one that takes its place. */
  isCut: boolean;
  label: string;
  onPress: () => void;
}

const tallest = 200;

export function BeforeAfter({ preview, ratio, isCut, label, onPress }: Props) {
  const { t } = useTranslation('suggestions');
  const styles = useStyles();
  const frame = (url: string, caption: string) => (
    <View style={[styles.side, { maxWidth: tallest * ratio }]}>
      <Image
        source={url}
        accessibilityLabel=""
        transition={120}
        style={[styles.picture, { aspectRatio: ratio }]}
      />
      <Text variant="caption" color="onStage" center>
        {caption}
      </Text>
    </View>
  );
  return (
    <Pressable
      role="button"
      aria-label={label}
      onPress={onPress}
      style={({ pressed }) => [styles.stage, pressed && styles.pressed]}
    >
      {frame(preview.beforeUrl, t(isCut ? 'frames.removed' : 'frames.before'))}
      <Icon name="play-circle-outline" color="onStage" size={28} />
      {frame(preview.afterUrl, t(isCut ? 'frames.continues' : 'frames.after'))}
    </Pressable>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  stage: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.sm,
    padding: space.sm,
    paddingBottom: space.xs,
    borderRadius: radius.base,
    backgroundColor: colors.stage,
  },
  side: { flex: 1, gap: space.xs },
  picture: { width: '100%', borderRadius: radius.tag, backgroundColor: 'rgba(255, 255, 255, 0.12)' },
  pressed: { opacity: opacity.pressed },
}));
