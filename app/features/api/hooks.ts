import {
  keepPreviousData,
  useInfiniteQuery,
  useMutation,
  useQuery,
  type UseQueryOptions,
} from '@tanstack/react-query';
import { useEffect, useRef, useState } from 'react';
import { showToast } from '@components/toast';
import type { Route } from '@core/api/routes';
import { newId } from '@utils/newId';
import { callRoute } from './api';
import { errorMessage, type ApiError } from './ApiError';
import { refreshQueries } from './queryClient';
import type { Answer, Args, LooseArgs } from './request';

type ReadRoute = Extract<Route, `GET ${string}`>;
type ListRoute = { [R in ReadRoute]: Answer<R> extends Page<unknown> ? R : never }[ReadRoute];
type ItemOf<R extends Route> = Answer<R> extends { items: (infer Item)[] } ? Item : never;
interface Page<Item> {
  items: Item[];
  nextCursor: string | null;
}

/** The cache key of `useApi(route, args)`. `useApiList` adds 'pages' to it. */
export function apiKey<R extends ReadRoute>(route: R, args?: Args<R>) {
  const { params, query } = (args ?? {}) as LooseArgs;
  return [route, { params, query }] as const;
}

export function useApi<R extends ReadRoute>(
  route: R,
  args?: Args<R>,
  options?: Omit<UseQueryOptions<Answer<R>, ApiError>, 'queryKey' | 'queryFn'>,
) {
  return useQuery<Answer<R>, ApiError>({
    queryKey: apiKey(route, args),
    queryFn: ({ signal }) => callRoute(route, { ...(args as LooseArgs), signal }) as Promise<Answer<R>>,
    ...options,
  });
}

interface ListOptions {
  enabled?: boolean;
  /** Loads further pages only on `loadMore()`, where the default loads them all. */
  onDemand?: boolean;
  /** Keeps showing the last list while one for new arguments loads. */
  keepPrevious?: boolean;
}

const joinPages = <Item>({ pages }: { pages: Page<Item>[] }) => pages.flatMap((page) => page.items);

/** `data` is the items of all loaded pages. */
export function useApiList<R extends ListRoute>(
  route: R,
  args?: Args<R>,
  { enabled, onDemand, keepPrevious }: ListOptions = {},
) {
  const loose = args as LooseArgs | undefined;
  const { data, error, isFetching, isPending, isPlaceholderData, hasNextPage, fetchNextPage, refetch } =
    useInfiniteQuery<Page<ItemOf<R>>, ApiError, ItemOf<R>[], readonly unknown[], string | null>({
      queryKey: [...apiKey(route, args), 'pages'],
      queryFn: ({ pageParam, signal }) =>
        callRoute(route, {
          ...loose,
          query: { ...loose?.query, cursor: pageParam ?? undefined },
          signal,
        }) as Promise<Page<ItemOf<R>>>,
      initialPageParam: null,
      getNextPageParam: (page) => page.nextCursor,
      select: joinPages,
      placeholderData: keepPrevious ? keepPreviousData : undefined,
      enabled,
    });
  const canLoadMore = hasNextPage && !isFetching && !error && enabled !== false;

  // Remembered, since a list's end may be reached while it is being refreshed.
  const [moreWanted, setMoreWanted] = useState(false);

  useEffect(() => {
    if (!canLoadMore || (onDemand && !moreWanted)) return;
    setMoreWanted(false);
    void fetchNextPage();
  }, [canLoadMore, onDemand, moreWanted, fetchNextPage, data]);

  const loadMore = () => setMoreWanted(hasNextPage);
  return { data, error, isFetching, isPending, isPlaceholderData, hasNextPage, loadMore, refetch };
}

interface MutationOptions<R extends Route> {
  onSuccess?: (answer: Answer<R>, args: Args<R>) => void;
  /** No toast: the screen shows `error` itself. */
  silent?: boolean;
}

/** `mutate({ params, body })`. Shows a failure as a toast, and refreshes the screen's data either way. */
export function useApiMutation<R extends Route>(route: R, { onSuccess, silent }: MutationOptions<R> = {}) {
  // A request that got no answer may still have arrived, so trying it again reuses its key.
  const unanswered = useRef<{ request: string; idempotencyKey: string }>(undefined);

  return useMutation<Answer<R>, ApiError, Args<R>>({
    mutationFn(args) {
      const request = JSON.stringify(args);
      const idempotencyKey =
        unanswered.current?.request === request ? unanswered.current.idempotencyKey : newId();
      unanswered.current = undefined;
      return callRoute(route, { idempotencyKey, ...(args as LooseArgs) }).catch((error: ApiError) => {
        if (error.offline) unanswered.current = { request, idempotencyKey };
        throw error;
      }) as Promise<Answer<R>>;
    },
    onSuccess: (answer, args) => {
      onSuccess?.(answer, args);
    },
    onError(error) {
      if (!silent) showToast(errorMessage(error), { tone: 'error' });
    },
    onSettled(_answer, error) {
      if (!error?.offline) void refreshQueries();
    },
  });
}
