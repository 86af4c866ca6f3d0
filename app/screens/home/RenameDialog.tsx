import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@components/Button';
import { Dialog } from '@components/Dialog';
import { TextField } from '@components/TextField';
import { projectTitle, type Project } from '@core/api/projects.routes';
import { limits } from '@core/limits';
import { useApiMutation } from '@features/api/hooks';

export function RenameDialog({ project, onClose }: { project: Project; onClose: () => void }) {
  const { t } = useTranslation(['home', 'common']);
  const [title, setTitle] = useState(project.title);
  const rename = useApiMutation('PATCH /projects/:id', { silent: true, onSuccess: onClose });
  const valid = projectTitle.safeParse(title).success;
  const save = () => valid && rename.mutate({ params: { id: project.id }, body: { title } });
  return (
    <Dialog
      visible
      keepOpen
      title={t('rename')}
      onClose={onClose}
      buttons={[
        <Button key="cancel" variant="secondary" label={t('common:cancel')} onPress={onClose} />,
        <Button
          key="save"
          label={t('common:save')}
          disabled={!valid}
          busy={rename.isPending}
          onPress={save}
        />,
      ]}
    >
      <TextField
        label={t('titleLabel')}
        value={title}
        onChangeText={setTitle}
        onSubmitEditing={save}
        autoFocus
        selectTextOnFocus
        error={valid ? rename.error?.message : t('titleRule', { max: limits.titleLength })}
      />
    </Dialog>
  );
}
