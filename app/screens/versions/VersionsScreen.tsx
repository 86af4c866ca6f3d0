import { useIsFocused } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { ActionList } from '@components/ActionList';
import { Banner } from '@components/Banner';
import { Button } from '@components/Button';
import { confirm } from '@components/confirm';
import { PagedList } from '@components/PagedList';
import { Screen } from '@components/Screen';
import { showToast } from '@components/toast';
import type { Version } from '@core/api/projects.routes';
import { useOnline } from '@data/connectivity';
import { themedStyles } from '@design/theme';
import { useIsWide } from '@design/useIsWide';
import { useApi, useApiList, useApiMutation } from '@features/api/hooks';
import { useProjectApproval } from '@features/approvals/useProjectApproval';
import type { ScreenProps } from '@features/routing/routes';
import { VersionPreview } from './VersionPreview';
import { VersionRow } from './VersionRow';

export default function VersionsScreen({ route, navigation }: ScreenProps<'Versions'>) {
  const { projectId } = route.params;
  const { t } = useTranslation(['versions', 'common', 'approvals']);
  const online = useOnline();
  const project = useApi('GET /projects/:id', { params: { id: projectId } });
  const versions = useApiList(
    'GET /projects/:id/versions',
    { params: { id: projectId } },
    { onDemand: true },
  );
  const approved = useProjectApproval(projectId).data?.versions.find(({ status }) => status === 'approved');
  const restore = useApiMutation('POST /versions/:id/restore', {
    onSuccess({ id, number }) {
      setChosenId(id);
      showToast(t('restored', { number }));
    },
  });
  const [menu, setMenu] = useState<{ version: Version; visible: boolean }>();
  const styles = useStyles();
  const wide = useIsWide();
  const inFront = useIsFocused();
  const [chosenId, setChosenId] = useState<string>();
  const previewed = wide
    ? (versions.data?.find(({ id }) => id === chosenId) ?? versions.data?.[0])
    : undefined;

  const isCurrent = ({ id }: Version) => id === versions.data?.[0]?.id;
  const open = ({ id }: Pick<Version, 'id'>) => navigation.push('Editor', { projectId, versionId: id });

  async function askToRestore({ id, number }: Version) {
    const question = {
      title: t('restoreTitle', { number }),
      message: t('restoreMessage'),
      confirmLabel: t('restore'),
    };
    if (await confirm(question)) restore.mutate({ params: { id } });
  }

  return (
    <Screen
      title={t('title')}
      subtitle={project.data?.title}
      onBack={navigation.goBack}
      scroll={false}
      fullWidth={!!previewed}
    >
      {approved && project.data && approved.id !== project.data.currentVersionId && (
        <Banner
          strip
          message={t('approvals:notice.notCurrent', { number: approved.number })}
          action={{
            label: t('approvals:notice.open', { number: approved.number }),
            onPress: () => open(approved),
          }}
        />
      )}
      <View style={styles.panes}>
        <View style={previewed ? styles.narrowList : styles.fill}>
          <PagedList
            list={versions}
            renderItem={({ item }) => (
              <VersionRow
                version={item}
                current={isCurrent(item)}
                selected={item === previewed}
                onPress={() => (wide ? setChosenId(item.id) : open(item))}
                onActions={() => setMenu({ version: item, visible: true })}
              />
            )}
          />
        </View>
        {previewed && inFront && (
          <VersionPreview
            key={previewed.id}
            version={previewed}
            previous={versions.data?.find(({ number }) => number === previewed.number - 1)}
            buttons={
              <>
                <Button variant="secondary" label={t('open')} onPress={() => open(previewed)} />
                {!isCurrent(previewed) && (
                  <Button
                    label={t('restore')}
                    disabled={!online}
                    busy={restore.isPending}
                    onPress={() => askToRestore(previewed)}
                  />
                )}
              </>
            }
          />
        )}
      </View>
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

const useStyles = themedStyles(({ colors }) => ({
  panes: { flex: 1, flexDirection: 'row' },
  fill: { flex: 1 },
  narrowList: { width: 440, borderRightWidth: 1, borderRightColor: colors.divider },
}));
