import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from './Button';
import { EmptyState, Loading } from './EmptyState';

interface Props<Data> {
  query: {
    data: Data | undefined;
    error: (Error & { offline?: boolean; status?: number }) | null;
    isFetching: boolean;
    refetch: () => unknown;
  };
  /** Shown when the data is an empty array. */
  empty?: ReactNode;
  children: (data: Data) => ReactNode;
}

const goneStatuses = [403, 404, 410];

/** Cached data wins over a failed refresh, unless the server says that the thing is gone. */
export function QueryState<Data>({
  query: { data, error, isFetching, refetch },
  empty,
  children,
}: Props<Data>) {
  const { t } = useTranslation();
  if (error && goneStatuses.includes(error.status ?? 0))
    return <EmptyState icon="help-circle-outline" title={error.message} />;
  if (data !== undefined) return empty && Array.isArray(data) && data.length === 0 ? empty : children(data);
  if (!error) return <Loading />;
  const words = error.offline
    ? ({ icon: 'cloud-offline-outline', title: t('offlineTitle'), message: t('offlineHint') } as const)
    : ({ icon: 'alert-circle-outline', title: t('loadFailed'), message: error.message } as const);
  return (
    <EmptyState {...words}>
      <Button variant="secondary" label={t('retry')} busy={isFetching} onPress={refetch} />
    </EmptyState>
  );
}
