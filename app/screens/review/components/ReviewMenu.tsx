import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActionList } from '@components/ActionList';
import { Button } from '@components/Button';
import { Dialog } from '@components/Dialog';
import { IconButton } from '@components/IconButton';
import { showToast } from '@components/toast';
import type { Review, Reviewer, SentVersion } from '@core/review/link.schema';
import { errorMessage } from '@features/api/ApiError';
import { lightApi } from '@features/api/lightApi';
import { formatMoment } from '@utils/dates';
import { refreshReview } from '../hooks/reviewCache';
import type { LinkCall } from '../hooks/useReviewLink';
import { DownloadStep } from './DownloadStep';
import { MailSteps } from './MailSteps';
import { RenameStep } from './RenameStep';

interface Props {
  call: LinkCall;
  review: Review;
  reviewer: Reviewer;
  version: SentVersion;
  comparedId: string | undefined;
  onCompare: (versionId: string | undefined) => void;
}

/** All that most reviewers never need. */
export function ReviewMenu({ call, review, reviewer, version, comparedId, onCompare }: Props) {
  const { t } = useTranslation(['review', 'common']);
  const [open, setOpen] = useState<'menu' | 'download' | 'mail' | 'rename'>();
  const close = () => setOpen(undefined);
  const titles = {
    download: t('download.action', { number: version.number }),
    mail: t('mail.start'),
    rename: t('rename'),
  };

  async function stopMail() {
    try {
      await lightApi('DELETE /review/:token/mail', call);
      showToast(t('mail.off'));
      await refreshReview(call.params.token);
    } catch (error) {
      showToast(errorMessage(error), { tone: 'error' });
    }
  }

  return (
    <>
      <IconButton icon="ellipsis-horizontal" label={t('common:more')} onPress={() => setOpen('menu')} />
      <ActionList
        visible={open === 'menu'}
        title={t('reviewingAs', { name: reviewer.name })}
        message={review.expiresAt ? t('until', { when: formatMoment(review.expiresAt) }) : undefined}
        onClose={close}
        actions={[
          version.downloadable && {
            label: titles.download,
            icon: 'download-outline',
            onPress: () => setOpen('download'),
          },
          reviewer.mail === 'on'
            ? { label: t('mail.stop'), icon: 'notifications-off-outline', onPress: stopMail }
            : { label: titles.mail, icon: 'mail-outline', onPress: () => setOpen('mail') },
          { label: titles.rename, icon: 'person-outline', onPress: () => setOpen('rename') },
          ...review.versions
            .filter(({ number }) => number < version.number)
            .map(({ id, number }) => ({
              label: id === comparedId ? t('changes.stopComparing') : t('changes.compareWith', { number }),
              icon: 'git-compare-outline' as const,
              onPress: () => onCompare(id === comparedId ? undefined : id),
            })),
        ]}
      />
      {open && open !== 'menu' && (
        <Dialog
          visible
          keepOpen
          title={titles[open]}
          onClose={close}
          buttons={[<Button key="close" variant="secondary" label={t('common:close')} onPress={close} />]}
        >
          {open === 'download' && <DownloadStep call={call} versionId={version.id} />}
          {open === 'mail' && <MailSteps call={call} onDone={close} />}
          {open === 'rename' && <RenameStep call={call} before={reviewer.name} onDone={close} />}
        </Dialog>
      )}
    </>
  );
}
