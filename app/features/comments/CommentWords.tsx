import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Badge } from '@components/Badge';
import { Text } from '@components/Text';
import type { Comment, TeamComment } from '@core/review/comment.schema';
import { space } from '@design/tokens';
import { timeAgo } from '@utils/dates';
import { momentLabel } from './momentLabel';

export type ListedComment = Comment & Partial<Pick<TeamComment, 'teamOnly' | 'linkLabel' | 'unread'>>;

interface Props {
  comment: ListedComment;
  /** Of the version on screen. */
  versionNumber: number;
  /** Shows long text whole. */
  expanded: boolean;
}

/** Who said what, and what became of it. */
export function CommentWords({ comment, versionNumber, expanded }: Props) {
  const { t } = useTranslation(['review', 'common']);
  const { authorName, shown, parentId, resolvedInNumber: number } = comment;
  const onReviewPage = comment.teamOnly === undefined;
  // As the note of a decision is.
  const isGeneral = comment.timeMs === 0 && comment.endMs === null && !comment.annotation;
  const details = expanded && [
    timeAgo(comment.createdAt),
    comment.editedAt && t('thread.edited'),
    comment.linkLabel !== authorName && comment.linkLabel,
  ];
  return (
    <View style={styles.words}>
      <View style={styles.heading}>
        <Text variant="label" style={styles.name}>
          {authorName}
          {!parentId && ' · '}
          {!parentId && (
            <Text variant="label" color="accent" tabular>
              {momentLabel(shown)}
            </Text>
          )}
        </Text>
        {comment.unread && <Badge tone="info" label={t('thread.new')} />}
        {!parentId && comment.versionNumber !== versionNumber && (
          <Badge label={t('common:versionShort', { number: comment.versionNumber })} />
        )}
        {!parentId && shown.cut && !isGeneral && <Badge icon="cut-outline" label={t('thread.cut')} />}
        {onReviewPage && comment.fromTeam && <Badge label={t('thread.editor')} />}
        {comment.teamOnly && <Badge tone="warning" icon="lock-closed-outline" label={t('thread.teamOnly')} />}
        {comment.resolved && (
          <Badge
            tone="success"
            icon="checkmark"
            label={number ? t('thread.doneIn', { number }) : t('thread.done')}
          />
        )}
        {onReviewPage &&
          !parentId &&
          !comment.resolved &&
          !comment.deleted &&
          comment.versionNumber < versionNumber && <Badge label={t('thread.stillOpen')} />}
      </View>
      <Text color={comment.deleted ? 'muted' : 'text'} numberOfLines={expanded ? undefined : 5}>
        {comment.deleted ? t('thread.deleted') : comment.text}
      </Text>
      {details && (
        <Text variant="caption" color="muted">
          {details.filter(Boolean).join(' · ')}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  words: { flex: 1, gap: 2 },
  heading: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: space.sm, rowGap: 2 },
  name: { flexShrink: 1 },
});
