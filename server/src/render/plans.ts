import { shortSides, type Rendition } from '@core/render/renditions';
import { planSegments, type Segment } from '@core/render/segmentPlan';
import { shotOf, type Shot } from '@core/render/shots';
import { canvasSize, type Size } from '@core/timeline/canvas';
import { frameCountOf } from '@core/timeline/placement';
import type { Timeline } from '@core/timeline/timeline.schema';
import { and, eq, inArray } from 'drizzle-orm';
import { LRUCache } from 'lru-cache';
import { found, notFound } from '../core/errors';
import { sha256 } from '../core/secrets';
import { assets, type AssetRow } from '../data/schema/media';
import { renderPreviews } from '../data/schema/render';
import { runFfmpeg } from '../media/ffmpeg';
import { loadVersion } from '../projects/versionLog';
import type { Services } from '../services';
import { textRevision } from '../text/drawText';
import { qualitySettings } from './encode/h264';

/** Part of every key. Change it when the same timeline would give other pictures or sound. */
const rendererRevision = 1;

/** What is rendered: a saved version, or an unsaved timeline by its hash. Neither ever changes. */
export interface Subject {
  projectId: string;
  kind: 'version' | 'preview';
  id: string;
}

/** A timeline's segments, and the cache key of everything that can be made of it. */
export class RenderPlan {
  readonly segments: Segment[];
  readonly frameCount: number;
  private readonly keysByRendition = new Map<Rendition, string[]>();

  constructor(
    readonly subject: Subject,
    readonly timeline: Timeline,
    readonly sources: Map<string, AssetRow>,
    private readonly ffmpegBuild: string,
  ) {
    this.segments = planSegments(timeline, (id) => sources.get(id)?.facts?.picture?.keyframesUs ?? []);
    this.frameCount = frameCountOf(timeline);
  }

  keyOf(...recipe: unknown[]): string {
    const parts = [rendererRevision, this.ffmpegBuild, this.subject.projectId, ...recipe];
    return sha256(JSON.stringify(parts)).slice(0, 32);
  }

  sizeOf(rendition: Rendition): Size {
    return canvasSize(this.timeline.canvas, shortSides[rendition]);
  }

  segment(index: number): Segment {
    return found(this.segments.slice(index, index + 1));
  }

  indexAt(frame: number): number {
    return this.segments.findLastIndex(({ startFrame }) => startFrame <= frame);
  }

  segmentKeys(rendition: Rendition): string[] {
    const keys =
      this.keysByRendition.get(rendition) ??
      this.segments.map(({ shot }) =>
        this.pictureKey(shot, this.sizeOf(rendition), qualitySettings(rendition)),
      );
    this.keysByRendition.set(rendition, keys);
    return keys;
  }

  segmentKey(rendition: Rendition, index: number): string {
    return found(this.segmentKeys(rendition).slice(index, index + 1));
  }

  stillShot(frame: number): Shot {
    return shotOf(this.timeline, this.segment(this.indexAt(frame)).take, {
      startFrame: frame,
      endFrame: frame + 1,
    });
  }

  stillKey(frame: number, shortSide: number): string {
    return this.pictureKey(this.stillShot(frame), canvasSize(this.timeline.canvas, shortSide), 'jpeg');
  }

  private pictureKey(shot: Shot, size: Size, encoding: unknown): string {
    const { fps, fit } = this.timeline.canvas;
    return this.keyOf(shot, size, fps, fit, encoding, shot.titles.length > 0 && textRevision);
  }
}

/** A player asks for the same plan with every segment, so the recent ones are kept. */
export function planLoader({ db }: Services): (subject: Subject) => Promise<RenderPlan> {
  let ffmpegBuild: string | undefined;

  async function timelineOf({ projectId, kind, id }: Subject): Promise<Timeline> {
    if (kind === 'version') return (await loadVersion(db, projectId, id)).timeline;
    const ofProject = and(eq(renderPreviews.hash, id), eq(renderPreviews.projectId, projectId));
    return found(await db.select().from(renderPreviews).where(ofProject)).timeline;
  }

  const plans = new LRUCache<string, RenderPlan, Subject>({
    maxSize: 20_000,
    sizeCalculation: ({ segments }) => segments.length + 50,
    ttl: 10 * 60_000,
    ignoreFetchAbort: true,
    async fetchMethod(_key, _stale, { context: subject }) {
      ffmpegBuild ??= sha256(await runFfmpeg(['-version']));
      const timeline = await timelineOf(subject);
      const ids = [...new Set(timeline.clips.map(({ assetId }) => assetId))];
      const rows = await db
        .select()
        .from(assets)
        .where(and(eq(assets.projectId, subject.projectId), inArray(assets.id, ids)));
      if (rows.length < ids.length) throw notFound();
      return new RenderPlan(subject, timeline, new Map(rows.map((row) => [row.id, row])), ffmpegBuild);
    },
  });
  return (subject) => plans.forceFetch(`${subject.projectId} ${subject.id}`, { context: subject });
}
