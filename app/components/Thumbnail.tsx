import { Image } from 'expo-image';
import { View } from 'react-native';
import { themedStyles } from '@design/theme';
import { radius } from '@design/tokens';
import { Icon } from './Icon';

/** A square picture of a video, for rows. The icon beneath shows until it loads, or offline. */
export function Thumbnail({ url, size = 64 }: { url: string; size?: number }) {
  const styles = useStyles();
  return (
    <View aria-hidden style={[styles.frame, { width: size, height: size }]}>
      <Icon name="film-outline" color="muted" />
      <Image
        source={url}
        recyclingKey={url}
        accessibilityLabel=""
        contentFit="cover"
        style={styles.picture}
      />
    </View>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  frame: {
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: radius.base,
    backgroundColor: colors.surface,
  },
  picture: { position: 'absolute', width: '100%', height: '100%' },
}));
