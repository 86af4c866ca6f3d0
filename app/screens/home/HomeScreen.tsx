import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, useWindowDimensions, View } from 'react-native';
import { Button } from '@components/Button';
import { EmptyState } from '@components/EmptyState';
import { OptionChips } from '@components/OptionChips';
import { PagedList } from '@components/PagedList';
import { Screen } from '@components/Screen';
import { TextField } from '@components/TextField';
import { statusFilters, type StatusFilter } from '@core/approvals/projectStatus.schema';
import { limits } from '@core/limits';
import { useOnline } from '@data/connectivity';
import { themedStyles } from '@design/theme';
import { space } from '@design/tokens';
import { useAppNavigation } from '@features/routing/routes';
import { handOver } from '@features/uploads/handedFile';
import type { PickedFile } from '@features/uploads/pickedFile';
import { pickVideo } from '@features/uploads/pickers';
import { useDroppedVideo } from '@features/uploads/useDroppedVideo';
import { VideoDropZone } from '@features/uploads/VideoDropZone';
import { Invitations } from './Invitations';
import { ProjectRow } from './ProjectRow';
import { useProjectActions } from './useProjectActions';
import { useProjectList } from './useProjectList';

// The tabs take a side of their own, so a third column needs more than the usual width.
const dropZoneFromWidth = 1200;

export default function HomeScreen() {
  const { t } = useTranslation('home');
  const styles = useStyles();
  const navigation = useAppNavigation();
  const online = useOnline();
  const [search, setSearch] = useState('');
  const [status, setStatus] = useState<StatusFilter>();
  const { list, narrowed, hasProjects } = useProjectList(search, status);
  const { showActions, dialogs } = useProjectActions();

  function startProject(file?: PickedFile) {
    if (file) handOver(file);
    navigation.navigate('NewProject');
  }
  const hovering = useDroppedVideo(startProject, online);
  const hasDropZone = useWindowDimensions().width >= dropZoneFromWidth && Platform.OS === 'web';
  const newProject = <Button icon="add" label={t('newProject')} disabled={!online} onPress={startProject} />;

  function showAll() {
    setSearch('');
    setStatus(undefined);
  }

  return (
    <Screen
      inTabs
      fullWidth
      scroll={false}
      title={t('title')}
      actions={hasProjects && newProject}
      offlineMessage={t('offline')}
      side={
        hasDropZone &&
        hasProjects && (
          <View style={styles.side}>
            <VideoDropZone hovering={hovering}>
              <Button
                variant="secondary"
                label={t('create.choose')}
                disabled={!online}
                onPress={() => pickVideo().then((file) => file && startProject(file))}
              />
            </VideoDropZone>
          </View>
        )
      }
    >
      <Invitations />
      {hasProjects && (
        <View style={styles.filters}>
          <TextField
            hideLabel
            label={t('search')}
            placeholder={t('search')}
            value={search}
            onChangeText={setSearch}
            maxLength={limits.titleLength}
            inputMode="search"
            clearButtonMode="while-editing"
            autoCorrect={false}
            style={styles.search}
          />
          <OptionChips
            scroll
            hideLabel
            label={t('filter.label')}
            value={status}
            onChange={setStatus}
            options={[undefined, ...statusFilters].map((value) => ({
              value,
              label: t(`filter.${value ?? 'all'}`),
            }))}
          />
        </View>
      )}
      <PagedList
        list={list}
        renderItem={({ item }) => <ProjectRow project={item} onActions={showActions} />}
        empty={
          narrowed && hasProjects ? (
            <EmptyState icon="search-outline" title={t('noMatches')}>
              <Button variant="secondary" label={t('showAll')} onPress={showAll} />
            </EmptyState>
          ) : (
            <EmptyState icon="film-outline" title={t('empty')} message={t('emptyHint')}>
              {newProject}
            </EmptyState>
          )
        }
      />
      {dialogs}
    </Screen>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  filters: {
    gap: space.xs,
    paddingTop: space.md,
    paddingBottom: space.xs,
    paddingHorizontal: space.lg,
    borderBottomWidth: 1,
    borderBottomColor: colors.divider,
  },
  search: { borderColor: colors.divider },
  side: { padding: space.lg },
}));
