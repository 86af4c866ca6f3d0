import { and, eq, inArray, lt, ne, notExists } from 'drizzle-orm';
import type { Database } from '../data/database';
import { comments } from '../data/schema/review';
import { commentReadings, suggestions, suggestionSources } from '../data/schema/suggestions';

/** Takes back the cards that only a comment's earlier wording asked for. Says whether the comment had any. */
export async function withdrawOutdated(tx: Database, projectId: string, commentId: string): Promise<boolean> {
  const earlierRuns = tx
    .select({ id: commentReadings.runId })
    .from(commentReadings)
    .innerJoin(comments, eq(comments.id, commentReadings.commentId))
    .where(and(eq(comments.id, commentId), lt(commentReadings.readAt, comments.editedAt)));
  const unapplied = tx
    .select({ id: suggestions.id })
    .from(suggestions)
    .where(and(eq(suggestions.projectId, projectId), ne(suggestions.status, 'applied')));
  const loosened = await tx
    .delete(suggestionSources)
    .where(
      and(
        eq(suggestionSources.commentId, commentId),
        inArray(suggestionSources.runId, earlierRuns),
        inArray(suggestionSources.suggestionId, unapplied),
      ),
    )
    .returning({ id: suggestionSources.suggestionId });
  if (loosened.length === 0) return false;

  const sources = tx
    .select()
    .from(suggestionSources)
    .where(eq(suggestionSources.suggestionId, suggestions.id));
  const ids = loosened.map(({ id }) => id);
  await tx.delete(suggestions).where(and(inArray(suggestions.id, ids), notExists(sources)));
  return true;
}
