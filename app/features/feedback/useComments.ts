import { useMemo } from 'react';
import { commentPlacer } from '@core/review/commentPlacer';
import { threadsOf } from '@core/review/threads';
import type { Footage } from '@core/timeline/placement';
import { timelineSchema } from '@core/timeline/timeline.schema';
import { useApi, useApiList } from '@features/api/hooks';

export const commentsRoute = 'GET /versions/:id/comments';

/** The comments up to a version. Their `shown` times are on `draft`, an unsaved edit of it, when that is given. */
export function useComments(versionId: string, draft?: Footage) {
  const params = { id: versionId };
  const query = useApiList(commentsRoute, { params, query: { include: 'earlier', limit: 1000 } });
  const version = useApi('GET /versions/:id', { params }, { staleTime: Infinity }).data;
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

  return { query, version, saved, comments, threads };
}
