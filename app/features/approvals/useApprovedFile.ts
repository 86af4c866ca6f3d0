import { useQuery } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { Linking } from 'react-native';
import { showToast } from '@components/toast';
import type { ApprovalRequest } from '@core/approvals/round.schema';
import { errorMessage } from '@features/api/ApiError';
import { lightApi } from '@features/api/lightApi';
import { linkCall, type PersonalLink } from './linkCall';

const askAgainMs = 1500;

/** The download action. The file is asked for ahead, since browsers open an address only during a tap. */
export function useApprovedFile(link: PersonalLink, { canDownload, approvedVersion }: ApprovalRequest) {
  const { t } = useTranslation('decision');
  const { data, error, refetch } = useQuery({
    queryKey: ['approved file', link.linkToken, approvedVersion?.id],
    queryFn: ({ signal }) => lightApi('POST /review/:token/approval/download', { ...linkCall(link), signal }),
    enabled: canDownload,
    refetchInterval: ({ state }) => !state.error && !state.data?.downloadUrl && askAgainMs,
  });
  const url = data?.downloadUrl;
  if (url) return { label: t('download'), onPress: () => void Linking.openURL(url) };
  const percent = Math.floor((data?.progress ?? 0) * 100);
  if (!error) return { label: t('preparing', { percent }), onPress: () => showToast(t('preparingHint')) };
  async function retry() {
    const again = await refetch();
    if (again.error) showToast(errorMessage(again.error), { tone: 'error' });
  }
  return { label: t('downloadAgain'), onPress: retry };
}
