import { setImmediate as yieldToRequests } from 'node:timers/promises';
import { limits } from '@core/limits';
import { readComment } from '@core/suggestions/readComment';
import { readPhrases } from '@core/suggestions/reading/readPhrases';
import { and, eq, inArray, notExists } from 'drizzle-orm';
import { found } from '../core/errors';
import type { Database } from '../data/database';
import { defineQueue } from '../data/jobs';
import { readModelStates } from '../data/modelStates';
import {
  commentReadings,
  suggestionRuns,
  suggestions,
  suggestionSources,
  type RunRow,
} from '../data/schema/suggestions';
import { lockNewestVersion } from '../projects/versionLog';
import type { Services } from '../services';
import { timelinesOf } from './cards';
import { SlowModelError } from './model/keptModel';
import type { LanguageModel } from './model/languageModel';
import { openCommentsWithReadings, openScene } from './openScenes';
import { recordReadings, type Reading } from './recordReading';
import { spelling } from './spelling';

export const runQueue = defineQueue<{ runId: string }>('suggestion-run');

export const announceSuggestions = ({ events }: Services, tx: Database, projectId: string) =>
  events.publish(tx, { type: 'suggestion.updated', projectId });

export const loadRun = async (db: Database, runId: string): Promise<RunRow | undefined> =>
  (await db.select().from(suggestionRuns).where(eq(suggestionRuns.id, runId)))[0];

/** Hands the comments to the models. Until they are ready, the phrase reader makes its cards at once. */
export async function startRun(services: Services, tx: Database, projectId: string): Promise<string> {
  const newest = await lockNewestVersion(tx, projectId);
  const [running] = await tx
    .select()
    .from(suggestionRuns)
    .where(and(eq(suggestionRuns.projectId, projectId), eq(suggestionRuns.status, 'running')));
  if (running) return running.id;

  // Unread ones come first, so that comments which need a person never crowd out the rest.
  const chosen = (await openCommentsWithReadings(tx, projectId))
    .filter(({ answered }) => !answered)
    .sort((a, b) => Number(a.reading?.readAt ?? 0) - Number(b.reading?.readAt ?? 0))
    .slice(0, limits.commentsPerSuggestionRun);
  const timelineOf = await timelinesOf(
    tx,
    chosen.map(({ versionId }) => versionId),
  );
  const hasModel = (await readModelStates(tx)).language.status === 'ready';
  const readings: Reading[] = [];
  for (const comment of chosen) {
    const scene = { ...comment, timeline: timelineOf(comment.versionId), spelling };
    readings.push({ commentId: comment.id, scene, ...readPhrases(scene) });
    await yieldToRequests();
  }
  // Plain requests seldom need the slow model, so the first cards come from them.
  const isPlain = ({ intents }: Reading) => Number(intents.length > 0);
  const waitingIds = hasModel
    ? readings.toSorted((a, b) => isPlain(b) - isPlain(a)).map(({ commentId }) => commentId)
    : [];

  const status = waitingIds.length > 0 ? 'running' : 'done';
  const run = found(
    await tx
      .insert(suggestionRuns)
      .values({ projectId, status, waitingIds, commentCount: chosen.length, withoutModel: !hasModel })
      .returning(),
  );
  if (status === 'running') await services.jobs.enqueue(tx, runQueue, { runId: run.id });
  else await recordReadings(tx, run.id, newest, readings);
  await announceSuggestions(services, tx, projectId);
  return run.id;
}

/** Takes back all that the run added, apart from cards that someone has decided on meanwhile. */
async function failRun(services: Services, { id, projectId }: RunRow, failure: RunRow['failure']) {
  await services.db.transaction(async (tx) => {
    await lockNewestVersion(tx, projectId);
    const undecided = tx
      .select({ id: suggestions.id })
      .from(suggestions)
      .where(and(eq(suggestions.projectId, projectId), eq(suggestions.status, 'proposed')));
    const ofRun = eq(suggestionSources.runId, id);
    const takenBack = await tx
      .delete(suggestionSources)
      .where(and(ofRun, inArray(suggestionSources.suggestionId, undecided)))
      .returning();
    await tx.delete(suggestions).where(and(eq(suggestions.runId, id), eq(suggestions.status, 'proposed')));
    const decided = tx
      .select()
      .from(suggestionSources)
      .where(and(ofRun, eq(suggestionSources.commentId, commentReadings.commentId)));
    const readInRun = eq(commentReadings.runId, id);
    await tx.delete(commentReadings).where(and(readInRun, notExists(decided)));
    await tx.delete(commentReadings).where(
      and(
        readInRun,
        inArray(
          commentReadings.commentId,
          takenBack.map(({ commentId }) => commentId),
        ),
      ),
    );
    await tx
      .update(suggestionRuns)
      .set({ status: 'failed', failure, droppedCount: 0 })
      .where(eq(suggestionRuns.id, id));
    await announceSuggestions(services, tx, projectId);
  });
}

/** Has the model read a run's waiting comments. Each card shows as soon as it is made. */
export async function continueRun(services: Services, model: LanguageModel, runId: string): Promise<void> {
  const { db, log, stopping } = services;
  const run = await loadRun(db, runId);
  if (run?.status !== 'running') return;
  try {
    for (const [index, commentId] of run.waitingIds.entries()) {
      // A model that was lost between two questions would be passed over, and the rest read worse.
      if (model.status !== 'ready') throw new Error('The language model was lost');
      const scene = await openScene(db, commentId);
      const reading = scene && {
        commentId,
        scene,
        ...(await readComment(scene, model.forComment(commentId))),
      };
      await db.transaction(async (tx) => {
        const newest = await lockNewestVersion(tx, run.projectId);
        if (reading && (await openScene(tx, commentId))?.text === reading.scene.text)
          await recordReadings(tx, runId, newest, [reading]);
        const waitingIds = run.waitingIds.slice(index + 1);
        await tx
          .update(suggestionRuns)
          .set({ waitingIds, status: waitingIds.length > 0 ? 'running' : 'done' })
          .where(eq(suggestionRuns.id, runId));
        await announceSuggestions(services, tx, run.projectId);
      });
    }
  } catch (error) {
    stopping.throwIfAborted();
    // The project may have been deleted, and its runs with it.
    if (!(await loadRun(db, runId))) return;
    log.warn({ err: error, runId }, 'suggestions could not be generated');
    await failRun(services, run, error instanceof SlowModelError ? 'slow' : 'failed');
  }
}
