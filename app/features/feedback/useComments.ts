import { useMemo } from 'react';
import { commentPlacer } from '@core/review/commentPlacer';
import { threadsOf } from '@core/review/threads';
import type { Footage } from '@core/timeline/placement';
import { timelineSchema } from '@core/timeline/timeline.schema';
import { useApi, useApiList } from '@features/api/hooks';
import { commentsArgs, commentsRoute } from './commentCache';

/** The comments up to a version. Their `shown` times are on `draft`, an unsaved edit of it, when that is given. */
export function useComments(versionId: string, draft?: Footage) {
  const query = useApiList(commentsRoute, commentsArgs(versionId));
  const versionQuery = useApi('GET /versions/:id', { params: { id: versionId } }, { staleTime: Infinity });
  const version = versionQuery.data;
  const saved = useMemo(() => version && timelineSchema.parse(version.timeline), [version]);
  const { clips, canvas } = draft ?? {};

  const comments = useMemo(() => {
    if (!saved || !clips || !canvas) return query.data ?? [];
    const place = commentPlacer(saved, { clips, canvas });
    return (query.data ?? []).map((comment) => {
      const shown = place(comment.shown);
      return { ...comment, shown: { ...shown, cut: shown.cut || comment.shown.cut } };
    });
  }, [query.data, saved, clips, canvas]);
  const threads = useMemo(() => threadsOf(comments), [comments]);

  return { query, versionQuery, version, saved, comments, threads };
}
