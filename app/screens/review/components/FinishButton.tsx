import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@components/Button';
import { confirm } from '@components/confirm';
import { Dialog } from '@components/Dialog';
import { showToast } from '@components/toast';
import type { Reviewer } from '@core/review/link.schema';
import { errorMessage } from '@features/api/ApiError';
import { lightApi } from '@features/api/lightApi';
import type { Composer } from '@features/comments/useComposer';
import { refreshReview } from '../hooks/reviewCache';
import type { LinkCall } from '../hooks/useReviewLink';
import { MailSteps } from './MailSteps';

interface Props {
  call: LinkCall;
  reviewer: Reviewer;
  versionId: string;
  composer: Composer;
}

/** "I'm done". It is also the moment when hearing of the next version is worth an address. */
export function FinishButton({ call, reviewer, versionId, composer }: Props) {
  const { t } = useTranslation(['review', 'common']);
  const [mailing, setMailing] = useState(false);
  const finish = useMutation({
    mutationFn: () => lightApi('POST /review/:token/finish', { ...call, body: { versionId } }),
    onError: (error) => showToast(errorMessage(error), { tone: 'error' }),
    onSettled: () => void refreshReview(call.params.token),
  });
  const finished = reviewer.finishedVersionIds.includes(versionId);

  async function press() {
    composer.playback.pause();
    const { comment, reply } = composer.store.getState();
    const hasUnsent = comment.text.trim() || comment.strokes.length > 0 || reply?.text.trim();
    const question = {
      title: t('finish.unsentTitle'),
      message: t('finish.unsentHint'),
      confirmLabel: t('finish.anyway'),
    };
    if (!hasUnsent || (await confirm(question))) finish.mutate();
  }

  function close() {
    finish.reset();
    setMailing(false);
  }

  return (
    <>
      <Button
        variant={finished ? 'plain' : 'primary'}
        icon={finished ? 'checkmark' : undefined}
        label={t(finished ? 'finish.sent' : 'finish.action')}
        busy={finish.isPending}
        onPress={press}
      />
      {finish.data && (
        <Dialog
          visible
          keepOpen={mailing}
          title={t('finish.title')}
          message={t('finish.count', { count: finish.data.commentCount })}
          onClose={close}
          buttons={[<Button key="close" variant="secondary" label={t('common:close')} onPress={close} />]}
        >
          {mailing ? (
            <MailSteps call={call} onDone={close} />
          ) : (
            reviewer.mail !== 'on' && (
              <Button icon="mail-outline" label={t('mail.start')} onPress={() => setMailing(true)} />
            )
          )}
        </Dialog>
      )}
    </>
  );
}
