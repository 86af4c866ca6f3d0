import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';
import { Icon } from '@components/Icon';
import { PullUpPanel } from '@components/PullUpPanel';
import { Text } from '@components/Text';
import { excerpt } from '@core/changes/change';
import type { Comment } from '@core/review/comment.schema';
import { themedStyles } from '@design/theme';
import { opacity, size, space } from '@design/tokens';
import { momentLabel } from '@features/comments/momentLabel';

interface Props {
  open: boolean;
  onOpenChange: (open: boolean) => void;
  openHeight: number;
  threadCount: number;
  /** "3 changes since version 2" */
  changesLine: string | undefined;
  /** Takes the place of the counts while the list is closed. */
  selected: Comment | undefined;
  children: ReactNode;
}

/** On an upright phone the list is a panel to pull up, and one line while it is down. */
export function ListDock({
  open,
  onOpenChange,
  openHeight,
  threadCount,
  changesLine,
  selected,
  children,
}: Props) {
  const { t } = useTranslation('review');
  const styles = useStyles();
  if (open)
    return (
      <PullUpPanel
        title={t('list.title', { total: threadCount })}
        scroll={false}
        initialHeight={openHeight}
        onClose={() => onOpenChange(false)}
      >
        {children}
      </PullUpPanel>
    );

  const count = threadCount > 0 ? t('list.count', { count: threadCount }) : t('list.empty');
  return (
    <Pressable
      role="button"
      aria-expanded={false}
      testID="open-comments"
      onPress={() => onOpenChange(true)}
      style={({ pressed }) => [styles.strip, pressed && { opacity: opacity.pressed }]}
    >
      <Icon name="chatbubble-outline" size={19} color="muted" />
      <View style={styles.words}>
        <Text variant="label" numberOfLines={1}>
          {selected ? `${excerpt(selected.authorName, 12)} · ${momentLabel(selected.shown)}  ` : `${count}  `}
          <Text color={selected ? 'text' : 'accent'}>{selected ? selected.text : changesLine}</Text>
        </Text>
      </View>
      <Icon name="chevron-up" />
    </Pressable>
  );
}

const useStyles = themedStyles(() => ({
  strip: {
    minHeight: size.target,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingHorizontal: space.lg,
  },
  words: { flex: 1 },
}));
