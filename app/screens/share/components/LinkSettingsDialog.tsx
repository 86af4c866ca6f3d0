import { useTranslation } from 'react-i18next';
import { Banner } from '@components/Banner';
import { Button } from '@components/Button';
import { Dialog } from '@components/Dialog';
import type { ShareLink } from '@core/review/link.schema';
import { useApiMutation } from '@features/api/hooks';
import { useLinkForm } from '../useLinkForm';
import { LinkFields } from './LinkFields';

export function LinkSettingsDialog({ link, onClose }: { link: ShareLink; onClose: () => void }) {
  const { t } = useTranslation(['share', 'common']);
  const form = useLinkForm(link);
  const save = useApiMutation('PATCH /share-links/:id', { silent: true, onSuccess: onClose });

  function submit() {
    const body = form.read();
    if (body) save.mutate({ params: { id: link.id }, body });
  }

  return (
    <Dialog
      visible
      keepOpen
      title={t('link.settings')}
      onClose={onClose}
      cancellable
      buttons={[<Button key="save" label={t('common:save')} busy={save.isPending} onPress={submit} />]}
    >
      <LinkFields form={form} />
      {save.error && <Banner tone="danger" message={save.error.message} />}
    </Dialog>
  );
}
