import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { showToast } from '@components/toast';
import type { ExportJob } from '@core/api/render.routes';
import type { Delivery } from '../services/exportFile.types';

/** Saves, shares or downloads one export at a time. */
export function useDelivery() {
  const { t } = useTranslation('export');
  const [running, setRunning] = useState<{ jobId: string; name: Delivery['name']; percent: number }>();

  async function start({ name, deliver }: Delivery, job: ExportJob) {
    const { id: jobId, downloadUrl } = job;
    if (running || !downloadUrl) return;
    const show = (share: number) => setRunning({ jobId, name, percent: Math.floor(100 * share) });
    show(0);
    try {
      await deliver({ ...job, downloadUrl }, show);
    } catch {
      showToast(t('notDelivered'), { tone: 'error' });
    } finally {
      setRunning(undefined);
    }
  }

  return { running, start };
}

export type Deliverer = ReturnType<typeof useDelivery>;
