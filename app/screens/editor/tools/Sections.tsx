import { useState, type ReactNode } from 'react';
import { Pressable, ScrollView, View } from 'react-native';
import { Text } from '@components/Text';
import { themedStyles } from '@design/theme';
import { opacity, size, space } from '@design/tokens';
import { useIsWide } from '@design/useIsWide';

interface Section {
  title: string;
  content: ReactNode;
}

interface Props {
  sections: Section[];
  /** Controls that apply to every section. */
  header?: ReactNode;
}

/** A tool's groups of controls: tabs in the phone's low panel, and one column in the side panel. */
export function Sections({ sections, header }: Props) {
  const styles = useStyles();
  const [shown, setShown] = useState(0);

  if (useIsWide())
    return (
      <ScrollView keyboardShouldPersistTaps="handled">
        {sections.map(({ title, content }, index) => (
          <View key={title} style={[styles.content, styles.stacked, index > 0 && styles.ruled]}>
            {index > 0 && (
              <Text role="heading" aria-level={3} variant="label" color="accent">
                {title}
              </Text>
            )}
            {index === 0 && header}
            {content}
          </View>
        ))}
      </ScrollView>
    );

  return (
    <>
      {sections.length > 1 && (
        <View role="tablist" style={styles.tabs}>
          {sections.map(({ title }, index) => (
            <Pressable
              key={title}
              role="tab"
              aria-selected={index === shown}
              onPress={() => setShown(index)}
              style={({ pressed }) => [
                styles.tab,
                index === shown && styles.shownTab,
                pressed && styles.pressed,
              ]}
            >
              <Text variant="label" color={index === shown ? 'accent' : 'muted'} numberOfLines={1}>
                {title}
              </Text>
            </Pressable>
          ))}
        </View>
      )}
      <ScrollView key={shown} keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
        {header}
        {sections[shown]?.content}
      </ScrollView>
    </>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  tabs: {
    flexDirection: 'row',
    marginTop: -space.xs,
    paddingHorizontal: space.sm,
    borderBottomWidth: 1,
    borderBottomColor: colors.divider,
  },
  tab: {
    flexGrow: 1,
    flexShrink: 1,
    minHeight: size.target,
    alignItems: 'center',
    justifyContent: 'center',
    borderBottomWidth: 2,
    borderBottomColor: 'transparent',
  },
  shownTab: { borderBottomColor: colors.accent },
  pressed: { opacity: opacity.pressed },
  content: { gap: space.sm, paddingHorizontal: space.lg, paddingVertical: space.md },
  stacked: { paddingVertical: space.lg },
  ruled: { borderTopWidth: 1, borderTopColor: colors.divider },
}));
