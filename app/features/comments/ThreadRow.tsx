import { replaceEqualDeep } from '@tanstack/react-query';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';
import { Button } from '@components/Button';
import { Icon } from '@components/Icon';
import { IconButton } from '@components/IconButton';
import type { Thread } from '@core/review/threads';
import { themedStyles } from '@design/theme';
import { opacity, size, space } from '@design/tokens';
import { CommentFrame } from './CommentFrame';
import { CommentWords, type ListedComment } from './CommentWords';
import { momentLabel } from './momentLabel';

export interface ThreadActions {
  select: (comment: ListedComment) => void;
  reply: (comment: ListedComment) => void;
  reword: (comment: ListedComment) => void;
  remove: (comment: ListedComment) => void;
  /** Members only. */
  toggleResolved?: (comment: ListedComment) => void;
}

interface Props {
  thread: Thread<ListedComment>;
  versionNumber: number;
  selected: boolean;
  /** It has rested on the screen, so its frame is worth fetching. */
  lookedAt: boolean;
  actions: ThreadActions;
}

// Threads are grouped afresh whenever any comment changes.
const looksTheSame = (before: Props, after: Props) => replaceEqualDeep(before, after) === before;

/** A comment with its replies. Tapping it goes to its frame, and shows what can be done with it. */
export const ThreadRow = memo(function ThreadRow({
  thread: { comment, replies },
  versionNumber,
  selected,
  lookedAt,
  actions,
}: Props) {
  const { t } = useTranslation('review');
  const styles = useStyles();
  const { toggleResolved } = actions;
  const which = { name: comment.authorName, time: momentLabel(comment.shown) };

  const ownActions = (own: ListedComment) =>
    selected &&
    own.mine &&
    !own.deleted && (
      <View style={styles.line}>
        <IconButton
          icon="create-outline"
          color="muted"
          label={t(own.parentId ? 'thread.editReply' : 'thread.edit')}
          onPress={() => actions.reword(own)}
        />
        <IconButton
          icon="trash-outline"
          color="muted"
          label={t(own.parentId ? 'thread.deleteReply' : 'thread.delete')}
          onPress={() => actions.remove(own)}
        />
      </View>
    );

  return (
    <View testID="thread" style={[styles.thread, selected && styles.selected]}>
      <View style={styles.line}>
        <Pressable
          role="button"
          aria-expanded={selected}
          onPress={() => actions.select(comment)}
          style={({ pressed }) => [styles.main, pressed && styles.pressed]}
        >
          <CommentWords comment={comment} versionNumber={versionNumber} expanded={selected} />
          {(comment.annotation || (toggleResolved && !comment.deleted)) && (
            <CommentFrame comment={comment} size={56} waiting={!lookedAt} />
          )}
        </Pressable>
        {toggleResolved && !comment.deleted && (
          <Pressable
            role="checkbox"
            aria-label={t('thread.resolved', which)}
            aria-checked={comment.resolved}
            onPress={() => toggleResolved(comment)}
            style={({ pressed }) => [styles.toggle, pressed && styles.pressed]}
          >
            <Icon
              name={comment.resolved ? 'checkmark-circle' : 'ellipse-outline'}
              size={26}
              color={comment.resolved ? 'success' : 'outline'}
            />
          </Pressable>
        )}
      </View>
      {replies.map((reply) => (
        <View key={reply.id} style={styles.reply}>
          <CommentWords comment={reply} versionNumber={versionNumber} expanded={selected} />
          {ownActions(reply)}
        </View>
      ))}
      {selected && (
        <View style={styles.actions}>
          <Button
            variant="plain"
            icon="return-down-forward-outline"
            label={t('thread.reply')}
            onPress={() => actions.reply(comment)}
          />
          {ownActions(comment)}
        </View>
      )}
    </View>
  );
}, looksTheSame);

const useStyles = themedStyles(({ colors }) => ({
  thread: { paddingRight: space.xs, borderBottomWidth: 1, borderBottomColor: colors.divider },
  selected: { backgroundColor: colors.accentTint },
  line: { flexDirection: 'row', alignItems: 'flex-start' },
  main: {
    flex: 1,
    flexDirection: 'row',
    gap: space.md,
    paddingVertical: space.md,
    paddingLeft: space.lg,
    paddingRight: space.md,
  },
  pressed: { opacity: opacity.pressed },
  toggle: { width: size.target, height: size.target, alignItems: 'center', justifyContent: 'center' },
  reply: {
    flexDirection: 'row',
    marginLeft: space.lg,
    marginBottom: space.md,
    paddingHorizontal: space.md,
    borderLeftWidth: 2,
    borderLeftColor: colors.divider,
  },
  actions: {
    flexDirection: 'row',
    justifyContent: 'space-between',
    paddingLeft: space.xs,
    marginTop: -space.sm,
  },
}));
