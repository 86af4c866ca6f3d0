import { useQuery } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { Linking } from 'react-native';
import type { ApprovalRequest } from '@core/approvals/round.schema';
import { lightApi } from '@features/api/lightApi';
import { linkCall, type PersonalLink } from './linkCall';

const askAgainMs = 1500;

/** The download action. The file is asked for ahead, since browsers open an address only during a tap. */
export function useApprovedFile(link: PersonalLink, { canDownload, versionId }: ApprovalRequest) {
  const { t } = useTranslation('decision');
  const { data, isError, refetch } = useQuery({
    queryKey: ['approved file', link.linkToken, versionId],
    queryFn: ({ signal }) => lightApi('POST /review/:token/approval/download', { ...linkCall(link), signal }),
    enabled: canDownload,
    refetchInterval: ({ state }) => !state.error && !state.data?.downloadUrl && askAgainMs,
  });
  const url = data?.downloadUrl;
  if (url) return { label: t('download'), onPress: () => void Linking.openURL(url) };
  const percent = Math.floor((data?.progress ?? 0) * 100);
  return { label: isError ? t('downloadAgain') : t('preparing', { percent }), onPress: () => void refetch() };
}
