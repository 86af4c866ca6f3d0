import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Banner } from '@components/Banner';
import { Button } from '@components/Button';
import { Icon } from '@components/Icon';
import { ProgressBar } from '@components/ProgressBar';
import { Text } from '@components/Text';
import type { ExportJob } from '@core/api/render.routes';
import { useOnline } from '@data/connectivity';
import { space } from '@design/tokens';
import { errorMessage } from '@features/api/ApiError';
import { useApiMutation } from '@features/api/hooks';
import { useAppNavigation } from '@features/routing/routes';
import type { Deliverer } from '../hooks/useDelivery';
import { isUnderWay, type Exports } from '../hooks/useExports';
import { deliveries } from '../services/deliveries';
import { deliveryIcons, progressWords, sizeWords } from './jobWords';

interface Props {
  choice: Pick<ExportJob, 'versionId' | 'resolution'>;
  /** The newest export of that choice. */
  job: ExportJob | undefined;
  exports: Exports;
  deliverer: Deliverer;
}

function Finished({ job, deliverer: { running, start } }: { job: ExportJob; deliverer: Deliverer }) {
  const { t } = useTranslation('export');
  return (
    <>
      <View role="status" style={styles.line}>
        <Icon name="checkmark-circle" color="success" />
        <View style={styles.fill}>
          <Text variant="label" numberOfLines={2}>
            {job.fileName}
          </Text>
          <Text variant="caption" color="muted">
            {t('ready', { size: sizeWords(job.sizeBytes ?? 0) })}
          </Text>
        </View>
      </View>
      <View style={styles.line}>
        {deliveries.map((delivery, index) => {
          const busy = running?.jobId === job.id && running.name === delivery.name;
          return (
            <Button
              key={delivery.name}
              variant={index === 0 ? 'primary' : 'secondary'}
              icon={deliveryIcons[delivery.name]}
              label={
                busy && running.percent % 100 > 0
                  ? t('fetching', { percent: running.percent })
                  : t(delivery.name)
              }
              busy={busy}
              onPress={() => void start(delivery, job)}
              style={styles.fill}
            />
          );
        })}
      </View>
    </>
  );
}

/** The one next step for the chosen version and size: export it, wait for it, or take the file. */
export function ExportAction({ choice, job, exports: { cancel, retry, list }, deliverer }: Props) {
  const { t } = useTranslation(['export', 'common']);
  const online = useOnline();
  const navigation = useAppNavigation();
  const start = useApiMutation('POST /exports', { silent: true });

  if (job?.status === 'done' && job.downloadUrl) return <Finished job={job} deliverer={deliverer} />;
  if (job && isUnderWay(job))
    return (
      <>
        <View style={styles.line}>
          <Text variant="label" tabular style={styles.fill}>
            {progressWords(job)}
          </Text>
          <Button
            variant="plainDanger"
            label={t('common:cancel')}
            busy={cancel.isPending}
            onPress={() => cancel.mutate({ params: { id: job.id } })}
          />
        </View>
        <ProgressBar progress={job.progress} label={t('progress')} />
        <Text variant="caption" color="muted">
          {t('carriesOn')}
        </Text>
      </>
    );

  const failed = job?.status === 'failed' ? job : undefined;
  const problem = start.error ? errorMessage(start.error) : failed?.error;
  // Until the list shows the new export, a second tap would start another.
  const busy = start.isPending || retry.isPending || (start.isSuccess && list.isFetching);
  return (
    <>
      {!!problem && <Banner tone="danger" message={problem} />}
      {failed?.speechFailed && (
        <Button
          label={t('openEditor')}
          onPress={() => navigation.navigate('Editor', { projectId: failed.projectId }, { pop: true })}
        />
      )}
      <Button
        variant={failed?.speechFailed ? 'secondary' : 'primary'}
        label={failed ? t('common:retry') : t('start', { resolution: choice.resolution })}
        busy={busy}
        disabled={!online}
        onPress={() =>
          failed ? retry.mutate({ params: { id: failed.id } }) : start.mutate({ body: choice })
        }
      />
    </>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', alignItems: 'center', gap: space.md },
  fill: { flex: 1 },
});
