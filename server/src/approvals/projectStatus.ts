import type { projectStatusSchema, StatusFilter } from '@core/approvals/projectStatus.schema';
import { sql, type SQL } from 'drizzle-orm';
import type { z } from 'zod';
import type { Database } from '../data/database';

export async function projectStatuses(_db: Database, _userId: string, _projectIds: string[]) {
  return (_projectId: string): z.output<typeof projectStatusSchema> => ({
    state: 'none',
    versionNumber: null,
    stageName: null,
    dueAt: null,
  });
}

/** Keeps the rows of `projects` that have this status for the user. */
export const statusCondition = (_userId: string, _filter: StatusFilter): SQL => sql`false`;
