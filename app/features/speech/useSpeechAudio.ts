import { queryOptions, useQueries, type UseQueryResult } from '@tanstack/react-query';
import { useMemo } from 'react';
import type { SpeechAudio } from '@core/api/speech.routes';
import type { SpeechItem } from '@core/timeline/timeline.schema';
import { api } from '@features/api/api';
import { queryClient } from '@features/api/queryClient';

type Script = Pick<SpeechItem, 'text' | 'voice'>;

/** The socket tells when it is made; this is for when the socket is down. */
const askAgainMs = 2000;

export const speechQuery = (projectId: string, { text, voice }: Script) =>
  queryOptions({
    queryKey: ['speech', projectId, voice, text],
    queryFn: ({ signal }) =>
      api('POST /projects/:id/speech', { params: { id: projectId }, body: { text, voice }, signal }),
    refetchInterval: ({ state }) => state.data?.status === 'pending' && askAgainMs,
    // Audio in a named voice never changes, but `default` moves on once a better voice is installed.
    staleTime: ({ state }) => (state.data?.status === 'ready' && voice !== 'default' ? 'static' : 0),
  });

export async function retrySpeech(projectId: string, { text, voice }: Script): Promise<void> {
  const audio = await api('POST /projects/:id/speech', {
    params: { id: projectId },
    body: { text, voice, retry: true },
  });
  queryClient.setQueryData(speechQuery(projectId, { text, voice }).queryKey, audio);
}

const answersOf = (results: UseQueryResult<SpeechAudio>[]) => results.map(({ data }) => data);
const keyOf = ({ text, voice }: Script) => `${voice}\n${text}`;
const distinctScripts = (items: SpeechItem[]) => [
  ...new Map(items.map((item) => [keyOf(item), item])).values(),
];

/** The audio of saved and unsaved speech, by item id. An item is missing until the server has answered. */
export function useSpeechAudio(projectId: string, items: SpeechItem[]): Map<string, SpeechAudio> {
  const scripts = useMemo(() => distinctScripts(items), [items]);
  const answers = useQueries({
    queries: scripts.map((script) => speechQuery(projectId, script)),
    combine: answersOf,
  });
  return useMemo(() => {
    const byScript = new Map(scripts.map((script, index) => [keyOf(script), answers[index]]));
    return new Map(
      items.flatMap((item) => {
        const audio = byScript.get(keyOf(item));
        return audio ? [[item.id, audio] as const] : [];
      }),
    );
  }, [items, scripts, answers]);
}
