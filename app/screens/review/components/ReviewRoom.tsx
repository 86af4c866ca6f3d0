import { useEffect, useMemo, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useStore } from 'zustand';
import { Banner } from '@components/Banner';
import { EmptyState } from '@components/EmptyState';
import { QueryState } from '@components/QueryState';
import { Screen } from '@components/Screen';
import type { Review, Reviewer, SentVersion } from '@core/review/link.schema';
import { themedStyles } from '@design/theme';
import { DecisionBar } from '@features/approvals/DecisionBar';
import { DecisionPrompt } from '@features/approvals/DecisionPrompt';
import { useDecision } from '@features/approvals/useDecision';
import { CommentBar } from '@features/comments/CommentBar';
import { CommentLayer } from '@features/comments/CommentLayer';
import { pinsOf, showComment } from '@features/comments/marks';
import { ThreadList, type ListActions } from '@features/comments/ThreadList';
import { useComposer } from '@features/comments/useComposer';
import type { Outgoing } from '@features/comments/useSending';
import { usePlayback } from '@features/player/usePlayback';
import { lastSeenBefore, useChanges } from '../hooks/useChanges';
import { useCommentInBar } from '../hooks/useCommentInBar';
import { useCommentKey } from '../hooks/useCommentKey';
import { useReviewComments } from '../hooks/useReviewComments';
import { unsentKey, type LinkCall } from '../hooks/useReviewLink';
import { useRoomLayout } from '../hooks/useRoomLayout';
import { useWatchReport } from '../hooks/useWatchReport';
import { ChangeList } from './ChangeList';
import { FinishButton } from './FinishButton';
import { ListDock } from './ListDock';
import { ReviewHeader } from './ReviewHeader';
import { ReviewMenu } from './ReviewMenu';
import { ReviewStage } from './ReviewStage';

interface Props {
  review: Review;
  reviewer: Reviewer;
  newest: SentVersion;
  call: LinkCall;
  onBack?: () => void;
}

/** The page once the name is given. The player and the input bar keep their place in the tree in every layout. */
export default function ReviewRoom({ review, reviewer, newest, call, onBack }: Props) {
  const { t } = useTranslation('review');
  const styles = useStyles();
  const playback = usePlayback();
  // A version that arrives while someone is watching is offered, and never swapped in.
  const [versionId, setVersionId] = useState(newest.id);
  const version = review.versions.find(({ id }) => id === versionId) ?? newest;
  useWatchReport(call, version.id, playback);

  const [comparedId, setComparedId] = useState<string>();
  const compared = review.versions.find(({ id }) => id === comparedId);
  const layout = useRoomLayout(version.ratio, !!compared);
  const since = compared ?? lastSeenBefore(version, review.versions, reviewer);
  const changed = useChanges(call, since, version);
  const difference = changed.query.data;

  const { query, threads, changes } = useReviewComments(call, version.id);
  const composer = useComposer(unsentKey(call.params.token), playback, version);
  const drawing = useStore(composer.store, (state) => state.drawing);
  const bar = useRef<{ focus: () => void }>(null);
  useCommentKey(bar);
  const [listOpen, setListOpen] = useState<boolean>();
  const [selectedId, setSelectedId] = useState<string>();
  const selected = threads.find(({ comment }) => comment.id === selectedId)?.comment;
  const pins = useMemo(() => pinsOf(threads, selectedId), [threads, selectedId]);

  const actions = useMemo<ListActions>(
    () => ({
      ...changes,
      select(comment) {
        showComment(playback, comment);
        composer.turnTo(comment.id);
        setSelectedId(comment.id);
      },
      reply(comment) {
        composer.replyTo(comment);
        bar.current?.focus();
      },
    }),
    [changes, playback, composer],
  );
  // Playing on ends a selection, unless it is a range, whose drawing stays while it plays.
  const isRange = selected?.shown.endMs != null;
  useEffect(
    () =>
      playback.subscribe(
        (now, before) => now.playing && !before.playing && !isRange && setSelectedId(undefined),
      ),
    [playback, isRange],
  );

  async function post(outgoing: Outgoing) {
    const { id, parentId } = await changes.post(outgoing);
    setSelectedId(parentId ?? id);
  }

  const showsList = listOpen ?? (layout.listFits || (since !== undefined && !layout.short));
  function showVersion(id: string) {
    // An open list stays open, and a closed one opens for a version with changes.
    setListOpen(showsList || undefined);
    playback.pause();
    playback.seek(0);
    setComparedId(undefined);
    setSelectedId(undefined);
    setVersionId(id);
  }

  const link = { linkToken: call.params.token, reviewerToken: call.token ?? '', server: call.origin };
  const deciding = useDecision(link, review.personalFor !== null, useCommentInBar(composer, post));
  const request = deciding.query.data?.request;
  const decisionPointsOn = request?.isAwaited && request.approvedVersion?.id !== version.id;
  const decisionInHeader = layout.sideBySide && !layout.low;
  const stageOnly = !layout.sideBySide && (drawing || layout.cramped);
  const decision = review.personalFor !== null && (
    <DecisionBar
      deciding={deciding}
      versionId={version.id}
      onShowVersion={showVersion}
      compact={decisionInHeader}
    />
  );
  const header = (
    <ReviewHeader review={review} version={version} onShowVersion={showVersion} onBack={onBack}>
      {decision ? (
        decisionInHeader && decision
      ) : (
        <FinishButton call={call} reviewer={reviewer} versionId={version.id} composer={composer} />
      )}
      <ReviewMenu
        call={call}
        review={review}
        reviewer={reviewer}
        version={version}
        comparedId={comparedId}
        onCompare={setComparedId}
      />
    </ReviewHeader>
  );
  const list = (
    <QueryState query={query}>
      {() => (
        <ThreadList
          threads={threads}
          versionNumber={version.number}
          selectedId={selectedId}
          actions={actions}
          header={
            since && (
              <ChangeList
                query={changed.query}
                sinceNumber={since.number}
                playback={playback}
                comparing={!!compared}
                onCompare={(on) => setComparedId(on ? since.id : undefined)}
              />
            )
          }
          empty={<EmptyState title={t('list.empty')} message={t('list.emptyHint')} />}
        />
      )}
    </QueryState>
  );

  return (
    <Screen scroll={false} fullWidth>
      <View role="main" style={styles.fill} onLayout={layout.onLayout}>
        <View style={(layout.low || layout.cramped) && styles.hidden}>{!layout.low && header}</View>
        {version.id !== newest.id && !stageOnly && !decisionPointsOn && (
          <Banner
            strip
            message={t('versions.newer', { number: newest.number })}
            action={{ label: t('versions.watch'), onPress: () => showVersion(newest.id) }}
          />
        )}
        <View style={[styles.fill, layout.sideBySide && styles.row]}>
          <View style={[styles.fill, !layout.sideBySide && !layout.cramped && styles.stageRoom]}>
            <ReviewStage
              playback={playback}
              version={version}
              compared={compared && difference && { version: compared, spans: difference.sync }}
              selected={selected}
              inviting={!drawing && !selected}
              pins={pins}
              bands={changed.bands}
              onPinPress={setSelectedId}
            >
              <CommentLayer composer={composer} selected={selected} ratio={version.ratio} />
            </ReviewStage>
          </View>
          <View style={layout.sideBySide ? [styles.side, { width: layout.sideWidth }] : styles.below}>
            {layout.low && header}
            {layout.sideBySide ? (
              <View style={styles.list}>{list}</View>
            ) : (
              <View style={stageOnly ? styles.hidden : styles.below}>
                <ListDock
                  open={showsList}
                  onOpenChange={setListOpen}
                  openHeight={layout.listHeight}
                  threadCount={threads.length}
                  changesLine={
                    since &&
                    difference &&
                    t('changes.since', { count: difference.changes.length, number: since.number })
                  }
                  selected={selected}
                >
                  {list}
                </ListDock>
              </View>
            )}
            <CommentBar ref={bar} canDraw kind="comment" composer={composer} post={post} />
            <View style={stageOnly && styles.hidden} onLayout={layout.onFooterLayout}>
              {!decisionInHeader && decision}
            </View>
          </View>
        </View>
      </View>
      <DecisionPrompt deciding={deciding} />
    </Screen>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  fill: { flex: 1 },
  row: { flexDirection: 'row' },
  hidden: { display: 'none' },
  stageRoom: { minHeight: 240 },
  below: { flexShrink: 1 },
  side: { borderLeftWidth: 1, borderLeftColor: colors.divider },
  list: { flex: 1, overflow: 'hidden' },
}));
