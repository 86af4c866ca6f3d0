import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '@components/Banner';
import { Button } from '@components/Button';
import { Dialog } from '@components/Dialog';
import { OptionChips } from '@components/OptionChips';
import { QueryState } from '@components/QueryState';
import { Text } from '@components/Text';
import { showToast } from '@components/toast';
import type { SharedProject } from '@core/api/team.routes';
import { api } from '@features/api/api';
import { errorMessage } from '@features/api/ApiError';
import { useApiList } from '@features/api/hooks';
import { signOut } from '@features/auth/session';

const nobody = '';

export function DeleteAccountDialog({ onClose }: { onClose: () => void }) {
  const { t } = useTranslation(['account', 'common']);
  const shared = useApiList('GET /account/shared-projects');
  const [heirs, setHeirs] = useState<Record<string, string>>({});
  // Other people's work is deleted only by choice.
  const heirOf = ({ id, members }: SharedProject) => heirs[id] ?? members[0]?.userId ?? nobody;

  const deletion = useMutation({
    async mutationFn() {
      // The list on screen may be a cached one.
      for (const project of (await api('GET /account/shared-projects')).items) {
        const userId = heirOf(project);
        if (userId !== nobody)
          await api('PUT /projects/:id/owner', { params: { id: project.id }, body: { userId } });
      }
      await api('DELETE /account');
      await signOut();
      showToast(t('deletion.done'));
    },
    onError: () => void shared.refetch(),
  });

  const choice = (project: SharedProject) => (
    <OptionChips
      key={project.id}
      label={project.title}
      options={[
        ...project.members.map(({ userId, displayName: name }) => ({
          value: userId,
          label: t('deletion.handTo', { name }),
        })),
        { value: nobody, label: t('deletion.deleteProject') },
      ]}
      value={heirOf(project)}
      onChange={(userId) => setHeirs({ ...heirs, [project.id]: userId })}
      disabled={deletion.isPending}
    />
  );

  return (
    <Dialog
      visible
      keepOpen={deletion.isPending}
      title={t('deletion.title')}
      onClose={onClose}
      buttons={[
        <Button
          key="cancel"
          variant="secondary"
          label={t('common:cancel')}
          disabled={deletion.isPending}
          onPress={onClose}
        />,
        <Button
          key="delete"
          variant="danger"
          label={t('deletion.confirm')}
          disabled={!shared.data}
          busy={deletion.isPending}
          onPress={deletion.mutate}
        />,
      ]}
    >
      <Text>{t('deletion.message')}</Text>
      <QueryState query={shared}>
        {(projects) =>
          projects.length > 0 && (
            <>
              <Text>{t('deletion.shared', { count: projects.length })}</Text>
              {projects.map(choice)}
            </>
          )
        }
      </QueryState>
      {deletion.error && <Banner tone="danger" message={errorMessage(deletion.error)} />}
    </Dialog>
  );
}
