import type { Query } from '@tanstack/react-query';
import type { SocketMessage } from '@core/api/events';
import { queryClient } from '@features/api/queryClient';
import { subjectOf } from '@features/api/querySubject';
import { commentsRoute, reloadComment } from '@features/feedback/commentCache';

/** A comment list may hold thousands, so it is loaded again only when more than one of them can have changed. */
function outdates(message: SocketMessage, query: Query): boolean {
  if (message.type === 'ready') return true;
  const { route, projectId } = subjectOf(query);
  if (!('projectId' in message)) return route !== commentsRoute;
  if (route.startsWith('GET /account') || (projectId && projectId !== message.projectId)) return false;
  if (route !== commentsRoute) return true;
  // A new version gives a number to the comments that were ticked off for it.
  return message.type === 'revision.completed' || (message.type === 'comment.updated' && !message.itemId);
}

const burstMs = 250;
const pause = (ms: number) => new Promise((resolve) => setTimeout(resolve, ms));
const waiting: SocketMessage[] = [];
let refreshing = false;

/** The first message refreshes at once. Those that come while it loads share one more refresh. */
async function refreshSoon(message: SocketMessage) {
  waiting.push(message);
  if (refreshing) return;
  refreshing = true;
  while (waiting.length > 0) {
    const messages = waiting.splice(0);
    const refreshed = queryClient.invalidateQueries({
      predicate: (query) => messages.some((each) => outdates(each, query)),
    });
    // One slow query must not hold back the others for long.
    await Promise.all([pause(burstMs), Promise.race([refreshed, pause(burstMs * 8)])]);
  }
  refreshing = false;
}

/** Keeps what is on screen current. A changed comment comes first, ahead of the counts that it changes. */
export async function refreshOn(message: SocketMessage): Promise<void> {
  if ((message.type === 'comment.created' || message.type === 'comment.updated') && message.itemId)
    await Promise.race([reloadComment(message.projectId, message.itemId), pause(burstMs)]);
  await refreshSoon(message);
}
