import type { Comment } from './comment.schema';

type Threadable = Pick<Comment, 'id' | 'parentId' | 'shown' | 'createdAt'>;

export interface Thread<Item = Comment> {
  comment: Item;
  replies: Item[];
}

// Moments in ISO 8601 sort as text.
const byAge = (a: Threadable, b: Threadable) => (a.createdAt + a.id < b.createdAt + b.id ? -1 : 1);

/** Threads in the order in which the video reaches them; replies, oldest first. */
export function threadsOf<Item extends Threadable>(comments: Item[]): Thread<Item>[] {
  const threads = new Map<string, Thread<Item>>();
  for (const comment of comments) if (!comment.parentId) threads.set(comment.id, { comment, replies: [] });
  for (const reply of comments.filter(({ parentId }) => parentId).sort(byAge))
    threads.get(reply.parentId ?? '')?.replies.push(reply);
  return [...threads.values()].sort(
    (a, b) => a.comment.shown.timeMs - b.comment.shown.timeMs || byAge(a.comment, b.comment),
  );
}

export const threadIdOf = ({ id, parentId }: Pick<Comment, 'id' | 'parentId'>): string => parentId ?? id;

/** The list with all of one thread replaced. */
export const withThread = (list: Comment[], threadId: string, comments: Comment[]): Comment[] => [
  ...list.filter((comment) => threadIdOf(comment) !== threadId),
  ...comments,
];
