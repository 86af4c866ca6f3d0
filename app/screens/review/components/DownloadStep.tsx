import { useQuery } from '@tanstack/react-query';
import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { Linking } from 'react-native';
import { Banner } from '@components/Banner';
import { Button } from '@components/Button';
import { ProgressBar } from '@components/ProgressBar';
import { Text } from '@components/Text';
import { errorMessage } from '@features/api/ApiError';
import { lightApi } from '@features/api/lightApi';
import type { LinkCall } from '../hooks/useReviewLink';

const askAgainMs = 1000;

/** For the inside of a dialog. Saving takes a second tap, since browsers open an address only during one. */
export function DownloadStep({ call, versionId }: { call: LinkCall; versionId: string }) {
  const { t } = useTranslation(['review', 'common']);
  const exportId = useRef<string>(undefined);
  const { data, error, refetch } = useQuery({
    queryKey: ['review download', call.params.token, versionId],
    async queryFn({ signal }) {
      const body = { versionId, exportId: exportId.current };
      // After a failure, the next try starts a new export.
      exportId.current = undefined;
      const answer = await lightApi('POST /review/:token/download', { ...call, body, signal });
      exportId.current = answer.exportId;
      return answer;
    },
    refetchInterval: ({ state }) => !state.error && !state.data?.url && askAgainMs,
    gcTime: 0,
  });
  if (error)
    return (
      <Banner
        tone="danger"
        message={errorMessage(error)}
        action={{ label: t('common:retry'), onPress: refetch }}
      />
    );
  const url = data?.url;
  return (
    <>
      <Text role="status" center>
        {t(url ? 'download.ready' : 'download.preparing')}
      </Text>
      {url ? (
        <Button icon="download-outline" label={t('download.save')} onPress={() => Linking.openURL(url)} />
      ) : (
        <ProgressBar progress={data?.progress ?? 0} label={t('download.preparing')} />
      )}
    </>
  );
}
