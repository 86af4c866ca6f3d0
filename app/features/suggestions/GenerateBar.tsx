import { useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Banner } from '@components/Banner';
import { Button } from '@components/Button';
import { ProgressBar } from '@components/ProgressBar';
import { Text } from '@components/Text';
import type { SuggestionBoard } from '@core/api/suggestions.routes';
import { useOnline } from '@data/connectivity';
import { themedStyles } from '@design/theme';
import { space } from '@design/tokens';
import { useApi, useApiMutation } from '@features/api/hooks';
import { refreshQueries } from '@features/api/queryClient';

function ModelNotice() {
  const { t } = useTranslation('suggestions');
  const models = useApi('GET /models', undefined, {
    refetchInterval: ({ state }) => (state.data?.language.status === 'loading' ? 3000 : false),
  });
  const { status = 'ready', progress = null } = models.data?.language ?? {};
  const lastStatus = useRef(status);
  useEffect(() => {
    // Comments that got no card without the model count as unread once it is ready.
    if (status === 'ready' && lastStatus.current !== 'ready') void refreshQueries();
    lastStatus.current = status;
  }, [status]);
  if (status === 'ready') return null;
  return (
    <>
      <Text variant="caption" color="muted">
        {progress === null
          ? t(`model.${status}`)
          : t('model.downloading', { percent: Math.round(progress * 100) })}
      </Text>
      {progress !== null && <ProgressBar progress={progress} label={t('model.progress')} />}
    </>
  );
}

/** The button that reads the open comments, and all there is to say about the last reading. */
export function GenerateBar({ projectId, board }: { projectId: string; board: SuggestionBoard }) {
  const { t } = useTranslation(['suggestions', 'common']);
  const styles = useStyles();
  const online = useOnline();
  const mutation = useApiMutation('POST /projects/:id/suggestions');
  const generate = () => mutation.mutate({ params: { id: projectId } });
  const { run, openCommentCount, newCommentCount } = board;
  const running = run?.status === 'running';
  const reading = running && t('reading', { done: run.readCount, total: run.commentCount });
  const waiting =
    newCommentCount > 0 ? t('unread', { count: newCommentCount }) : t('allRead', { count: openCommentCount });

  return (
    <View style={styles.bar}>
      <Button
        label={t('generate')}
        icon="sparkles-outline"
        variant={newCommentCount > 0 ? 'primary' : 'secondary'}
        busy={running || mutation.isPending}
        disabled={openCommentCount === 0 || !online}
        onPress={generate}
      />
      {reading && <ProgressBar progress={run.readCount / run.commentCount} label={reading} />}
      {openCommentCount > 0 && (
        <Text variant="caption" color="muted" aria-live="polite">
          {reading || waiting}
          {run?.status === 'done' && run.droppedCount > 0 && `\n${t('dropped', { count: run.droppedCount })}`}
        </Text>
      )}
      {!!run?.error && openCommentCount > 0 && (
        <Banner tone="danger" message={run.error} action={{ label: t('retry'), onPress: generate }} />
      )}
      <ModelNotice />
    </View>
  );
}

const useStyles = themedStyles(() => ({ bar: { padding: space.lg, gap: space.sm } }));
