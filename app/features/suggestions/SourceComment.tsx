import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';
import { Button } from '@components/Button';
import { Text } from '@components/Text';
import type { TeamComment } from '@core/review/comment.schema';
import { themedStyles } from '@design/theme';
import { opacity, size, space } from '@design/tokens';
import { CommentFrame } from '@features/comments/CommentFrame';
import { momentLabel } from '@features/comments/momentLabel';

interface Props {
  comment: TeamComment;
  /** They may take the request back, or argue against it. */
  replies: TeamComment[];
  newestNumber: number;
  /** Why no card answers it. */
  reason?: string;
  onPress: (comment: TeamComment) => void;
}

const folded = { fromLength: 280, lines: 4 };

export function SourceComment({ comment, replies, newestNumber, reason, onPress }: Props) {
  const { t } = useTranslation(['common', 'suggestions']);
  const styles = useStyles();
  const { authorName, versionNumber: number } = comment;
  const byline = [
    authorName,
    momentLabel(comment.shown),
    number !== newestNumber && t('versionShort', { number }),
  ];
  const [unfolded, setUnfolded] = useState(false);
  const isLong = comment.text.length > folded.fromLength;
  return (
    <View>
      <Pressable
        role="button"
        onPress={() => onPress(comment)}
        style={({ pressed }) => [styles.row, pressed && styles.pressed]}
      >
        <View style={styles.words}>
          <Text variant="caption" color="muted">
            {byline.filter(Boolean).join(' · ')}
          </Text>
          <Text numberOfLines={isLong && !unfolded ? folded.lines : undefined}>{comment.text}</Text>
          {replies.map((reply) => (
            <Text key={reply.id} variant="caption" numberOfLines={2}>
              {t('suggestions:reply', { name: reply.authorName, text: reply.text })}
            </Text>
          ))}
          {!!reason && (
            <Text variant="caption" color="warning">
              {reason}
            </Text>
          )}
        </View>
        {comment.annotation && <CommentFrame comment={comment} size={56} />}
      </Pressable>
      {isLong && (
        <Button
          variant="plain"
          label={t(unfolded ? 'suggestions:showLess' : 'suggestions:showAll')}
          style={styles.fold}
          onPress={() => setUnfolded(!unfolded)}
        />
      )}
    </View>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    minHeight: size.target,
    paddingLeft: space.md,
    borderLeftWidth: 2,
    borderLeftColor: colors.divider,
  },
  words: { flex: 1 },
  fold: { alignSelf: 'flex-start' },
  pressed: { opacity: opacity.pressed },
}));
