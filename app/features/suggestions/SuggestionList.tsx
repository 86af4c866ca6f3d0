import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, View } from 'react-native';
import { Button } from '@components/Button';
import { EmptyState } from '@components/EmptyState';
import { SectionHeader } from '@components/SectionHeader';
import type { Suggestion, SuggestionBoard } from '@core/api/suggestions.routes';
import type { TeamComment } from '@core/review/comment.schema';
import { themedStyles } from '@design/theme';
import { space } from '@design/tokens';
import { SourceComment } from './SourceComment';
import { SuggestionCard } from './SuggestionCard';

interface Props {
  board: SuggestionBoard;
  header: ReactElement;
  selectedId?: string;
  onPlay: (card: Suggestion) => void;
  onComment: (comment: TeamComment) => void;
}

/** The cards to decide on, then the comments that no card answers, then the rejected cards. */
export function SuggestionList({ board, header, selectedId, onPlay, onComment }: Props) {
  const { t } = useTranslation('suggestions');
  const styles = useStyles();
  const [showsRejected, setShowsRejected] = useState(false);
  const { items, needsPerson, comments, openCommentCount, newCommentCount } = board;
  const rejected = items.filter(({ status }) => status === 'rejected');

  const commentRow = (commentId: string, reason?: string) => {
    const comment = comments.find(({ id }) => id === commentId);
    return (
      comment && (
        <SourceComment
          key={commentId}
          comment={comment}
          replies={comments.filter(({ parentId }) => parentId === commentId)}
          newestNumber={board.video.number}
          reason={reason}
          onPress={onComment}
        />
      )
    );
  };
  const restOf = (id: string) =>
    needsPerson.some(({ commentId, reason }) => commentId === id && reason !== 'rejected')
      ? t('reason.partly')
      : undefined;
  const cardRow = (card: Suggestion) => (
    <SuggestionCard
      key={card.id}
      card={card}
      ratio={board.video.ratio}
      overruledBy={items.find(({ id }) => id === card.overruledBy)?.summary}
      selected={card.id === selectedId}
      onPlay={() => onPlay(card)}
    >
      {card.commentIds.map((id) => commentRow(id, restOf(id)))}
    </SuggestionCard>
  );
  const emptiness = openCommentCount === 0 ? 'noComments' : newCommentCount > 0 ? 'notGenerated' : undefined;

  return (
    <FlatList
      data={items.filter(({ status }) => status !== 'rejected')}
      renderItem={({ item }) => cardRow(item)}
      // A tap on Approve would leave the field focused, and what was typed in it unsaved.
      keyboardShouldPersistTaps="never"
      // Each card has the server render two frames.
      initialNumToRender={4}
      windowSize={5}
      ListHeaderComponent={header}
      ListEmptyComponent={
        emptiness && needsPerson.length + rejected.length === 0 && board.run?.status !== 'running' ? (
          <EmptyState
            icon="sparkles-outline"
            title={t(`${emptiness}.title`)}
            message={t(`${emptiness}.message`)}
          />
        ) : null
      }
      ListFooterComponent={
        <>
          {needsPerson.length > 0 && (
            <>
              <SectionHeader band title={t('needsPerson', { count: needsPerson.length })} />
              <View style={styles.comments}>
                {needsPerson.map(({ commentId, reason }) =>
                  commentRow(commentId, reason === 'no_edit' ? undefined : t(`reason.${reason}`)),
                )}
              </View>
            </>
          )}
          {rejected.length > 0 && (
            <SectionHeader
              band
              title={t('rejectedCount', { count: rejected.length })}
              action={
                <Button
                  variant="plain"
                  label={t(showsRejected ? 'hide' : 'show')}
                  onPress={() => setShowsRejected(!showsRejected)}
                />
              }
            />
          )}
          {showsRejected && rejected.map(cardRow)}
        </>
      }
    />
  );
}

const useStyles = themedStyles(() => ({ comments: { padding: space.lg, gap: space.lg } }));
