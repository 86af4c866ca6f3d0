import { useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActionList } from '@components/ActionList';
import { confirm } from '@components/confirm';
import { LineDialog } from '@components/LineDialog';
import { showToast } from '@components/toast';
import { projectTitle, type Project } from '@core/api/projects.routes';
import { limits } from '@core/limits';
import { useApiMutation } from '@features/api/hooks';
import { useAppNavigation } from '@features/routing/routes';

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
  const rename = useApiMutation('PATCH /projects/:id', { silent: true, onSuccess: close });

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
      {showing === 'rename' && (
        <LineDialog
          title={t('rename')}
          label={t('titleLabel')}
          initial={project.title}
          rule={projectTitle}
          ruleWords={t('titleRule', { max: limits.titleLength })}
          saving={rename}
          onSave={(title) => rename.mutate({ params: { id: project.id }, body: { title } })}
          onClose={() => {
            close();
            rename.reset();
          }}
        />
      )}
    </>
  );
  return { showActions, dialogs };
}
