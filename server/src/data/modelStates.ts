import type { ModelStatus } from '@core/api/system.routes';
import type { Database } from './database';
import { modelStates } from './schema/system';

type ModelName = typeof modelStates.$inferSelect.name;

/** Kept in the database, because the process that answers may not be the one that runs the model. */
export async function setModelState(
  db: Database,
  name: ModelName,
  status: ModelStatus,
  progress: number | null = null,
) {
  await db
    .insert(modelStates)
    .values({ name, status, progress })
    .onConflictDoUpdate({ target: modelStates.name, set: { status, progress } });
}

export async function readModelStates(db: Database) {
  const rows = await db.select().from(modelStates);
  const stateOf = (name: ModelName) =>
    rows.find((row) => row.name === name) ?? { status: 'unavailable' as const, progress: null };
  return { language: stateOf('language'), speech: stateOf('speech') };
}
