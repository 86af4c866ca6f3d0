import type { ReactNode } from 'react';
import { View } from 'react-native';
import { themedStyles } from '@design/theme';
import { space } from '@design/tokens';
import { Text } from './Text';

interface Props {
  title: string;
  action?: ReactNode;
  /** A grey band across a list, where the default is a blue heading on a padded page. */
  band?: boolean;
}

export function SectionHeader({ title, action, band }: Props) {
  const styles = useStyles();
  return (
    <View style={[styles.section, band ? styles.band : styles.heading]}>
      <Text
        role="heading"
        aria-level={2}
        variant={band ? 'label' : 'subtitle'}
        color={band ? 'text' : 'accent'}
        style={styles.title}
      >
        {title}
      </Text>
      {action}
    </View>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  section: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
  heading: { paddingTop: space.sm },
  band: { paddingVertical: space.sm, paddingHorizontal: space.lg, backgroundColor: colors.surface },
  title: { flex: 1 },
}));
