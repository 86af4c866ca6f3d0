import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { showToast } from '@components/toast';
import type { ShareLink } from '@core/review/link.schema';
import { api } from '@features/api/api';
import { errorMessage } from '@features/api/ApiError';
import { useApiList } from '@features/api/hooks';
import { refreshQueries } from '@features/api/queryClient';
import { askingIfEarly } from './askingIfEarly';

export const useShareLinks = (projectId: string) =>
  useApiList('GET /projects/:id/share-links', { params: { id: projectId } });

export const lagsBehind = ({ state, versionNumber }: ShareLink, number: number): boolean =>
  state === 'active' && (versionNumber ?? 0) < number;

/** `mutate(links)` puts the version on them. */
export function useSendVersion(versionId: string, number: number) {
  const { t } = useTranslation('share');
  return useMutation({
    async mutationFn(links: ShareLink[]) {
      const linkIds = links.map(({ id }) => id);
      await askingIfEarly(async (confirmEarly) => {
        await api('POST /versions/:id/send', { params: { id: versionId }, body: { linkIds, confirmEarly } });
        showToast(t('send.done', { number, count: links.length }));
      });
    },
    onError: (error) => showToast(errorMessage(error), { tone: 'error' }),
    onSettled: refreshQueries,
  });
}
