import { Suspense, useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState, Loading } from '@components/EmptyState';
import { QueryState } from '@components/QueryState';
import { Screen } from '@components/Screen';
import { InactiveLink } from './components/InactiveLink';
import { NamePrompt } from './components/NamePrompt';
import { usePageFrame } from './hooks/usePageFrame';
import { useReviewLink } from './hooks/useReviewLink';
import { preloadRoom, ReviewRoom } from './lazyRoom';

interface Props {
  token: string;
  /** `server` and `onBack` are given only inside the phone app. */
  server?: string;
  onBack?: () => void;
}

export default function ReviewPage({ token, server, onBack }: Props) {
  const { t } = useTranslation('review');
  const { query, call, inactive, join } = useReviewLink(token, server);
  const review = inactive ? undefined : query.data;
  usePageFrame(review?.title);
  useEffect(preloadRoom, []);

  const frame = { title: onBack && (review?.title ?? ''), onBack };
  if (review?.reviewer && review.version)
    return (
      <Suspense
        fallback={
          <Screen {...frame}>
            <Loading />
          </Screen>
        }
      >
        <ReviewRoom
          review={review}
          reviewer={review.reviewer}
          newest={review.version}
          call={call}
          onBack={onBack}
        />
      </Suspense>
    );

  return (
    <Screen {...frame}>
      {inactive ? (
        <InactiveLink token={token} />
      ) : (
        <QueryState query={query}>
          {(shown) =>
            shown.locked || shown.version ? (
              <NamePrompt review={shown} onJoin={join} />
            ) : (
              <EmptyState icon="hourglass-outline" title={t('notReady')} message={t('notReadyHint')} />
            )
          }
        </QueryState>
      )}
    </Screen>
  );
}
