import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActionList } from '@components/ActionList';
import { confirm } from '@components/confirm';
import { PagedList } from '@components/PagedList';
import { Screen } from '@components/Screen';
import { showToast } from '@components/toast';
import type { Version } from '@core/api/projects.routes';
import { useOnline } from '@data/connectivity';
import { useApi, useApiList, useApiMutation } from '@features/api/hooks';
import type { ScreenProps } from '@features/routing/routes';
import { VersionRow } from './VersionRow';

export default function VersionsScreen({ route, navigation }: ScreenProps<'Versions'>) {
  const { projectId } = route.params;
  const { t } = useTranslation(['versions', 'common']);
  const online = useOnline();
  const project = useApi('GET /projects/:id', { params: { id: projectId } });
  const versions = useApiList(
    'GET /projects/:id/versions',
    { params: { id: projectId } },
    { onDemand: true },
  );
  const restore = useApiMutation('POST /versions/:id/restore', {
    onSuccess: ({ number }) => showToast(t('restored', { number })),
  });
  const [menu, setMenu] = useState<{ version: Version; visible: boolean }>();

  const isCurrent = ({ id }: Version) => id === versions.data?.[0]?.id;
  const open = ({ id }: Version) => navigation.push('Editor', { projectId, versionId: id });

  async function askToRestore({ id, number }: Version) {
    const question = {
      title: t('restoreTitle', { number }),
      message: t('restoreMessage'),
      confirmLabel: t('restore'),
    };
    if (await confirm(question)) restore.mutate({ params: { id } });
  }

  return (
    <Screen title={t('title')} subtitle={project.data?.title} onBack={navigation.goBack} scroll={false}>
      <PagedList
        list={versions}
        renderItem={({ item }) => (
          <VersionRow
            version={item}
            current={isCurrent(item)}
            onOpen={() => open(item)}
            onActions={() => setMenu({ version: item, visible: true })}
          />
        )}
      />
      {menu && (
        <ActionList
          visible={menu.visible}
          title={t('common:version', { number: menu.version.number })}
          message={menu.version.note}
          onClose={() => setMenu({ ...menu, visible: false })}
          actions={[
            { icon: 'eye-outline', label: t('open'), onPress: () => open(menu.version) },
            !isCurrent(menu.version) && {
              icon: 'arrow-undo-outline',
              label: t('restore'),
              disabled: !online,
              onPress: () => askToRestore(menu.version),
            },
            {
              icon: 'download-outline',
              label: t('export'),
              disabled: !online,
              onPress: () => navigation.navigate('Export', { projectId, versionId: menu.version.id }),
            },
          ]}
        />
      )}
    </Screen>
  );
}
