import { removeStoredUnder } from '@data/deviceStorage';
import { onSignOut, useSession } from '@features/auth/session';
import { useComposer } from '@features/comments/useComposer';
import type { Playback } from '@features/player/usePlayback';

onSignOut(() => removeStoredUnder('note:'));

/** A member's unsent note or reply in a project. */
export function useNoteComposer(
  projectId: string,
  playback: Playback,
  version: { id: string; number: number },
) {
  const userId = useSession(({ user }) => user?.id);
  return useComposer(`note:${userId}:${projectId}`, playback, version);
}
