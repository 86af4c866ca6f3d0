import { useEffect } from 'react';
import type { RoundView } from '@core/approvals/round.schema';
import { api } from '../api/api';
import { useSession } from '../auth/session';
import { reportWatching } from '../player/reportWatching';
import type { Playback } from '../player/usePlayback';
import { useProjectApproval } from './useProjectApproval';

/** The project's round, while it waits for the signed-in member. */
export function useRoundAwaitingMe(projectId: string): RoundView | undefined {
  const round = useProjectApproval(projectId).data?.round;
  const myId = useSession(({ user }) => user?.id);
  const approvers = round?.stages.flatMap((stage) => stage.approvers);
  return round && approvers?.some(({ isAwaited, userId }) => isAwaited && userId === myId)
    ? round
    : undefined;
}

/** Counts playing as watching, where this is the version that the member is asked about. */
export function useApproverWatching(projectId: string, id: string, playback: Playback): void {
  const isAsked = useRoundAwaitingMe(projectId)?.versionId === id;
  useEffect(() => {
    if (!isAsked) return;
    return reportWatching(playback, (watchedMs) =>
      api('PUT /versions/:id/approval/progress', { params: { id }, body: { watchedMs } }),
    );
  }, [isAsked, id, playback]);
}
