import type { Query } from '@tanstack/react-query';
import { apiKey } from './hooks';
import { queryClient } from './queryClient';
import type { Answer, LooseArgs } from './request';

/** What a cached query is about, as far as its key and the cached versions tell. */
export function subjectOf({ queryKey: [name, args] }: Query) {
  const route = String(name);
  const id = String((args as LooseArgs | undefined)?.params?.id);
  const version = route.startsWith('GET /versions/:id')
    ? queryClient.getQueryData<Answer<'GET /versions/:id'>>(apiKey('GET /versions/:id', { params: { id } }))
    : undefined;
  return { route, version, projectId: route.startsWith('GET /projects/:id') ? id : version?.projectId };
}
