import { canvasRatio } from '@core/timeline/canvas';
import { desc, eq, inArray, or } from 'drizzle-orm';
import { notFound } from '../core/errors';
import type { Database } from '../data/database';
import { comments } from '../data/schema/review';
import { suggestionRuns, suggestions, suggestionSources } from '../data/schema/suggestions';
import type { Call, Router } from '../http/router';
import { posterUrl, streamUrl } from '../render/addresses';
import { presentToTeam } from '../review/presentComments';
import type { Services } from '../services';
import { isPending, loadCards, newestVersion } from './cards';
import { openCommentsWithReadings } from './openScenes';
import { presentCards, summarizeRun } from './presentCards';
import { loadRun, startRun } from './runs';

export function runRoutes(router: Router, services: Services): void {
  const { db } = services;

  async function presentRun(
    tx: Database,
    call: Pick<Call<'GET /suggestion-runs/:id'>, 'viewer' | 't'>,
    runId: string,
  ) {
    const run = await loadRun(tx, runId);
    if (!run) throw notFound();
    const newest = await newestVersion(tx, run.projectId);
    const touched = tx
      .select({ id: suggestionSources.suggestionId })
      .from(suggestionSources)
      .where(eq(suggestionSources.runId, runId));
    const cards = await loadCards(tx, newest, inArray(suggestions.id, touched));
    const shown = cards.filter((card) => card.runId === runId || card.status !== 'rejected');
    return {
      ...summarizeRun(run, call.t),
      suggestions: await presentCards(services, tx, call, newest, shown),
    };
  }

  router.transact('POST /projects/:id/suggestions', async (call) =>
    presentRun(call.tx, call, await startRun(services, call.tx, call.projectId)),
  );

  router.handle('GET /suggestion-runs/:id', (call) => presentRun(db, call, call.params.id));

  router.handle('GET /projects/:id/suggestions', async (call) => {
    const { projectId, t, viewer } = call;
    const newest = await newestVersion(db, projectId);
    const [run] = await db
      .select()
      .from(suggestionRuns)
      .where(eq(suggestionRuns.projectId, projectId))
      .orderBy(desc(suggestionRuns.position))
      .limit(1);
    const cards = await loadCards(db, newest, isPending);
    const open = await openCommentsWithReadings(db, projectId);
    const needsPerson = open.flatMap(({ id, reading }) =>
      reading?.shortfall ? [{ commentId: id, reason: reading.shortfall }] : [],
    );
    const shownIds = [
      ...cards.flatMap(({ commentIds }) => commentIds),
      ...needsPerson.map(({ commentId }) => commentId),
    ];
    const shown = await db
      .select()
      .from(comments)
      .where(or(inArray(comments.id, shownIds), inArray(comments.parentId, shownIds)))
      .orderBy(comments.createdAt);
    return {
      items: await presentCards(services, db, call, newest, cards),
      nextCursor: null,
      run: run ? summarizeRun(run, t) : null,
      video: {
        ...newest,
        ratio: canvasRatio(newest.timeline.canvas),
        fps: newest.timeline.canvas.fps,
        streamUrl: streamUrl(services, viewer, newest),
        posterUrl: posterUrl(services, viewer, newest),
      },
      openCommentCount: open.length,
      newCommentCount: open.filter(({ reading }) => !reading).length,
      comments: await presentToTeam(services, db, call, shown, newest),
      needsPerson,
    };
  });
}
