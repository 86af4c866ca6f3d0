import { useTranslation } from 'react-i18next';
import { Loading } from '@components/EmptyState';
import { QueryState } from '@components/QueryState';
import { Screen } from '@components/Screen';
import { useApi } from '@features/api/hooks';
import { draftOf } from '@features/drafts/draftStore';
import { useOpenDraft } from '@features/drafts/useOpenDraft';
import type { ScreenProps } from '@features/routing/routes';
import { DraftEditor } from './components/DraftEditor';
import { VersionViewer } from './components/VersionViewer';

type Props = ScreenProps<'Editor'>;

function useProjectAndVersion({ projectId, versionId }: Props['route']['params']) {
  const project = useApi('GET /projects/:id', { params: { id: projectId } });
  const id = versionId ?? project.data?.currentVersionId;
  const version = useApi('GET /versions/:id', { params: { id: id ?? '' } }, { enabled: !!id });
  // Not even the device's own copy opens a project that is gone, or that this person has left.
  const gone = project.error?.status === 404;
  return {
    project: project.data,
    version: version.data,
    gone,
    isFresh: project.isFetchedAfterMount,
    awaited: gone || !project.data ? project : version,
  };
}

function Opening({
  loaded,
  onBack,
}: {
  loaded: ReturnType<typeof useProjectAndVersion>;
  onBack: () => void;
}) {
  const { t } = useTranslation('editor');
  return (
    <Screen scroll={false} title={loaded.project?.title ?? t('title')} onBack={onBack}>
      <QueryState<unknown> query={loaded.awaited}>{() => <Loading />}</QueryState>
    </Screen>
  );
}

function Editing({ route: { params }, navigation }: Props) {
  const { projectId, timeMs } = params;
  const loaded = useProjectAndVersion(params);
  const { project, version, gone } = loaded;
  const first = useOpenDraft(projectId, project, version, loaded.isFresh) && draftOf(projectId);
  if (!first || gone) return <Opening loaded={loaded} onBack={navigation.goBack} />;
  return (
    <DraftEditor projectId={projectId} first={first} timeMs={timeMs} project={project} newest={version} />
  );
}

function Viewing({ route: { params }, navigation }: Props) {
  const loaded = useProjectAndVersion(params);
  const { project, version, gone } = loaded;
  if (!version || gone) return <Opening loaded={loaded} onBack={navigation.goBack} />;
  return <VersionViewer version={version} project={project} timeMs={params.timeMs} />;
}

export default function EditorScreen(props: Props) {
  const { projectId, versionId } = props.route.params;
  return versionId ? <Viewing key={versionId} {...props} /> : <Editing key={projectId} {...props} />;
}
