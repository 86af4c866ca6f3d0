import { Readable } from 'node:stream';
import { mixPlan } from '@core/sound/mixPlan';
import { planSoundtrack, type SoundtrackPlan } from '@core/sound/planSoundtrack';
import type { Timeline } from '@core/timeline/timeline.schema';
import { and, eq, inArray, sql } from 'drizzle-orm';
import { assets } from '../data/schema/media';
import { createSoundReader } from '../media/soundReader';
import type { Services } from '../services';
import { speechFinished } from '../speech/readiness';

/** Waits for speech that is still being made, and throws a 409 if any has failed, so a plan never lacks its speech. */
export async function soundtrackOf(
  services: Services,
  projectId: string,
  timeline: Timeline,
  signal?: AbortSignal,
): Promise<SoundtrackPlan> {
  const { db } = services;
  const { clips, music } = timeline;
  const uploadIds = [...new Set([...clips, ...(music ? [music] : [])].map(({ assetId }) => assetId))];
  const audible = await db
    .select({ id: assets.id, durationMs: assets.durationMs })
    .from(assets)
    .where(
      and(
        eq(assets.projectId, projectId),
        inArray(assets.id, uploadIds),
        sql`(${assets.facts} -> 'hasAudio')::boolean`,
      ),
    );
  const lengths = new Map(audible.map(({ id, durationMs }) => [id, durationMs ?? 0]));

  const spoken = await speechFinished(services, projectId, timeline, signal);
  const audio = new Map(
    spoken.map(({ item, asset }) => [item.id, { assetId: asset.id, durationMs: asset.durationMs ?? 0 }]),
  );
  return planSoundtrack(timeline, { soundMs: (id) => lengths.get(id), speech: ({ id }) => audio.get(id) });
}

/** Exactly `plan.sampleCount` samples of 48 kHz stereo s16le, mixed as they are read. */
export function mixSoundtrack(services: Services, plan: SoundtrackPlan): Readable {
  async function* bytes() {
    for await (const block of mixPlan(plan, createSoundReader(services))) yield Buffer.from(block.buffer);
  }
  return Readable.from(bytes(), { objectMode: false });
}
