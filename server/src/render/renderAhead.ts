import { setTimeout as sleep } from 'node:timers/promises';
import type { ProjectEvent } from '@core/api/events';
import { streamRenditions, type Rendition } from '@core/render/renditions';
import { and, eq, exists, or } from 'drizzle-orm';
import type { Database } from '../data/database';
import { defineQueue } from '../data/jobs';
import { projects } from '../data/schema/projects';
import { linkVersions } from '../data/schema/review';
import type { Services } from '../services';
import type { Subject } from './plans';
import type { Renderer } from './renderer';
import { planSound } from './soundPlan';
import { isRefusal } from './work/failures';
import { makeSegments, makeSound } from './work/makePieces';
import { encoderCount } from './work/workers';

/** A job makes one stretch and then queues the next, so that projects take turns. */
const pictureQueue = defineQueue<{ subject: Subject; rendition: Rendition; from: number }>('render-ahead', {
  deleteAfterSeconds: 60,
});
const soundQueue = defineQueue<{ subject: Subject }>('render-sound-ahead');

const queuePicture = (
  { jobs }: Services,
  db: Database,
  subject: Subject,
  rendition: Rendition,
  from: number,
) => jobs.enqueue(db, pictureQueue, { subject, rendition, from }, { priority: rendition === '540p' ? 1 : 0 });

export async function renderAheadOn(services: Services, tx: Database, event: ProjectEvent): Promise<void> {
  const { type, projectId, versionId } = event;
  if ((type !== 'project.created' && type !== 'revision.completed') || !versionId) return;
  const subject = { projectId, kind: 'version', id: versionId } as const;
  await services.jobs.enqueue(tx, soundQueue, { subject });
  for (const rendition of streamRenditions) await queuePicture(services, tx, subject, rendition, 0);
}

/** A newer save ends the work on a version, unless that version was sent to someone. */
async function isStillWanted(db: Database, { projectId, id }: Subject): Promise<boolean> {
  const wasSent = exists(db.select().from(linkVersions).where(eq(linkVersions.versionId, id)));
  const wanted = and(eq(projects.id, projectId), or(eq(projects.currentVersionId, id), wasSent));
  return (await db.$count(projects, wanted)) > 0;
}

export async function startRenderingAhead(renderer: Renderer): Promise<void> {
  const { services, cache, rightOfWay } = renderer;
  const { db, jobs, stopping } = services;

  await jobs.work(
    pictureQueue,
    async ({ subject, rendition, from }) => {
      let next: number | undefined = from;
      await rightOfWay.giveWay(stopping, async (signal) => {
        next = undefined;
        if (!(await isStillWanted(db, subject))) return;
        const plan = await renderer.planOf(subject);
        const keys = plan.segmentKeys(rendition);
        const stored = await cache.sizesOf(keys.slice(from));
        const index = keys.findIndex((key, each) => each >= from && !stored.has(key));
        if (index < 0) return;
        next = index;
        // Whoever is making it may yet be stopped, so it is waited for and not skipped.
        if (await cache.isClaimed(plan.segmentKey(rendition, index)))
          return sleep(300, undefined, { signal });
        await makeSegments(renderer, plan, { rendition, index }, { signal, background: true });
        next = index + 1;
      });
      if (next !== undefined) await queuePicture(services, db, subject, rendition, next);
    },
    { localConcurrency: encoderCount },
  );

  // Sound is not stopped or slowed for other work: it is a small part of it, and cannot resume halfway.
  await jobs.work(
    soundQueue,
    async ({ subject }) => {
      if (!(await isStillWanted(db, subject))) return;
      const plan = await renderer.planOf(subject);
      try {
        await makeSound(renderer, plan, await planSound(services, plan, stopping), {
          signal: stopping,
          urgent: true,
        });
      } catch (error) {
        // Failed speech is reported where the version is played or exported.
        if (!isRefusal(error)) throw error;
      }
    },
    { localConcurrency: 2 },
  );
}
