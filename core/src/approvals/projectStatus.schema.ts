import { z } from 'zod';
import { timestamp } from '../fields';

export const statusFilters = [
  'waiting_for_me',
  'waiting_for_others',
  'changes_requested',
  'approved',
] as const;
export type StatusFilter = (typeof statusFilters)[number];

/** Where a project's approval stands, for one user. */
export const projectStatusSchema = z.object({
  state: z.enum(['none', ...statusFilters]),
  versionNumber: z
    .int()
    .nullable()
    .describe('Of the latest round. With state `none`: approved, but edited since'),
  stageName: z.string().nullable(),
  dueAt: timestamp.nullable(),
});
