import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@components/Button';
import { IconButton } from '@components/IconButton';
import { QueryState } from '@components/QueryState';
import { Screen } from '@components/Screen';
import { useIsWide } from '@design/useIsWide';
import { useApi } from '@features/api/hooks';
import { usePlayback } from '@features/player/usePlayback';
import type { ScreenProps } from '@features/routing/routes';
import { CommentFilesMenu } from './components/CommentFilesMenu';
import { FeedbackRoom } from './components/FeedbackRoom';

export default function FeedbackScreen({ route, navigation }: ScreenProps<'Feedback'>) {
  const { projectId, commentId } = route.params;
  const { t } = useTranslation(['feedback', 'common']);
  const wide = useIsWide();
  const playback = usePlayback();
  const [exporting, setExporting] = useState(false);
  const project = useApi('GET /projects/:id', { params: { id: projectId } });
  const versionId = project.data?.currentVersionId ?? '';
  const version = useApi(
    'GET /versions/:id',
    { params: { id: versionId } },
    { enabled: !!versionId, placeholderData: (before) => before },
  );

  const leave = (go: () => void) => () => {
    playback.pause();
    go();
  };
  const edit = leave(() => navigation.navigate('Editor', { projectId, timeMs: playback.getState().timeMs }));
  const suggest = leave(() => navigation.navigate('Suggestions', { projectId }));

  return (
    <Screen
      title={t('title')}
      subtitle={
        project.data &&
        `${project.data.title} · ${t('common:versionShort', { number: project.data.currentVersionNumber })}`
      }
      onBack={navigation.goBack}
      scroll={false}
      fullWidth
      actions={
        version.data && (
          <>
            <IconButton icon="download-outline" label={t('files.title')} onPress={() => setExporting(true)} />
            {wide ? (
              <>
                <Button variant="secondary" icon="cut-outline" label={t('openEditor')} onPress={edit} />
                <Button icon="sparkles-outline" label={t('suggest')} onPress={suggest} />
              </>
            ) : (
              <>
                <IconButton icon="cut-outline" label={t('openEditor')} onPress={edit} />
                <IconButton icon="sparkles-outline" color="accent" label={t('suggest')} onPress={suggest} />
              </>
            )}
            <CommentFilesMenu
              visible={exporting}
              version={version.data}
              onClose={() => setExporting(false)}
            />
          </>
        )
      }
    >
      <QueryState query={project}>
        {() => (
          <QueryState query={version}>
            {(shown) => <FeedbackRoom version={shown} playback={playback} firstCommentId={commentId} />}
          </QueryState>
        )}
      </QueryState>
    </Screen>
  );
}
