import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { EmptyState } from '@components/EmptyState';
import { OptionChips } from '@components/OptionChips';
import { QueryState } from '@components/QueryState';
import { Screen } from '@components/Screen';
import { SectionHeader } from '@components/SectionHeader';
import { Text } from '@components/Text';
import type { ExportJob } from '@core/api/render.routes';
import { exportResolutions, shortSides } from '@core/render/renditions';
import { canvasSize } from '@core/timeline/canvas';
import { space } from '@design/tokens';
import { useIsWide } from '@design/useIsWide';
import { useApi } from '@features/api/hooks';
import { ApprovalNotice } from '@features/approvals/ApprovalBadge';
import type { ScreenProps } from '@features/routing/routes';
import { ExportAction } from './components/ExportAction';
import { ExportRow } from './components/ExportRow';
import { VersionSummary } from './components/VersionSummary';
import { useDelivery } from './hooks/useDelivery';
import { useExports } from './hooks/useExports';

export default function ExportScreen({ route, navigation }: ScreenProps<'Export'>) {
  const { t } = useTranslation('export');
  const wide = useIsWide();
  const { projectId } = route.params;
  const project = useApi('GET /projects/:id', { params: { id: projectId } });
  const versionId = route.params.versionId ?? project.data?.currentVersionId ?? '';
  const version = useApi('GET /versions/:id', { params: { id: versionId } }, { enabled: !!versionId });
  const exports = useExports(projectId);
  const deliverer = useDelivery();
  const [picked, setPicked] = useState<ExportJob['resolution']>();

  const jobs = exports.list.data;
  const ofVersion = jobs?.filter((job) => job.versionId === versionId);
  // Someone who comes back finds the export that they left.
  const resolution = picked ?? ofVersion?.[0]?.resolution ?? '1080p';
  const current = ofVersion?.find((job) => job.resolution === resolution && job.status !== 'cancelled');
  const earlier = jobs
    ?.filter((job) => job !== current)
    .map((job) => <ExportRow key={job.id} job={job} exports={exports} deliverer={deliverer} flush={!wide} />);

  const action = version.data && jobs && (
    <ExportAction
      key={`${versionId} ${resolution}`}
      choice={{ versionId, resolution }}
      job={current}
      exports={exports}
      deliverer={deliverer}
    />
  );
  const side = earlier && (
    <>
      <SectionHeader band title={t('earlier')} />
      {earlier.length > 0 ? (
        <ScrollView>{earlier}</ScrollView>
      ) : (
        <EmptyState title={t('noneEarlier')} message={t('noneEarlierHint')} />
      )}
    </>
  );

  return (
    <Screen
      title={t('title')}
      subtitle={project.data?.title}
      onBack={navigation.goBack}
      offlineMessage={t('offline')}
      side={side}
      footer={!wide && action}
    >
      <QueryState query={versionId ? version : { ...project, data: undefined }}>
        {(shown) => (
          <>
            <VersionSummary version={shown} />
            <ApprovalNotice
              projectId={projectId}
              versionId={shown.id}
              onOpenVersion={(id) => navigation.setParams({ versionId: id })}
              onOpenRecord={() => navigation.navigate('ApprovalHistory', { projectId, versionId: shown.id })}
            />
            <View>
              <OptionChips
                label={t('resolution')}
                options={exportResolutions.map((value) => ({ value, label: value }))}
                value={resolution}
                onChange={setPicked}
              />
              <Text variant="caption" color="muted">
                {t('format', {
                  ...canvasSize(shown.timeline.canvas, shortSides[resolution]),
                  fps: shown.timeline.canvas.fps,
                })}
              </Text>
            </View>
            <QueryState query={exports.list}>
              {() =>
                wide ? (
                  <View style={styles.action}>{action}</View>
                ) : (
                  !!earlier?.length && (
                    <View>
                      <SectionHeader title={t('earlier')} />
                      {earlier}
                    </View>
                  )
                )
              }
            </QueryState>
          </>
        )}
      </QueryState>
    </Screen>
  );
}

const styles = StyleSheet.create({ action: { gap: space.sm } });
