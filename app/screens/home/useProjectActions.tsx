import { useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActionList } from '@components/ActionList';
import { confirm } from '@components/confirm';
import { showToast } from '@components/toast';
import type { Project } from '@core/api/projects.routes';
import { useApiMutation } from '@features/api/hooks';
import { useAppNavigation } from '@features/routing/routes';
import { RenameDialog } from './RenameDialog';

/** The actions of a row, with the dialogs that they need. */
export function useProjectActions() {
  const { t } = useTranslation(['home', 'common']);
  const navigation = useAppNavigation();
  const [project, setProject] = useState<Project>();
  const [showing, setShowing] = useState<'actions' | 'rename'>();
  const remove = useApiMutation('DELETE /projects/:id', { onSuccess: () => showToast(t('deleted')) });

  const showActions = useCallback((chosen: Project) => {
    setProject(chosen);
    setShowing('actions');
  }, []);
  const close = () => setShowing(undefined);

  async function askToDelete({ id, title }: Project) {
    const question = {
      title: t('deleteTitle', { title }),
      message: t('deleteMessage'),
      confirmLabel: t('common:delete'),
      destructive: true,
    };
    if (await confirm(question)) remove.mutate({ params: { id } });
  }

  const dialogs = project && (
    <>
      <ActionList
        visible={showing === 'actions'}
        title={project.title}
        onClose={close}
        actions={[
          {
            icon: 'cut-outline',
            label: t('openEditor'),
            onPress: () => navigation.navigate('Editor', { projectId: project.id }),
          },
          { icon: 'pencil-outline', label: t('rename'), onPress: () => setShowing('rename') },
          project.role === 'owner' && {
            icon: 'trash-outline',
            label: t('common:delete'),
            destructive: true,
            onPress: () => askToDelete(project),
          },
        ]}
      />
      {showing === 'rename' && <RenameDialog project={project} onClose={close} />}
    </>
  );
  return { showActions, dialogs };
}
