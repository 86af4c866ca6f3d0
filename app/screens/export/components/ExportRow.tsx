import { useTranslation } from 'react-i18next';
import { IconButton } from '@components/IconButton';
import { ProgressBar } from '@components/ProgressBar';
import { Row } from '@components/Row';
import { Text } from '@components/Text';
import type { ExportJob } from '@core/api/render.routes';
import { ApprovalBadge } from '@features/approvals/ApprovalBadge';
import { timeAgo } from '@utils/dates';
import type { Deliverer } from '../hooks/useDelivery';
import { isUnderWay, type Exports } from '../hooks/useExports';
import { deliveries } from '../services/deliveries';
import { deliveryIcons, progressWords, sizeWords } from './jobWords';

interface Props {
  job: ExportJob;
  exports: Exports;
  deliverer: Deliverer;
  flush: boolean;
}

export function ExportRow({ job, exports: { cancel, retry }, deliverer: { running, start }, flush }: Props) {
  const { t } = useTranslation(['export', 'common']);
  const name = `${t('common:version', { number: job.versionNumber })} · ${job.resolution}`;
  const labelOf = (action: string) => t('actionOn', { action, name });
  const thisJob = { params: { id: job.id } };

  if (isUnderWay(job))
    return (
      <Row
        flush={flush}
        title={name}
        subtitle={progressWords(job)}
        trailing={
          <IconButton
            icon="close"
            label={labelOf(t('common:cancel'))}
            onPress={() => cancel.mutate(thisJob)}
          />
        }
      >
        <ProgressBar progress={job.progress} label={name} />
      </Row>
    );

  if (job.status !== 'done')
    return (
      <Row
        flush={flush}
        title={name}
        subtitle={`${t(job.status === 'failed' ? 'failed' : 'cancelled')} · ${timeAgo(job.createdAt)}`}
        trailing={
          <IconButton
            icon="refresh"
            color="accent"
            label={labelOf(t('common:retry'))}
            onPress={() => retry.mutate(thisJob)}
          />
        }
      >
        {!!job.error && (
          <Text variant="caption" color="danger">
            {job.error}
          </Text>
        )}
      </Row>
    );

  return (
    <Row
      flush={flush}
      title={name}
      subtitle={
        running?.jobId === job.id
          ? t('fetching', { percent: running.percent })
          : `${sizeWords(job.sizeBytes ?? 0)} · ${timeAgo(job.createdAt)}`
      }
      trailing={deliveries.map((delivery) => (
        <IconButton
          key={delivery.name}
          icon={deliveryIcons[delivery.name]}
          color="accent"
          label={labelOf(t(delivery.name))}
          disabled={!!running}
          onPress={() => void start(delivery, job)}
        />
      ))}
    >
      <ApprovalBadge projectId={job.projectId} versionId={job.versionId} />
    </Row>
  );
}
