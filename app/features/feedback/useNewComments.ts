import { useIsFocused } from '@react-navigation/native';
import { useEffect, useState, useSyncExternalStore } from 'react';
import { AppState } from 'react-native';
import type { TeamComment } from '@core/review/comment.schema';
import { api } from '@features/api/api';
import { changeList, commentsKey } from './commentCache';

const largestCall = 5000;

function onAppStateChange(listener: () => void) {
  const subscription = AppState.addEventListener('change', listener);
  return () => subscription.remove();
}

const markRead = (versionId: string, ids: Set<string>) =>
  changeList(commentsKey(versionId), (comments) =>
    comments.map((comment) => (ids.has(comment.id) ? { ...comment, unread: false } : comment)),
  );

/** Marks comments as read while the user can see the list. They stay in the returned set until it closes. */
export function useNewComments(
  projectId: string,
  versionId: string,
  comments: TeamComment[] | undefined,
): Set<string> {
  const inFront = useSyncExternalStore(onAppStateChange, () => AppState.currentState !== 'background');
  const looking = useIsFocused() && inFront;
  const [newIds, setNewIds] = useState(new Set<string>());

  useEffect(() => {
    const commentIds = (comments ?? [])
      .filter(({ unread }) => unread)
      .map(({ id }) => id)
      .slice(0, largestCall);
    if (!looking || commentIds.length === 0) return;
    setNewIds((before) => new Set([...before, ...commentIds]));
    // If this fails they stay unread, and the next list that arrives tries again.
    api('POST /projects/:id/comments/read', { params: { id: projectId }, body: { commentIds } }).then(
      () => markRead(versionId, new Set(commentIds)),
      () => undefined,
    );
  }, [projectId, versionId, comments, looking]);

  return newIds;
}
