import { and, desc, eq, getTableColumns } from 'drizzle-orm';
import type { Database } from '../data/database';
import { readModelStates } from '../data/modelStates';
import { versions } from '../data/schema/projects';
import { comments } from '../data/schema/review';
import { commentReadings, suggestionRuns, suggestions, suggestionSources } from '../data/schema/suggestions';
import { isOpen, openComments } from '../review/resolution';
import { spelling } from './spelling';

/** An open comment with the timeline that it was made on. */
export async function openScene(db: Database, commentId: string) {
  const [row] = await db
    .select({ comment: comments, timeline: versions.timeline })
    .from(comments)
    .innerJoin(versions, eq(versions.id, comments.versionId))
    .where(and(eq(comments.id, commentId), isOpen));
  return row && { ...row.comment, timeline: row.timeline, spelling };
}

/** The open comments, each with its last reading unless it was edited since, and whether cards already answer it. */
export async function openCommentsWithReadings(db: Database, projectId: string) {
  const inProject = and(eq(comments.projectId, projectId), isOpen);
  const readings = await db
    .selectDistinctOn([commentReadings.commentId], {
      ...getTableColumns(commentReadings),
      withoutModel: suggestionRuns.withoutModel,
    })
    .from(commentReadings)
    .innerJoin(comments, eq(comments.id, commentReadings.commentId))
    .innerJoin(suggestionRuns, eq(suggestionRuns.id, commentReadings.runId))
    .where(inProject)
    .orderBy(commentReadings.commentId, desc(commentReadings.readAt));
  const cards = await db
    .select({ commentId: comments.id, status: suggestions.status })
    .from(suggestionSources)
    .innerJoin(comments, eq(comments.id, suggestionSources.commentId))
    .innerJoin(suggestions, eq(suggestions.id, suggestionSources.suggestionId))
    .where(inProject);
  const readingOf = new Map(readings.map((row) => [row.commentId, row]));
  const hasModel = (await readModelStates(db)).language.status === 'ready';

  return (await openComments(db, projectId)).map((comment) => {
    const last = readingOf.get(comment.id);
    const own = cards.filter(({ commentId }) => commentId === comment.id);
    // Apply leaves a comment open when the rest of it needs a person.
    const answered = own.some(({ status }) => status !== 'applied' || last?.shortfall === 'beyond_tools');
    // One whose cards were all applied has been reopened, and asks for more of the same.
    const current =
      last &&
      last.readAt >= (comment.editedAt ?? 0) &&
      (answered || own.length === 0 || last.shortfall !== null) &&
      // What the phrase reader could not answer alone is unread again once a model is ready.
      (answered || !(last.withoutModel && hasModel));
    return { ...comment, reading: current ? last : undefined, answered: Boolean(current) && answered };
  });
}
