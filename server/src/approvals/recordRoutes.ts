import { lt } from 'drizzle-orm';
import { z } from 'zod';
import { pageOf, readCursor } from '../data/pagination';
import { approvalHistory } from '../data/schema/approvals';
import type { Router } from '../http/router';
import type { Services } from '../services';
import { historyOf, summarize } from './history';
import { loadApprovals } from './records';

export function recordRoutes(services: Services, router: Router): void {
  const { db } = services;

  router.handle('GET /projects/:id/approval-history', async ({ projectId, query, t }) => {
    const before = readCursor(query.cursor, z.int());
    const rows = await historyOf(
      db,
      projectId,
      before === undefined ? undefined : lt(approvalHistory.id, before),
    ).limit(query.limit + 1);
    const approvals = await loadApprovals(db, projectId);
    const entries = rows.map((entry) => ({ ...entry, summary: summarize(t, approvals, entry) }));
    return pageOf(entries, query.limit, ({ id }) => id);
  });
}
