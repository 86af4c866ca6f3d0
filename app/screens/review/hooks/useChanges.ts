import { useQuery } from '@tanstack/react-query';
import { useMemo } from 'react';
import type { Reviewer, SentVersion } from '@core/review/link.schema';
import type { ApiError } from '@features/api/ApiError';
import { lightApi } from '@features/api/lightApi';
import type { Answer } from '@features/api/request';
import type { LinkCall } from './useReviewLink';

/** The newest earlier version that this reviewer has seen; failing that, the one sent before. */
export function lastSeenBefore(shown: SentVersion, versions: SentVersion[], { seenVersionIds }: Reviewer) {
  const earlier = versions.filter(({ number }) => number < shown.number);
  return earlier.find(({ id }) => seenVersionIds.includes(id)) ?? earlier[0];
}

/** The edits that lead from one sent version to another, and their bands for the scrubber. */
export function useChanges(call: LinkCall, from: SentVersion | undefined, to: SentVersion) {
  const query = useQuery<Answer<'GET /review/:token/changes'>, ApiError>({
    // Versions never change, so this key lies outside those that are refreshed.
    queryKey: ['review changes', from?.id, to.id],
    queryFn: ({ signal }) =>
      lightApi('GET /review/:token/changes', {
        ...call,
        query: { fromVersionId: from?.id ?? '', toVersionId: to.id },
        signal,
      }),
    enabled: from !== undefined,
    staleTime: Infinity,
  });
  const bands = useMemo(
    () =>
      query.data?.changes.flatMap(({ startMs, endMs }) =>
        startMs === null ? [] : [{ startMs, endMs: endMs ?? startMs }],
      ),
    [query.data],
  );
  return { query, bands };
}
