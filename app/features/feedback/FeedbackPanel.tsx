import { useCallback, useMemo, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '@components/Button';
import { EmptyState } from '@components/EmptyState';
import { OptionChips } from '@components/OptionChips';
import { QueryState } from '@components/QueryState';
import type { TeamComment } from '@core/review/comment.schema';
import { commentPlacer } from '@core/review/commentPlacer';
import { threadsOf } from '@core/review/threads';
import type { Footage } from '@core/timeline/placement';
import { themedStyles } from '@design/theme';
import { space } from '@design/tokens';
import { useIsWide } from '@design/useIsWide';
import { api } from '@features/api/api';
import { CommentBar } from '@features/comments/CommentBar';
import type { ListedComment } from '@features/comments/CommentWords';
import { showComment } from '@features/comments/marks';
import { ThreadList, type ListActions } from '@features/comments/ThreadList';
import type { Outgoing } from '@features/comments/useSending';
import type { Playback } from '@features/player/usePlayback';
import { useAppNavigation } from '@features/routing/routes';
import { reloadComment } from './commentCache';
import { useComments } from './useComments';
import { useFeedbackActions } from './useFeedbackActions';
import { useNewComments } from './useNewComments';
import { useNoteComposer } from './useNoteComposer';
import { useThreadFilter } from './useThreadFilter';

interface Props {
  projectId: string;
  versionId: string;
  playback: Playback;
  selectedId: string | undefined;
  /** Called after the player has gone to the comment's frame. */
  onSelect: (comment: TeamComment) => void;
  /** What the player shows, while that is an unsaved edit of the version. */
  draft?: Footage;
  /** Needs a `CommentLayer` on the stage. */
  canDraw?: boolean;
  /** Leaves only the input bar. */
  listHidden?: boolean;
}

/** A project's comments with their filters, above the bar for notes and replies. Fills its parent. */
export function FeedbackPanel({
  projectId,
  versionId,
  playback,
  selectedId,
  onSelect,
  draft,
  canDraw,
  listHidden,
}: Props) {
  const { t } = useTranslation('feedback');
  const styles = useStyles();
  const wide = useIsWide();
  const navigation = useAppNavigation();
  const { query, versionQuery, version, saved, comments } = useComments(versionId, draft);
  const versionNumber = version?.number ?? 0;
  const composer = useNoteComposer(projectId, playback, { id: versionId, number: versionNumber });
  const bar = useRef<{ focus: () => void }>(null);

  const newIds = useNewComments(projectId, versionId, query.data);
  const threads = useMemo(
    () =>
      threadsOf(comments.map((comment) => (newIds.has(comment.id) ? { ...comment, unread: true } : comment))),
    [comments, newIds],
  );
  const filter = useThreadFilter(threads, versionNumber);

  const changes = useFeedbackActions(projectId, versionId, draft !== undefined);
  const select = useCallback(
    (comment: ListedComment) => {
      showComment(playback, comment);
      composer.turnTo(comment.id);
      onSelect(comment as TeamComment);
    },
    [playback, composer, onSelect],
  );
  const actions = useMemo<ListActions>(
    () => ({
      ...changes,
      select,
      reply(comment) {
        composer.replyTo(comment, comment.teamOnly ? undefined : false);
        bar.current?.focus();
      },
    }),
    [changes, select, composer],
  );

  async function post({ versionId: id, ...comment }: Outgoing) {
    const { timeMs, endMs = null } = comment;
    const onSaved =
      draft &&
      saved &&
      id === versionId &&
      timeMs !== undefined &&
      commentPlacer(draft, saved)({ timeMs, endMs });
    const posted = await api('POST /versions/:id/comments', {
      params: { id },
      body: { ...comment, ...onSaved },
    });
    void reloadComment(projectId, posted.id);
  }

  const empty =
    threads.length > 0 ? (
      <EmptyState title={t(filter.value === 'open' ? 'allResolved' : 'noMatch')} />
    ) : (
      <EmptyState title={t('empty')} message={t('emptyHint')}>
        <Button
          variant="secondary"
          icon="link-outline"
          label={t('share')}
          onPress={() => navigation.navigate('Share', { projectId })}
        />
      </EmptyState>
    );

  return (
    <View style={!listHidden && styles.fill}>
      <View style={listHidden ? styles.hidden : styles.list}>
        {threads.length > 0 && (
          <View style={styles.filters}>
            <OptionChips
              scroll={!wide}
              hideLabel
              label={t('filter.label')}
              options={filter.options}
              value={filter.value}
              onChange={filter.choose}
            />
          </View>
        )}
        <QueryState<unknown> query={version ? query : versionQuery}>
          {() => (
            <ThreadList
              threads={filter.threads}
              versionNumber={versionNumber}
              selectedId={selectedId}
              actions={actions}
              empty={empty}
            />
          )}
        </QueryState>
      </View>
      {version && <CommentBar ref={bar} kind="note" composer={composer} post={post} canDraw={canDraw} />}
    </View>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  fill: { flex: 1 },
  list: { flex: 1, overflow: 'hidden' },
  hidden: { display: 'none' },
  filters: {
    paddingLeft: space.lg,
    paddingVertical: space.xs,
    borderBottomWidth: 1,
    borderBottomColor: colors.divider,
  },
}));
