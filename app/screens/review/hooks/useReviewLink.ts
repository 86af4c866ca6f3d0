import { useQuery } from '@tanstack/react-query';
import { useEffect, useMemo, useState } from 'react';
import type { Review } from '@core/review/link.schema';
import { readStored, writeStored } from '@data/deviceStorage';
import type { ApiError } from '@features/api/ApiError';
import { endpoint } from '@features/api/endpoint';
import { lightApi } from '@features/api/lightApi';
import { openSocket } from '@features/realtime/openSocket';
import { followReview, linkKey } from './reviewCache';

/** Spread it into a `lightApi` call. */
export interface LinkCall {
  params: { token: string };
  token: string | undefined;
  origin: string | undefined;
}

export const rememberedNameKey = 'reviewer-name';
export const unsentKey = (token: string) => `unsent:${token}`;

/** What a link shows, kept current, and who this device is on it. */
export function useReviewLink(token: string, server: string | undefined) {
  // With the server in the key, a link that names another server is never given this one's token.
  const identityKey = `reviewer:${server ?? ''}:${token}`;
  const [ended, setEnded] = useState(false);

  const query = useQuery<Review & { reviewerToken?: string }, ApiError>({
    queryKey: [...linkKey(token), server],
    async queryFn({ signal }) {
      const reviewerToken = await readStored<string>(identityKey);
      const review = await lightApi('GET /review/:token', {
        params: { token },
        token: reviewerToken,
        origin: server,
        signal,
      });
      return { ...review, reviewerToken };
    },
  });
  const reviewerToken = query.data?.reviewerToken;
  const call = useMemo<LinkCall>(
    () => ({ params: { token }, token: reviewerToken, origin: server }),
    [token, reviewerToken, server],
  );
  const inactive = ended || query.error?.status === 410;

  const opened = query.data !== undefined;
  useEffect(() => {
    if (!opened) return;
    return openSocket({
      origin: server ?? endpoint.origin,
      hello: { linkToken: token, reviewerToken },
      onMessage: (message) => void followReview(token, message),
      onEnded: () => setEnded(true),
    });
  }, [opened, token, reviewerToken, server]);

  async function join(name: string, passcode?: string) {
    const joined = await lightApi('POST /review/:token/reviewers', {
      ...call,
      body: { name, passcode, formerToken: reviewerToken },
    });
    await Promise.all([writeStored(identityKey, joined.reviewerToken), writeStored(rememberedNameKey, name)]);
    await query.refetch();
  }

  return { query, call, inactive, join };
}
