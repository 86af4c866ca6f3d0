import { useIsFocused } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import type { StatusFilter } from '@core/approvals/projectStatus.schema';
import { useOnline } from '@data/connectivity';
import { useApiList } from '@features/api/hooks';

const typingPauseMs = 200;
const limit = 100;
const folded = (text: string) => text.normalize('NFKC').toLowerCase();

/** The server searches all projects. Offline, the saved list is searched on the device. */
export function useProjectList(typed: string, status: StatusFilter | undefined) {
  const [search, setSearch] = useState('');
  useEffect(() => {
    const timer = setTimeout(() => setSearch(typed.trim()), typingPauseMs);
    return () => clearTimeout(timer);
  }, [typed]);

  // Home stays mounted under other screens, where each event would refetch it for nobody.
  const inFront = useIsFocused();
  const narrowed = !!search || !!status;
  const askServer = useOnline() && narrowed;
  const all = useApiList('GET /projects', { query: { limit } }, { onDemand: true, enabled: inFront });
  const found = useApiList(
    'GET /projects',
    { query: { limit, search, status } },
    { onDemand: true, enabled: inFront && askServer },
  );

  const matches = narrowed
    ? all.data?.filter(
        ({ title, approval }) =>
          folded(title).includes(folded(search)) && (!status || approval.state === status),
      )
    : all.data;
  // Matches in the saved list stand in until the server's arrive; with none, "no match" would be too early.
  const list = askServer
    ? { ...found, data: found.data ?? (matches?.length && !found.error ? matches : undefined) }
    : { ...all, data: matches };
  return { list, narrowed, hasProjects: !!all.data?.length };
}
