import type { ExportJob } from '@core/api/render.routes';
import { i18n } from '@i18n/i18n';

export function progressWords({ status, waitingForSpeech, progress }: ExportJob): string {
  if (waitingForSpeech) return i18n.t('export:waitingForSpeech');
  if (status === 'queued') return i18n.t('export:queued');
  return i18n.t('export:rendering', { percent: Math.floor(100 * progress) });
}

/** Decimal units, as phones and Macs show them. */
export function sizeWords(bytes: number): string {
  const megabytes = Math.max(0.1, bytes / 1e6);
  return megabytes >= 1000
    ? i18n.t('export:gigabytes', { amount: (megabytes / 1000).toFixed(2) })
    : i18n.t('export:megabytes', { amount: megabytes.toFixed(megabytes < 100 ? 1 : 0) });
}

export const deliveryIcons = {
  save: 'download-outline',
  download: 'download-outline',
  share: 'share-outline',
} as const;
