import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@components/Button';
import { confirm } from '@components/confirm';
import { IconButton } from '@components/IconButton';
import { Screen } from '@components/Screen';
import { showToast } from '@components/toast';
import type { Project, Version } from '@core/api/projects.routes';
import { useApiMutation } from '@features/api/hooks';
import { ApprovalNotice } from '@features/approvals/ApprovalBadge';
import { parseVersion } from '@features/drafts/parseVersion';
import { useAppNavigation } from '@features/routing/routes';
import { SessionContext } from '../editorContext';
import { useEditorKeys } from '../hooks/useEditorKeys';
import { useImporter } from '../hooks/useImporter';
import { useNewSession } from '../hooks/useNewSession';
import { SourcesProvider } from './SourcesProvider';
import { Workspace } from './Workspace';

interface Props {
  version: Version;
  project: Project | undefined;
  timeMs: number | undefined;
}

/** A saved version, to watch and inspect but not to change. */
export function VersionViewer({ version, project, timeMs }: Props) {
  const { t } = useTranslation(['editor', 'common']);
  const navigation = useAppNavigation();
  const { id, number, projectId } = version;
  const base = useMemo(() => parseVersion(version), [version]);
  const session = useNewSession(projectId, base.timeline, true, timeMs ?? 0);
  const { importer } = useImporter(session);
  useEditorKeys(session, () => undefined);

  const open = (versionId: string | undefined) => navigation.setParams({ versionId, timeMs: undefined });
  const restoring = useApiMutation('POST /versions/:id/restore', {
    onSuccess(restored) {
      showToast(t('viewer.restored', { from: number, number: restored.number }));
      open(undefined);
    },
  });

  async function restore() {
    const question = {
      title: t('viewer.restoreTitle', { number }),
      message: t('viewer.restoreHint'),
      confirmLabel: t('viewer.restore'),
    };
    if (await confirm(question)) restoring.mutate({ params: { id } });
  }

  return (
    <SessionContext value={session}>
      <Screen
        fullWidth
        scroll={false}
        title={project?.title ?? t('common:version', { number })}
        subtitle={t('viewer.readOnly', { number })}
        onBack={navigation.goBack}
        actions={
          <>
            <IconButton
              icon="download-outline"
              label={t('export')}
              onPress={() => navigation.navigate('Export', { projectId, versionId: id })}
            />
            {project?.currentVersionId === id ? (
              <Button label={t('common:edit')} onPress={() => open(undefined)} />
            ) : (
              <Button label={t('viewer.restore')} busy={restoring.isPending} onPress={restore} />
            )}
          </>
        }
      >
        <ApprovalNotice projectId={projectId} versionId={id} onOpenVersion={open} />
        <SourcesProvider>
          <Workspace base={base} importer={importer} />
        </SourcesProvider>
      </Screen>
    </SessionContext>
  );
}
