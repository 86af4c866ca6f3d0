import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '@components/EmptyState';
import { Text } from '@components/Text';
import { readStored } from '@data/deviceStorage';
import type { CommentDraft, ReplyDraft } from '@features/comments/composerStore';
import { unsentKey } from '../hooks/useReviewLink';

/** Shows what was typed and not sent, so that it can be passed on some other way. */
export function InactiveLink({ token }: { token: string }) {
  const { t } = useTranslation('review');
  const [unsent, setUnsent] = useState('');
  useEffect(() => {
    void readStored<{ state: { comment: CommentDraft; reply?: ReplyDraft } }>(unsentKey(token)).then(
      (stored) => setUnsent([stored?.state.comment.text, stored?.state.reply?.text].join('\n').trim()),
    );
  }, [token]);

  return (
    <EmptyState icon="unlink-outline" title={t('inactive')} message={t('inactiveHint')}>
      {unsent && (
        <>
          <Text variant="label" center>
            {t('unsent')}
          </Text>
          <Text selectable center>
            {unsent}
          </Text>
        </>
      )}
    </EmptyState>
  );
}
