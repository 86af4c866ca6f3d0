import { languageOf } from '@core/languages';
import contentDisposition from 'content-disposition';
import { lt } from 'drizzle-orm';
import { z } from 'zod';
import { translator } from '../core/i18n';
import { pageOf, readCursor } from '../data/pagination';
import { approvalHistory } from '../data/schema/approvals';
import { documentAddress, documentId } from '../http/documentTickets';
import type { Router } from '../http/router';
import type { Services } from '../services';
import { historyOf, summarize } from './history';
import { loadApprovals } from './records';
import { loadSignOff } from './signOff';
import { signOffCsv } from './signOffCsv';
import { signOffPage } from './signOffPage';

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

  router.handle('GET /versions/:id/sign-off', async ({ projectId, params, query, viewer, language }) => {
    const address = documentAddress(services, viewer, 'sign-off', { id: params.id, projectId });
    return {
      pageUrl: `${address}/page?${new URLSearchParams({ language, timeZone: query.timeZone })}`,
      csvUrl: `${address}/csv?language=${language}`,
    };
  });

  // The address carries the app's language, which the browser that opens it may not share.
  router.handle('GET /sign-off/:ticket/page', async ({ projectId, ticket, query, reply }) => {
    const language = languageOf(query.language);
    const signOff = await loadSignOff(db, translator(language), projectId, documentId(ticket, 'sign-off'));
    reply.type('text/html; charset=utf-8');
    return signOffPage(signOff, language, query.timeZone);
  });

  router.handle('GET /sign-off/:ticket/csv', async ({ projectId, ticket, query, reply }) => {
    const t = translator(languageOf(query.language));
    const signOff = await loadSignOff(db, t, projectId, documentId(ticket, 'sign-off'));
    const name = `${signOff.title} v${signOff.version.number} ${t('approvals:signOff.title')}.csv`;
    reply
      .type('text/csv; charset=utf-8')
      .header('content-disposition', contentDisposition(name.replace(/[\\/:*?"<>|]/g, '_')));
    return signOffCsv(t, signOff);
  });
}
